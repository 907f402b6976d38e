import { Injectable } from '@nestjs/common';
import type { ListingQuery } from '@rigyard/core';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { aliased, allOf, isTrue, lit, qb, type Condition, type RowOf } from '../database/sql';
import { IDS_BEING_IMPORTED } from '../imports/unfinished.sql';
import { ON_MARKET } from '../machines/machine.sql';
import { RATING_SCORE, TALLY_COLUMNS } from '../ratings/tally.sql';
import { WORKSHOP_DUE } from '../rentals/free.sql';

const eb = aliased<{ m: 'machines'; b: 'businesses'; t: 'rating_tallies' }>();

const LISTINGS = qb
  .selectFrom('machines as m')
  .innerJoin('businesses as b', 'b.id', 'm.business_id')
  .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
  .select([
    'm.id',
    'm.seq',
    'm.business_id as businessId',
    'b.name as businessName',
    'm.name',
    'm.category',
    'm.make',
    'm.model',
    'm.year',
    'm.photos',
    'm.location_text as locationText',
    'm.daily_rate as dailyRate',
    'm.weekly_rate as weeklyRate',
    'm.monthly_rate as monthlyRate',
    'm.deposit',
    'b.currency',
    'b.tax_rate_pct as taxRatePct',
    'b.time_zone as timeZone',
    WORKSHOP_DUE.as('workshopDue'),
    ...TALLY_COLUMNS,
  ])
  .where(ON_MARKET)
  .where('m.id', 'not in', IDS_BEING_IMPORTED);

type Filters = Pick<ListingQuery, 'category' | 'maxDailyRate' | 'currency' | 'businessId'>;

const filtersOf = ({ category, maxDailyRate, currency, businessId }: ListingQuery): Filters => ({
  category,
  maxDailyRate,
  currency,
  businessId,
});

const matching = (p: Params<Filters>): Condition =>
  allOf(
    p.category && eb('m.category', '=', p.category),
    p.maxDailyRate && eb('m.daily_rate', '<=', p.maxDailyRate),
    p.currency && eb('b.currency', '=', p.currency),
    p.businessId && eb('m.business_id', '=', p.businessId),
  );

// Asked machine by machine, so that the planner keeps to the index order and stops at the limit.
const IS_RATED = eb
  .selectFrom('rating_tallies as own')
  .select((own) => own('own.count', '>', lit(0)).as('rated'))
  .whereRef('own.subject_id', '=', 'm.id');

const NEWEST = compileOnce(
  (p: Params<Filters & { before?: number; take: number }>, which: 'all' | 'unrated') =>
    LISTINGS.where(
      allOf(
        matching(p),
        which === 'unrated' && eb(IS_RATED, 'is not', true),
        p.before && eb('m.seq', '<', p.before),
      ),
    )
      .orderBy('m.seq', 'desc')
      .limit(p.take),
);

const BEST_RATED = compileOnce(
  (p: Params<Filters & { score?: number; id?: string; take: number }>) => {
    const last = p.score && p.id && eb.tuple(p.score, p.id);
    return LISTINGS.select(RATING_SCORE.as('score'))
      .where('t.count', '>', lit(0))
      .where(allOf(matching(p), last && eb(eb.refTuple(RATING_SCORE, 't.subject_id'), '<', last)))
      .orderBy(RATING_SCORE, 'desc')
      .orderBy('t.subject_id', 'desc')
      .limit(p.take);
  },
);

const DETAIL = compileOnce((p: Params<{ machineId: string; viewerId: string }>) => {
  const membership = eb
    .selectFrom('memberships as own')
    .select('own.id')
    .where('own.user_id', '=', p.viewerId)
    .whereRef('own.business_id', '=', 'b.id')
    .where('own.status', '=', lit('active'));
  return LISTINGS.leftJoin('rating_tallies as bt', 'bt.subject_id', 'b.id')
    .select(({ fn }) => [
      'm.latitude',
      'm.longitude',
      fn.coalesce('bt.count', lit(0)).as('businessRatingCount'),
      fn.coalesce('bt.star_sum', lit(0)).as('businessStarSum'),
      isTrue(eb.exists(membership)).as('isOwn'),
    ])
    .where('m.id', '=', p.machineId);
});

export type ListingRow = RowOf<typeof LISTINGS>;
export type RatedListingRow = RowOf<typeof BEST_RATED>;
export type ListingDetailRow = RowOf<typeof DETAIL>;

@Injectable()
export class ListingsRepository {
  constructor(private readonly db: Database) {}

  newest(query: ListingQuery, before: number | undefined, take: number): Promise<ListingRow[]> {
    return this.db.rows(NEWEST({ ...filtersOf(query), before, take }, 'all'));
  }

  unrated(query: ListingQuery, before: number | undefined, take: number): Promise<ListingRow[]> {
    return this.db.rows(NEWEST({ ...filtersOf(query), before, take }, 'unrated'));
  }

  bestRated(
    query: ListingQuery,
    after: { score: number; id: string } | undefined,
    take: number,
  ): Promise<RatedListingRow[]> {
    return this.db.rows(BEST_RATED({ ...filtersOf(query), ...after, take }));
  }

  /** By business, where the viewer is a customer with a rate of their own. */
  async ownTaxRates(viewerId: string): Promise<Map<string, number | null>> {
    const rows = await this.db.rows(
      qb
        .selectFrom('customers')
        .select(['business_id', 'tax_rate_pct'])
        .where('user_id', '=', viewerId),
    );
    return new Map(rows.map((row) => [row.business_id, row.tax_rate_pct]));
  }

  detail(machineId: string, viewerId: string): Promise<ListingDetailRow | undefined> {
    return this.db.row(DETAIL({ machineId, viewerId }));
  }
}
