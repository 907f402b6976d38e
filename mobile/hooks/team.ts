import {
  LIMITS,
  type AcceptInvitationRequest,
  type ChangeRoleRequest,
  type Invitation,
  type InviteRequest,
  type MailRecord,
  type Membership,
  type MembershipQuery,
} from '@rigyard/core';
import { useEffect } from 'react';
import * as team from '@/api/team';
import { refetchTouched } from '@/store/query-client';
import { VIEWS_OF } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord } from './use-record';
import { chooseBusiness, useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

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
  return useWrite({
    what: 'Making the invitation',
    request: (request) => team.invite(id, request),
    shown: null,
    touches: ['team'],
  });
}

const MAIL_POLL_MS = 1500;

/** Follows a new invitation's mail until it has gone or failed. */
export function useInvitationMail({ id, inviteMail }: Membership): MailRecord | null {
  const latest = useRecord(['member', id], () => team.getMember(id), {
    enabled: inviteMail?.status === 'queued',
    pollMs: (member) => (!member || member.inviteMail?.status === 'queued') && MAIL_POLL_MS,
  }).data?.inviteMail;
  const status = latest?.status;
  useEffect(() => {
    if (status && status !== 'queued') void refetchTouched(['team']);
  }, [status]);
  return latest ?? inviteMail;
}

export const useJoinTeam = (): Write<AcceptInvitationRequest, Membership> =>
  useWrite({
    what: 'Joining the team',
    request: team.acceptInvitation,
    shown: null,
    touches: ['me'],
    onSaved: ({ businessId }) => chooseBusiness(businessId),
  });

export const useChangeRole = (member: Membership): Write<ChangeRoleRequest, Membership> =>
  useWrite({
    what: 'Changing the role',
    request: (request) => team.changeRole(member.id, request),
    shown: member,
    touches: ['team', 'me'],
  });

export const useRemoveMember = (member: Membership): Write<void, Membership> =>
  useWrite({
    what:
      member.status === 'invited' ? 'Withdrawing the invitation' : `Removing ${member.displayName}`,
    request: () => team.removeMember(member.id),
    shown: pick(member, 'role', 'status'),
    touches: ['team', ...VIEWS_OF.workOrders],
  });
