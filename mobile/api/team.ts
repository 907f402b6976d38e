import type {
  AcceptInvitationRequest,
  ChangeRoleRequest,
  Invitation,
  InviteRequest,
  Membership,
  MembershipQuery,
  Page,
} from '@rigyard/core';
import { api } from './client';

export const listMembers = (
  businessId: string,
  query: MembershipQuery,
): Promise<Page<Membership>> => api.get(`/businesses/${businessId}/memberships`, query);

export const invite = (businessId: string, request: InviteRequest): Promise<Invitation> =>
  api.post(`/businesses/${businessId}/memberships`, request);

export const acceptInvitation = (request: AcceptInvitationRequest): Promise<Membership> =>
  api.post('/memberships/accept', request);

export const changeRole = (id: string, request: ChangeRoleRequest): Promise<Membership> =>
  api.patch(`/memberships/${id}`, request);

export const removeMember = (id: string): Promise<Membership> => api.delete(`/memberships/${id}`);
