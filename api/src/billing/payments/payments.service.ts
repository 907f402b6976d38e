import { Injectable } from '@nestjs/common';
import {
  cashMovement,
  reversalDay,
  whyNotPay,
  whyNotReceivedOn,
  whyNotReverse,
  type Page,
  type PageQuery,
  type Payment,
  type RecordPaymentRequest,
  type ReversePaymentRequest,
} from '@rigyard/core';
import type { Actor } from '../../common/access/actor';
import { pageOf, windowOf } from '../../common/paging';
import { HeldRecordsService } from '../held/held-records.service';
import { InvoiceHistoryService, type Author } from '../history/invoice-history.service';
import { InvoicesRepository, type LockedInvoice } from '../invoices/invoices.repository';
import { InvoicesService } from '../invoices/invoices.service';
import { newPayment } from './new-payment';
import { PaymentsRepository } from './payments.repository';
import { refuseIf } from '../refuse';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly payments: PaymentsRepository,
    private readonly invoices: InvoicesRepository,
    private readonly details: InvoicesService,
    private readonly history: InvoiceHistoryService,
    private readonly held: HeldRecordsService,
  ) {}

  get(id: string): Promise<Payment> {
    return this.payments.get(id);
  }

  async page(invoiceId: string, query: PageQuery): Promise<Page<Payment>> {
    const window = windowOf(query, 'whole');
    const rows = await this.payments.page(invoiceId, window);
    return pageOf(
      rows,
      window,
      ({ seq }): [number] => [seq],
      ({ seq, ...payment }) => payment,
    );
  }

  async record(actor: Actor, invoiceId: string, request: RecordPaymentRequest): Promise<Payment> {
    const { amount, method, reference } = request;
    const invoice = await this.invoices.lock(invoiceId);
    const now = this.history.stamp(invoice, actor);
    const stamp = { ...now, date: request.receivedOn ?? now.date };
    refuseIf(whyNotReceivedOn(stamp.date, now.date) ?? whyNotPay(invoice, amount));
    await this.details.requireAsShown(invoiceId);
    const payment = newPayment(invoice, stamp, { amount, method, reference, status: 'succeeded' });
    await this.history.append(
      invoice,
      stamp,
      [{ ...cashMovement('payment', amount), payment }],
      payment,
    );
    return payment;
  }

  async reverse(actor: Actor, id: string, request: ReversePaymentRequest): Promise<Payment> {
    await this.held.lockCustomerOf((await this.payments.get(id)).invoiceId);
    const { invoice, payment } = await this.lock(id);
    refuseIf(whyNotReverse(payment));
    await this.details.requireAsShown(invoice.id);
    await this.takeBack(actor, invoice, payment, payment.amount, request);
    return this.payments.get(id);
  }

  /** A payment changes only under its invoice's lock, so it is read again once that is held. */
  async lock(id: string): Promise<{ invoice: LockedInvoice; payment: Payment }> {
    const invoice = await this.invoices.lock((await this.payments.get(id)).invoiceId);
    return { invoice, payment: await this.payments.get(id) };
  }

  /** Writes a reversal that the caller has judged. */
  async takeBack(
    author: Author,
    invoice: LockedInvoice,
    payment: Payment,
    amount: number,
    { reason, mistake }: ReversePaymentRequest,
  ): Promise<void> {
    const now = this.history.stamp(invoice, author);
    const stamp = { ...now, date: reversalDay(payment.receivedOn, now.date, mistake) };
    await this.payments.markReversed([payment.id], stamp.createdAt);
    const entries = await this.history.append(invoice, stamp, [
      { ...cashMovement('reversal', amount), payment, reason, mistake },
    ]);
    await this.held.takeFrom(invoice, stamp, entries);
  }
}
