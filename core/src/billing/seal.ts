import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import type { Day, Instant } from '../common/days';
import type { Money } from '../numbers/money';
import type { Invoice } from './invoices';
import type { PaymentMethod } from './payments';
import type { Movement } from './movements';

/** What a seal covers. */
export interface EntryContent extends Movement {
  /** From 1, without gaps. */
  position: number;
  /** The business's day that it counts on. */
  date: Day;
  /** The invoice's balance after it. Below zero between a credit and its refunds. */
  balance: Money;
  /** On a payment, its reversal and its refunds. */
  paymentId: string | null;
  method: PaymentMethod | null;
  testCard: boolean;
  reference: string;
  /** On a credit and its refunds. */
  creditNumber: string | null;
  reason: string;
  actorName: string;
  createdAt: Instant;
}

export interface SealedEntry extends EntryContent {
  seal: string;
}

export type CardRefundStatus = 'pending' | 'succeeded' | 'failed';

/** A receipt is a `payment` entry, and a credit note a `credit` entry with its refunds. */
export interface HistoryEntry extends SealedEntry {
  /** How far the gateway has got with a refund to a card. It changes, so it is not sealed. */
  cardRefund: CardRefundStatus | null;
}

/** What sending freezes. */
export type FrozenInvoice = Pick<
  Invoice,
  | 'id'
  | 'businessId'
  | 'number'
  | 'sourceType'
  | 'sourceId'
  | 'seller'
  | 'customerUserId'
  | 'customerName'
  | 'customerDetails'
  | 'currency'
  | 'lines'
  | 'subtotal'
  | 'taxRatePct'
  | 'tax'
  | 'total'
  | 'note'
  | 'dueDate'
  | 'issuedAt'
  | 'issuedOn'
>;

// Lists in a fixed order, never objects, whose keys a database may reorder.
// Changing either list below breaks every seal that exists.
const digest = (values: unknown[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))));

/** The first entry's predecessor. */
export function sealOfInvoice(invoice: FrozenInvoice): string {
  const { seller } = invoice;
  return digest([
    [invoice.id, invoice.businessId, invoice.number, invoice.sourceType, invoice.sourceId],
    [seller.name, seller.address, seller.taxNumber, seller.howToPay],
    [invoice.customerUserId, invoice.customerName, invoice.customerDetails],
    invoice.lines.map((line) => [line.kind, line.description, line.qty, line.unitPrice]),
    [invoice.currency, invoice.subtotal, invoice.taxRatePct, invoice.tax, invoice.total],
    [invoice.note, invoice.dueDate, invoice.issuedAt, invoice.issuedOn],
  ]);
}

export const sealOfEntry = (previousSeal: string, entry: EntryContent): string =>
  digest([
    previousSeal,
    [entry.position, entry.kind, entry.date],
    [entry.amount, entry.tax, entry.deposit, entry.balance],
    [entry.paymentId, entry.method, entry.testCard, entry.reference],
    [entry.creditNumber, entry.reason, entry.actorName, entry.createdAt],
  ]);

/** "3F9A 0C41 77BE D205": enough for two people to compare by eye. */
export const shortSeal = (seal: string): string =>
  seal
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1 ');
