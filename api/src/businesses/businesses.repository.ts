import { Injectable } from '@nestjs/common';
import { OPEN_INVOICE_STATES } from '@rigyard/core';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { anyOf, countAll, isTrue, lit, oneOf, qb, type RowOf } from '../database/sql';
import type { Prisma } from '../database/generated/client';
import { TALLY_COLUMNS } from '../ratings/tally.sql';

const BUSINESSES = qb
  .selectFrom('businesses as b')
  .leftJoin('rating_tallies as t', 't.subject_id', 'b.id')
  .select([
    'b.id',
    'b.owner_user_id as ownerUserId',
    'b.name',
    'b.currency',
    'b.tax_rate_pct as taxRatePct',
    'b.time_zone as timeZone',
    'b.address',
    'b.tax_number as taxNumber',
    'b.how_to_pay as howToPay',
    'b.phone',
    'b.phone_is_public as phoneIsPublic',
    'b.address_is_public as addressIsPublic',
    'b.terms',
    'b.logo_url as logoUrl',
    'b.suspended_for as suspendedFor',
    'b.closed_through as closedThrough',
    ...TALLY_COLUMNS,
  ]);

const OF_USER = compileOnce((p: Params<{ userId: string }>) =>
  BUSINESSES.innerJoin('memberships as m', 'm.business_id', 'b.id')
    .select(['m.id as membershipId', 'm.role', 'm.invite_email as inviteEmail'])
    .select((eb) => {
      const otherOwner = eb
        .selectFrom('memberships as o')
        .select('o.id')
        .whereRef('o.business_id', '=', 'b.id')
        .whereRef('o.id', '<>', 'm.id')
        .where('o.role', '=', lit('owner'))
        .where('o.status', '=', lit('active'));
      return isTrue(eb('m.role', '=', lit('owner')).and(eb.not(eb.exists(otherOwner)))).as(
        'isOnlyOwner',
      );
    })
    .where('m.user_id', '=', p.userId)
    .where('m.status', '=', lit('active'))
    .orderBy('m.seq'),
);

export type BusinessRow = RowOf<typeof BUSINESSES>;
export type OwnMembershipRow = RowOf<typeof OF_USER>;

@Injectable()
export class BusinessesRepository {
  constructor(private readonly db: Database) {}

  async createWithOwner(business: Prisma.BusinessCreateManyInput): Promise<string> {
    const owner = {
      userId: business.ownerUserId,
      role: 'owner',
      status: 'active',
      createdAt: business.createdAt,
    };
    const { id } = await this.db.prisma.business.create({
      data: { ...business, memberships: { create: owner } },
      select: { id: true },
    });
    return id;
  }

  byId(id: string): Promise<BusinessRow> {
    return this.db.one(BUSINESSES.where('b.id', '=', id));
  }

  async update(id: string, data: Prisma.BusinessUpdateManyMutationInput): Promise<void> {
    await this.db.prisma.business.updateMany({ where: { id }, data });
  }

  /** In the order in which they are locked. */
  async machineIds(id: string): Promise<string[]> {
    const machines = qb.selectFrom('machines').select('id').where('business_id', '=', id);
    return (await this.db.rows(machines.orderBy('id'))).map((machine) => machine.id);
  }

  /** Has the trigger write their market entries again. The lock waits for one that is just being listed. */
  async relist(machineIds: string[]): Promise<void> {
    const ids = anyOf(machineIds);
    await this.db.run(
      qb.selectFrom('machines').select('id').where('id', '=', ids).orderBy('id').forNoKeyUpdate(),
    );
    await this.db.run(
      qb
        .updateTable('machines')
        .set({ listed: true })
        .where('id', '=', ids)
        .where('listed', '=', true),
    );
  }

  async countOwnedBy(userId: string): Promise<number> {
    const owned = qb
      .selectFrom('memberships')
      .select(countAll().as('count'))
      .where('user_id', '=', userId)
      .where('role', '=', lit('owner'))
      .where('status', '=', lit('active'));
    return (await this.db.one(owned)).count;
  }

  async replaceOwner(id: string, fromUserId: string, toUserId: string): Promise<void> {
    await this.db.prisma.business.updateMany({
      where: { id, ownerUserId: fromUserId },
      data: { ownerUserId: toUserId },
    });
  }

  hasTraded(id: string): Promise<boolean> {
    const invoices = qb.selectFrom('invoices').select('id').where('business_id', '=', id);
    const rentals = qb.selectFrom('rentals').select('id').where('owner_business_id', '=', id);
    const held = qb.selectFrom('held_records').select('seq').where('business_id', '=', id);
    return this.db.any(
      qb
        .selectNoFrom(lit(true).as('traded'))
        .where(({ exists }) => exists(invoices).or(exists(rentals)).or(exists(held))),
    );
  }

  openWork(id: string): Promise<{ machines: boolean; invoices: boolean; held: boolean }> {
    const machines = qb
      .selectFrom('machines')
      .select('id')
      .where('business_id', '=', id)
      .where('status', '<>', lit('archived'));
    const invoices = qb
      .selectFrom('invoices')
      .select('id')
      .where('business_id', '=', id)
      .where((eb) =>
        eb.or([
          eb('state', 'in', oneOf(['draft', ...OPEN_INVOICE_STATES])),
          eb('deposit_to_settle', '>', lit(0)),
        ]),
      );
    const held = qb
      .selectFrom('held_balances')
      .select('id')
      .where('business_id', '=', id)
      .where('amount', '>', lit(0));
    return this.db.one(
      qb.selectNoFrom(({ exists }) => [
        isTrue(exists(machines)).as('machines'),
        isTrue(exists(invoices)).as('invoices'),
        isTrue(exists(held)).as('held'),
      ]),
    );
  }

  ofUser(userId: string): Promise<OwnMembershipRow[]> {
    return this.db.rows(OF_USER({ userId }));
  }
}
