import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { qb } from '../database/sql';

type Prefix = 'INV' | 'CN' | 'WO' | 'RC' | 'REC';

export const PADDED_DIGITS = 5;

export const numberOf = (prefix: Prefix, value: number): string =>
  `${prefix}-${String(value).padStart(PADDED_DIGITS, '0')}`;

/** Each business's numbers for its documents: no gaps and no twins. */
@Injectable()
export class Counters {
  constructor(private readonly db: Database) {}

  /**
   * Gives the last of `count` new numbers. It holds the counter until the transaction ends, so take
   * every other lock first.
   */
  async next(
    businessId: string,
    prefix: Prefix,
    count = 1,
  ): Promise<{ value: number; number: string }> {
    const { value } = await this.db.one(
      qb
        .insertInto('counters')
        .values({ business_id: businessId, name: prefix, value: count })
        .onConflict((conflict) =>
          conflict
            .columns(['business_id', 'name'])
            .doUpdateSet((eb) => ({ value: eb('counters.value', '+', count) })),
        )
        .returning('value'),
    );
    return { value, number: numberOf(prefix, value) };
  }

  async peek(businessId: string, prefix: Prefix): Promise<{ next: number; isUsed: boolean }> {
    const { value = 0, skipped = 0 } =
      (await this.db.row(
        qb
          .selectFrom('counters')
          .select(['value', 'skipped'])
          .where('business_id', '=', businessId)
          .where('name', '=', prefix),
      )) ?? {};
    return { next: value + 1, isUsed: value > skipped };
  }

  /** False if a number has already been given. */
  startAt(businessId: string, prefix: Prefix, first: number): Promise<boolean> {
    const start = { value: first - 1, skipped: first - 1 };
    return this.db.any(
      qb
        .insertInto('counters')
        .values({ business_id: businessId, name: prefix, ...start })
        .onConflict((conflict) =>
          conflict
            .columns(['business_id', 'name'])
            .doUpdateSet(start)
            .whereRef('counters.value', '=', 'counters.skipped'),
        )
        .returning('value'),
    );
  }
}
