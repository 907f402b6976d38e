import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import type { Day, Instant } from '../common/days';
import type { Money } from '../numbers/money';
import type { Invoice } from './invoices';
import type { PaymentMethod } from './payments';
import { ENTRY_KINDS, type Movement } from './movements';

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

/** What one version seals: lists in a fixed order, never objects, whose keys a database may reorder. */
interface SealForm {
  invoice(invoice: FrozenInvoice): unknown[];
  entry(entry: EntryContent): unknown[];
}

// Changing a form breaks every seal made with it. To seal more, add a version.
const FORMS: Record<number, SealForm> = {
  1: {
    invoice: ({ seller, ...invoice }) => [
      [invoice.id, invoice.businessId, invoice.number, invoice.sourceType, invoice.sourceId],
      [seller.name, seller.address, seller.taxNumber, seller.howToPay],
      [invoice.customerUserId, invoice.customerName, invoice.customerDetails],
      invoice.lines.map((line) => [line.kind, line.description, line.qty, line.unitPrice]),
      [invoice.currency, invoice.subtotal, invoice.taxRatePct, invoice.tax, invoice.total],
      [invoice.note, invoice.dueDate, invoice.issuedAt, invoice.issuedOn],
    ],
    entry: (entry) => [
      [entry.position, entry.kind, entry.date],
      [entry.amount, entry.tax, entry.deposit, entry.balance],
      [entry.paymentId, entry.method, entry.testCard, entry.reference],
      [entry.creditNumber, entry.reason, entry.actorName, entry.createdAt],
    ],
  },
};

/** Of the seals that are made now. One history may hold several versions. */
export const SEAL_VERSION = 1;

// A seal of version 1 is its digest alone. A later one starts with its version: "v2.".
const VERSION_MARK = /^v(\d+)\./;

export const sealVersionOf = (seal: string): number => Number(VERSION_MARK.exec(seal)?.[1] ?? 1);

/** Made by a later Rigyard, so this one can neither verify it nor call it wrong. */
export const isNewerEntry = ({ seal, kind }: Pick<SealedEntry, 'seal' | 'kind'>): boolean =>
  sealVersionOf(seal) > SEAL_VERSION || !ENTRY_KINDS.includes(kind);

function sealed(version: number, valuesIn: (form: SealForm) => unknown[]): string {
  const form = FORMS[version];
  if (!form) throw new RangeError(`There is no seal of version ${version}`);
  const mark = version === 1 ? '' : `v${version}.`;
  return mark + bytesToHex(sha256(utf8ToBytes(mark + JSON.stringify(valuesIn(form)))));
}

/** The first entry's predecessor, which has that entry's version. */
export const sealOfInvoice = (invoice: FrozenInvoice, version = SEAL_VERSION): string =>
  sealed(version, (form) => form.invoice(invoice));

export const sealOfEntry = (
  previousSeal: string,
  entry: EntryContent,
  version = SEAL_VERSION,
): string => sealed(version, (form) => [previousSeal, ...form.entry(entry)]);

/** "3F9A 0C41 77BE D205": enough for two people to compare by eye. */
export const shortSeal = (seal: string): string =>
  seal
    .replace(VERSION_MARK, '')
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1 ');
