import {
  balanceOf,
  isInvoiceOverdue,
  type Day,
  type Invoice,
  type InvoiceSummary,
} from '@rigyard/core';
import type { InvoiceDetailRow, InvoiceRow } from './invoices.repository';

export const toInvoiceSummary = (row: InvoiceRow, today: Day): InvoiceSummary => ({
  id: row.id,
  businessId: row.businessId,
  businessName: row.businessName,
  number: row.number,
  customerUserId: row.customerUserId,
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
  pending: row.pending,
  balance: balanceOf(row),
  depositToSettle: row.depositToSettle,
  dueDate: row.dueDate,
  overdue: isInvoiceOverdue(row, today),
  issuedAt: row.issuedAt,
  issuedOn: row.issuedOn,
});

export const toInvoice = (row: InvoiceDetailRow, today: Day): Invoice =>
  Object.assign(toInvoiceSummary(row, today), {
    lines: row.lines,
    note: row.note,
    customerDetails: row.customerDetails,
    customerKey: row.customerKey,
    seller: row.seller,
    timeZone: row.timeZone,
    creditedSubtotal: row.creditedSubtotal,
    payments: row.payments,
    replaces: row.replaces,
    replacedBy: row.replacedBy && { id: row.replacedBy.id, number: row.replacedBy.number },
    voidedAt: row.voidedAt,
    voidReason: row.voidReason,
    seal: row.seal,
    entryCount: row.entryCount,
    createdAt: row.createdAt,
  });
