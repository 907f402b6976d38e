import { sumOf, totalsOf } from '../numbers/totals';
import type { Invoice } from './invoices';
import type { Payment } from './payments';
import {
  isNewerEntry,
  sealOfEntry,
  sealOfInvoice,
  sealVersionOf,
  type HistoryEntry,
  type SealedEntry,
} from './seal';
import { balanceOf, draftFigures, figuresAfter } from './invoice-figures';

export type HistoryCheck =
  | { status: 'verified'; seal: string }
  /** Never sent, so there is no history. */
  | { status: 'unsent' }
  /** The history is sound and newer than this copy of the invoice. Load the invoice again. */
  | { status: 'invoice_behind' }
  /** It has a seal or a kind of entry from a later Rigyard. Nothing is known to be wrong. */
  | { status: 'needs_update' }
  /** Sound in itself, but without the seal that this reader saw: restored, or rewritten whole. */
  | { status: 'replaced' }
  | { status: 'broken'; problems: string[] };

/** An invoice, its history of the same moment, and what checking them showed. */
export interface InvoiceWithHistory {
  invoice: Invoice;
  entries: HistoryEntry[];
  check: HistoryCheck;
}

export const isHistoryInDoubt = ({ status }: HistoryCheck): boolean =>
  status === 'broken' || status === 'replaced';

const FIGURES = {
  state: 'state',
  paid: 'paid amount',
  credited: 'credited amount',
  writtenOff: 'amount written off',
  creditedSubtotal: 'credited amount before tax',
  depositToSettle: 'deposit to settle',
  balance: 'balance',
} as const;

function chainProblems(invoice: Invoice, entries: readonly SealedEntry[]): string[] {
  const problems: string[] = [];
  for (const [index, entry] of entries.entries()) {
    if (isNewerEntry(entry)) continue;
    const version = sealVersionOf(entry.seal);
    const previous = entries[index - 1]?.seal ?? sealOfInvoice(invoice, version);
    if (sealOfEntry(previous, entry, version) !== entry.seal) {
      problems.push(
        index === 0
          ? 'The invoice or its first entry was changed after it was sent.'
          : `Entry ${index + 1} does not match its seal.`,
      );
    }
  }
  return problems;
}

function figureProblems(invoice: Invoice, entries: readonly SealedEntry[]): string[] {
  const problems: string[] = [];
  const { subtotal, tax, total } = totalsOf(invoice.lines, invoice.taxRatePct);
  if (subtotal !== invoice.subtotal || tax !== invoice.tax || total !== invoice.total) {
    problems.push('The totals do not follow from the lines.');
  }
  let running = draftFigures(total);
  if (invoice.issuedAt === null && invoice.state === 'void') running.state = 'void';
  for (const entry of entries) {
    running = figuresAfter(running, entry);
    if (entry.balance !== balanceOf(running)) {
      problems.push(`The balance after entry ${entry.position} does not add up.`);
    }
  }
  const expected = { ...running, balance: balanceOf(running) };
  for (const figure of Object.keys(FIGURES) as (keyof typeof FIGURES)[]) {
    if (expected[figure] !== invoice[figure]) {
      problems.push(`The ${FIGURES[figure]} does not follow from the history.`);
    }
  }
  return problems;
}

function paymentAgrees(payment: Payment, own: readonly SealedEntry[]): boolean {
  const [received] = own;
  if (!received) return payment.status === 'pending' || payment.status === 'failed';
  const refunded = sumOf(own.filter(({ kind }) => kind === 'refund').map(({ amount }) => amount));
  const reversedAt = own.find(({ kind }) => kind === 'reversal')?.createdAt ?? null;
  return (
    payment.amount === received.amount &&
    payment.method === received.method &&
    payment.receiptId === received.receiptId &&
    payment.receivedOn === received.date &&
    payment.reference === received.reference &&
    payment.testCard === received.testCard &&
    payment.refunded === refunded &&
    payment.reversedAt === reversedAt &&
    payment.status === (reversedAt || refunded === payment.amount ? 'refunded' : 'succeeded')
  );
}

function paymentProblems(invoice: Invoice, entries: readonly SealedEntry[]): string[] {
  const byPayment = new Map(invoice.payments.map(({ id }) => [id, [] as SealedEntry[]]));
  const problems: string[] = [];
  for (const entry of entries) {
    if (entry.paymentId === null) continue;
    const own = byPayment.get(entry.paymentId);
    if (own) own.push(entry);
    else problems.push(`The payment of entry ${entry.position} is missing.`);
  }
  for (const payment of invoice.payments) {
    if (!paymentAgrees(payment, byPayment.get(payment.id) ?? [])) {
      problems.push(`The payment dated ${payment.receivedOn} does not match the history.`);
    }
  }
  const pending = invoice.payments.filter(({ status }) => status === 'pending');
  if (sumOf(pending.map(({ amount }) => amount)) !== invoice.pending) {
    problems.push('The pending amount does not match the card payments.');
  }
  return problems;
}

/**
 * Recomputes the chain and every figure. `entries` is the whole history, loaded after `invoice`.
 * `rememberedSeal` is the last one that this reader verified: it exposes a history rewritten whole.
 */
export function checkHistory(
  invoice: Invoice,
  entries: readonly SealedEntry[],
  rememberedSeal?: string | null,
): HistoryCheck {
  const known = entries.slice(0, invoice.entryCount);
  const seal = known.at(-1)?.seal ?? null;
  const isNewer = entries.some(isNewerEntry);
  const problems: string[] = [];
  try {
    problems.push(...chainProblems(invoice, entries));
    if (!isNewer) {
      problems.push(...figureProblems(invoice, known), ...paymentProblems(invoice, known));
    }
  } catch {
    // Lines that were tampered with need not be lines any more.
    problems.push('The invoice is damaged, and its totals cannot be worked out.');
  }
  if (known.length < invoice.entryCount || seal !== invoice.seal) {
    problems.push('The history does not end where the invoice says it does.');
  }
  if (problems.length > 0) return { status: 'broken', problems };
  if (rememberedSeal && !entries.some((entry) => entry.seal === rememberedSeal)) {
    return { status: 'replaced' };
  }
  if (isNewer) return { status: 'needs_update' };
  if (entries.length > known.length) return { status: 'invoice_behind' };
  return seal === null ? { status: 'unsent' } : { status: 'verified', seal };
}
