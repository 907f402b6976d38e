import type {
  CardForm,
  Health,
  Invoice,
  Payment,
  RecordPaymentRequest,
  ReversePaymentRequest,
} from '@rigyard/core';
import { payingWith } from '@/api/card-payments';
import { recordPayment, reversePayment } from '@/api/payments';
import { fetchRental } from '@/api/rentals';
import { alreadyDone } from '@/lib/money/already-done';
import { tokenizerFor } from '@/lib/money/card-tokens';
import { ApiFailure } from '@/lib/server/failure';
import { useWrite, type Write } from './use-write';

function unlessSeenOn(opened: Invoice, payment: Payment): Payment {
  const wasSeen = opened.payments.some(({ id }) => id === payment.id);
  if (wasSeen && payment.status !== 'failed') throw alreadyDone('payment');
  return payment;
}

/** `opened` is the invoice as it was when the form opened. */
export const useRecordPayment = (opened: Invoice): Write<RecordPaymentRequest, Payment> =>
  useWrite(async (request) => unlessSeenOn(opened, await recordPayment(opened.id, request)));

export const useCardPayment = (opened: Invoice, health?: Health): Write<CardForm, Payment> =>
  useWrite(async ({ amount, ...card }) => {
    const tokenize = tokenizerFor(health);
    if (!tokenize) throw new ApiFailure({ code: 'wrong_state', message: 'Cards are not taken.' });
    const payments = payingWith(card, tokenize);
    return unlessSeenOn(opened, await payments.createCardPayment(opened.id, amount));
  });

/** False too when it cannot be told, since the rental itself offers Rate as well. */
export const awaitsRating = (rentalId: string): Promise<boolean> =>
  fetchRental(rentalId).then(
    ({ state, ratingId, ratingWithdrawn }) =>
      state === 'completed' && !ratingId && !ratingWithdrawn,
    () => false,
  );

export const useReversePayment = (id: string): Write<ReversePaymentRequest, Payment> =>
  useWrite((request) => reversePayment(id, request));
