import type { HeldRecord } from './held';
import type { InvoiceFigures } from './invoice-figures';
import type { InvoiceState } from './invoices';
import type { Payment, PaymentMethod, PaymentStatus } from './payments';
import type { LedgerKind } from './reports';
import type { CardRefundStatus } from './seal';
import type { EntryKind, HeldKind } from './movements';

export const TEST_CARD_NOTE = 'Test card, no money moved';

export const INVOICE_STATE_LABELS: Record<InvoiceState, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partially_paid: 'Partially paid',
  paid: 'Paid',
  void: 'Void',
};

/** Its state, except that an invoice closed without being paid says how. */
export function invoiceLabel({
  state,
  total,
  credited,
  writtenOff,
}: Pick<InvoiceFigures, 'state' | 'total' | 'credited' | 'writtenOff'>): string {
  if (state === 'paid' && writtenOff > 0) return 'Written off';
  if (state === 'paid' && credited > 0 && credited === total) return 'Credited';
  return INVOICE_STATE_LABELS[state];
}

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  cheque: 'Cheque',
  card_terminal: 'Card terminal',
  held: 'Money on account',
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
  write_off: 'Written off',
  write_off_undone: 'Write-off undone',
  pending: 'Pending card payment',
  failed: 'Failed card payment',
};

const HELD_LABELS: Record<HeldKind, (what: string) => string> = {
  received: (what) => `${what} received`,
  receipt_reversed: (what) => `${what} reversed`,
  applied: (what) => `${what} applied`,
  payment_reversed: (what) => `${what} put back`,
  refunded: () => 'Refund left on account',
  returned: (what) => `${what} handed back`,
  imported: () => 'Credit brought forward',
};

/** "Deposit received", "Credit applied". */
export const heldLabel = ({ kind, contractId }: Pick<HeldRecord, 'kind' | 'contractId'>): string =>
  HELD_LABELS[kind](contractId ? 'Deposit' : 'Credit');

export const CARD_REFUND_LABELS: Record<CardRefundStatus, string> = {
  pending: 'On its way back to the card',
  succeeded: 'Sent back to the card',
  failed: 'The card refused this refund. It must be paid back another way.',
};
