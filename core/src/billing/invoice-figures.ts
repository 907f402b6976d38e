import type { Day } from '../common/days';
import type { Money } from '../numbers/money';
import { lineAmount, sumOf } from '../numbers/totals';
import type { Invoice, InvoiceLine, InvoiceState } from './invoices';
import { addedTo, type Movement } from './movements';

/** The figures of an invoice that money records move. */
export type InvoiceFigures = Pick<
  Invoice,
  'state' | 'total' | 'paid' | 'credited' | 'writtenOff' | 'creditedSubtotal' | 'depositToSettle'
>;

export const balanceOf = ({
  state,
  total,
  credited,
  paid,
}: Pick<InvoiceFigures, 'state' | 'total' | 'credited' | 'paid'>): Money =>
  state === 'void' ? 0 : total - credited - paid;

export const OPEN_INVOICE_STATES: readonly InvoiceState[] = ['sent', 'partially_paid'];

export const isOpenInvoice = (state: InvoiceState): boolean => OPEN_INVOICE_STATES.includes(state);

/** A draft or a void invoice counts in no total. */
export const countsAsInvoiced = ({ state }: Pick<Invoice, 'state'>): boolean =>
  state !== 'draft' && state !== 'void';

export const isInvoiceOverdue = (
  invoice: Pick<Invoice, 'state' | 'dueDate'>,
  today: Day,
): boolean => isOpenInvoice(invoice.state) && invoice.dueDate !== null && invoice.dueDate < today;

export const depositOn = (lines: readonly InvoiceLine[]): Money =>
  sumOf(lines.filter(({ kind }) => kind === 'deposit').map(lineAmount));

/** The one place where a movement changes an invoice: the server, previews and checks all use it. */
export function figuresAfter(before: InvoiceFigures, movement: Movement): InvoiceFigures {
  const { kind, amount, tax } = movement;
  const after: InvoiceFigures = {
    state: 'sent',
    total: before.total,
    paid: before.paid + addedTo('collected', movement),
    credited: before.credited + addedTo('credited', movement),
    writtenOff: before.writtenOff + addedTo('writtenOff', movement),
    creditedSubtotal: before.creditedSubtotal + (kind === 'credit' ? amount - tax : 0),
    depositToSettle: before.depositToSettle + addedTo('deposits', movement),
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
  writtenOff: 0,
  creditedSubtotal: 0,
  depositToSettle: 0,
});
