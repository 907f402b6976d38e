import { ChangeRoleRequest, type Invitation, type Membership, type Role } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { useFieldValue, useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { toast, YardButton, YardText } from '@/components/ui';
import { useChangeRole, useInvite } from '@/hooks/team';
import { useBusiness } from '@/hooks/use-session';
import { RoleField } from './RoleField';

interface Props {
  member: Membership;
  onSaved: () => void;
  onRenewed: (invitation: Invitation) => void;
  /** Left out for oneself, who leaves from Settings. */
  onRemove?: () => void;
  /** Given for oneself, who cannot undo the change and so is asked first. */
  onStepDown?: (role: Role) => void;
}

export function MemberActions({
  member,
  onSaved,
  onRenewed,
  onRemove,
  onStepDown,
}: Props): ReactElement {
  const { role, status, inviteEmail, email, phone } = member;
  const changeRole = useChangeRole(member);
  const invite = useInvite();
  const { isOnlyOwner } = useBusiness();
  const form = useRequestForm({
    model: ChangeRoleRequest,
    values: { role },
    async onSubmit(request) {
      if (onStepDown && request.role !== role) return onStepDown(request.role);
      await changeRole.run(request);
      toast('Role saved');
      onSaved();
    },
  });
  const chosen = useFieldValue(form, 'role') ?? role;
  if (onStepDown && isOnlyOwner) {
    return (
      <YardText color="muted">
        You are the only owner. To step down or leave, first make someone else an owner.
      </YardText>
    );
  }
  return (
    <YardForm form={form}>
      {status === 'active' && (
        <YardText selectable color="muted">
          {[email, phone].filter(Boolean).join('\n')}
        </YardText>
      )}
      <RoleField />
      <YardSubmit label="Save role" />
      {status === 'invited' && !!inviteEmail && (
        <WriteButton
          variant="outline"
          label="Invite again with a new code"
          write={invite}
          input={{ inviteEmail, role: chosen }}
          onDone={onRenewed}
        />
      )}
      {onRemove && (
        <YardButton
          variant="danger"
          label={status === 'invited' ? 'Withdraw invitation' : 'Remove from team'}
          onPress={onRemove}
        />
      )}
    </YardForm>
  );
}
