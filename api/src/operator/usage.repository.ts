import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { countAll, lit, qb, total, type RowOf } from '../database/sql';

const USAGE = qb
  .selectFrom('businesses as b')
  .innerJoin('users as u', 'u.id', 'b.owner_user_id')
  .select((eb) => [
    'b.id',
    'b.name',
    'b.suspended_for as suspendedFor',
    eb.fn.coalesce('u.email', 'u.phone').as('owner'),
    eb
      .selectFrom('memberships')
      .select(countAll().as('n'))
      .whereRef('business_id', '=', 'b.id')
      .where('status', '=', lit('active'))
      .as('members'),
    eb
      .selectFrom('machines')
      .select(countAll().as('n'))
      .whereRef('business_id', '=', 'b.id')
      .as('machines'),
    eb
      .selectFrom('invoices')
      .select(countAll().as('n'))
      .whereRef('business_id', '=', 'b.id')
      .as('invoices'),
    eb
      .selectFrom('attachments')
      .select((file) => total(file.ref('bytes')).as('n'))
      .whereRef('business_id', '=', 'b.id')
      .where('loose_since', 'is', null)
      .as('bytes'),
    eb
      .selectFrom('mails')
      .select(countAll().as('n'))
      .whereRef('business_id', '=', 'b.id')
      .as('mails'),
  ])
  .orderBy('b.created_at');

export type UsageRow = RowOf<typeof USAGE>;

@Injectable()
export class UsageRepository {
  constructor(private readonly db: Database) {}

  ofEveryBusiness(): Promise<UsageRow[]> {
    return this.db.rows(USAGE);
  }
}
