import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { qb } from '../database/sql';

/** Each business's numbers for invoices, credit notes, contracts and work orders: no gaps and no twins. */
@Injectable()
export class Counters {
  constructor(private readonly db: Database) {}

  /** Holds the counter until the transaction ends, so take every other lock first. */
  async next(
    businessId: string,
    prefix: 'INV' | 'CN' | 'WO' | 'RC',
  ): Promise<{ value: number; number: string }> {
    const { value } = await this.db.one(
      qb
        .insertInto('counters')
        .values({ business_id: businessId, name: prefix, value: 1 })
        .onConflict((conflict) =>
          conflict
            .columns(['business_id', 'name'])
            .doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })),
        )
        .returning('value'),
    );
    return { value, number: `${prefix}-${String(value).padStart(5, '0')}` };
  }
}
