import { Injectable } from '@nestjs/common';
import type { MembershipStatus, Role } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import { allOf, lit, qb, type RowOf } from '../database/sql';
import type { Prisma } from '../database/generated/client';

const MEMBERSHIPS = qb
  .selectFrom('memberships as m')
  .innerJoin('businesses as b', 'b.id', 'm.business_id')
  .leftJoin('users as u', 'u.id', 'm.user_id')
  .select([
    'm.id',
    'm.seq',
    'm.business_id as businessId',
    'b.name as businessName',
    'm.user_id as userId',
    'u.display_name as displayName',
    'u.email',
    'u.phone',
    'm.role',
    'm.status',
    'm.invite_email as inviteEmail',
    'm.invite_expires_at as inviteExpiresAt',
  ]);

export type MembershipRow = RowOf<typeof MEMBERSHIPS>;

export interface MemberRow extends MembershipRow {
  userId: string;
}

export interface InvitationFilter {
  id?: string;
  inviteEmail?: string;
  invitedByUserId?: string;
}

@Injectable()
export class MembershipsRepository {
  constructor(private readonly db: Database) {}

  page(
    businessId: string,
    status: MembershipStatus | undefined,
    { after, take }: PageWindow<[number]>,
  ): Promise<MembershipRow[]> {
    return this.db.rows(
      MEMBERSHIPS.where((eb) =>
        allOf(
          eb('m.business_id', '=', businessId),
          status ? eb('m.status', '=', status) : eb('m.status', '<>', lit('removed')),
          after && eb('m.seq', '<', after[0]),
        ),
      )
        .orderBy('m.seq', 'desc')
        .limit(take),
    );
  }

  byId(id: string): Promise<MembershipRow> {
    return this.db.one(MEMBERSHIPS.where('m.id', '=', id));
  }

  byInviteHash(inviteHash: string): Promise<MembershipRow | undefined> {
    return this.db.row(MEMBERSHIPS.where('m.invite_hash', '=', inviteHash));
  }

  /** Active members, the longest serving first. */
  membersOf(businessId: string): Promise<MemberRow[]> {
    return this.db.rows(
      MEMBERSHIPS.where('m.business_id', '=', businessId)
        .where('m.status', '=', lit('active'))
        .orderBy('m.seq')
        .$narrowType<{ userId: string }>(),
    );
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

  /** Gives their ids. */
  async withdrawInvitations(
    businessId: string,
    which: InvitationFilter,
    roles: Role[],
  ): Promise<string[]> {
    const withdrawn = await this.db.prisma.membership.updateManyAndReturn({
      where: { businessId, status: 'invited', role: { in: roles }, ...which },
      data: { status: 'removed' },
      select: { id: true },
    });
    return withdrawn.map(({ id }) => id);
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
