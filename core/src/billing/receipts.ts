import type { Day, Instant } from '../common/days';
import { PageQuery } from '../common/paging';
import { IsId, IsListOf, IsMoney, type FieldOptions } from '../models';
import { formatMoney, type Money } from '../numbers/money';
import { sumOf } from '../numbers/totals';
import type { InvoiceSummary, Seller } from './invoices';
import { RecordPaymentRequest, type Payment, type RecordedMethod } from './payments';
import type { MoneyRefusal } from './refusals';

/** Payments are sealed, so those of one sum cannot be written in slices while others go on. */
export const MOST_ALLOCATIONS = 200;
/** How many of a customer's open invoices are offered to choose from. */
export const MOST_OPEN_INVOICES = 1000;

export interface ReceiptReversal {
  /** The business's day that it counts on. */
  date: Day;
  mistake: boolean;
  reason: string;
  actorName: string;
  createdAt: Instant;
  seal: string;
}

/** One sum from one customer. A row of a list. */
export interface ReceiptSummary {
  id: string;
  businessId: string;
  number: string;
  customerId: string;
  /** As it was then. */
  customerName: string;
  currency: string;
  amount: Money;
  /** The part of `amount` that paid no invoice: a deposit if it has a contract, or else credit. */
  held: Money;
  contractId: string | null;
  contractNumber: string | null;
  method: RecordedMethod;
  receivedOn: Day;
  reference: string;
  actorName: string;
  createdAt: Instant;
  seal: string;
  reversal: ReceiptReversal | null;
}

export interface ReceiptPayment extends Payment {
  invoiceNumber: string;
  /** The invoice's balance just after it. */
  balance: Money;
}

export interface Receipt extends ReceiptSummary {
  seller: Seller;
  customerDetails: string;
  timeZone: string;
  /** In the order in which they were made. */
  payments: ReceiptPayment[];
}

/** An invoice that can take money. */
export interface OpenInvoice extends Pick<
  InvoiceSummary,
  'id' | 'number' | 'dueDate' | 'issuedOn'
> {
  contractId: string | null;
  /** Its balance, less what pending card payments reserve. */
  payable: Money;
}

/** In the order in which a receipt pays them: earliest due first, then lowest number. */
export interface OpenInvoices {
  invoices: OpenInvoice[];
}

export class Allocation {
  @IsId({ whenMissing: 'Choose an invoice.' })
  invoiceId!: string;

  @IsMoney({ positive: true, whenMissing: 'Enter an amount.' })
  amount!: Money;
}

export const IsAllocations = (options: FieldOptions = {}): PropertyDecorator =>
  IsListOf(Allocation, { ...options, max: MOST_ALLOCATIONS, noun: 'invoice' });

export class ReceiptRequest extends RecordPaymentRequest {
  /** Left out, the sum pays the earliest due first. An empty list keeps it all as credit. */
  @IsAllocations({ optional: true })
  allocations?: Allocation[];

  /** Holds the whole sum as that contract's deposit. */
  @IsId({ optional: true })
  contractId?: string;
}

export class ReceiptListQuery extends PageQuery {
  @IsId({ optional: true })
  contractId?: string;
}

/** Pays the invoices in the order given, until the sum runs out or it has paid as many as one sum may. */
export function shareOut(
  sum: Money,
  invoices: readonly Pick<OpenInvoice, 'id' | 'payable'>[],
): Allocation[] {
  let left = sum;
  const shares = invoices.flatMap(({ id, payable }) => {
    const amount = Math.min(left, payable);
    left -= amount;
    return amount > 0 ? { invoiceId: id, amount } : [];
  });
  return shares.slice(0, MOST_ALLOCATIONS);
}

export const sumAllocated = (allocations: readonly { amount: Money }[]): Money =>
  sumOf(allocations.map(({ amount }) => amount));

export const sumPayable = (invoices: readonly OpenInvoice[]): Money =>
  sumOf(invoices.map(({ payable }) => payable));

/** What can be told from the request alone. */
export function whyNotReceive(
  {
    amount,
    allocations = [],
    contractId,
  }: Pick<ReceiptRequest, 'amount' | 'allocations' | 'contractId'>,
  currency: string,
): MoneyRefusal | undefined {
  const refusal = (message: string): MoneyRefusal => ({
    code: 'invalid',
    field: 'allocations',
    message,
  });
  if (contractId && allocations.length > 0) {
    return refusal('A deposit is held whole, so it cannot be shared over invoices.');
  }
  const over = sumAllocated(allocations) - amount;
  return over > 0
    ? refusal(`The shares come to ${formatMoney(over, currency)} more than was received.`)
    : undefined;
}
