import { Injectable } from '@nestjs/common';
import type { Day, RatingQuery, RatingSort, RentalState } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { insertSelect } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  calc,
  cast,
  isTrue,
  qb,
  val,
  type Expression,
  type RowOf,
} from '../database/sql';
import type { Prisma } from '../database/generated/client';

export type Subject = { machineId: string } | { businessId: string };

interface NewRating {
  rentalId: string;
  stars: number;
  comment: string;
  month: Day;
  createdAt: Date;
}

const eb = aliased<{ g: 'ratings' }>();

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
    'g.created_at as createdAt',
    isTrue(eb('g.edited_at', 'is not', null)).as('edited'),
    isTrue(eb('g.reply_edited_at', 'is not', null)).as('replyEdited'),
    eb
      .selectFrom('users as u')
      .select('u.display_name')
      .whereRef('u.id', '=', 'g.rater_user_id')
      .where('u.deleted_at', 'is', null)
      .as('raterDisplayName'),
    eb
      .selectFrom('machines as m')
      .select('m.name')
      .whereRef('m.id', '=', 'g.machine_id')
      .$asScalar()
      .as('machineName'),
    eb
      .selectFrom('businesses as b')
      .select('b.name')
      .whereRef('b.id', '=', 'g.business_id')
      .$asScalar()
      .as('businessName'),
    eb
      .selectFrom('rentals as r')
      .select('r.days')
      .whereRef('r.id', '=', 'g.rental_id')
      .$asScalar()
      .as('rentalDays'),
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

type PageValues = Subject & {
  stars?: number;
  afterStars?: number;
  afterSeq?: number;
  take: number;
};

const PAGE = compileOnce((p: Params<PageValues>, sort: RatingSort, unanswered?: boolean) => {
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
    'machineId' in p
      ? eb('g.machine_id', '=', p.machineId)
      : eb('g.business_id', '=', p.businessId),
    p.stars && eb('g.stars', '=', p.stars),
    unanswered && eb('g.reply', 'is', null),
    follows,
  );
  const ranked = rank ? RATINGS.orderBy(rank(eb.ref('g.stars')), 'desc') : RATINGS;
  return ranked.where(wanted).orderBy('g.seq', 'desc').limit(p.take);
});

@Injectable()
export class RatingsRepository {
  constructor(private readonly db: Database) {}

  find(id: string): Promise<RatingRow | undefined> {
    return this.db.row(RATINGS.where('g.id', '=', id));
  }

  lock(id: string): Promise<RatingRow | undefined> {
    return this.db.row(RATINGS.where('g.id', '=', id).forNoKeyUpdate('g'));
  }

  page(
    subject: Subject,
    { sort = 'newest', stars, unanswered }: RatingQuery,
    { after, take }: PageWindow<[number, number]>,
  ): Promise<RatingRow[]> {
    const values = { ...subject, stars, afterStars: after?.[0], afterSeq: after?.[1], take };
    return this.db.rows(PAGE(values, stars ? 'newest' : sort, unanswered));
  }

  async rentalState(rentalId: string): Promise<RentalState | undefined> {
    const query = qb.selectFrom('rentals').select('state').where('id', '=', rentalId);
    return (await this.db.row(query))?.state;
  }

  /** Undefined if the rental has been rated before. */
  async insert(rating: NewRating): Promise<string | undefined> {
    const insert = insertSelect(qb.insertInto('ratings'), ({ selectFrom }) =>
      selectFrom('rentals')
        .select([
          'id as rental_id',
          'renter_user_id as rater_user_id',
          'machine_id',
          'owner_business_id as business_id',
          val(rating.stars).as('stars'),
          val(rating.comment).as('comment'),
          val(rating.month).as('month'),
          val(rating.createdAt).as('created_at'),
        ])
        .where('id', '=', rating.rentalId)
        .$narrowType<{ machine_id: string; rater_user_id: string }>(),
    );
    const row = await this.db.row(
      insert.onConflict((conflict) => conflict.column('rental_id').doNothing()).returning('id'),
    );
    return row?.id;
  }

  async update(id: string, data: Prisma.RatingUpdateInput): Promise<void> {
    await this.db.prisma.rating.update({ where: { id }, data, select: { id: true } });
  }
}
