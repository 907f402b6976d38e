import type { MailRecord, Membership } from '@rigyard/core';
import type { MembershipRow } from './memberships.repository';

export const toMembership = (row: MembershipRow, mail?: MailRecord): Membership => ({
  id: row.id,
  businessId: row.businessId,
  userId: row.userId,
  displayName: row.displayName,
  // A business does not keep up with the addresses of someone who has left it.
  email: row.status === 'active' ? row.email : null,
  phone: row.status === 'active' ? row.phone : null,
  role: row.role,
  status: row.status,
  inviteEmail: row.inviteEmail,
  inviteExpiresAt: row.status === 'invited' ? row.inviteExpiresAt : null,
  inviteMail: mail ?? null,
});
