import {
  LIMITS,
  type AcceptInvitationRequest,
  type ChangeRoleRequest,
  type Invitation,
  type InviteRequest,
  type Membership,
  type MembershipQuery,
} from '@rigyard/core';
import * as team from '@/api/team';
import { usePagedList, type PagedList } from './use-paged-list';
import { chooseBusiness, useBusiness } from './use-session';
import { useWrite, type Write } from './use-write';

/** Stays empty for a role that may not see the team. */
export function useMembers(filter: Pick<MembershipQuery, 'status'> = {}): PagedList<Membership> {
  const { business, can } = useBusiness();
  const id = business?.id ?? '';
  return usePagedList(
    ['team', id, filter],
    (cursor) => team.listMembers(id, { ...filter, cursor, limit: LIMITS.pageRows }),
    { enabled: can('team.manage') },
  );
}

export function useInvite(): Write<InviteRequest, Invitation> {
  const id = useBusiness().business?.id ?? '';
  return useWrite((request) => team.invite(id, request));
}

export const useJoinTeam = (): Write<AcceptInvitationRequest> =>
  useWrite(async (request) => chooseBusiness((await team.acceptInvitation(request)).businessId));

export const useChangeRole = (id: string): Write<ChangeRoleRequest, Membership> =>
  useWrite((request) => team.changeRole(id, request));

export const useRemoveMember = (): Write<string, Membership> => useWrite(team.removeMember);
