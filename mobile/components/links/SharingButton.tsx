import { useState, type ReactElement } from 'react';
import { YardButton, YardIconButton, YardSheet } from '@/components/ui';
import { useOffersMail, type Shareable } from '@/hooks/links';
import { LinkButtons } from './LinkButtons';
import { MailSheet } from './MailSheet';
import { SHARING_WORDS } from './sharing-words';

interface Props {
  record: Shareable;
  /** For the phone's share sheet. */
  title: string;
  customerId: string | null;
}

/** For the top of a screen whose `SharingCard` may be out of sight. */
export function SharingButton({ record, title, customerId }: Props): ReactElement {
  const offersMail = useOffersMail();
  const [task, setTask] = useState<'choose' | 'mail'>();
  const close = (): void => setTask(undefined);
  const { noun } = SHARING_WORDS[record.kind];
  const label = `Give them the ${noun}`;
  return (
    <>
      <YardIconButton icon="share-outline" label={label} onPress={() => setTask('choose')} />
      <YardSheet open={task === 'choose'} title={label} onClose={close}>
        <LinkButtons record={record} title={title}>
          {offersMail && (
            <YardButton small className="grow" label="Mail" onPress={() => setTask('mail')} />
          )}
        </LinkButtons>
      </YardSheet>
      {task === 'mail' && (
        <MailSheet record={record} noun={noun} customerId={customerId} onClose={close} />
      )}
    </>
  );
}
