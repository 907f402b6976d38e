import type { IncomingHttpHeaders } from 'node:http';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { cashMovement, whyNotPay, type CardPaymentRequest, type Payment } from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { refuseSuspendedBusiness } from '../../common/access/suspension';
import { wrongState } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Events } from '../../common/events';
import { Jobs } from '../../common/jobs';
import { Turns } from '../../common/turns/turns';
import type { Commit } from '../../common/writes/staged';
import { Database } from '../../database/database';
import { InvoiceHistoryService } from '../history/invoice-history.service';
import { InvoicesRepository } from '../invoices/invoices.repository';
import { noticeOfLateCard } from '../history/notices';
import { InvoicesService } from '../invoices/invoices.service';
import { newPayment } from '../payments/new-payment';
import { PaymentsService } from '../payments/payments.service';
import { refuseIf } from '../refuse';
import type { ChargeOutcome } from './card-gateway';
import { CardGateways } from './card-gateways';
import { CardsRepository, type PendingCharge } from './cards.repository';

const EXPIRES_AFTER_MS = 30 * 60_000;
const SWEEP_MS = 15_000;
// A timer may fire a moment before the clock has got there.
const TIMER_MARGIN_MS = 20;

type FinalOutcome = Exclude<ChargeOutcome, { status: 'pending' }>;

const EXPIRED: FinalOutcome = { status: 'failed', reason: 'It expired after 30 minutes.' };

@Injectable()
export class CardPaymentsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly timers = new Map<string, NodeJS.Timeout>();
  private stopped = false;

  constructor(
    private readonly db: Database,
    private readonly cards: CardsRepository,
    private readonly gateways: CardGateways,
    private readonly invoices: InvoicesRepository,
    private readonly details: InvoicesService,
    private readonly payments: PaymentsService,
    private readonly history: InvoiceHistoryService,
    private readonly events: Events,
    private readonly turns: Turns,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('card-payments', SWEEP_MS, () => this.sweep());
  }

  /** The timers of the last run ended with it. */
  onApplicationBootstrap(): void {
    this.db.afterCommit(() => this.sweep());
  }

  onModuleDestroy(): void {
    this.stopped = true;
    this.timers.forEach(clearTimeout);
  }

  /** The payment and its key are committed first, so a crash can never lose a charge. */
  async pay(
    actor: BusinessActor,
    invoiceId: string,
    { amount, cardToken }: CardPaymentRequest,
    { headers, commit }: { headers: IncomingHttpHeaders; commit: Commit },
  ): Promise<Payment> {
    refuseSuspendedBusiness(actor.business, actor.role);
    const offered = this.gateways.offeredTo(headers);
    if (offered === 'none') throw wrongState('This server does not take card payments.');
    const testCard = offered === 'test';
    const chargeOf = ({ id, currency, createdAt }: Payment): PendingCharge => ({
      key: id,
      businessId: actor.business.id,
      amount,
      currency,
      token: cardToken,
      createdAt,
      testCard,
      payerName: actor.displayName,
    });

    const pending = await commit(async () => {
      const invoice = await this.invoices.lock(invoiceId);
      refuseIf(whyNotPay(invoice, amount));
      await this.details.requireAsShown(invoiceId);
      const stamp = this.history.stamp(invoice, actor);
      const payment = newPayment(invoice, stamp, {
        amount,
        method: 'card',
        status: 'pending',
        testCard,
      });
      await this.cards.insertPending(invoice, payment, chargeOf(payment));
      await this.invoices.setPending(invoiceId, invoice.pending + amount);
      return payment;
    });

    const charge = chargeOf(pending);
    const outcome = await this.ask(charge);
    return outcome ? this.finishInTurn(charge, outcome, { late: false }) : pending;
  }

  /** Frees what the payment reserved, and counts it if it succeeded. The first outcome stands. */
  finish(
    charge: PendingCharge,
    outcome: FinalOutcome,
    { late }: { late: boolean },
  ): Promise<Payment> {
    return this.db.transaction(async () => {
      const { invoice: locked, payment: before } = await this.payments.lock(charge.key);
      if (before.status !== 'pending') return before;
      const invoice = { ...locked, pending: locked.pending - before.amount };
      const { accountUserId: userId } = invoice;
      const stamp = this.history.stamp(invoice, { userId, displayName: charge.payerName });
      const payment: Payment =
        outcome.status === 'succeeded'
          ? {
              ...before,
              status: 'succeeded',
              processorRef: outcome.processorRef,
              receivedOn: stamp.date,
            }
          : { ...before, status: 'failed', failureReason: outcome.reason };
      await this.cards.finish(payment);
      if (payment.status === 'failed') await this.invoices.setPending(invoice.id, invoice.pending);
      else
        await this.history.append(invoice, stamp, [
          { ...cashMovement('payment', payment.amount), payment },
        ]);
      if (late && userId) await this.events.publish(noticeOfLateCard(invoice, userId, payment));
      return payment;
    });
  }

  /** An answer may come at any time, and must not land between the slices of a long write. */
  private finishInTurn(
    charge: PendingCharge,
    outcome: FinalOutcome,
    how: { late: boolean },
  ): Promise<Payment> {
    return this.turns.writes.run([charge.businessId], () => this.finish(charge, outcome, how));
  }

  /** Undefined while the payment stays pending. */
  private async ask(charge: PendingCharge): Promise<FinalOutcome | undefined> {
    const expired = this.clock.now().getTime() - Date.parse(charge.createdAt) >= EXPIRES_AFTER_MS;
    const outcome = await this.gateways.ask(charge.testCard, (gateway, signal) =>
      expired ? gateway.cancel(charge, signal) : gateway.charge(charge, signal),
    );
    if (outcome?.status !== 'pending')
      return expired && outcome?.status === 'failed' ? EXPIRED : outcome;
    if (outcome.askAgainInMs !== undefined) this.followUpIn(outcome.askAgainInMs, charge);
    return undefined;
  }

  private async followUp(charge: PendingCharge): Promise<void> {
    const outcome = await this.ask(charge);
    if (outcome) await this.finishInTurn(charge, outcome, { late: true });
  }

  /** Only for promptness. The sweep finds whatever this misses. */
  private followUpIn(delayMs: number, charge: PendingCharge): void {
    if (this.stopped || this.timers.has(charge.key)) return;
    const timer = setTimeout(
      () => {
        this.timers.delete(charge.key);
        this.db.afterCommit(() => this.followUp(charge));
      },
      Math.min(delayMs, EXPIRES_AFTER_MS) + TIMER_MARGIN_MS,
    ).unref();
    this.timers.set(charge.key, timer);
  }

  private async sweep(): Promise<void> {
    for (const charge of await this.cards.pendingCharges()) await this.followUp(charge);
  }
}
