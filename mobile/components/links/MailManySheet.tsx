import { countOf, type MailRun } from '@rigyard/core';
import type { ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { YardNotice, YardSheet } from '@/components/ui';
import { useMailMany } from '@/hooks/links';
import { OnceVerified, useMustVerify } from './MailSheet';

interface Props {
  businessId: string;
  /** Whom to remind. Left out, all who owe get a statement. */
  customerIds?: string[];
  onDone: (run: MailRun) => void;
  onClose: () => void;
}

export function MailManySheet({ businessId, customerIds, onDone, onClose }: Props): ReactElement {
  const write = useMailMany(businessId, customerIds);
  const title = customerIds
    ? `Remind ${countOf(customerIds.length, 'customer')}?`
    : 'Mail all statements?';
  if (useMustVerify()) {
    return (
      <YardSheet open title={title} onClose={onClose}>
        <OnceVerified />
      </YardSheet>
    );
  }
  return (
    <WriteSheet
      open
      write={write}
      title={title}
      message={
        customerIds
          ? 'Each gets one mail, with what is overdue and how to pay. Anyone whose credit or card payment covers it is left out.'
          : 'Everyone who owes you something gets one mail, with their unpaid invoices as of today and a link to their statement.'
      }
      confirmLabel="Send mail"
      onDone={onDone}
      onClose={onClose}
    />
  );
}

const MOST_NAMED = 5;

export function MailRunNotice({ queued, withoutAddress }: MailRun): ReactElement {
  const names = withoutAddress.slice(0, MOST_NAMED);
  const more = withoutAddress.length - names.length;
  const missed = ` No email address: ${names.join(', ')}${more > 0 ? ` and ${more} more` : ''}.`;
  return (
    <YardNotice
      tone={names.length > 0 ? 'amber' : 'green'}
      message={`${countOf(queued, 'mail')} queued.${names.length > 0 ? missed : ''}`}
    />
  );
}
