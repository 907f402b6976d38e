import type { CardDetails, Money, Payment } from '@rigyard/core';
import type { CardTokenizer } from '@/lib/money/card-tokens';
import type { WriteRequest } from './client';
import { chargeCardToken } from './payments';

/** The app's payments interface. The server sets a payment's final status. */
export interface CardPayments {
  /** The payment is pending, succeeded or failed. Only a request that was not taken throws. */
  createCardPayment(invoiceId: string, amount: Money): Promise<Payment>;
}

type Charge = (request: WriteRequest<Payment>) => Promise<Payment>;

/** The card goes to the tokenizer and nowhere else. */
export const payingWith = (
  card: CardDetails,
  tokenize: CardTokenizer,
  charge: Charge,
): CardPayments => ({
  createCardPayment: async (invoiceId, amount) =>
    charge(chargeCardToken(invoiceId, { amount, cardToken: await tokenize(card) })),
});
