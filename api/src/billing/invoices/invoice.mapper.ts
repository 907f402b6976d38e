import {
  balanceOf,
  isInvoiceOverdue,
  type Day,
  type Invoice,
  type InvoiceLink,
  type InvoiceSummary,
} from '@rigyard/core';
import type { InvoiceDetailRow, InvoiceRow, LinkRow } from './invoices.repository';

export const toInvoiceSummary = (row: InvoiceRow, today: Day): InvoiceSummary => ({
  id: row.id,
  businessId: row.businessId,
  businessName: row.businessName,
  number: row.number,
  customerId: row.customerId,
  customerUserId: row.customerUserId,
  accountUserId: row.accountUserId,
  customerName: row.customerName,
  sourceType: row.sourceType,
  sourceId: row.sourceId,
  state: row.state,
  currency: row.currency,
  subtotal: row.subtotal,
  taxRatePct: row.taxRatePct,
  tax: row.tax,
  total: row.total,
  paid: row.paid,
  credited: row.credited,
  writtenOff: row.writtenOff,
  creditedSubtotal: row.creditedSubtotal,
  pending: row.pending,
  balance: balanceOf(row),
  depositToSettle: row.depositToSettle,
  dueDate: row.dueDate,
  overdue: isInvoiceOverdue(row, today),
  issuedAt: row.issuedAt,
  issuedOn: row.issuedOn,
});

const toLink = (link: LinkRow | null, customerUserId?: string): InvoiceLink | null =>
  link && (!customerUserId || link.sentTo === customerUserId)
    ? { id: link.id, number: link.number }
    : null;

/** Both sides get the same answer, except that a customer is linked only to what they may open. */
export const toInvoice = (row: InvoiceDetailRow, today: Day, customerUserId?: string): Invoice =>
  Object.assign(toInvoiceSummary(row, today), {
    lines: row.lines,
    note: row.note,
    customerDetails: row.customerDetails,
    customerKey: row.customerKey,
    daysToPay: row.daysToPay,
    seller: row.seller,
    sellerSuspended: row.sellerSuspended ? true : undefined,
    timeZone: row.timeZone,
    payments: row.payments,
    replaces: toLink(row.replaces, customerUserId),
    replacedBy: toLink(row.replacedBy, customerUserId),
    voidedAt: row.voidedAt,
    voidReason: row.voidReason,
    seal: row.seal,
    entryCount: row.entryCount,
    createdAt: row.createdAt,
  });
