import type { Day, Instant } from '../common/days';
import { NEWEST_FIRST, SortedQuery, sortNames, type Sorts } from '../common/sorting';
import { IsDay, IsFlag, IsOneOf } from '../models';
import type { Money } from '../numbers/money';
import { IsCustomerKey } from '../customers';
import type { HeldRecord } from './held';
import type { Seller } from './invoices';
import { PAYMENT_METHODS, type PaymentMethod } from './payments';
import type { EntryKind } from './movements';

export const COLLECTED_KINDS = ['payment', 'reversal', 'refund'] as const;
export type CollectedKind = (typeof COLLECTED_KINDS)[number];

/** `pending` and `failed` are card attempts: listed only when asked for, and never counted. */
export type LedgerKind = CollectedKind | 'pending' | 'failed';

export interface LedgerEntry {
  /** Unique in the ledger. */
  id: string;
  kind: LedgerKind;
  /** Below zero for a reversal or refund. */
  amount: Money;
  currency: string;
  date: Day;
  invoiceId: string;
  invoiceNumber: string;
  customerName: string;
  businessName: string;
  paymentId: string;
  /** The receipt that it is a share of. */
  receiptId: string | null;
  receiptNumber: string | null;
  /** On a reversal of a payment that never happened so. */
  mistake: boolean;
  method: PaymentMethod;
  testCard: boolean;
  reference: string;
  /** Why it was reversed or refunded, or why it failed. */
  reason: string;
  actorName: string;
  createdAt: Instant;
}

/** `collected` = `received` − `reversed` − `refunded`. */
export interface LedgerTotals {
  currency: string;
  received: Money;
  reversed: Money;
  refunded: Money;
  collected: Money;
}

export type LedgerSort = 'newest' | 'amount' | 'method';

export const LEDGER_SORTS: Sorts<LedgerSort> = {
  newest: NEWEST_FIRST,
  amount: { direction: 'desc', label: 'Highest amount', reversed: 'Lowest amount' },
  method: { direction: 'desc', label: 'By method' },
};

/** The ledger, its totals and its export take the same query; the last two use only the filters. */
export class LedgerQuery extends SortedQuery {
  @IsOneOf(sortNames(LEDGER_SORTS), { optional: true })
  sort?: LedgerSort;

  @IsDay({ optional: true })
  from?: Day;

  @IsDay({ optional: true })
  to?: Day;

  @IsOneOf(COLLECTED_KINDS, { optional: true })
  kind?: CollectedKind;

  @IsOneOf(PAYMENT_METHODS, { optional: true })
  method?: PaymentMethod;

  @IsCustomerKey({ optional: true })
  customer?: string;

  /** Also list pending and failed card attempts. */
  @IsFlag({ optional: true })
  attempts?: boolean;
}

/** Both ends count. One left out is open. */
export class PeriodQuery {
  @IsDay({ optional: true })
  from?: Day;

  @IsDay({ optional: true })
  to?: Day;
}

/**
 * `opening` + `invoiced` − `credited` − `collected` = `outstanding`, and
 * `collected` + `held` − `heldOpening` − `heldImported` = `received`.
 */
export interface MoneySummary {
  currency: string;
  opening: Money;
  /** With tax, less the period's voids. */
  invoiced: Money;
  /** The opening balances within `invoiced`. */
  broughtForward: Money;
  credited: Money;
  /** A part of `credited`. */
  writtenOff: Money;
  /** Less the tax on the period's voids and credits. */
  tax: Money;
  collected: Money;
  outstanding: Money;
  /** As of now, before tax. */
  depositsToSettle: Money;
  /** Customers' credit and deposits, at the start. */
  heldOpening: Money;
  /** Credit that came with imported customers, and so not through the bank. */
  heldImported: Money;
  /** At the end. */
  held: Money;
  /** What really came in, less what went back. The cash book adds up to it. */
  received: Money;
}

export interface MoneyMonth {
  /** Its first day. */
  month: Day;
  invoiced: Money;
  credited: Money;
  collected: Money;
}

/** Twelve months, oldest first, ending with this one. */
export interface MoneyChart {
  currency: string;
  months: MoneyMonth[];
}

/** An invoice falls in the last bucket whose `fromDaysLate` it has reached, or else in the first. */
export const AGEING_BUCKETS = [
  { key: 'current', label: 'Current', fromDaysLate: 0 },
  { key: 'days_1_30', label: '1–30 days', fromDaysLate: 1 },
  { key: 'days_31_60', label: '31–60 days', fromDaysLate: 31 },
  { key: 'days_61_90', label: '61–90 days', fromDaysLate: 61 },
  { key: 'over_90', label: 'Over 90 days', fromDaysLate: 91 },
] as const;
export type AgeingKey = (typeof AGEING_BUCKETS)[number]['key'];

export interface Ageing {
  currency: string;
  asOf: Day;
  total: Money;
  /** All five, in the order of `AGEING_BUCKETS`. */
  buckets: { key: AgeingKey; label: string; count: number; balance: Money }[];
}

export class StatementQuery extends PeriodQuery {
  @IsCustomerKey()
  customer!: string;
}

export const STATEMENT_ROW_LIMIT = 5000;

export interface StatementRow {
  kind: EntryKind;
  date: Day;
  invoiceId: string;
  invoiceNumber: string;
  creditNumber: string | null;
  /** Its invoice is an opening balance. */
  broughtForward: boolean;
  method: PaymentMethod | null;
  testCard: boolean;
  reference: string;
  /** What it adds to the customer's debt: below zero for a payment, credit or void. */
  amount: Money;
  balance: Money;
  seal: string;
}

export interface StatementHeldRow extends Pick<
  HeldRecord,
  | 'kind'
  | 'date'
  | 'amount'
  | 'contractId'
  | 'contractNumber'
  | 'receiptNumber'
  | 'invoiceNumber'
  | 'method'
  | 'reference'
  | 'seal'
> {
  /** Credit and deposits together. */
  balance: Money;
}

export interface Statement {
  seller: Seller;
  customerName: string;
  customerDetails: string;
  currency: string;
  from: Day | null;
  to: Day;
  /** The day of `closing`: `to`, or today if that is still to come. */
  asOf: Day;
  opening: Money;
  closing: Money;
  /** Oldest first. */
  rows: StatementRow[];
  /** Held for the customer at the end, apart from what they owe. */
  credit: Money;
  deposits: Money;
  /** How that changed on these dates, oldest first. */
  heldRows: StatementHeldRow[];
}
