import { Injectable } from '@nestjs/common';
import { STARS, type Day, type RatedMachineQuery } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  calc,
  cast,
  lit,
  qb,
  sql,
  total,
  type Changes,
  type Row,
  type Tables,
} from '../database/sql';
import { ON_MARKET } from '../machines/machine.sql';
import { anyMachineLike } from './rating.sql';
import type { RatingRow, Subject } from './ratings.repository';
import { RATING_SCORE } from './tally.sql';

interface Sum {
  count: number;
  starSum: number;
}

export type MonthRow = Sum & { month: Day; unanswered: number };
export type MachineRow = Sum & { id: string; name: string; unitNumber: string; score: number };

const { ref } = aliased<{ t: 'rating_tallies' }>();

/** What each order of a yard's machines goes down by. A short good record is not a bad one. */
const MACHINE_RANKS = {
  best: RATING_SCORE,
  worst: calc`-${cast(ref('t.star_sum'), 'double precision')} / nullif(${ref('t.count')}, 0)`,
};

/** For ON CONFLICT: adds each of these columns of the new row to the one that is there. */
const addedUp = <Table extends keyof Tables>(
  table: Table,
  sums: Partial<Row<Table>>,
): Changes<Table> =>
  Object.fromEntries(
    Object.keys(sums).map((column) => [
      column,
      sql`${sql.id(table, column)} + ${sql.id('excluded', column)}`,
    ]),
  ) as Changes<Table>;

/** The sums behind every average. They move in the transaction of the rating that moves them. */
@Injectable()
export class TalliesRepository {
  constructor(private readonly db: Database) {}

  /** Counts a rating in, or out. Always machine, business, month, so that two writers cannot deadlock. */
  async add(rating: RatingRow, by: 1 | -1): Promise<void> {
    const { machineId, businessId, month, stars, reply } = rating;
    if (rating.hiddenFor !== null) return;
    const bar = (star: number): number => (star === stars ? by : 0);
    const tally: Omit<Row<'rating_tallies'>, 'subject_id'> = {
      count: by,
      star_sum: by * stars,
      stars_1: bar(1),
      stars_2: bar(2),
      stars_3: bar(3),
      stars_4: bar(4),
      stars_5: bar(5),
    };
    const table = machineId ? 'rating_tallies' : 'counter_tallies';
    const subjects = machineId ? [machineId, businessId] : [businessId];
    await this.db.run(
      qb
        .insertInto(table)
        .values(subjects.map((subject_id) => ({ subject_id, ...tally })))
        .onConflict((conflict) => conflict.column('subject_id').doUpdateSet(addedUp(table, tally))),
    );
    if (rating.counter) return;
    const ofMonth = { count: by, star_sum: by * stars, unanswered: reply === null ? by : 0 };
    await this.db.run(
      qb
        .insertInto('rating_months')
        .values({ business_id: businessId, month, ...ofMonth })
        .onConflict((conflict) =>
          conflict.columns(['business_id', 'month']).doUpdateSet(addedUp('rating_months', ofMonth)),
        ),
    );
  }

  of({ kind, id }: Subject): Promise<Sum & { name: string | null; byStars: number[] }> {
    const table = kind === 'counter' ? 'counter_tallies' : 'rating_tallies';
    const named = kind === 'machine' || kind === 'model' ? 'machines' : 'businesses';
    const bars = STARS.map((star) => cast(total(ref(`t.stars_${star}`)), 'integer'));
    return this.db.one(
      qb
        .selectFrom(qb.selectFrom(table).selectAll().as('t'))
        .select([
          qb.selectFrom(named).select('name').where('id', '=', id).as('name'),
          total(ref('t.count')).as('count'),
          total(ref('t.star_sum')).as('starSum'),
          sql<number[]>`ARRAY[${sql.join(bars)}]`.as('byStars'),
        ])
        .where('t.subject_id', '=', kind === 'model' ? anyMachineLike(id) : id),
    );
  }

  isListedOrRated(machineId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('machines as m')
        .innerJoin('businesses as b', 'b.id', 'm.business_id')
        .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
        .select('m.id')
        .where('m.id', '=', machineId)
        .where((eb) => eb('t.count', '>', 0).or(ON_MARKET)),
    );
  }

  months(businessId: string): Promise<MonthRow[]> {
    return this.db.rows(
      qb
        .selectFrom('rating_months')
        .select(['month', 'count', 'star_sum as starSum', 'unanswered'])
        .where('business_id', '=', businessId)
        .where('count', '>', 0)
        .orderBy('month'),
    );
  }

  machines(
    businessId: string,
    { sort = 'best' }: RatedMachineQuery,
    { after, take }: PageWindow<[number, string]>,
  ): Promise<MachineRow[]> {
    const score = sql<number>`${MACHINE_RANKS[sort]}`;
    return this.db.rows(
      qb
        .selectFrom('machines as m')
        .innerJoin('rating_tallies as t', 't.subject_id', 'm.id')
        .select([
          'm.id',
          'm.name',
          'm.unit_number as unitNumber',
          't.count',
          't.star_sum as starSum',
          score.as('score'),
        ])
        .where('m.business_id', '=', businessId)
        .where('t.count', '>', lit(0))
        .where((eb) =>
          allOf(after && eb(eb.refTuple(score, 't.subject_id'), '<', eb.tuple(...after))),
        )
        .orderBy('score', 'desc')
        .orderBy('t.subject_id', 'desc')
        .limit(take),
    );
  }
}
