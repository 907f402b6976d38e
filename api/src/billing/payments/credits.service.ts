import { Injectable } from '@nestjs/common';
import {
  cashMovement,
  creditEffect,
  depositEffect,
  whyNotCredit,
  whyNotSettleDeposit,
  type CreditEffect,
  type CreditRequest,
  type Invoice,
  type SettleDepositRequest,
} from '@rigyard/core';
import type { Actor } from '../../common/access/actor';
import { Counters } from '../../common/counters';
import { CardRefundsService } from '../cards/card-refunds.service';
import { HeldRecordsService } from '../held/held-records.service';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { InvoicesRepository, type InvoiceDetailRow } from '../invoices/invoices.repository';
import { InvoicesService } from '../invoices/invoices.service';
import { PaymentsRepository } from './payments.repository';
import { refuseIf } from '../refuse';

/** Credit notes, and the refunds that only they can make. */
@Injectable()
export class CreditsService {
  constructor(
    private readonly repository: InvoicesRepository,
    private readonly invoices: InvoicesService,
    private readonly payments: PaymentsRepository,
    private readonly history: InvoiceHistoryService,
    private readonly cardRefunds: CardRefundsService,
    private readonly held: HeldRecordsService,
    private readonly counters: Counters,
  ) {}

  async credit(actor: Actor, id: string, request: CreditRequest): Promise<Invoice> {
    const invoice = await this.lock(id);
    refuseIf(whyNotCredit(invoice, request.amount));
    await this.invoices.requireAsShown(id);
    return this.apply(actor, invoice, creditEffect(invoice, request.amount), request);
  }

  async settleDeposit(actor: Actor, id: string, request: SettleDepositRequest): Promise<Invoice> {
    const invoice = await this.lock(id);
    refuseIf(whyNotSettleDeposit(invoice, request));
    await this.invoices.requireAsShown(id);
    const effect = depositEffect(invoice, request.amount);
    return this.apply(actor, invoice, effect, {
      ...request,
      reason: request.reason || 'Deposit returned',
    });
  }

  private async lock(id: string): Promise<InvoiceDetailRow> {
    await this.held.lockCustomerOf(id);
    await this.repository.lock(id);
    return this.repository.detail(id);
  }

  private async apply(
    actor: Actor,
    invoice: InvoiceDetailRow,
    { credit, refunds }: CreditEffect,
    { reason, toCredit }: Pick<CreditRequest, 'reason' | 'toCredit'>,
  ): Promise<Invoice> {
    // A credit may go on to lock its rental. That cannot deadlock, as only credits take this counter.
    const creditNumber =
      credit.kind === 'credit' ? (await this.counters.next(invoice.businessId, 'CN')).number : null;
    const stamp = this.history.stamp(invoice, actor);
    const entries = await this.history.append(invoice, stamp, [
      { ...credit, creditNumber, reason },
      ...refunds.map(({ payment, amount }) => ({
        ...cashMovement('refund', amount),
        payment: toCredit ? { ...payment, method: 'held' as const } : payment,
        creditNumber,
        reason,
      })),
    ]);
    await this.payments.addRefunds(refunds);
    await this.held.takeFrom(invoice, stamp, entries);
    await this.cardRefunds.order(
      invoice.id,
      entries.filter(({ method }) => method === 'card'),
    );
    return this.invoices.get(invoice.id);
  }
}
