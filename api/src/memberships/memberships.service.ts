import { Injectable } from '@nestjs/common';
import {
  can,
  ROLE_LABELS,
  ROLES,
  rolesManagedBy,
  type ChangeRoleRequest,
  type MailRecord,
  type Membership,
  type MembershipQuery,
  type Page,
  type Role,
} from '@rigyard/core';
import { BusinessesService } from '../businesses/businesses.service';
import type { BusinessActor } from '../common/access/actor';
import { notPermitted, wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Events } from '../common/events';
import { pageOf, windowOf } from '../common/paging';
import { requireAsShown } from '../common/writes/shown';
import { Mailer } from '../messages/mailer';
import { MemberRemoved } from './membership.events';
import { toMembership } from './membership.mapper';
import {
  MembershipsRepository,
  type InvitationFilter,
  type MemberRow,
  type MembershipRow,
} from './memberships.repository';

/** A business's active members, read under its lock. */
interface Team {
  members: MemberRow[];
  caller: MemberRow;
}

export function requireManages({ role }: MemberRow, ...roles: Role[]): void {
  if (roles.every((other) => rolesManagedBy(role).includes(other))) return;
  throw notPermitted('Only an owner can make, change or remove an owner.');
}

@Injectable()
export class MembershipsService {
  constructor(
    private readonly memberships: MembershipsRepository,
    private readonly businesses: BusinessesService,
    private readonly mailer: Mailer,
    private readonly events: Events,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async list({ business }: BusinessActor, query: MembershipQuery): Promise<Page<Membership>> {
    const window = windowOf(query, 'whole');
    const rows = await this.memberships.page(business.id, query.status, window);
    const mails = await this.invitationMails(rows);
    return pageOf(
      rows,
      window,
      ({ seq }): [number] => [seq],
      (row) => toMembership(row, mails.get(row.id)),
    );
  }

  async get(id: string): Promise<Membership> {
    const row = await this.memberships.byId(id);
    return toMembership(row, (await this.invitationMails([row])).get(id));
  }

  /** The caller's role is read again, since it may have changed while the request waited. */
  async lockTeam(businessId: string, userId: string): Promise<Team> {
    // In turn, so that two owners cannot both step down.
    await this.businessLocks.alone(businessId);
    const members = await this.memberships.membersOf(businessId);
    const caller = members.find((member) => member.userId === userId);
    if (!caller) throw notPermitted();
    return { members, caller };
  }

  async changeRole(
    actor: BusinessActor,
    id: string,
    { role }: ChangeRoleRequest,
  ): Promise<Membership> {
    const team = await this.lockTeam(actor.business.id, actor.userId);
    const target = await this.asShown(id);
    requireManages(team.caller, target.role, role);
    if (target.status === 'removed') throw wrongState('This person is no longer on the team.');
    const member = team.members.find((other) => other.id === id);
    if (member) await this.giveUpPowers(team, member, role);
    // A manager may have seen the invitation's code.
    else if (role === 'owner' && target.role !== 'owner') {
      throw wrongState('Make them an owner once they have joined, or send a new invitation.');
    }
    await this.memberships.update(id, { role });
    return this.get(id);
  }

  /** Removes a member, or withdraws an invitation. */
  async remove(actor: BusinessActor, id: string): Promise<Membership> {
    const team = await this.lockTeam(actor.business.id, actor.userId);
    requireManages(team.caller, (await this.asShown(id)).role);
    const member = team.members.find((other) => other.id === id);
    if (member) await this.dismiss(team, member);
    else await this.withdrawInvitations(actor.business.id, { id });
    return this.get(id);
  }

  async leave(businessId: string, userId: string): Promise<void> {
    const team = await this.lockTeam(businessId, userId);
    await this.dismiss(team, team.caller);
  }

  async leaveAll(userId: string): Promise<void> {
    for (const id of await this.memberships.businessIdsOf(userId)) await this.leave(id, userId);
    await this.memberships.forgetEmailOf(userId);
  }

  /** Everyone leaves. The records stay, since customers keep their invoices. */
  async closeBusiness({ business, userId }: BusinessActor): Promise<void> {
    const { caller } = await this.lockTeam(business.id, userId);
    if (!can(caller.role, 'business.close')) throw notPermitted();
    await this.businesses.requireWoundUp(business.id);
    await this.withdrawInvitations(business.id, {});
    await this.memberships.removeAll(business.id);
  }

  /** Also stops their mail, if it is still waiting. */
  async withdrawInvitations(
    businessId: string,
    which: InvitationFilter,
    roles: Role[] = [...ROLES],
  ): Promise<void> {
    const ids = await this.memberships.withdrawInvitations(businessId, which, roles);
    await this.mailer.withdraw(ids, 'The invitation was withdrawn.');
  }

  private invitationMails(rows: MembershipRow[]): Promise<Map<string, MailRecord>> {
    const open = rows.filter(({ status }) => status === 'invited').map(({ id }) => id);
    return this.mailer.latestAbout('invitation', open);
  }

  /** Under the team's lock. */
  private async asShown(id: string): Promise<Membership> {
    const member = await this.get(id);
    await requireAsShown(
      () => member,
      ({ role, status }) => `This member is ${status}, and their role is now ${ROLE_LABELS[role]}.`,
    );
    return member;
  }

  private async dismiss(team: Team, member: MemberRow): Promise<void> {
    await this.giveUpPowers(team, member, null);
    await this.memberships.update(member.id, { status: 'removed' });
    await this.events.publish(new MemberRemoved(member.businessId, member.userId));
  }

  private async giveUpPowers(team: Team, member: MemberRow, newRole: Role | null): Promise<void> {
    const { businessId, businessName, userId } = member;
    if (member.role === 'owner' && newRole !== 'owner') {
      const heir = team.members.find(({ id, role }) => role === 'owner' && id !== member.id);
      if (!heir) {
        throw wrongState(
          `You are the only owner of ${businessName}. First make someone else an owner in Team, ` +
            'or close the business in Settings.',
        );
      }
      await this.businesses.passOn(businessId, userId, heir.userId);
    }
    // They have seen the codes of their invitations, and could come back in by one.
    const lost = ROLES.filter((role) => !rolesManagedBy(newRole).includes(role));
    await this.withdrawInvitations(businessId, { invitedByUserId: userId }, lost);
  }
}
