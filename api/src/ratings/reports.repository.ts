import { Injectable } from '@nestjs/common';
import type { RatingPart } from '@rigyard/core';
import type { NewRow } from '../database/bulk';
import { Database } from '../database/database';
import { allOf, qb, type RowOf } from '../database/sql';

const OPEN = qb
  .selectFrom('rating_reports as p')
  .innerJoin('ratings as g', 'g.id', 'p.rating_id')
  .innerJoin('businesses as b', 'b.id', 'g.business_id')
  .innerJoin('users as u', 'u.id', 'p.user_id')
  .select(({ fn }) => [
    'p.created_at as createdAt',
    'g.id as ratingId',
    'p.part',
    'b.name as businessName',
    fn.coalesce('u.email', 'u.phone').as('reporter'),
    'p.reason',
    'g.stars',
    'g.comment',
    'g.reply',
  ])
  .where('p.closed', '=', false)
  .where('g.withdrawn_at', 'is', null)
  .orderBy('g.seq')
  .orderBy('p.created_at');

export type OpenReport = RowOf<typeof OPEN>;

@Injectable()
export class RatingReportsRepository {
  constructor(private readonly db: Database) {}

  /** A person has one report of a rating or reply: a second takes the place of their first. */
  add(report: NewRow<'rating_reports'>): Promise<void> {
    const { reason, created_at } = report;
    return this.db.run(
      qb
        .insertInto('rating_reports')
        .values(report)
        .onConflict((conflict) =>
          conflict
            .columns(['rating_id', 'part', 'user_id'])
            .doUpdateSet({ reason, created_at, closed: false }),
        ),
    );
  }

  open(): Promise<OpenReport[]> {
    return this.db.rows(OPEN);
  }

  /** Gives how many were open. */
  async close(ratingId: string, part?: RatingPart): Promise<number> {
    const closed = await this.db.rows(
      qb
        .updateTable('rating_reports')
        .set({ closed: true })
        .where('rating_id', '=', ratingId)
        .where((eb) => allOf(eb('closed', '=', false), part && eb('part', '=', part)))
        .returning('part'),
    );
    return closed.length;
  }
}
