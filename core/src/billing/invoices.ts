import type { Day, Instant } from '../common/days';
import { LIMITS } from '../common/limits';
import { NEWEST_FIRST, SortedQuery, sortNames, type Sorts } from '../common/sorting';
import {
  IsDay,
  IsFlag,
  IsId,
  IsListOf,
  IsMoney,
  IsOneOf,
  IsQuantity,
  IsTaxRate,
  IsText,
  PartialOf,
} from '../models';
import type { Money } from '../numbers/money';
import { IsCustomerKey } from '../customers';
import { MailRequest } from '../links/mailing';
import type { Payment } from './payments';

export const INVOICE_STATES = ['draft', 'sent', 'partially_paid', 'paid', 'void'] as const;
export type InvoiceState = (typeof INVOICE_STATES)[number];

export type InvoiceSourceType = 'rental' | 'work_order' | 'manual' | 'opening_balance';

const INVOICE_LINE_KINDS = ['charge', 'hire', 'labour', 'part', 'deposit'] as const;
export type InvoiceLineKind = (typeof INVOICE_LINE_KINDS)[number];

export const DEFAULT_DAYS_TO_PAY = 14;

export interface InvoiceLine {
  kind: InvoiceLineKind;
  description: string;
  qty: number;
  unitPrice: Money;
}

/** The business as it appears on an invoice. Frozen at sending. */
export interface Seller {
  name: string;
  address: string;
  taxNumber: string;
  howToPay: string;
  /** These three are left out by a business that has none. */
  phone?: string;
  terms?: string;
  logo?: { url: string; sha256: string };
}

export interface InvoiceLink {
  id: string;
  number: string;
}

/** A row of a list. */
export interface InvoiceSummary {
  id: string;
  businessId: string;
  businessName: string;
  number: string;
  /** The record that it is filed under, which a merge changes. A draft may have none yet. */
  customerId: string | null;
  /** The account that it was sent to. */
  customerUserId: string | null;
  /** The account that can open and pay it: the one it was sent to, or one that a merge brought. */
  accountUserId: string | null;
  /** Blank on a draft that has no customer yet. */
  customerName: string;
  sourceType: InvoiceSourceType;
  sourceId: string | null;
  state: InvoiceState;
  currency: string;
  subtotal: Money;
  taxRatePct: number;
  tax: Money;
  total: Money;
  /** Payments less reversals and refunds. It can be below zero. */
  paid: Money;
  /** Credit notes, with their tax, and what is written off. */
  credited: Money;
  writtenOff: Money;
  /** Credit notes before tax. */
  creditedSubtotal: Money;
  /** Reserved by card payments that are not final yet. */
  pending: Money;
  balance: Money;
  /** Before tax. Zero on a draft, and once settled or void. */
  depositToSettle: Money;
  /** Null only until sending. */
  dueDate: Day | null;
  overdue: boolean;
  issuedAt: Instant | null;
  /** Its date: the business's day of sending, or an earlier one. */
  issuedOn: Day | null;
}

export interface Invoice extends InvoiceSummary {
  lines: InvoiceLine[];
  note: string;
  /** The customer's address and tax number, as they should be printed. */
  customerDetails: string;
  /** What the `customer` filters and statements take. */
  customerKey: string;
  /** On a draft: the customer's own terms, which set the due date if it has none. */
  daysToPay: number | null;
  seller: Seller;
  /** Present while the business is suspended, and so takes no cards. */
  sellerSuspended?: boolean;
  timeZone: string;
  /** Newest first, with pending and failed card attempts. */
  payments: Payment[];
  replaces: InvoiceLink | null;
  replacedBy: InvoiceLink | null;
  voidedAt: Instant | null;
  voidReason: string;
  /** The seal of the newest history entry. Null until sending. */
  seal: string | null;
  entryCount: number;
  createdAt: Instant;
}

/** What a filtered list adds up to. Only `count` includes void invoices. */
export interface InvoiceTotals {
  currency: string;
  count: number;
  /** The drafts' totals, which count in nothing below. */
  drafted: Money;
  invoiced: Money;
  credited: Money;
  paid: Money;
  balance: Money;
  overdue: Money;
}

/** Totals never mix currencies. A business has one row, or none when nothing matches. */
export interface ByCurrency<Row> {
  byCurrency: Row[];
}

export class InvoiceLineRequest {
  @IsOneOf(INVOICE_LINE_KINDS, { optional: true })
  kind?: InvoiceLineKind;

  @IsText({ max: 500, whenMissing: 'Say what this line is for.' })
  description!: string;

  @IsQuantity({ whenMissing: 'Enter a quantity.' })
  qty!: number;

  /** Below zero for a discount. */
  @IsMoney({ signed: true, whenMissing: 'Enter a price.' })
  unitPrice!: Money;
}

export class CreateInvoiceRequest {
  @IsId({ optional: true, nullable: true })
  customerId?: string | null;

  @IsText({ max: 200, optional: true })
  customerName?: string;

  @IsId({ optional: true, nullable: true })
  customerUserId?: string | null;

  @IsText({ max: 600, optional: true })
  customerDetails?: string;

  @IsDay({ optional: true, nullable: true })
  dueDate?: Day | null;

  @IsTaxRate({ optional: true })
  taxRatePct?: number;

  @IsText({ max: 2000, optional: true })
  note?: string;

  @IsListOf(InvoiceLineRequest, { max: LIMITS.lines, noun: 'line' })
  lines!: InvoiceLineRequest[];
}

export class UpdateInvoiceRequest extends PartialOf(CreateInvoiceRequest) {}

export class SendInvoiceRequest extends MailRequest {
  /** Mails it too. If that is refused, the invoice stays a draft. */
  @IsFlag({ optional: true })
  mail?: boolean;

  /** Dates the invoice in the past. */
  @IsDay({ optional: true })
  issuedOn?: Day;
}

export class VoidInvoiceRequest {
  @IsText({ max: 500, optional: true })
  reason?: string;
}

/** `name` is the other party's. */
export type InvoiceSort = 'newest' | 'name' | 'due' | 'total' | 'state';

export const INVOICE_SORTS: Sorts<InvoiceSort> = {
  newest: NEWEST_FIRST,
  name: { direction: 'asc', label: 'Name, A to Z', reversed: 'Name, Z to A' },
  due: { direction: 'asc', label: 'Due first', reversed: 'Due last' },
  total: { direction: 'desc', label: 'Highest total', reversed: 'Lowest total' },
  state: { direction: 'desc', label: 'By state' },
};

/** The list, its totals and its export take the same query; the last two ignore the paging. */
export class InvoiceListQuery extends SortedQuery {
  @IsOneOf(sortNames(INVOICE_SORTS), { optional: true })
  sort?: InvoiceSort;

  @IsOneOf(INVOICE_STATES, { optional: true })
  state?: InvoiceState;

  /** Part of the number, or of the other party's name. */
  @IsText({ max: 200, optional: true })
  q?: string;

  /** Sent or partially paid. */
  @IsFlag({ optional: true })
  unpaid?: boolean;

  @IsFlag({ optional: true })
  overdue?: boolean;

  @IsFlag({ optional: true })
  depositToSettle?: boolean;

  @IsCustomerKey({ optional: true })
  customer?: string;

  /** With `to`, the days of sending, both included. */
  @IsDay({ optional: true })
  from?: Day;

  @IsDay({ optional: true })
  to?: Day;
}
