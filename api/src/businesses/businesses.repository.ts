import { Injectable } from '@nestjs/common';
import type { Business, Role } from '@rigyard/core';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { sql } from '../database/sql';

export type BusinessRow = Omit<Business, 'ratingAvg'> & { starSum: number };

export interface OwnMembershipRow extends BusinessRow {
  membershipId: string;
  userId: string;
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

  ofUser(userId: string): Promise<OwnMembershipRow[]> {
    return this.db.rows(sql`
      SELECT ${COLUMNS}, m.id AS "membershipId", m.user_id AS "userId", m.role, m.invite_email AS "inviteEmail"
      FROM ${BUSINESSES} JOIN memberships m ON m.business_id = b.id
      WHERE m.user_id = ${userId} AND m.status = 'active' ORDER BY m.seq`);
  }
}
