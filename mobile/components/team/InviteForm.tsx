import { InviteRequest, type Invitation } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { useInvite } from '@/hooks/team';
import { RoleField } from './RoleField';

export function InviteForm({ onMade }: { onMade: (made: Invitation) => void }): ReactElement {
  const invite = useInvite();
  const form = useRequestForm({
    model: InviteRequest,
    values: { inviteEmail: '', role: 'mechanic' },
    onSubmit: async (request) => onMade(await invite.run(request)),
  });
  return (
    <YardForm form={form}>
      <YardTextField name="inviteEmail" kind="email" label="Email" autoComplete="off" />
      <RoleField />
      <YardSubmit label="Create invitation" />
    </YardForm>
  );
}
