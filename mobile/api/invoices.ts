import type {
  ByCurrency,
  CreateInvoiceRequest,
  CreditRequest,
  HistoryEntry,
  Invoice,
  InvoiceListQuery,
  InvoiceSummary,
  InvoiceTotals,
  Page,
  SendInvoiceRequest,
  SettleDepositRequest,
  UpdateInvoiceRequest,
  VoidInvoiceRequest,
  WriteOffRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';
import { getWholeList } from './pages';

/** Whose records: a business's or, for null, the person's own as a customer. */
export const ledgerPathOf = (businessId: string | null): string =>
  businessId === null ? '' : `/businesses/${businessId}`;

// The id may come from a link.
export const invoicePath = (id: string): string => `/invoices/${encodeURIComponent(id)}`;

export const listInvoices = (
  businessId: string | null,
  query: InvoiceListQuery,
): Promise<Page<InvoiceSummary>> => api.get(`${ledgerPathOf(businessId)}/invoices`, query);

export const getInvoiceTotals = (
  businessId: string | null,
  query: InvoiceListQuery,
): Promise<ByCurrency<InvoiceTotals>> =>
  api.get(`${ledgerPathOf(businessId)}/invoice-totals`, query);

export const getInvoice = (id: string): Promise<Invoice> => api.get(invoicePath(id));

export const getWholeHistory = (id: string): Promise<HistoryEntry[]> =>
  getWholeList(`${invoicePath(id)}/history`);

export const createInvoice = (
  businessId: string,
  draft: CreateInvoiceRequest,
): WriteRequest<Invoice> => write.post(`${ledgerPathOf(businessId)}/invoices`, draft);

export const updateInvoice = (id: string, changes: UpdateInvoiceRequest): WriteRequest<Invoice> =>
  write.patch(invoicePath(id), changes);

export const sendInvoice = (id: string, request: SendInvoiceRequest): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/send`, request);

export const voidInvoice = (id: string, request: VoidInvoiceRequest): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/void`, request);

export const reissueInvoice = (id: string): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/reissue`);

export const creditInvoice = (id: string, request: CreditRequest): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/credits`, request);

export const settleDeposit = (id: string, request: SettleDepositRequest): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/settle-deposit`, request);

export const writeOff = (id: string, request: WriteOffRequest): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/write-off`, request);

export const undoWriteOff = (id: string, request: WriteOffRequest): WriteRequest<Invoice> =>
  write.post(`${invoicePath(id)}/undo-write-off`, request);
