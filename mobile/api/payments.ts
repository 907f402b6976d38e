import type {
  CardPaymentRequest,
  Payment,
  RecordPaymentRequest,
  ReversePaymentRequest,
} from '@rigyard/core';
import { api } from './client';
import { invoicePath } from './invoices';

export const recordPayment = (invoiceId: string, request: RecordPaymentRequest): Promise<Payment> =>
  api.post(`${invoicePath(invoiceId)}/payments`, request);

export const chargeCardToken = (invoiceId: string, request: CardPaymentRequest): Promise<Payment> =>
  api.post(`${invoicePath(invoiceId)}/card-payments`, request);

export const reversePayment = (id: string, request: ReversePaymentRequest): Promise<Payment> =>
  api.post(`/payments/${id}/reverse`, request);
