import type { Instant } from '../common/days';
import { PageQuery } from '../common/paging';
import { can, ROLES, type Role } from '../common/permissions';
import { IsOneOf, IsText } from '../models';
import { IsEmailAddress } from './fields';
import type { MailRecord } from './mail';

const MEMBERSHIP_STATUSES = ['invited', 'active', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const INVITATION_DAYS = 7;

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  bookkeeper: 'Bookkeeper',
  mechanic: 'Mechanic',
  operator: 'Operator',
};

export interface Membership {
  id: string;
  businessId: string;
  /** Null until the invitation is accepted, as are the name, email and phone. */
  userId: string | null;
  displayName: string | null;
  email: string | null;
  phone: string | null;
  role: Role;
  status: MembershipStatus;
  inviteEmail: string | null;
  inviteExpiresAt: Instant | null;
  /** What became of an open invitation's mail. Null if none was made. */
  inviteMail: MailRecord | null;
}

/** The answer to inviting someone, which is the only time that the code is shown. */
export interface Invitation extends Membership {
  inviteCode: string;
}

/** The roles that this one may give, change and remove. */
export const rolesManagedBy = (role: Role | null): Role[] =>
  ROLES.filter((other) => can(role, 'team.manage') && (other !== 'owner' || role === 'owner'));

const nameKey = ({ displayName }: Membership): string | undefined =>
  displayName?.toLowerCase().replace(/\s+/g, ' ');

/** A member's name, with their address if someone else on the team has the same one. */
export function distinctName(member: Membership, team: readonly Membership[]): string {
  const name = member.displayName ?? '';
  const isShared = team.some((other) => other !== member && nameKey(other) === nameKey(member));
  return isShared ? `${name} (${member.email ?? member.phone})` : name;
}

export const joinPath = (inviteCode: string): string => `/join?code=${inviteCode}`;

export class MembershipQuery extends PageQuery {
  /** Left out, the list has members and open invitations. */
  @IsOneOf(MEMBERSHIP_STATUSES, { optional: true })
  status?: MembershipStatus;
}

export class ChangeRoleRequest {
  @IsOneOf(ROLES, { whenMissing: 'Choose a role.' })
  role!: Role;
}

export class InviteRequest extends ChangeRoleRequest {
  @IsEmailAddress()
  inviteEmail!: string;
}

export class AcceptInvitationRequest {
  /** The code, or the whole link. */
  @IsText({ max: 500, whenMissing: 'Enter the code from your invitation.' })
  code!: string;
}
