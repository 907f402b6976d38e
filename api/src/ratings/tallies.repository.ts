import { Injectable } from '@nestjs/common';
import { STARS, type Day, type Rating } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import { allOf, join, sql } from '../database/sql';
import type { Subject } from './ratings.repository';

type Counted = Pick<Rating, 'machineId' | 'businessId' | 'month' | 'stars' | 'reply'>;

interface Sum {
  count: number;
  starSum: number;
}

export type MonthRow = Sum & { month: Day; unanswered: number };
export type MachineRow = Sum & { id: string; name: string; score: number };

/** The sums behind every average. They move in the transaction of the rating that moves them. */
@Injectable()
export class TalliesRepository {
  constructor(private readonly db: Database) {}

  /** Counts a rating in, or out. Always machine, business, month, so that two writers cannot deadlock. */
  async add({ machineId, businessId, month, stars, reply }: Counted, by: 1 | -1): Promise<void> {
    const sums = join([by, by * stars, ...STARS.map((star) => (star === stars ? by : 0))]);
    await this.db.rows(sql`
      INSERT INTO rating_tallies AS t (subject_id, count, star_sum, stars_1, stars_2, stars_3, stars_4, stars_5)
      VALUES (${machineId}, ${sums}), (${businessId}, ${sums})
      ON CONFLICT (subject_id) DO UPDATE SET
        count = t.count + excluded.count, star_sum = t.star_sum + excluded.star_sum,
        stars_1 = t.stars_1 + excluded.stars_1, stars_2 = t.stars_2 + excluded.stars_2,
        stars_3 = t.stars_3 + excluded.stars_3, stars_4 = t.stars_4 + excluded.stars_4,
        stars_5 = t.stars_5 + excluded.stars_5`);
    await this.db.rows(sql`
      INSERT INTO rating_months AS t (business_id, month, count, star_sum, unanswered)
      VALUES (${businessId}, ${month}, ${by}, ${by * stars}, ${reply === null ? by : 0})
      ON CONFLICT (business_id, month) DO UPDATE SET
        count = t.count + excluded.count, star_sum = t.star_sum + excluded.star_sum,
        unanswered = t.unanswered + excluded.unanswered`);
  }

  of(subject: Subject): Promise<(Sum & { name: string; byStars: number[] }) | undefined> {
    const [table, id] =
      'machineId' in subject
        ? [sql`machines`, subject.machineId]
        : [sql`businesses`, subject.businessId];
    return this.db.row(sql`
      SELECT s.name, coalesce(t.count, 0) AS count, coalesce(t.star_sum, 0) AS "starSum",
        array_replace(ARRAY[t.stars_1, t.stars_2, t.stars_3, t.stars_4, t.stars_5], NULL, 0) AS "byStars"
      FROM ${table} s LEFT JOIN rating_tallies t ON t.subject_id = s.id WHERE s.id = ${id}`);
  }

  months(businessId: string): Promise<MonthRow[]> {
    return this.db.rows(sql`
      SELECT month, count, star_sum AS "starSum", unanswered FROM rating_months
      WHERE business_id = ${businessId} AND count > 0 ORDER BY month`);
  }

  machines(
    businessId: string,
    { after, take }: PageWindow<[number, string]>,
  ): Promise<MachineRow[]> {
    const score = sql`rating_score(t.star_sum, t.count)`;
    return this.db.rows(sql`
      SELECT m.id, m.name, t.count, t.star_sum AS "starSum", ${score} AS score
      FROM machines m JOIN rating_tallies t ON t.subject_id = m.id AND t.count > 0
      WHERE ${allOf(sql`m.business_id = ${businessId}`, after && sql`(${score}, t.subject_id) < (${after[0]}, ${after[1]})`)}
      ORDER BY score DESC, t.subject_id DESC LIMIT ${take}`);
  }
}
