import { AttachPhoneRequest, CODE_DIGITS, PhoneCodeRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  useRequestForm,
  YardForm,
  YardPasswordField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { YardText } from '@/components/ui';
import { requestPhoneCode } from '@/hooks/sign-in';
import { useHealth } from '@/hooks/use-session';
import { CodeInput } from './CodeInput';
import { DeliveryNotice } from './DeliveryNotice';
import { ResendCode } from './ResendCode';

interface Props {
  asksPassword?: boolean;
  onProof: (proof: AttachPhoneRequest) => Promise<unknown>;
}

/** Asks for a phone number, then for the code sent to it. */
export function PhoneProof(props: Props): ReactElement {
  const [{ phone, isSent }, setStep] = useState({ phone: '', isSent: false });
  const canText = useHealth()?.texts !== 'none';
  return (
    <>
      <DeliveryNotice by="texts" />
      {isSent ? (
        <CodeStep {...props} phone={phone} onBack={() => setStep({ phone, isSent: false })} />
      ) : (
        canText && (
          <NumberStep phone={phone} onSent={(sentTo) => setStep({ phone: sentTo, isSent: true })} />
        )
      )}
    </>
  );
}

function NumberStep({
  phone,
  onSent,
}: PhoneCodeRequest & { onSent: (phone: string) => void }): ReactElement {
  const form = useRequestForm({
    model: PhoneCodeRequest,
    values: { phone },
    async onSubmit(request) {
      await requestPhoneCode(request);
      onSent(request.phone);
    },
  });
  return (
    <YardForm form={form}>
      <YardTextField
        name="phone"
        kind="phone"
        label="Phone number"
        placeholder="+1 202 555 0123"
        hint="Start with + and the country code."
      />
      <YardSubmit label="Send code" />
    </YardForm>
  );
}

function CodeStep({
  phone,
  asksPassword,
  onProof,
  onBack,
}: PhoneCodeRequest & Props & { onBack: () => void }): ReactElement {
  const form = useRequestForm({ model: AttachPhoneRequest, values: { phone }, onSubmit: onProof });
  return (
    <YardForm form={form}>
      <YardText color="muted">{`Enter the ${CODE_DIGITS}-digit code for ${phone}.`}</YardText>
      <CodeInput onFilled={asksPassword ? () => form.setFocus('password') : form.submit} />
      {asksPassword && <YardPasswordField name="password" label="Your password" />}
      <YardSubmit label="Continue" />
      <ResendCode
        send={() => requestPhoneCode({ phone })}
        change={{ label: 'Change number', onPress: onBack }}
      />
    </YardForm>
  );
}
