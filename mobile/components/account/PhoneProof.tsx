import { CODE_DIGITS, PhoneCodeRequest, PhoneProofRequest } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { YardText } from '@/components/ui';
import { requestPhoneCode } from '@/hooks/sign-in';
import { useHealth } from '@/hooks/use-session';
import { CodeInput } from './CodeInput';
import { DeliveryNotice } from './DeliveryNotice';
import { ResendCode } from './ResendCode';

interface Props {
  onProof: (proof: PhoneProofRequest) => Promise<unknown>;
}

/** Asks for a phone number, then for the code sent to it. */
export function PhoneProof({ onProof }: Props): ReactElement {
  const [{ phone, isSent }, setStep] = useState({ phone: '', isSent: false });
  const canText = useHealth()?.texts !== 'none';
  return (
    <>
      <DeliveryNotice by="texts" />
      {isSent ? (
        <CodeStep
          phone={phone}
          onProof={onProof}
          onBack={() => setStep({ phone, isSent: false })}
        />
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
  onProof,
  onBack,
}: PhoneCodeRequest & Props & { onBack: () => void }): ReactElement {
  const form = useRequestForm({ model: PhoneProofRequest, values: { phone }, onSubmit: onProof });
  return (
    <YardForm form={form}>
      <YardText color="muted">{`Enter the ${CODE_DIGITS}-digit code for ${phone}.`}</YardText>
      <CodeInput onFilled={form.submit} />
      <YardSubmit label="Continue" />
      <ResendCode
        send={() => requestPhoneCode({ phone })}
        change={{ label: 'Change number', onPress: onBack }}
      />
    </YardForm>
  );
}
