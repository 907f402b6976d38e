import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  INVITATION_DAYS,
  joinPath,
  ROLE_LABELS,
  rolesManagedBy,
  type AcceptInvitationRequest,
  type Invitation,
  type InviteRequest,
  type Membership,
} from '@rigyard/core';
import { AttemptsService } from '../attempts/attempts.service';
import type { Actor, BusinessActor } from '../common/access/actor';
import { refusalAt } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Clock } from '../common/clock';
import { Mailer } from '../messages/mailer';
import { hashInviteCode, newInviteCode } from './invite-code';
import { MembershipsRepository } from './memberships.repository';
import { MembershipsService, requireManages } from './memberships.service';

const INVITATION_MS = INVITATION_DAYS * DAY_MS;

@Injectable()
export class InvitationsService {
  constructor(
    private readonly memberships: MembershipsRepository,
    private readonly team: MembershipsService,
    private readonly businessLocks: BusinessLocks,
    private readonly attempts: AttemptsService,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  /** Inviting an address again replaces its earlier invitation. */
  async invite(actor: BusinessActor, { inviteEmail, role }: InviteRequest): Promise<Invitation> {
    const businessId = actor.business.id;
    const { members, caller } = await this.team.lockTeam(businessId, actor.userId);
    requireManages(caller, role);
    if (members.some(({ email }) => email === inviteEmail)) {
      throw refusalAt('already_exists', 'inviteEmail', 'This person is already on the team.');
    }
    const replaceable = rolesManagedBy(caller.role);
    await this.team.withdrawInvitations(businessId, { inviteEmail }, replaceable);

    const now = this.clock.now();
    const inviteCode = newInviteCode();
    const id = await this.memberships.create({
      businessId,
      role,
      status: 'invited',
      inviteEmail,
      inviteHash: hashInviteCode(inviteCode),
      inviteExpiresAt: new Date(now.getTime() + INVITATION_MS),
      invitedByUserId: actor.userId,
      createdAt: now,
    });
    await this.mail(actor, { id, inviteEmail, role }, inviteCode);
    return { ...(await this.team.get(id)), inviteCode };
  }

  async accept({ userId }: Actor, { code }: AcceptInvitationRequest): Promise<Membership> {
    const found = await this.memberships.byInviteHash(hashInviteCode(code));
    if (!found)
      throw refusalAt('not_found', 'code', 'No invitation has this code. Check it again.');
    await this.businessLocks.alone(found.businessId);

    const { id, status, inviteExpiresAt, businessName } = await this.memberships.byId(found.id);
    if (status !== 'invited') {
      throw refusalAt('wrong_state', 'code', 'This invitation has been used or withdrawn.');
    }
    if (new Date(inviteExpiresAt ?? 0) <= this.clock.now()) {
      throw refusalAt('wrong_state', 'code', 'This invitation has expired. Ask for a new one.');
    }
    if ((await this.memberships.businessIdsOf(userId)).includes(found.businessId)) {
      throw refusalAt('already_exists', 'code', `You are already on the team of ${businessName}.`);
    }
    await this.memberships.update(id, { userId, status: 'active' });
    await this.mailer.withdraw([id], 'The invitation was accepted first.');
    return this.team.get(id);
  }

  private async mail(
    { userId, displayName, business }: BusinessActor,
    { id, inviteEmail, role }: InviteRequest & { id: string },
    inviteCode: string,
  ): Promise<void> {
    // Anyone can sign up, so without a limit anyone could send bulk mail through the server.
    if (this.mailer.delivery === 'sent') {
      await this.attempts.count({ limit: 'invitationMails', subject: userId });
    }
    await this.mailer.queueInvitation({ businessId: business.id, userId }, id, {
      to: inviteEmail,
      subject: `Join ${business.name} on Rigyard`,
      text:
        `${displayName} has invited you to ${business.name}. Your role: ${ROLE_LABELS[role]}.\n\n` +
        `Sign in to Rigyard, choose "Join a team" and enter ${inviteCode}. ` +
        `It works once, for ${INVITATION_DAYS} days.`,
      link: joinPath(inviteCode),
    });
  }
}
