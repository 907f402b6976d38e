import { Injectable } from '@nestjs/common';
import type { Day, RatingQuery, RatingSort } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import type { NewRow } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  calc,
  cast,
  countAll,
  isTrue,
  lit,
  qb,
  sql,
  type Condition,
  type Expression,
  type RowOf,
  type Value,
} from '../database/sql';
import type { Prisma } from '../database/generated/client';
import { ON_MARKET } from '../machines/machine.sql';
import { anyMachineLike, fromCounter, STANDS } from './rating.sql';

/** Whose ratings. The `id` of a model is that of one such machine, and a counter's is its business's. */
export interface Subject {
  kind: 'machine' | 'model' | 'business' | 'counter';
  id: string;
}

export type RatingChanges = Prisma.RatingUpdateInput;

const eb = aliased<{ g: 'ratings' }>();

const OF_CONTRACT = eb
  .selectFrom('rentals as r')
  .whereRef('r.contract_id', '=', 'g.contract_id')
  .where('r.state', '=', lit('completed'));

const OWN_RENTAL = eb.selectFrom('rentals as r').whereRef('r.id', '=', 'g.rental_id');

const MACHINE_NAME = eb.fn.coalesce(
  eb.selectFrom('machines as m').select('m.name').whereRef('m.id', '=', 'g.machine_id'),
  OF_CONTRACT.innerJoin('machines as m', 'm.id', 'r.machine_id')
    .innerJoin('businesses as b', 'b.id', 'm.business_id')
    .select('m.name')
    .where(ON_MARKET)
    .orderBy('r.seq')
    .limit(lit(1)),
  lit(''),
);

/** The days out at the counter, and the agreed days on the marketplace, as each is charged. */
const HIRE_DAYS = sql<number>`coalesce(${OF_CONTRACT.select(({ ref }) =>
  sql`max(${ref('r.returned_on')}) - min(${ref('r.checked_out_on')}) + 1`.as('days'),
)}, ${OWN_RENTAL.select('r.days')})`;

const HIRED_ON = sql<Day>`coalesce(${OF_CONTRACT.select(({ fn }) =>
  fn.min('r.checked_out_on').as('day'),
)}, ${OWN_RENTAL.select('r.start_date')})`;

const RATINGS = qb
  .selectFrom('ratings as g')
  .select([
    'g.id',
    'g.seq',
    'g.rental_id as rentalId',
    'g.rater_user_id as raterUserId',
    'g.machine_id as machineId',
    'g.business_id as businessId',
    'g.stars',
    'g.comment',
    'g.month',
    'g.reply',
    'g.hidden_for as hiddenFor',
    'g.reply_hidden_for as replyHiddenFor',
    'g.created_at as createdAt',
    isTrue(fromCounter(true)).as('counter'),
    isTrue(eb('g.edited_at', 'is not', null)).as('edited'),
    isTrue(eb('g.reply_edited_at', 'is not', null)).as('replyEdited'),
    eb
      .selectFrom('users as u')
      .select('u.display_name')
      .whereRef('u.id', '=', 'g.rater_user_id')
      .where('u.deleted_at', 'is', null)
      .as('raterDisplayName'),
    MACHINE_NAME.as('machineName'),
    eb
      .selectFrom('businesses as b')
      .select('b.name')
      .whereRef('b.id', '=', 'g.business_id')
      .$asScalar()
      .as('businessName'),
    HIRE_DAYS.as('rentalDays'),
    HIRED_ON.as('hiredOn'),
  ])
  .where('g.withdrawn_at', 'is', null);

/** `raterDisplayName` is null once the account has been deleted. */
export type RatingRow = RowOf<typeof RATINGS>;

/** What each order goes down by, as its index has it. Equal stars come newest first. */
const RANKS: Record<RatingSort, ((stars: Expression<number>) => Expression<number>) | undefined> = {
  newest: undefined,
  highest: (stars) => stars,
  lowest: (stars) => calc`-${stars}`,
};

