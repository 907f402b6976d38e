import type { Day, Instant } from '../common/days';
import { IsId, IsMoney, IsOneOf, IsText } from '../models';
import { formatMoney, type Money } from '../numbers/money';
import type { HeldKind } from './movements';
import { RECORDED_METHODS, type RecordedMethod } from './payments';
import { IsAllocations, sumAllocated, type Allocation } from './receipts';
import type { MoneyRefusal } from './refusals';

/** What the seal of a held record covers. */
export interface HeldContent {
  /** The customer's id when it was written. After a merge, a customer has several chains. */
  chainId: string;
  /** In its chain: from 1, without gaps. */
  position: number;
  kind: HeldKind;
  /** The business's day that it counts on. */
  date: Day;
  /** What it adds to the money held: below zero for money applied, handed back or reversed. */
  amount: Money;
  /** The contract whose deposit it is. Null for credit. */
  contractId: string | null;
  receiptId: string | null;
  invoiceId: string | null;
  paymentId: string | null;
  /** How the money came or went. Null where none moved. */
  method: RecordedMethod | null;
  reference: string;
  /** On a reversal of something that never happened so. */
  mistake: boolean;
  reason: string;
  actorName: string;
  createdAt: Instant;
}

export interface SealedHeld extends HeldContent {
  seal: string;
}

export interface HeldRecord extends SealedHeld {
  contractNumber: string | null;
  receiptNumber: string | null;
  invoiceNumber: string | null;
}

export interface HeldDeposit {
  contractId: string;
  contractNumber: string;
  amount: Money;
}

/** Where a chain ends. */
export interface HeldChain {
  id: string;
  length: number;
  seal: string;
}

/** What one business holds for one customer. Both see the same. */
export interface HeldMoney {
  businessId: string;
  businessName: string;
  customerId: string;
  customerName: string;
  currency: string;
  timeZone: string;
  credit: Money;
  /** Those that still hold something, oldest first. */
  deposits: HeldDeposit[];
  chains: HeldChain[];
}

/** What a business holds for all its customers. */
export interface HeldTotals {
  currency: string;
  credit: Money;
  deposits: Money;
}

/** A payment out of held money. A receipt's refused reversal lists those in its way as `details.payments`. */
export interface AppliedPayment {
  paymentId: string;
  invoiceId: string;
  invoiceNumber: string;
  amount: Money;
}

export class ApplyHeldRequest {
  @IsId({ whenMissing: 'Choose an invoice.' })
  invoiceId!: string;

  @IsMoney({ positive: true, whenMissing: 'Enter the amount to apply.' })
  amount!: Money;

  /** Draws on that contract's deposit instead of credit. */
  @IsId({ optional: true })
  contractId?: string;
}

export class ReturnHeldRequest {
  @IsMoney({ positive: true, whenMissing: 'Enter the amount to hand back.' })
  amount!: Money;

  @IsOneOf(RECORDED_METHODS)
  method!: RecordedMethod;

  @IsText({ max: 200, optional: true })
  reference?: string;

  /** Draws on that contract's deposit instead of credit. */
  @IsId({ optional: true })
  contractId?: string;
}

/** Applies some and hands some back, all or none. */
export class SettleHeldRequest {
  @IsAllocations()
  allocations!: Allocation[];

  @IsMoney({ whenMissing: 'Enter how much goes back, or 0.' })
  returned!: Money;

  @IsOneOf(RECORDED_METHODS)
  method!: RecordedMethod;

  @IsText({ max: 200, optional: true })
  reference?: string;

  /** Draws on that contract's deposit instead of credit. */
  @IsId({ optional: true })
  contractId?: string;
}

/** A contract's deposit, or without one the customer's credit. */
export const heldIn = (
  held: Pick<HeldMoney, 'credit' | 'deposits'>,
  contractId?: string | null,
): Money =>
  contractId
    ? (held.deposits.find((deposit) => deposit.contractId === contractId)?.amount ?? 0)
    : held.credit;

export const totalHeld = ({ credit, deposits }: HeldMoney): Money =>
  credit + sumAllocated(deposits);

export function whyNotDraw(
  held: Pick<HeldMoney, 'credit' | 'deposits' | 'currency'>,
  amount: Money,
  contractId?: string | null,
): MoneyRefusal | undefined {
  const most = heldIn(held, contractId);
  if (amount <= most) return undefined;
  return {
    code: 'exceeds_balance',
    field: 'amount',
    message: `That is more than the ${contractId ? 'deposit' : 'credit'}, which is now ${formatMoney(most, held.currency)}.`,
  };
}
