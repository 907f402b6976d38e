import { averageOf, type Business, type Me } from '@rigyard/core';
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
  ratingAvg: averageOf(row.starSum, row.ratingCount),
  ratingCount: row.ratingCount,
});

export const toOwnMembership = (row: OwnMembershipRow): Me['memberships'][number] => ({
  id: row.membershipId,
  businessId: row.id,
  userId: row.userId,
  role: row.role,
  status: 'active',
  inviteEmail: row.inviteEmail,
  business: toBusiness(row),
});
