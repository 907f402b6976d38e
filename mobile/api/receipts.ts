import type {
  OpenInvoices,
  Page,
  Receipt,
  ReceiptListQuery,
  ReceiptRequest,
  ReceiptSummary,
  ReversePaymentRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';
import { customerPath } from './customers';

const receiptPath = (id: string): string => `/receipts/${encodeURIComponent(id)}`;

export const getReceipt = (id: string): Promise<Receipt> => api.get(receiptPath(id));

export const listReceipts = (
  customerId: string,
  query: ReceiptListQuery,
): Promise<Page<ReceiptSummary>> => api.get(`${customerPath(customerId)}/receipts`, query);

export const getOpenInvoices = (customerId: string): Promise<OpenInvoices> =>
  api.get(`${customerPath(customerId)}/open-invoices`);

export const receiveMoney = (customerId: string, request: ReceiptRequest): WriteRequest<Receipt> =>
  write.post(`${customerPath(customerId)}/receipts`, request);

export const reverseReceipt = (id: string, request: ReversePaymentRequest): WriteRequest<Receipt> =>
  write.post(`${receiptPath(id)}/reverse`, request);
