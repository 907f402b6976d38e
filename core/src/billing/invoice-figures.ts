import type { Day } from '../common/days';
import type { Money } from '../numbers/money';
import { lineAmount, sumOf } from '../numbers/totals';
import type { Invoice, InvoiceLine, InvoiceState } from './invoices';

/** The figures of an invoice that money records move. */
export type InvoiceFigures = Pick<
  Invoice,
  'state' | 'total' | 'paid' | 'credited' | 'creditedSubtotal' | 'depositToSettle'
>;

export type EntryKind =
  'sent' | 'payment' | 'reversal' | 'credit' | 'refund' | 'deposit_kept' | 'void';

/** One step in an invoice's life. Its kind gives the direction, so no figure is negative. */
export interface Movement {
  kind: EntryKind;
  /** With tax. */
  amount: Money;
  /** The tax within `amount`, for `sent`, `void` and `credit`. */
  tax: Money;
  /** The deposit, before tax, that `sent` opens and that a settlement or `void` closes. */
  deposit: Money;
}

export const balanceOf = ({
  state,
  total,
  credited,
  paid,
}: Pick<InvoiceFigures, 'state' | 'total' | 'credited' | 'paid'>): Money =>
  state === 'void' ? 0 : total - credited - paid;

export const isOpenInvoice = (state: InvoiceState): boolean =>
  state === 'sent' || state === 'partially_paid';

export const isInvoiceOverdue = (
  invoice: Pick<Invoice, 'state' | 'dueDate'>,
  today: Day,
): boolean => isOpenInvoice(invoice.state) && invoice.dueDate !== null && invoice.dueDate < today;

export const depositOn = (lines: readonly InvoiceLine[]): Money =>
  sumOf(lines.filter(({ kind }) => kind === 'deposit').map(lineAmount));

const COLLECTS: Partial<Record<EntryKind, 1 | -1>> = { payment: 1, reversal: -1, refund: -1 };

/** What a movement adds to `paid`: its amount in the ledger. */
const collectedBy = ({ kind, amount }: Pick<Movement, 'kind' | 'amount'>): Money =>
  (COLLECTS[kind] ?? 0) * amount;

/** What a movement adds to what the customer owes. */
export function owedBy(movement: Pick<Movement, 'kind' | 'amount'>): Money {
  const { kind, amount } = movement;
  if (kind === 'sent') return amount;
  return 0 - (kind === 'void' || kind === 'credit' ? amount : collectedBy(movement));
}

/** The one place where a movement changes an invoice: the server, previews and checks all use it. */
export function figuresAfter(before: InvoiceFigures, movement: Movement): InvoiceFigures {
  const { kind, amount, tax, deposit } = movement;
  const after: InvoiceFigures = {
    state: 'sent',
    total: before.total,
    paid: before.paid + collectedBy(movement),
    credited: before.credited + (kind === 'credit' ? amount : 0),
    creditedSubtotal: before.creditedSubtotal + (kind === 'credit' ? amount - tax : 0),
    depositToSettle: before.depositToSettle + (kind === 'sent' ? deposit : -deposit),
  };
  if (kind === 'void') after.state = 'void';
  else if (balanceOf(after) === 0) after.state = 'paid';
  else if (after.paid > 0) after.state = 'partially_paid';
  return after;
}

export const draftFigures = (total: Money): InvoiceFigures => ({
  state: 'draft',
  total,
  paid: 0,
  credited: 0,
  creditedSubtotal: 0,
  depositToSettle: 0,
});
