import { SIGN_UPS_CLOSED, SignUpRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { NameField } from '@/components/account/NameForm';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { YardLink, YardNotice, YardScreen } from '@/components/ui';
import { createAccount } from '@/hooks/sign-in';
import { useHealth } from '@/hooks/use-session';

export default function SignUpScreen(): ReactElement {
  const form = useRequestForm({ model: SignUpRequest, onSubmit: createAccount });
  const health = useHealth();
  const isClosed = health?.signUps === 'closed';
  return (
    <YardForm form={form}>
      <YardScreen
        narrow
        back="/sign-in"
        eyebrow="Rigyard"
        title="Sign up"
        subtitle="One account lets you run a yard, work in one and rent from others."
      >
        {isClosed && <YardNotice tone="amber" message={SIGN_UPS_CLOSED} />}
        <NameField />
        <YardTextField name="email" kind="email" label="Email" />
        <NewPasswordField label="Password" />
        <YardSubmit label="Sign up" />
        {!isClosed && health?.texts !== 'none' && (
          <YardLink label="Use a phone number instead" href="/phone" className="self-center" />
        )}
      </YardScreen>
    </YardForm>
  );
}
