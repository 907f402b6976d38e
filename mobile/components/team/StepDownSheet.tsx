import { can, ROLE_LABELS, type Membership, type Role } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { useChangeRole } from '@/hooks/team';

interface Props {
  /** One's own membership. */
  member: Membership;
  role: Role;
  onClose: () => void;
}

export function StepDownSheet({ member, role, onClose }: Props): ReactElement {
  const loss = can(role, 'team.manage')
    ? 'change owners or close the business'
    : 'run the business or its team';
  const restorer = member.role === 'owner' ? 'an owner' : 'an owner or manager';
  return (
    <WriteSheet
      open
      danger
      title={`Change your own role to ${ROLE_LABELS[role]}?`}
      message={`You will no longer be able to ${loss}. Only ${restorer} can give your role back.`}
      confirmLabel="Step down"
      write={useChangeRole(member)}
      input={{ role }}
      onClose={onClose}
    />
  );
}
