import { PAYMENT_METHODS, type PaymentMethod } from '../billing/payments';
import type { Day } from '../common/days';
import { PageQuery } from '../common/paging';
import { IsDay, IsOneOf } from '../models';
import type { Money } from '../numbers/money';
import type { BookKind } from './journal';

/** The methods by which money really moves. */
export const CASH_METHODS = PAYMENT_METHODS.filter((method) => method !== 'held');

/** Money that came in or went back. What was reversed as a mistake never did, and has no row. */
export interface CashBookRow {
  /** Its entry in the journal. */
  id: string;
  kind: BookKind;
  date: Day;
  /** Below zero for money that went back. */
  amount: Money;
  currency: string;
  method: PaymentMethod;
  testCard: boolean;
  customerId: string;
  customerName: string;
  /** Of its receipt, or else of its invoice. */
  number: string | null;
  invoiceId: string | null;
  receiptId: string | null;
  /** The contract whose deposit it is. */
  contractId: string | null;
  reference: string;
  reason: string;
}

export class CashBookQuery extends PageQuery {
  @IsDay({ optional: true })
  from?: Day;

  @IsDay({ optional: true })
  to?: Day;

  @IsOneOf(PAYMENT_METHODS, { optional: true })
  method?: PaymentMethod;
}

export interface CashBookTotals {
  currency: string;
  received: Money;
  /** Leaves out those that come to 0. */
  byMethod: { method: PaymentMethod; amount: Money }[];
}
