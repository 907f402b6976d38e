import { accountReceiptDocument, type Receipt } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { MailSheet } from '@/components/links/MailSheet';
import { useOffersMail } from '@/hooks/links';

interface Props {
  receipt: Receipt;
  opensOn: 'print' | 'mail';
  onClose: () => void;
}

/** Prints or mails a receipt. */
export function ReceiptSheet({ receipt, opensOn, onClose }: Props): ReactElement {
  const [task, setTask] = useState(opensOn);
  const offersMail = useOffersMail();
  return task === 'mail' ? (
    <MailSheet
      record={{ kind: 'receipt', id: receipt.id }}
      noun="receipt"
      customerId={receipt.customerId}
      onClose={onClose}
    />
  ) : (
    <DocumentSheet
      document={accountReceiptDocument(receipt)}
      onMail={offersMail ? () => setTask('mail') : undefined}
      onClose={onClose}
    />
  );
}
