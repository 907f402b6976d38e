import { Injectable } from '@nestjs/common';
import type { Business, Role } from '@rigyard/core';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { sql } from '../database/sql';

export type BusinessRow = Omit<Business, 'ratingAvg'> & { starSum: number };

export interface OwnMembershipRow extends BusinessRow {
  membershipId: string;
  role: Role;
  inviteEmail: string | null;
}

const COLUMNS = sql`
  b.id, b.owner_user_id AS "ownerUserId", b.name, b.currency, b.tax_rate_pct AS "taxRatePct",
  b.time_zone AS "timeZone", b.address, b.tax_number AS "taxNumber", b.how_to_pay AS "howToPay",
  coalesce(t.count, 0) AS "ratingCount", coalesce(t.star_sum, 0) AS "starSum"`;

const BUSINESSES = sql`businesses b LEFT JOIN rating_tallies t ON t.subject_id = b.id`;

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
    return this.db.one(sql`SELECT ${COLUMNS} FROM ${BUSINESSES} WHERE b.id = ${id}`);
  }

  /** Gives the currency, which cannot change under the lock. */
  async lock(id: string): Promise<string> {
    const { currency } = await this.db.one<{ currency: string }>(
      sql`SELECT currency FROM businesses WHERE id = ${id} FOR NO KEY UPDATE`,
    );
    return currency;
  }

  async update(id: string, data: Prisma.BusinessUpdateManyMutationInput): Promise<void> {
    await this.db.prisma.business.updateMany({ where: { id }, data });
  }

  async replaceOwner(id: string, fromUserId: string, toUserId: string): Promise<void> {
    await this.db.prisma.business.updateMany({
      where: { id, ownerUserId: fromUserId },
      data: { ownerUserId: toUserId },
    });
  }

  async hasTraded(id: string): Promise<boolean> {
    const { traded } = await this.db.one<{ traded: boolean }>(sql`
      SELECT EXISTS (SELECT FROM invoices WHERE business_id = ${id})
        OR EXISTS (SELECT FROM rentals WHERE owner_business_id = ${id}) AS traded`);
    return traded;
  }

  openWork(id: string): Promise<{ machines: boolean; invoices: boolean }> {
    return this.db.one(sql`
      SELECT EXISTS (SELECT FROM machines WHERE business_id = ${id} AND status <> 'archived') AS machines,
        EXISTS (SELECT FROM invoices WHERE business_id = ${id}
          AND (state IN ('draft', 'sent', 'partially_paid') OR deposit_to_settle > 0)) AS invoices`);
  }

  ofUser(userId: string): Promise<OwnMembershipRow[]> {
    return this.db.rows(sql`
      SELECT ${COLUMNS}, m.id AS "membershipId", m.role, m.invite_email AS "inviteEmail"
      FROM ${BUSINESSES} JOIN memberships m ON m.business_id = b.id
      WHERE m.user_id = ${userId} AND m.status = 'active' ORDER BY m.seq`);
  }
}
