import type { Invitation, Membership, Role } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { YardSheet } from '@/components/ui';
import { useRemoveMember } from '@/hooks/team';
import { useUser } from '@/hooks/use-session';
import { InvitationCode } from './InvitationCode';
import { InviteForm } from './InviteForm';
import { MemberActions } from './MemberActions';
import { nameOf } from './MemberRow';
import { StepDownSheet } from './StepDownSheet';

export type TeamTask =
  | { step: 'invite' }
  | { step: 'share'; invitation: Invitation }
  | { step: 'stepDown'; member: Membership; role: Role }
  | { step: 'change' | 'remove'; member: Membership };

interface Props {
  task: TeamTask;
  onNext: (task: TeamTask | undefined) => void;
}

function RemoveSheet({
  member,
  onClose,
}: {
  member: Membership;
  onClose: () => void;
}): ReactElement {
  const words =
    member.status === 'invited'
      ? {
          title: 'Withdraw the invitation?',
          message: `The code for ${nameOf(member)} stops working.`,
          confirmLabel: 'Withdraw',
        }
      : {
          title: `Remove ${nameOf(member)}?`,
          message: 'They lose access at once, and their open work orders become unassigned.',
          confirmLabel: 'Remove',
        };
  return <WriteSheet {...words} open danger write={useRemoveMember(member)} onClose={onClose} />;
}

export function TeamSheet({ task, onNext }: Props): ReactElement {
  const user = useUser();
  const sheet = { open: true, onClose: () => onNext(undefined) };
  const share = (invitation: Invitation): void => onNext({ step: 'share', invitation });

  switch (task.step) {
    case 'invite':
      return (
        <YardSheet {...sheet} title="Invite someone">
          <InviteForm onMade={share} />
        </YardSheet>
      );
    case 'share':
      return (
        <YardSheet {...sheet} title="Invitation ready">
          <InvitationCode invitation={task.invitation} />
        </YardSheet>
      );
    case 'change':
      return (
        <YardSheet {...sheet} title={nameOf(task.member)}>
          <MemberActions
            member={task.member}
            onSaved={sheet.onClose}
            onRenewed={share}
            {...(task.member.userId === user?.id
              ? { onStepDown: (role) => onNext({ ...task, step: 'stepDown', role }) }
              : { onRemove: () => onNext({ ...task, step: 'remove' }) })}
          />
        </YardSheet>
      );
    case 'stepDown':
      return <StepDownSheet {...task} onClose={sheet.onClose} />;
    case 'remove':
      return <RemoveSheet member={task.member} onClose={sheet.onClose} />;
  }
}
