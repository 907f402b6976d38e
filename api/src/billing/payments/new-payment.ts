import { randomUUID } from 'node:crypto';
import type { Payment } from '@rigyard/core';
import type { Stamp } from '../history/invoice-history.service';
import type { LockedInvoice } from '../invoices/invoices.repository';

export const newPayment = (
  invoice: Pick<LockedInvoice, 'id' | 'currency'>,
  stamp: Pick<Stamp, 'date' | 'createdAt'>,
  given: Pick<Payment, 'amount' | 'method' | 'status'> &
    Partial<Pick<Payment, 'receiptId' | 'reference' | 'testCard'>>,
): Payment => ({
  id: randomUUID(),
  invoiceId: invoice.id,
  receiptId: given.receiptId ?? null,
  amount: given.amount,
  currency: invoice.currency,
  method: given.method,
  status: given.status,
  processorRef: null,
  receivedOn: stamp.date,
  reference: given.reference ?? '',
  refunded: 0,
  reversedAt: null,
  failureReason: null,
  testCard: given.testCard ?? false,
  createdAt: stamp.createdAt,
});
