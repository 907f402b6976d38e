import { MailRequest } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { VerifyEmailNotice } from '@/components/account/VerifyEmailNotice';
import {
  useRequestForm,
  YardForm,
  YardSubmit,
  YardTextField,
  YardToggleField,
} from '@/components/form';
import { toast, YardNotice, YardSheet, YardText } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { useMail, useOffersMail, type Mailable } from '@/hooks/links';
import { useHealth, useUser } from '@/hooks/use-session';

/** A live server mails customers only for someone whose own address is verified. */
export function useMustVerify(): boolean {
  const isVerified = useUser()?.emailVerified;
  return useHealth()?.mode === 'live' && !isVerified;
}

export function OnceVerified({ children }: { children?: ReactNode }): ReactNode {
  if (!useMustVerify()) return children;
  return (
    <>
      <YardNotice tone="amber" message="To mail customers, you need a verified email address." />
      <VerifyEmailNotice />
    </>
  );
}

interface ToCustomer {
  customerId: string | null | undefined;
}

function AddressField({ customerId }: ToCustomer): ReactElement {
  const email = useCustomer(customerId ?? undefined).data?.email;
  return (
    <YardTextField
      name="mailTo"
      label="Mail to"
      kind="email"
      autoComplete="off"
      placeholder={email}
      hint={email ? `Left blank, it goes to ${email}.` : undefined}
    />
  );
}

/** For the form that sends an invoice. */
export function MailItFields({ customerId }: ToCustomer): ReactElement | null {
  // A mistyped address stays in sight, since it would hold the form up.
  const isOn = useWatch({ name: ['mail', 'mailTo'] }).some(Boolean);
  const mustVerify = useMustVerify();
  if (!useOffersMail() || mustVerify) return null;
  return (
    <>
      <YardToggleField
        name="mail"
        label="Mail it too"
        hint="Or share or copy its link once it is sent."
      />
      {isOn && <AddressField customerId={customerId} />}
    </>
  );
}

interface Props extends ToCustomer {
  record: Mailable;
  /** "invoice", "credit note". */
  noun: string;
  onClose: () => void;
}

export function MailSheet({ record, noun, customerId, onClose }: Props): ReactElement {
  const mail = useMail(record, noun);
  const form = useRequestForm({
    model: MailRequest,
    async onSubmit(request) {
      await mail.run(request);
      toast('Mail queued');
      onClose();
    },
  });
  const opens =
    record.kind === 'invoice' ? 'the invoice' : 'their statement and all their invoices';
  return (
    <YardSheet open title={`Mail the ${noun}`} onClose={onClose}>
      <OnceVerified>
        <YardForm form={form}>
          <AddressField customerId={customerId} />
          <YardText variant="caption">
            {`It gives the figures, and a link to ${opens}. Replies come to you.`}
          </YardText>
          <YardSubmit label="Send mail" />
        </YardForm>
      </OnceVerified>
    </YardSheet>
  );
}
