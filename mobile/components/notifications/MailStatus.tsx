import type { MailRecord, MailStatus } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardChip, YardNotice } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const STATUSES: Record<MailStatus, { label: string; tone: Tone; words: (to: string) => string }> = {
  queued: { label: 'Queued', tone: 'amber', words: (to) => `The mail to ${to} is waiting to go.` },
  sent: { label: 'Sent', tone: 'green', words: (to) => `It was mailed to ${to}.` },
  failed: { label: 'Failed', tone: 'red', words: (to) => `It was not mailed to ${to}.` },
  printed: {
    label: 'Not sent',
    tone: 'grey',
    words: (to) => `This trial server only printed the mail to ${to} in its console.`,
  },
};

export function MailChip({ mail: { status } }: { mail: MailRecord }): ReactElement {
  const { label, tone } = STATUSES[status];
  return <YardChip tone={tone} label={`Mail ${label.toLowerCase()}`} />;
}

/** `otherwise` says what the sender can do while the mail has not gone. */
export function MailNotice({
  mail,
  otherwise,
}: {
  mail: MailRecord;
  otherwise: string;
}): ReactElement {
  const { label, tone, words } = STATUSES[mail.status];
  const message = [words(mail.to), mail.problem, mail.status !== 'sent' && otherwise];
  return <YardNotice tone={tone} title={label} message={message.filter(Boolean).join(' ')} />;
}
