import { AcceptInvitationRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { toast, YardScreen } from '@/components/ui';
import { useJoinTeam } from '@/hooks/team';
import { useUser } from '@/hooks/use-session';
import { openSection, useParams } from '@/lib/navigation';

export default function JoinScreen(): ReactElement {
  const { code } = useParams<'/join'>();
  // A second link may arrive while the screen is open.
  return <JoinForm key={code} code={code} />;
}

function JoinForm({ code }: { code?: string }): ReactElement {
  const user = useUser();
  const join = useJoinTeam();
  const form = useRequestForm({
    model: AcceptInvitationRequest,
    values: { code },
    async onSubmit(request) {
      await join.run(request);
      toast('You have joined the team');
      openSection('/');
    },
  });
  return (
    <YardForm form={form}>
      <YardScreen
        narrow
        back="/"
        eyebrow="Invitation"
        title="Join a team"
        subtitle={`You are signed in as ${user?.email ?? user?.phone}.`}
      >
        <YardTextField
          name="code"
          kind="code"
          label="Invitation code"
          placeholder="XXXX-XXXX-XXXX-XXXX"
          hint="An owner or manager gives you this. You can paste the whole link."
        />
        <YardSubmit label="Join" />
      </YardScreen>
    </YardForm>
  );
}
