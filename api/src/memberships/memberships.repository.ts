import { Injectable } from '@nestjs/common';
import type { Membership, MembershipStatus, Role } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { allOf, sql } from '../database/sql';

export interface MembershipRow extends Membership {
  seq: number;
  businessName: string;
}

export interface MemberRow extends MembershipRow {
  userId: string;
}

const MEMBERSHIPS = sql`
  SELECT m.id, m.seq, m.business_id AS "businessId", b.name AS "businessName", m.user_id AS "userId",
    u.display_name AS "displayName", u.email, u.phone, m.role, m.status,
    m.invite_email AS "inviteEmail", m.invite_expires_at AS "inviteExpiresAt"
  FROM memberships m
  JOIN businesses b ON b.id = m.business_id
  LEFT JOIN users u ON u.id = m.user_id`;

@Injectable()
export class MembershipsRepository {
  constructor(private readonly db: Database) {}

  page(
    businessId: string,
    status: MembershipStatus | undefined,
    { after, take }: PageWindow<[number]>,
  ): Promise<MembershipRow[]> {
    const wanted = allOf(
      sql`m.business_id = ${businessId}`,
      status ? sql`m.status = ${status}` : sql`m.status <> 'removed'`,
      after && sql`m.seq < ${after[0]}`,
    );
    return this.db.rows(sql`${MEMBERSHIPS} WHERE ${wanted} ORDER BY m.seq DESC LIMIT ${take}`);
  }

  byId(id: string): Promise<MembershipRow> {
    return this.db.one(sql`${MEMBERSHIPS} WHERE m.id = ${id}`);
  }

  byInviteHash(inviteHash: string): Promise<MembershipRow | undefined> {
    return this.db.row(sql`${MEMBERSHIPS} WHERE m.invite_hash = ${inviteHash}`);
  }

  /** Active members, the longest serving first. */
  membersOf(businessId: string): Promise<MemberRow[]> {
    return this.db.rows(sql`
      ${MEMBERSHIPS} WHERE m.business_id = ${businessId} AND m.status = 'active' ORDER BY m.seq`);
  }

  /** In the order in which to lock them. */
  async businessIdsOf(userId: string): Promise<string[]> {
    const rows = await this.db.prisma.membership.findMany({
      where: { userId, status: 'active' },
      select: { businessId: true },
      orderBy: { businessId: 'asc' },
    });
    return rows.map(({ businessId }) => businessId);
  }

  async create(data: Prisma.MembershipCreateManyInput): Promise<string> {
    return (await this.db.prisma.membership.create({ data, select: { id: true } })).id;
  }

  async update(id: string, data: Prisma.MembershipUncheckedUpdateManyInput): Promise<void> {
    await this.db.prisma.membership.updateMany({ where: { id }, data });
  }

  async withdrawInvitations(
    businessId: string,
    which: { inviteEmail: string } | { invitedByUserId: string },
    roles: Role[],
  ): Promise<void> {
    await this.db.prisma.membership.updateMany({
      where: { businessId, status: 'invited', role: { in: roles }, ...which },
      data: { status: 'removed' },
    });
  }

  async removeAll(businessId: string): Promise<void> {
    await this.db.prisma.membership.updateMany({
      where: { businessId },
      data: { status: 'removed' },
    });
  }

  async forgetEmailOf(userId: string): Promise<void> {
    await this.db.prisma.membership.updateMany({ where: { userId }, data: { inviteEmail: null } });
  }
}
