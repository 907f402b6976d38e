import { Injectable } from '@nestjs/common';
import type { BookClosing } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import { allOf, qb, sql } from '../../database/sql';

type ClosingRow = Omit<BookClosing, 'kind'>;

@Injectable()
export class ClosingsRepository {
  constructor(private readonly db: Database) {}

  /** Waits for the money records under way, and holds back new ones until the transaction ends. */
  async lockBooks(businessId: string): Promise<void> {
    await this.db.unchecked(sql`SELECT pg_advisory_xact_lock(books_lock(${businessId}))`);
  }

  insert(
    businessId: string,
    { through, previous, actorName, createdAt }: Omit<ClosingRow, 'id'>,
  ): Promise<void> {
    return this.db.run(
      qb.insertInto('book_closings').values({
        business_id: businessId,
        through,
        previous,
        actor_name: actorName,
        created_at: createdAt,
      }),
    );
  }

  page(
    businessId: string,
    { after, take }: PageWindow<[number]>,
  ): Promise<(ClosingRow & { seq: number })[]> {
    return this.db.rows(
      qb
        .selectFrom('book_closings')
        .select([
          'id',
          'seq',
          'through',
          'previous',
          'actor_name as actorName',
          'created_at as createdAt',
        ])
        .where('business_id', '=', businessId)
        .where((eb) => allOf(after && eb('seq', '<', after[0])))
        .orderBy('seq', 'desc')
        .limit(take),
    );
  }
}
