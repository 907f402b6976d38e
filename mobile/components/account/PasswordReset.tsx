import { ResetCodeRequest, ResetPasswordRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { YardText } from '@/components/ui';
import { requestResetCode, resetAndSignIn } from '@/hooks/sign-in';
import { CodeInput } from './CodeInput';
import { NewPasswordField } from './NewPasswordField';
import { ResendCode } from './ResendCode';

/** Asks for an email address, then for the code sent to it and a new password. */
export function PasswordReset({ typedEmail }: { typedEmail: string }): ReactElement {
  const [{ email, isSent }, setStep] = useState({ email: typedEmail, isSent: false });
  return isSent ? (
    <PasswordStep email={email} onBack={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
  );
}

function EmailStep({
  email,
  onSent,
}: ResetCodeRequest & { onSent: (email: string) => void }): ReactElement {
  const form = useRequestForm({
    model: ResetCodeRequest,
    values: { email },
    async onSubmit(request) {
      await requestResetCode(request);
      onSent(request.email);
    },
  });
  return (
    <YardForm form={form}>
      <YardTextField name="email" kind="email" label="Email" />
      <YardSubmit label="Send code" />
    </YardForm>
  );
}

function PasswordStep({ email, onBack }: ResetCodeRequest & { onBack: () => void }): ReactElement {
  const form = useRequestForm({
    model: ResetPasswordRequest,
    values: { email },
    onSubmit: resetAndSignIn,
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">
        {`If ${email} has an account, enter the code that it got. A new password signs out your other devices and removes the account’s phone number, which you can add again in Settings.`}
      </YardText>
      <CodeInput onFilled={() => form.setFocus('password')} />
      <NewPasswordField />
      <YardSubmit label="Set password" />
      <ResendCode
        send={() => requestResetCode({ email })}
        change={{ label: 'Change email', onPress: onBack }}
      />
    </YardForm>
  );
}
