import { CODE_DIGITS, VerifyEmailRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { toast, YardError, YardNotice, YardSheet, YardText } from '@/components/ui';
import { useRequestEmailCode, useVerifyEmail } from '@/hooks/account';
import { useHealth, useUser } from '@/hooks/use-session';
import { CodeInput } from './CodeInput';
import { DeliveryNotice } from './DeliveryNotice';
import { ResendCode } from './ResendCode';

function CodeForm({ email, resend }: { email: string; resend: () => Promise<void> }): ReactElement {
  const verify = useVerifyEmail();
  const form = useRequestForm({
    model: VerifyEmailRequest,
    onSubmit: (request) => verify.run(request).then(() => toast('Email verified')),
  });
  return (
    <YardForm form={form}>
      <DeliveryNotice by="mail" />
      <YardText color="muted">{`Enter the ${CODE_DIGITS}-digit code for ${email}.`}</YardText>
      <CodeInput onFilled={form.submit} />
      <YardSubmit label="Verify" />
      <ResendCode send={resend} />
    </YardForm>
  );
}

/** Shows only while the account has an address that it could verify, and has not. */
export function VerifyEmailNotice(): ReactElement | null {
  const user = useUser();
  const canMail = useHealth()?.mail !== 'none';
  return user?.email && !user.emailVerified && canMail ? <Offer email={user.email} /> : null;
}

function Offer({ email }: { email: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const request = useRequestEmailCode();

  function start(): void {
    // A failure shows below.
    if (!request.isPending)
      request.run().then(
        () => setIsOpen(true),
        () => {},
      );
  }

  return (
    <>
      <YardNotice
        tone="blue"
        message={`Notices are mailed to ${email} only once it is verified.`}
        action={{ label: 'Verify your email', onPress: start }}
      />
      {!isOpen && <YardError error={request.failure} />}
      <YardSheet open={isOpen} title="Verify your email" onClose={() => setIsOpen(false)}>
        <CodeForm email={email} resend={() => request.run()} />
      </YardSheet>
    </>
  );
}
