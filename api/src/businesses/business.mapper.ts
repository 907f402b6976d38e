import { averageOf, type Business, type Me, type User } from '@rigyard/core';
import type { BusinessRow, OwnMembershipRow } from './businesses.repository';

export const toBusiness = (row: BusinessRow): Business => ({
  id: row.id,
  ownerUserId: row.ownerUserId,
  name: row.name,
  currency: row.currency,
  taxRatePct: row.taxRatePct,
  timeZone: row.timeZone,
  address: row.address,
  taxNumber: row.taxNumber,
  howToPay: row.howToPay,
  phone: row.phone,
  phoneIsPublic: row.phoneIsPublic,
  addressIsPublic: row.addressIsPublic,
  terms: row.terms,
  logoUrl: row.logoUrl,
  suspendedFor: row.suspendedFor ?? undefined,
  closedThrough: row.closedThrough,
  ratingAvg: averageOf(row.starSum, row.ratingCount),
  ratingCount: row.ratingCount,
});

export const toOwnMembership = (row: OwnMembershipRow, user: User): Me['memberships'][number] => ({
  id: row.membershipId,
  businessId: row.id,
  userId: user.id,
  displayName: user.displayName,
  email: user.email,
  phone: user.phone,
  role: row.role,
  status: 'active',
  inviteEmail: row.inviteEmail,
  inviteExpiresAt: null,
  inviteMail: null,
  isOnlyOwner: row.isOnlyOwner,
  business: toBusiness(row),
});
