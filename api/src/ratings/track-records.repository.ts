import { Injectable } from '@nestjs/common';
import { TRACK_RECORD_REQUESTS, type RentalStep } from '@rigyard/core';
import { Database } from '../database/database';
import { countAll, lit, qb, type RowOf } from '../database/sql';
import { TALLY_COLUMNS } from './tally.sql';

const YARDS = qb
  .selectFrom('businesses as b')
  .leftJoin('counter_tallies as t', 't.subject_id', 'b.id')
  .select([
    'b.logo_url as logoUrl',
    'b.terms',
    'b.phone',
    'b.phone_is_public as phoneIsPublic',
    'b.address',
    'b.address_is_public as addressIsPublic',
    ...TALLY_COLUMNS,
  ]);

const REQUESTERS = qb
  .selectFrom('rentals as r')
  .innerJoin('users as u', 'u.id', 'r.renter_user_id')
  .select((eb) => [
    'u.created_at as joinedAt',
    'u.email_verified as emailVerified',
    eb
      .selectFrom('rentals as done')
      .select(countAll().as('count'))
      .whereRef('done.renter_user_id', '=', 'u.id')
      .where('done.state', '=', lit('completed'))
      .where('done.origin', '=', lit('marketplace'))
      .$asScalar()
      .as('completedRentals'),
  ])
  .where('r.state', '=', lit('requested'));

@Injectable()
export class TrackRecordsRepository {
  constructor(private readonly db: Database) {}

  yard(businessId: string): Promise<RowOf<typeof YARDS>> {
    return this.db.one(YARDS.where('b.id', '=', businessId));
  }

  async latestTimelines(businessId: string): Promise<RentalStep[][]> {
    const rows = await this.db.rows(
      qb
        .selectFrom('rentals')
        .select('timeline')
        .where('owner_business_id', '=', businessId)
        .where('origin', '=', lit('marketplace'))
        .orderBy('seq', 'desc')
        .limit(lit(TRACK_RECORD_REQUESTS.latest)),
    );
    return rows.map(({ timeline }) => timeline);
  }

  /** Undefined unless the rental is still a request. */
  requester(rentalId: string): Promise<RowOf<typeof REQUESTERS> | undefined> {
    return this.db.row(REQUESTERS.where('r.id', '=', rentalId));
  }
}
