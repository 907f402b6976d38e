import { countOf } from '@rigyard/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { toast, YardButton, YardCard, YardText } from '@/components/ui';
import { useOffersMail, useRevokeLinks, useSharing, type Shareable } from '@/hooks/links';
import { useBusiness } from '@/hooks/use-session';
import { LinkButtons } from './LinkButtons';
import { MailList } from './MailList';
import { MailSheet } from './MailSheet';
import { SHARING_WORDS } from './sharing-words';

interface Props {
  record: Shareable;
  /** For the phone's share sheet. */
  title: string;
  customerId: string | null;
  timeZone: string;
  canRemind?: boolean;
  children?: ReactNode;
}

/** The ways to get an invoice or statement to its customer, and what has gone out so far. */
export function SharingCard({
  record,
  title,
  customerId,
  timeZone,
  canRemind,
  children,
}: Props): ReactElement | null {
  const { items = [], openLinks = 0 } = useSharing(record).data ?? {};
  const manages = useBusiness().can('money.manage');
  const offersMail = useOffersMail();
  const revoke = useRevokeLinks(record);
  const [task, setTask] = useState<'mail' | 'remind' | 'revoke'>();
  const [timesRevoked, setTimesRevoked] = useState(0);
  const close = (): void => setTask(undefined);
  const { noun, stillOpen } = SHARING_WORDS[record.kind];
  const mails = <MailList mails={items} timeZone={timeZone} />;
  if (!manages)
    return items.length > 0 ? (
      <YardCard className="gap-3">
        <YardText variant="strong">Mailed</YardText>
        {mails}
      </YardCard>
    ) : null;

  const starts = (label: string, next: typeof task): ReactElement => (
    <YardButton
      small
      variant="outline"
      className="grow"
      label={label}
      onPress={() => setTask(next)}
    />
  );
  return (
    <YardCard className="gap-3">
      <YardText variant="strong">{`Give them the ${noun}`}</YardText>
      <LinkButtons key={timesRevoked} record={record} title={title}>
        {offersMail && starts('Mail', 'mail')}
        {offersMail && canRemind && starts('Remind', 'remind')}
      </LinkButtons>
      {children}
      {mails}
      {openLinks > 0 && starts(`Revoke ${countOf(openLinks, 'link')}`, 'revoke')}
      {(task === 'mail' || task === 'remind') && (
        <MailSheet
          record={{ ...record, isReminder: task === 'remind' }}
          noun={task === 'remind' ? 'reminder' : noun}
          customerId={customerId}
          onClose={close}
        />
      )}
      <WriteSheet
        danger
        open={task === 'revoke'}
        write={revoke}
        title="Revoke every link?"
        message={`Every link to this ${noun} stops working, also in mail and on paper. ${stillOpen}`}
        confirmLabel="Revoke"
        onDone={() => {
          setTimesRevoked(timesRevoked + 1);
          toast('Links revoked');
        }}
        onClose={close}
      />
    </YardCard>
  );
}
