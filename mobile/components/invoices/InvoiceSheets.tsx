import { creditNoteDocument, invoiceDocument, receiptDocument, type Payment } from '@rigyard/core';
import type { ReactElement } from 'react';
import { ApplyHeldSheet } from '@/components/held/ApplyHeldSheet';
import { DocumentSheet } from '@/components/ledger/DocumentSheet';
import { CardPaymentSheet } from '@/components/payments/CardPaymentSheet';
import { CreditSheet } from '@/components/payments/CreditSheet';
import { RecordPaymentSheet } from '@/components/payments/RecordPaymentSheet';
import { ReverseSheet } from '@/components/payments/ReverseSheet';
import { WriteOffSheet } from '@/components/payments/WriteOffSheet';
import type { CheckedInvoice } from '@/hooks/invoices';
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
      return <DocumentSheet document={invoiceDocument(record)} onClose={onClose} />;
    case 'receipt':
      return <DocumentSheet document={receiptDocument(record, task.entry)} onClose={onClose} />;
    case 'creditNote':
      return <DocumentSheet document={creditNoteDocument(record, task.entry)} onClose={onClose} />;
  }
}
