import { Injectable } from '@nestjs/common';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { aliased, anyOf, isTrue, lit, qb, type RowOf } from '../database/sql';
import { UNFINISHED_IDS } from '../common/turns/unfinished.sql';
import { ON_MARKET } from '../machines/machine.sql';
import { activeMembership } from '../memberships/membership.sql';
import { TALLY_COLUMNS } from '../ratings/tally.sql';
import { WORKSHOP_DUE } from '../rentals/free.sql';

const eb = aliased<{ m: 'machines'; b: 'businesses'; bt: 'rating_tallies' }>();

const LISTINGS = qb
  .selectFrom('machines as m')
  .innerJoin('businesses as b', 'b.id', 'm.business_id')
  .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
  .leftJoin('rating_tallies as bt', 'bt.subject_id', 'b.id')
  .select([
    'm.id',
    'm.business_id as businessId',
    'b.name as businessName',
    'm.name',
    'm.category',
    'm.type_name as typeName',
    'm.make',
    'm.model',
    'm.year',
    'm.photos',
    'm.location_text as locationText',
    'm.latitude',
    'm.longitude',
    'm.daily_rate as dailyRate',
    'm.weekly_rate as weeklyRate',
    'm.monthly_rate as monthlyRate',
    'm.deposit',
    'b.currency',
    'b.tax_rate_pct as taxRatePct',
    'b.time_zone as timeZone',
    WORKSHOP_DUE.as('workshopDue'),
    ...TALLY_COLUMNS,
    eb.fn.coalesce('bt.count', lit(0)).as('businessRatingCount'),
    eb.fn.coalesce('bt.star_sum', lit(0)).as('businessStarSum'),
  ])
  .where(ON_MARKET)
  .where('m.id', 'not in', UNFINISHED_IDS);

const BY_IDS = compileOnce((p: Params<{ ids: string[] }>) =>
  LISTINGS.where('m.id', '=', anyOf(p.ids)),
);

const DETAIL = compileOnce((p: Params<{ machineId: string; viewerId: string }>) => {
  const membership = activeMembership(eb.ref('b.id'), p.viewerId);
  return LISTINGS.select(['m.description', isTrue(eb.exists(membership)).as('isOwn')]).where(
    'm.id',
    '=',
    p.machineId,
  );
});

export type ListingRow = RowOf<typeof LISTINGS>;
export type ListingDetailRow = RowOf<typeof DETAIL>;

@Injectable()
export class ListingsRepository {
  constructor(private readonly db: Database) {}

  byIds(ids: string[]): Promise<ListingRow[]> {
    return this.db.rows(BY_IDS({ ids }));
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
