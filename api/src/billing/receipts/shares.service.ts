import { Injectable } from '@nestjs/common';
import {
  cashMovement,
  formatMoney,
  MOST_ALLOCATIONS,
  MOST_OPEN_INVOICES,
  payableOn,
  shareOut,
  sumOf,
  sumPayable,
  whyNotPay,
  type Allocation,
  type Money,
  type OpenInvoice,
  type Payment,
} from '@rigyard/core';
import { invalid } from '../../common/api-error';
import { requireAsShown } from '../../common/writes/shown';
import { InvoiceHistoryService, type Stamp } from '../history/invoice-history.service';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { newPayment } from '../payments/new-payment';
import { refuseIf } from '../refuse';
import { OpenInvoicesRepository, type Debtor } from './open-invoices.repository';

export interface Share {
  invoice: LockedInvoice;
  amount: Money;
}

export interface SharePayment {
  invoice: LockedInvoice;
  payment: Payment;
}

export const paymentsOf = (
  shares: Share[],
  stamp: Stamp,
  how: Pick<Payment, 'method' | 'reference' | 'receiptId'>,
): SharePayment[] =>
  shares.map(({ invoice, amount }) => ({
    invoice,
    payment: newPayment(invoice, stamp, { ...how, amount, status: 'succeeded' }),
  }));

type FieldOf = (index: number, name: keyof Allocation) => string;

const IN_LIST: FieldOf = (index, name) => `allocations.${index}.${name}`;

function judge(
  allocations: Allocation[],
  invoices: Map<string, LockedInvoice>,
  fieldOf: FieldOf,
): Share[] {
  const named = new Set<string>();
  const shares = allocations.map(({ invoiceId, amount }, index) => {
    const invoice = invoices.get(invoiceId);
    const field = fieldOf(index, 'invoiceId');
    if (!invoice) throw invalid({ [field]: 'Choose an invoice of this customer.' });
    if (named.has(invoiceId)) throw invalid({ [field]: `${invoice.number} is named twice.` });
    named.add(invoiceId);
    return { invoice, amount };
  });
  shares.forEach(({ invoice, amount }, index) => {
    const refusal = whyNotPay(invoice, amount);
    refuseIf(
      refusal && {
        code: refusal.code,
        field: fieldOf(index, 'amount'),
        message: `${invoice.number}: ${refusal.message}`,
      },
    );
  });
  return shares;
}

/** Spreads one sum over the invoices of a customer who is locked. */
@Injectable()
export class SharesService {
  constructor(
    private readonly invoices: OpenInvoicesRepository,
    private readonly history: InvoiceHistoryService,
  ) {}

  open(debtor: Debtor): Promise<OpenInvoice[]> {
    return this.invoices.list(debtor, MOST_OPEN_INVOICES);
  }

  /** `payable` is what the open invoices were shown to add up to. */
  requireAsShown(debtor: Debtor & { currency: string }): Promise<void> {
    return requireAsShown(
      async () => ({ payable: sumPayable(await this.open(debtor)) }),
      ({ payable }) => `Their open invoices now come to ${formatMoney(payable, debtor.currency)}.`,
    );
  }

  async lockGiven(debtor: Debtor, allocations: Allocation[], fieldOf = IN_LIST): Promise<Share[]> {
    if (allocations.length === 0) return [];
    const ids = allocations.map(({ invoiceId }) => invoiceId);
    return judge(allocations, await this.invoices.lockNamed(debtor, ids), fieldOf);
  }

  /** Locks only about as many as the sum reaches. */
  async lockEarliest(debtor: Debtor, sum: Money): Promise<Share[]> {
    const locked: LockedInvoice[] = [];
    const isEnough = (payable: Money[]): boolean =>
      sumOf(payable) >= sum || payable.filter(Boolean).length >= MOST_ALLOCATIONS;
    while (!isEnough(locked.map(payableOn))) {
      const next = await this.invoices.lockNext(debtor, locked.at(-1));
      if (next.length === 0) break;
      locked.push(...next);
    }
    const owed = locked.map((invoice) => ({ id: invoice.id, payable: payableOn(invoice) }));
    return judge(
      shareOut(sum, owed),
      new Map(locked.map((invoice) => [invoice.id, invoice])),
      IN_LIST,
    );
  }

  pay(paid: SharePayment[], stamp: Stamp): Promise<void> {
    return this.history.appendAll(
      paid.map(({ invoice, payment }) => ({
        before: invoice,
        stamp,
        added: [
          { ...cashMovement('payment', payment.amount), payment, receiptId: payment.receiptId },
        ],
        newPayment: payment,
      })),
    );
  }
}