const ABOUT: Record<Subject['kind'], (id: Value<string>) => Condition> = {
  machine: (id) => eb('g.machine_id', '=', id),
  model: (id) => eb('g.machine_id', '=', anyMachineLike(id)),
  business: (id) => allOf(eb('g.business_id', '=', id), fromCounter(false)),
  counter: (id) => allOf(eb('g.business_id', '=', id), fromCounter(true)),
};

interface PageValues {
  id: string;
  stars?: number;
  afterStars?: number;
  afterSeq?: number;
  take: number;
}

const PAGE = compileOnce(
  (
    p: Params<PageValues>,
    kind: Subject['kind'],
    sort: RatingSort,
    unanswered?: boolean,
    withWords?: boolean,
  ) => {
    const rank = RANKS[sort];
    const follows =
      p.afterStars &&
      p.afterSeq &&
      (rank
        ? eb(
            eb.refTuple(rank(eb.ref('g.stars')), 'g.seq'),
            '<',
            eb.tuple(rank(cast(p.afterStars, 'bigint')), p.afterSeq),
          )
        : eb('g.seq', '<', p.afterSeq));
    const wanted = allOf(
      ABOUT[kind](p.id),
      STANDS,
      withWords && eb('g.comment', '<>', lit('')),
      p.stars && eb('g.stars', '=', p.stars),
      unanswered && eb('g.reply', 'is', null),
      follows,
    );
    const ranked = rank ? RATINGS.orderBy(rank(eb.ref('g.stars')), 'desc') : RATINGS;
    return ranked.where(wanted).orderBy('g.seq', 'desc').limit(p.take);
  },
);

@Injectable()
export class RatingsRepository {
  constructor(private readonly db: Database) {}

  find(id: string): Promise<RatingRow | undefined> {
    return this.db.row(RATINGS.where('g.id', '=', id));
  }

  /** A rating moves its machine's rank on the marketplace, which changes only under this lock. */
  lockMachine(id: Value<string | null>): Promise<void> {
    return this.db.run(
      qb.selectFrom('machines').select('id').where('id', '=', id).forNoKeyUpdate(),
    );
  }

  async lock(id: string): Promise<RatingRow | undefined> {
    await this.lockMachine(
      qb.selectFrom('ratings').select('machine_id').where('id', '=', id).$asScalar(),
    );
    return this.db.row(RATINGS.where('g.id', '=', id).forNoKeyUpdate('g'));
  }

  page(
    subject: Subject,
    { sort = 'newest', stars, unanswered, withWords }: RatingQuery,
    { after, take }: PageWindow<[number, number]>,
  ): Promise<RatingRow[]> {
    const values = { id: subject.id, stars, afterStars: after?.[0], afterSeq: after?.[1], take };
    return this.db.rows(PAGE(values, subject.kind, stars ? 'newest' : sort, unanswered, withWords));
  }

  async countUnanswered({ kind, id }: Subject): Promise<number> {
    const { count } = await this.db.one(
      qb
        .selectFrom('ratings as g')
        .select(countAll().as('count'))
        .where(allOf(ABOUT[kind](id), STANDS, eb('g.reply', 'is', null))),
    );
    return count;
  }

  givenFor(
    rentalId: string,
  ): Promise<{ id: string; raterUserId: string; withdrawnAt: string | null } | undefined> {
    return this.db.row(
      qb
        .selectFrom('ratings')
        .select(['id', 'rater_user_id as raterUserId', 'withdrawn_at as withdrawnAt'])
        .where('rental_id', '=', rentalId),
    );
  }

  /** Undefined if the hire has been rated before. */
  async insert(rating: NewRow<'ratings'>): Promise<string | undefined> {
    const row = await this.db.row(
      qb
        .insertInto('ratings')
        .values(rating)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id'),
    );
    return row?.id;
  }

  async update(id: string, data: RatingChanges): Promise<void> {
    await this.db.prisma.rating.update({ where: { id }, data, select: { id: true } });
  }
}
