import type {
  AcceptInvitationRequest,
  ChangeRoleRequest,
  Invitation,
  InviteRequest,
  Membership,
  MembershipQuery,
  Page,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const listMembers = (
  businessId: string,
  query: MembershipQuery,
): Promise<Page<Membership>> => api.get(`/businesses/${businessId}/memberships`, query);

export const getMember = (id: string): Promise<Membership> => api.get(`/memberships/${id}`);

export const invite = (businessId: string, request: InviteRequest): WriteRequest<Invitation> =>
  write.post(`/businesses/${businessId}/memberships`, request);

export const acceptInvitation = (request: AcceptInvitationRequest): WriteRequest<Membership> =>
  write.post('/memberships/accept', request);

export const changeRole = (id: string, request: ChangeRoleRequest): WriteRequest<Membership> =>
  write.patch(`/memberships/${id}`, request);

export const removeMember = (id: string): WriteRequest<Membership> =>
  write.delete(`/memberships/${id}`);
