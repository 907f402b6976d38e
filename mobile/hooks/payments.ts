import type {
  CardForm,
  Health,
  Invoice,
  Payment,
  RecordPaymentRequest,
  ReversePaymentRequest,
} from '@rigyard/core';
import { payingWith } from '@/api/card-payments';
import type { WriteRequest } from '@/api/client';
import { recordPayment, reversePayment } from '@/api/payments';
import { fetchRental } from '@/api/rentals';
import { tokenizerFor } from '@/lib/money/card-tokens';
import { ApiFailure } from '@/lib/server/failure';
import { figuresOf, touchedByMoney } from './invoices';
import { useWrite, type Write } from './use-write';

export const useRecordPayment = (invoice: Invoice): Write<RecordPaymentRequest, Payment> =>
  useWrite({
    what: `Recording the payment on ${invoice.number}`,
    request: (request) => recordPayment(invoice.id, request),
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });

export function useCardPayment(invoice: Invoice, health?: Health): Write<CardForm, Payment> {
  const charge = useWrite({
    what: `Sending the card details for ${invoice.number}`,
    request: (tokenized: WriteRequest<Payment>) => tokenized,
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });
  return {
    ...charge,
    async run({ amount, ...card }) {
      const tokenize = tokenizerFor(health);
      if (!tokenize) throw new ApiFailure({ code: 'wrong_state', message: 'Cards are not taken.' });
      return payingWith(card, tokenize, charge.run).createCardPayment(invoice.id, amount);
    },
  };
}

/** False too when it cannot be told, since the rental itself offers Rate as well. */
export const awaitsRating = (rentalId: string): Promise<boolean> =>
  fetchRental(rentalId).then(
    ({ state, ratingId, ratingWithdrawn }) =>
      state === 'completed' && !ratingId && !ratingWithdrawn,
    () => false,
  );

export const useReversePayment = (
  invoice: Invoice,
  paymentId: string,
): Write<ReversePaymentRequest, Payment> =>
  useWrite({
    what: `Reversing the payment on ${invoice.number}`,
    request: (request) => reversePayment(paymentId, request),
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });
