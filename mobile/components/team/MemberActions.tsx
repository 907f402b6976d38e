import { ChangeRoleRequest, type Invitation, type Membership } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { useFieldValue, useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { toast, YardButton, YardText } from '@/components/ui';
import { useChangeRole, useInvite } from '@/hooks/team';
import { RoleField } from './RoleField';

interface Props {
  member: Membership;
  onSaved: () => void;
  onRenewed: (invitation: Invitation) => void;
  /** Left out for oneself, who leaves from Settings. */
  onRemove?: () => void;
}

export function MemberActions({ member, onSaved, onRenewed, onRemove }: Props): ReactElement {
  const { role, status, inviteEmail, email, phone } = member;
  const changeRole = useChangeRole(member);
  const invite = useInvite();
  const form = useRequestForm({
    model: ChangeRoleRequest,
    values: { role },
    async onSubmit(request) {
      await changeRole.run(request);
      toast('Role saved');
      onSaved();
    },
  });
  const chosen = useFieldValue(form, 'role') ?? role;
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
