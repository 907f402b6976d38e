import {
  balanceOf,
  cashMovement,
  checkHistory,
  depositOn,
  draftFigures,
  sealOfEntry,
  sealOfInvoice,
  figuresAfter,
  totalsOf,
  type HistoryEntry,
  type Invoice,
  type Movement,
  type Payment,
} from '@rigyard/core';

const AT = '2027-03-10T12:00:00.000Z';
const DAY = '2027-03-10';

export const INVOICE_ID = '00000000-0000-4000-8000-0000000000a1';

export const line = (qty: number, unitPrice: number, description = 'Hire') =>
  ({ kind: 'charge', description, qty, unitPrice }) as const;

const checked = (invoice: Invoice, entries: HistoryEntry[]) => ({
  invoice,
  entries,
  check: checkHistory(invoice, entries),
});

type LedgerScope = ReturnType<typeof checked>;

/** Adds a sealed entry, as the server would. */
export function after({ invoice, entries }: LedgerScope, movement: Movement, details = {}) {
  const standing = figuresAfter(invoice, movement);
  const content = {
    ...movement,
    position: entries.length + 1,
    date: DAY,
    balance: balanceOf(standing),
    paymentId: null,
    method: null,
    testCard: false,
    reference: '',
    receiptId: null,
    mistake: false,
    creditNumber: null,
    reason: '',
    actorName: 'Test Owner',
    createdAt: AT,
    cardRefund: null,
    ...details,
  };
  const seal = sealOfEntry(invoice.seal ?? sealOfInvoice(invoice), content);
  return checked(
    { ...invoice, ...standing, balance: content.balance, seal, entryCount: content.position },
    [...entries, { ...content, seal }],
  );
}

/** 715.00 unless its lines, tax rate or currency are given. */
export function sent(fields: Partial<Invoice> = {}) {
  const { lines = [line(3, 15000), line(1, 20000)], taxRatePct = 10 } = fields;
  const totals = totalsOf(lines, taxRatePct);
  const invoice: Invoice = {
    ...totals,
    ...draftFigures(totals.total),
    id: INVOICE_ID,
    businessId: '00000000-0000-4000-8000-000000000002',
    businessName: 'Test Yard',
    seller: { name: 'Test Yard', address: '', taxNumber: '', howToPay: '' },
    number: 'INV-00001',
    customerId: null,
    customerUserId: null,
    accountUserId: null,
    daysToPay: null,
    customerName: 'Acme',
    customerDetails: '',
    customerKey: 'acme',
    sourceType: 'manual',
    sourceId: null,
    currency: 'USD',
    lines,
    taxRatePct,
    note: '',
    pending: 0,
    balance: totals.total,
    dueDate: '2027-03-24',
    overdue: false,
    issuedAt: AT,
    issuedOn: DAY,
    timeZone: 'UTC',
    payments: [],
    replaces: null,
    replacedBy: null,
    voidedAt: null,
    voidReason: '',
    seal: null,
    entryCount: 0,
    createdAt: AT,
    ...fields,
  };
  const { total: amount, tax } = totals;
  return after(checked(invoice, []), { kind: 'sent', amount, tax, deposit: depositOn(lines) });
}

export const paymentOf = (amount: number, fields: Partial<Payment> = {}): Payment => ({
  id: `payment-${amount}`,
  invoiceId: INVOICE_ID,
  receiptId: null,
  amount,
  currency: 'USD',
  method: 'cash',
  status: 'succeeded',
  processorRef: null,
  receivedOn: DAY,
  reference: '',
  refunded: 0,
  reversedAt: null,
  failureReason: null,
  testCard: false,
  createdAt: AT,
  ...fields,
});

export function paid({ invoice, entries }: LedgerScope, payment: Payment) {
  const { id: paymentId, amount, method, testCard, reference } = payment;
  return after(
    checked({ ...invoice, payments: [payment, ...invoice.payments] }, entries),
    cashMovement('payment', amount),
    { paymentId, method, testCard, reference },
  );
}
