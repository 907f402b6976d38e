import type {
  CardForm,
  Invoice,
  Payment,
  RecordPaymentRequest,
  ReversePaymentRequest,
} from '@rigyard/core';
import { payingWith } from '@/api/card-payments';
import { recordPayment, reversePayment } from '@/api/payments';
import type { CardTokenizer } from '@/lib/card-tokens';
import { ApiFailure } from '@/lib/failure';
import { useWrite, type Write } from './use-write';

/**
 * A request whose reply was lost keeps its key, so the same request from a later form is answered
 * with the old payment. It may be a retry or a second payment, and only the person knows which.
 */
function unlessSeenOn(opened: Invoice, payment: Payment): Payment {
  if (payment.status === 'failed' || !opened.payments.some(({ id }) => id === payment.id)) {
    return payment;
  }
  throw new ApiFailure({
    code: 'already_exists',
    message:
      'This payment went through earlier and is on the invoice, so nothing was added. ' +
      'If you mean a second one, confirm again.',
  });
}

/** `opened` is the invoice as it was when the form opened. */
export const useRecordPayment = (opened: Invoice): Write<RecordPaymentRequest, Payment> =>
  useWrite(async (request) => unlessSeenOn(opened, await recordPayment(opened.id, request)));

export const useCardPayment = (opened: Invoice, tokenize: CardTokenizer): Write<CardForm, Payment> =>
  useWrite(async ({ amount, ...card }) =>
    unlessSeenOn(opened, await payingWith(card, tokenize).createCardPayment(opened.id, amount)),
  );

export const useReversePayment = (id: string): Write<ReversePaymentRequest, Payment> =>
  useWrite((request) => reversePayment(id, request));
