import { creditNoteDocument, receiptDocument, type Payment } from '@rigyard/core';
import type { ReactElement } from 'react';
import { ApplyHeldSheet } from '@/components/held/ApplyHeldSheet';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { MailSheet } from '@/components/links/MailSheet';
import { PrintInvoiceSheet } from '@/components/links/PrintInvoiceSheet';
import { CardPaymentSheet } from '@/components/payments/CardPaymentSheet';
import { CreditSheet } from '@/components/payments/CreditSheet';
import { RecordPaymentSheet } from '@/components/payments/RecordPaymentSheet';
import { ReverseSheet } from '@/components/payments/ReverseSheet';
import { WriteOffSheet } from '@/components/payments/WriteOffSheet';
import type { CheckedInvoice } from '@/hooks/invoices';
import { useOffersMail } from '@/hooks/links';
import { SendSheet } from './SendSheet';
import type { InvoiceTask, StartTask } from './invoice-task';
import { ReissueSheet, VoidSheet } from './VoidSheets';

interface Props {
  record: CheckedInvoice;
  task: InvoiceTask;
  onStart: StartTask;
  onClose: () => void;
  onCardTaken: (payment: Payment) => void;
}

export function InvoiceSheets({
  record,
  task,
  onStart,
  onClose,
  onCardTaken,
}: Props): ReactElement {
  const offersMail = useOffersMail();
  const sheet = { invoice: record.invoice, onClose };
  switch (task.name) {
    case 'send':
      return <SendSheet {...sheet} onOfferCredit={() => onStart({ name: 'applyHeld' })} />;
    case 'record':
      return <RecordPaymentSheet {...sheet} method="cash" />;
    case 'transfer':
      return <RecordPaymentSheet {...sheet} method="bank_transfer" />;
    case 'applyHeld':
      return <ApplyHeldSheet {...sheet} />;
    case 'writeOff':
    case 'undoWriteOff':
      return <WriteOffSheet {...sheet} step={task.name} />;
    case 'card':
      return <CardPaymentSheet {...sheet} onTaken={onCardTaken} />;
    case 'reverse': {
      const latest = record.invoice.payments.find(({ id }) => id === task.payment.id);
      return <ReverseSheet {...sheet} payment={latest ?? task.payment} />;
    }
    case 'credit':
    case 'deposit':
      return <CreditSheet {...sheet} kind={task.name} />;
    case 'void':
      return <VoidSheet {...sheet} />;
    case 'reissue':
      return <ReissueSheet {...sheet} />;
    case 'print':
      return <PrintInvoiceSheet record={record} onClose={onClose} />;
    case 'receipt':
    case 'creditNote': {
      const documentOf = task.name === 'receipt' ? receiptDocument : creditNoteDocument;
      return (
        <DocumentSheet
          document={documentOf(record, task.entry)}
          onMail={offersMail ? () => onStart({ ...task, name: 'mailEntry' }) : undefined}
          onClose={onClose}
        />
      );
    }
    case 'mailEntry':
      return (
        <MailSheet
          record={{ kind: 'invoice', id: record.invoice.id, position: task.entry.position }}
          noun={task.entry.kind === 'credit' ? 'credit note' : 'receipt'}
          customerId={record.invoice.customerId}
          onClose={onClose}
        />
      );
  }
}
