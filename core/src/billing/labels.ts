import type { InvoiceState } from './invoices';
import type { Payment, PaymentMethod, PaymentStatus } from './payments';
import type { LedgerKind } from './reports';
import type { CardRefundStatus } from './seal';
import type { EntryKind } from './movements';

export const TEST_CARD_NOTE = 'Test card, no money moved';

export const INVOICE_STATE_LABELS: Record<InvoiceState, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partially_paid: 'Partially paid',
  paid: 'Paid',
  void: 'Void',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
};

const PAYMENT_STATUS_LABELS: Record<PaymentStatus, string> = {
  pending: 'Pending',
  succeeded: 'Succeeded',
  failed: 'Failed',
  refunded: 'Refunded',
};

export const paymentStatusLabel = (payment: Pick<Payment, 'status' | 'reversedAt'>): string =>
  payment.reversedAt ? 'Reversed' : PAYMENT_STATUS_LABELS[payment.status];

/** For history entries, ledger rows and statement rows. */
export const MOVEMENT_LABELS: Record<EntryKind | LedgerKind, string> = {
  sent: 'Invoice sent',
  payment: 'Payment',
  reversal: 'Reversal',
  credit: 'Credit note',
  refund: 'Refund',
  deposit_kept: 'Deposit kept',
  void: 'Invoice voided',
  pending: 'Pending card payment',
  failed: 'Failed card payment',
};

export const CARD_REFUND_LABELS: Record<CardRefundStatus, string> = {
  pending: 'On its way back to the card',
  succeeded: 'Sent back to the card',
  failed: 'The card refused this refund. It must be paid back another way.',
};
