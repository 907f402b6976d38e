import type { Instant, Money } from '@rigyard/core';

export interface CardCharge {
  /** The payment's id. The processor must charge at most once for one key. */
  key: string;
  amount: Money;
  currency: string;
  token: string;
  createdAt: Instant;
}

export interface CardRefund {
  /** The processor must refund at most once for one key. */
  key: string;
  /** Of the charge that is refunded. */
  processorRef: string;
  amount: Money;
  currency: string;
}

export type ChargeOutcome =
  | { status: 'succeeded'; processorRef: string }
  /** `reason` is shown to the customer. */
  | { status: 'failed'; reason: string }
  | { status: 'pending'; askAgainInMs?: number };

/**
 * A card processor. Each call may be repeated, also by another process or after a crash, and must
 * then tell how the first one stands. Throwing means that the outcome is not known yet.
 */
export abstract class CardGateway {
  abstract charge(charge: CardCharge, signal: AbortSignal): Promise<ChargeOutcome>;

  /** `failed` confirms that the charge will never be made. `succeeded` means that it already was. */
  abstract cancel(charge: CardCharge, signal: AbortSignal): Promise<ChargeOutcome>;

  abstract refund(refund: CardRefund, signal: AbortSignal): Promise<ChargeOutcome['status']>;
}
