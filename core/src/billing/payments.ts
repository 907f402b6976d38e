import type { Day, Instant } from '../common/days';
import { Field, IsDay, IsFlag, IsMoney, IsOneOf, IsText } from '../models';
import type { Money } from '../numbers/money';

/** `card_terminal` is a card taken on the business's own reader. */
export const RECORDED_METHODS = ['cash', 'bank_transfer', 'cheque', 'card_terminal'] as const;
/** With `held` no money moves: it comes from, or goes to, what is held for the customer. */
export const PAYMENT_METHODS = ['card', ...RECORDED_METHODS, 'held'] as const;
export type RecordedMethod = (typeof RECORDED_METHODS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type PaymentStatus = 'pending' | 'succeeded' | 'failed' | 'refunded';

/** What a trial server's gateway understands. */
export const TEST_CARD_TOKENS = {
  succeeds: 'test_ok',
  declined: 'test_declined',
  slow: 'test_slow',
} as const;

export interface Payment {
  id: string;
  invoiceId: string;
  /** The receipt that it is a share of. */
  receiptId: string | null;
  amount: Money;
  currency: string;
  method: PaymentMethod;
  /** `refunded` once it is reversed or returned in full. */
  status: PaymentStatus;
  processorRef: string | null;
  /** The business's day that it counts on. */
  receivedOn: Day;
  reference: string;
  /** How much of it credit notes have returned. */
  refunded: Money;
  reversedAt: Instant | null;
  failureReason: string | null;
  testCard: boolean;
  createdAt: Instant;
}

export class RecordPaymentRequest {
  @IsMoney({ positive: true, whenMissing: 'Enter the amount received.' })
  amount!: Money;

  @IsOneOf(RECORDED_METHODS)
  method!: RecordedMethod;

  @IsDay({ optional: true })
  receivedOn?: Day;

  @IsText({ max: 200, optional: true })
  reference?: string;
}

export class CardPaymentRequest {
  @IsMoney({ positive: true, whenMissing: 'Enter the amount to pay.' })
  amount!: Money;

  // A token is stored until its payment is final, so a bare card number must never pass for one.
  @Field({
    schema: { type: 'string', example: TEST_CARD_TOKENS.succeeds },
    problem: (value) =>
      typeof value === 'string' && /^[!-~]{1,500}$/.test(value) && /[a-z]/i.test(value)
        ? undefined
        : 'Send a card token, never the card number.',
  })
  cardToken!: string;
}

export class ReversePaymentRequest {
  @IsText({ max: 500, whenMissing: 'Say why this payment is reversed.' })
  reason!: string;

  /** It never happened so, and is taken out of its own day. Otherwise it bounced, which counts today. */
  @IsFlag({ optional: true })
  mistake?: boolean;
}

export class WriteOffRequest {
  @IsText({ max: 500, whenMissing: 'Give a reason.' })
  reason!: string;
}

export class CreditRequest {
  /** Before tax. */
  @IsMoney({ positive: true, whenMissing: 'Enter the amount to credit.' })
  amount!: Money;

  @IsText({ max: 500, whenMissing: 'Say why you are giving this credit.' })
  reason!: string;

  /** Any refund stays on account, as the customer's credit. */
  @IsFlag({ optional: true })
  toCredit?: boolean;
}

export class SettleDepositRequest {
  /** How much goes back, before tax. */
  @IsMoney({ whenMissing: 'Enter how much of the deposit goes back.' })
  amount!: Money;

  @IsText({ max: 500, optional: true })
  reason?: string;

  /** Any refund stays on account, as the customer's credit. */
  @IsFlag({ optional: true })
  toCredit?: boolean;
}
