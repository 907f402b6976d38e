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
  /** On a receipt's payments and their reversals. Never on a refund, which is money of its own. */
  receiptId: string | null;
  /** On a reversal of a payment that never happened so. */
  mistake: boolean;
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

const FIRST_FORM: SealForm = {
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
};

const letterheadOf = ({
  seller: { phone, terms, logo },
}: FrozenInvoice): (string | undefined)[] => [phone, terms, logo?.url, logo?.sha256];

// Changing a form breaks every seal made with it. To seal more, add a version.
const FORMS: Record<number, SealForm> = {
  1: FIRST_FORM,
  2: {
    invoice: (invoice) => [...FIRST_FORM.invoice(invoice), letterheadOf(invoice)],
    entry: (entry) => [...FIRST_FORM.entry(entry), [entry.receiptId, entry.mistake]],
  },
};

/** The newest that is known. One history may hold several versions. */
export const SEAL_VERSION = 2;

/** An entry takes the first version that covers it, so that older apps can verify all they know. */
const versionCovering = ({ receiptId, mistake }: EntryContent): number =>
  receiptId || mistake ? 2 : 1;

// A seal of version 1 is its digest alone. A later one starts with its version: "v2.".
const VERSION_MARK = /^v(\d+)\./;

export const sealVersionOf = (seal: string): number => Number(VERSION_MARK.exec(seal)?.[1] ?? 1);

/** Made by a later Rigyard, so this one can neither verify it nor call it wrong. */
export const isNewerEntry = ({ seal, kind }: Pick<SealedEntry, 'seal' | 'kind'>): boolean =>
  sealVersionOf(seal) > SEAL_VERSION || !ENTRY_KINDS.includes(kind);

export function sealOfValues(version: number, values: unknown[]): string {
  const mark = version === 1 ? '' : `v${version}.`;
  return mark + bytesToHex(sha256(utf8ToBytes(mark + JSON.stringify(values))));
}

function sealed(version: number, valuesIn: (form: SealForm) => unknown[]): string {
  const form = FORMS[version];
  if (!form) throw new RangeError(`There is no seal of version ${version}`);
  return sealOfValues(version, valuesIn(form));
}

/** The first entry's predecessor, which has that entry's version. */
export const sealOfInvoice = (invoice: FrozenInvoice, version = 1): string =>
  sealed(Math.max(version, letterheadOf(invoice).some(Boolean) ? 2 : 1), (form) =>
    form.invoice(invoice),
  );

/** `version` is raised to one that covers the entry, so no field can be slipped in beside an old seal. */
export const sealOfEntry = (
  previousSeal: string,
  entry: EntryContent,
  version = sealVersionOf(previousSeal),
): string =>
  sealed(Math.max(version, versionCovering(entry)), (form) => [previousSeal, ...form.entry(entry)]);

/** "3F9A 0C41 77BE D205": enough for two people to compare by eye. */
export const shortSeal = (seal: string): string =>
  seal
    .replace(VERSION_MARK, '')
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1 ');
