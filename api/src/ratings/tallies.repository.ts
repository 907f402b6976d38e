import { Injectable } from '@nestjs/common';
import { STARS, type Day, type Rating } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import {
  allOf,
  lit,
  qb,
  sql,
  type Changes,
  type Row,
  type Subquery,
  type Tables,
} from '../database/sql';
import type { Subject } from './ratings.repository';
import { RATING_SCORE } from './tally.sql';

type Counted = Pick<Rating, 'machineId' | 'businessId' | 'month' | 'stars' | 'reply'>;

interface Sum {
  count: number;
  starSum: number;
}

export type MonthRow = Sum & { month: Day; unanswered: number };
export type MachineRow = Sum & { id: string; name: string; score: number };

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
  async add({ machineId, businessId, month, stars, reply }: Counted, by: 1 | -1): Promise<void> {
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
    await this.db.run(
      qb
        .insertInto('rating_tallies')
        .values([
          { subject_id: machineId, ...tally },
          { subject_id: businessId, ...tally },
        ])
        .onConflict((conflict) =>
          conflict.column('subject_id').doUpdateSet(addedUp('rating_tallies', tally)),
        ),
    );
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

  of(subject: Subject): Promise<(Sum & { name: string; byStars: number[] }) | undefined> {
    const named: Subquery<{ id: string; name: string }> =
      'machineId' in subject
        ? qb.selectFrom('machines').select(['id', 'name']).where('id', '=', subject.machineId)
        : qb.selectFrom('businesses').select(['id', 'name']).where('id', '=', subject.businessId);
    return this.db.row(
      qb
        .selectFrom(named.as('s'))
        .leftJoin('rating_tallies as t', 't.subject_id', 's.id')
        .select(({ fn }) => {
          const bars = STARS.map((star) => fn.coalesce(`t.stars_${star}`, lit(0)));
          return [
            's.name',
            fn.coalesce('t.count', lit(0)).as('count'),
            fn.coalesce('t.star_sum', lit(0)).as('starSum'),
            sql<number[]>`ARRAY[${sql.join(bars)}]`.as('byStars'),
          ];
        }),
    );
  }

  isListedOrRated(machineId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('machines as m')
        .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
        .select('m.id')
        .where('m.id', '=', machineId)
        .where((eb) =>
          eb('t.count', '>', 0).or(eb('m.listed', '=', true).and('m.status', '<>', 'archived')),
        ),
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
    { after, take }: PageWindow<[number, string]>,
  ): Promise<MachineRow[]> {
    return this.db.rows(
      qb
        .selectFrom('machines as m')
        .innerJoin('rating_tallies as t', 't.subject_id', 'm.id')
        .select(['m.id', 'm.name', 't.count', 't.star_sum as starSum', RATING_SCORE.as('score')])
        .where('m.business_id', '=', businessId)
        .where('t.count', '>', lit(0))
        .where((eb) =>
          allOf(after && eb(eb.refTuple(RATING_SCORE, 't.subject_id'), '<', eb.tuple(...after))),
        )
        .orderBy('score', 'desc')
        .orderBy('t.subject_id', 'desc')
        .limit(take),
    );
  }
}
