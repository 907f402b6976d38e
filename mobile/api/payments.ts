import type {
  CardPaymentRequest,
  Payment,
  RecordPaymentRequest,
  ReversePaymentRequest,
} from '@rigyard/core';
import { write, type WriteRequest } from './client';
import { invoicePath } from './invoices';

export const recordPayment = (
  invoiceId: string,
  request: RecordPaymentRequest,
): WriteRequest<Payment> => write.post(`${invoicePath(invoiceId)}/payments`, request);

export const chargeCardToken = (
  invoiceId: string,
  request: CardPaymentRequest,
): WriteRequest<Payment> => write.post(`${invoicePath(invoiceId)}/card-payments`, request);

export const reversePayment = (id: string, request: ReversePaymentRequest): WriteRequest<Payment> =>
  write.post(`/payments/${id}/reverse`, request);
