import type { Invoice } from '../billing/invoices';
import { MOVEMENT_LABELS, PAYMENT_METHOD_LABELS } from '../billing/labels';
import { signIn, type EntryKind, type MovementSum } from '../billing/movements';
import type { PaymentMethod } from '../billing/payments';
import type { Receipt } from '../billing/receipts';
import type { PeriodQuery, LedgerKind, Statement, StatementHeldRow } from '../billing/reports';
import type { HistoryEntry } from '../billing/seal';
import { formatDay, formatDayRange, monthEnd, monthStart } from '../common/days';
import { countOf } from '../common/text';
import { groupThousands } from '../numbers/decimals';
import { formatMoney, type Money } from '../numbers/money';
import { sumOf, type PricedLine, type Totals } from '../numbers/totals';

// Wording that the screens and the printed documents share.

export const joined = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const describeLine = ({ qty, unitPrice }: PricedLine, currency: string): string =>
  `${groupThousands(qty)} × ${formatMoney(unitPrice, currency)}`;

export const taxLabel = (taxRatePct: number): string => `Tax (${taxRatePct}%)`;

interface Described {
  kind: EntryKind | LedgerKind;
  method: PaymentMethod | null;
  creditNumber?: string | null;
  broughtForward?: boolean;
}

/** "Payment · Cash", "Credit note CN-00001". */
export function describeMovement({
  kind,
  method,
  creditNumber,
  broughtForward,
}: Described): string {
  if (kind === 'sent' && broughtForward) return 'Balance brought forward';
  if (kind === 'credit') return `${MOVEMENT_LABELS.credit} ${creditNumber}`;
  const isAttempt = kind === 'pending' || kind === 'failed';
  return joined(MOVEMENT_LABELS[kind], !isAttempt && method && PAYMENT_METHOD_LABELS[method]);
}

/** What an entry's amount leaves unsaid. */
export function remarksOn(entry: HistoryEntry, currency: string): string {
  const { kind, amount, tax, deposit, reference } = entry;
  const money = (figure: Money): string => formatMoney(figure, currency);
  const returned = amount - tax;
  const settlesDeposit = deposit > 0 && (kind === 'credit' || kind === 'deposit_kept');
  return joined(
    settlesDeposit && `Deposit: ${money(returned)} back, ${money(deposit - returned)} kept`,
    entry.mistake && 'Entered by mistake',
    kind === 'credit' && tax > 0 && `Includes ${money(tax)} tax`,
    // A reversal or refund carries its payment's reference, and has none of its own.
    reference && `${kind === 'payment' ? 'Reference' : 'Payment reference'} ${reference}`,
  );
}

/** "It went to 2 invoices. $10.00 was kept as credit." */
export function describeReceiptUse({ payments, held, currency, contractNumber }: Receipt): string {
  const paid =
    payments.length === 1 ? payments[0]?.invoiceNumber : countOf(payments.length, 'invoice');
  const kept = contractNumber ? `taken as the deposit on ${contractNumber}` : 'kept as credit';
  return [
    payments.length > 0 && `It went to ${paid}.`,
    held > 0 && `${formatMoney(held, currency)} was ${kept}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export interface SumRow {
  label: string;
  amount: Money;
  /** A result of the rows above it. */
  strong?: boolean;
}

const paidLabel = (hasRefunds: boolean): string => (hasRefunds ? 'Paid, less refunds' : 'Paid');

export const totalRows = ({ subtotal, tax, total }: Totals, taxRatePct: number): SumRow[] => [
  { label: 'Subtotal', amount: subtotal },
  { label: taxLabel(taxRatePct), amount: tax },
  { label: 'Total', amount: total, strong: true },
];

/** From the subtotal to the balance. Each strong row follows from those above it. */
export function invoiceSums(invoice: Invoice): SumRow[] {
  const { taxRatePct, total, credited, writtenOff, paid, balance, state } = invoice;
  const hasRefunds = invoice.payments.some(({ refunded }) => refunded > 0);
  return [
    ...totalRows(invoice, taxRatePct),
    ...(credited > writtenOff ? [{ label: 'Credited', amount: credited - writtenOff }] : []),
    ...(writtenOff > 0 ? [{ label: 'Written off', amount: writtenOff }] : []),
    ...(state === 'void' ? [{ label: 'Voided', amount: total }] : []),
    { label: paidLabel(hasRefunds), amount: paid },
    { label: 'Balance', amount: balance, strong: true },
  ];
}

export function statementSums({ opening, closing, rows }: Statement): SumRow[] {
  const added = (sum: MovementSum): Money =>
    sumOf(rows.filter(({ kind }) => signIn(sum, kind) !== 0).map(({ amount }) => amount));
  const writtenOff = added('writtenOff');
  return [
    { label: 'Opening balance', amount: opening },
    { label: 'Invoiced', amount: added('invoiced') },
    { label: 'Credited', amount: added('credited') - writtenOff },
    ...(writtenOff ? [{ label: 'Written off', amount: writtenOff }] : []),
    { label: paidLabel(rows.some(({ kind }) => kind === 'refund')), amount: added('collected') },
    { label: 'Closing balance', amount: closing, strong: true },
  ];
}

/** Empty for a statement that has nothing to say of held money. */
export function statementHeldSums({ credit, deposits, heldRows }: Statement): SumRow[] {
  if (!credit && !deposits && heldRows.length === 0) return [];
  return [
    { label: 'Credit', amount: credit },
    { label: 'Deposits', amount: deposits },
    { label: 'Held', amount: credit + deposits, strong: true },
  ];
}

/** "RC-00001 · REC-00004 · Cash". */
export const heldRowDetails = (row: StatementHeldRow): string =>
  joined(
    row.contractNumber,
    row.receiptNumber,
    row.invoiceNumber,
    row.method && PAYMENT_METHOD_LABELS[row.method],
    row.reference,
  );

export function describePeriod({ from, to }: PeriodQuery): string {
  if (!from) return to ? `Up to ${formatDay(to)}` : 'All dates';
  if (!to) return `From ${formatDay(from)}`;
  return from === monthStart(from) && to === monthEnd(from)
    ? formatDay(from, 'MMMM YYYY')
    : formatDayRange({ startDate: from, endDate: to });
}
