import { countOf, type User } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardButton, YardConfirmSheet, YardLink, YardSection, YardSheet } from '@/components/ui';
import { signOut } from '@/hooks/use-session';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { DeleteAccountForm } from './AccountForms';

export function LeavingSection({ user }: { user: User }): ReactElement {
  const unsent = useUnsentCount();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = (): void => setAsking(undefined);
  return (
    <YardSection title="Account">
      <YardButton
        variant="outline"
        icon="log-out-outline"
        label="Sign out"
        onPress={unsent > 0 ? () => setAsking('signOut') : signOut}
      />
      <YardLink
        label="Delete my account"
        onPress={() => setAsking('delete')}
        className="self-center"
      />
      <YardConfirmSheet
        danger
        open={asking === 'signOut'}
        title={`${countOf(unsent, 'change')} not sent yet`}
        message="Signing out erases unsent work from this device. To keep it, stay signed in until it has been sent."
        confirmLabel="Erase and sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={close}
      />
      <YardSheet open={asking === 'delete'} title="Delete your account?" onClose={close}>
        <DeleteAccountForm user={user} />
      </YardSheet>
    </YardSection>
  );
}
