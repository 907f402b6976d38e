import type { User } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { toast, YardCard, YardRow, YardSection, YardSheet } from '@/components/ui';
import { useAttachPhone, useDetachPhone, useUpdateProfile } from '@/hooks/account';
import { EmailForm, PasswordForm } from './AccountForms';
import { NameForm } from './NameForm';
import { PhoneProof } from './PhoneProof';
import { VerifyEmailNotice } from './VerifyEmailNotice';

type Part = 'Name' | 'Email' | 'Phone' | 'Password';

function PhoneForm({ user, onSaved }: { user: User; onSaved: () => void }): ReactElement {
  const attach = useAttachPhone();
  const detach = useDetachPhone();
  return (
    <>
      <PhoneProof
        asksPassword={!!user.email}
        onProof={(proof) => attach.run(proof).then(onSaved)}
      />
      {!!user.phone && !!user.email && (
        <WriteButton
          variant="danger"
          label={`Remove ${user.phone}`}
          write={detach}
          onDone={onSaved}
        />
      )}
    </>
  );
}

export function ProfileSection({ user }: { user: User }): ReactElement {
  const [part, setPart] = useState<Part>();
  const updateProfile = useUpdateProfile();
  const close = (): void => setPart(undefined);
  const row = (title: Part, value: string | null): ReactElement => (
    <YardRow plain title={title} subtitle={value ?? 'Not added'} onPress={() => setPart(title)} />
  );

  function saved(): void {
    close();
    toast('Saved');
  }

  return (
    <YardSection title="Profile">
      <YardCard className="gap-2">
        {row('Name', user.displayName)}
        {row('Email', user.email)}
        {row('Phone', user.phone)}
        {!!user.email && row('Password', 'Change it')}
      </YardCard>
      <VerifyEmailNotice />
      <YardSheet open={!!part} title={part ?? ''} onClose={close}>
        {part === 'Name' && (
          <NameForm
            displayName={user.displayName}
            submitLabel="Save"
            onSubmit={(profile) => updateProfile.run(profile).then(saved)}
          />
        )}
        {part === 'Email' && <EmailForm user={user} onSaved={saved} />}
        {part === 'Phone' && <PhoneForm user={user} onSaved={saved} />}
        {part === 'Password' && <PasswordForm onSaved={saved} />}
      </YardSheet>
    </YardSection>
  );
}
