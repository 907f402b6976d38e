import { Injectable } from '@nestjs/common';
import type { SealedEntry } from '@rigyard/core';
import { Events } from '../../common/events';
import { Jobs } from '../../common/jobs';
import { Database } from '../../database/database';
import { InvoicesRepository } from '../invoices/invoices.repository';
import { noticeOfRefusedRefund } from '../history/notices';
import { CardGateways } from './card-gateways';
import { CardsRepository, type PendingRefund } from './cards.repository';

const SWEEP_MS = 30_000;

/** Carries committed refund entries to the gateway, until it has answered for each. */
@Injectable()
export class CardRefundsService {
  constructor(
    private readonly db: Database,
    private readonly cards: CardsRepository,
    private readonly gateways: CardGateways,
    private readonly invoices: InvoicesRepository,
    private readonly events: Events,
    jobs: Jobs,
  ) {
    jobs.every('card-refunds', SWEEP_MS, () => this.sendPending(null));
  }

  async order(invoiceId: string, refunds: SealedEntry[]): Promise<void> {
    if (refunds.length === 0) return;
    await this.cards.insertRefunds(
      invoiceId,
      refunds.map(({ position }) => position),
    );
    this.db.afterCommit(() => this.sendPending(invoiceId));
  }

  private async sendPending(invoiceId: string | null): Promise<void> {
    for (const refund of await this.cards.pendingRefunds(invoiceId)) await this.send(refund);
  }

  private async send(refund: PendingRefund): Promise<void> {
    const status = await this.gateways.ask(refund.testCard, (gateway, signal) =>
      gateway.refund(refund, signal),
    );
    if (status === undefined || status === 'pending') return;
    await this.db.transaction(async () => {
      const invoice = await this.invoices.lock(refund.invoiceId);
      if ((await this.cards.finishRefund(refund.key, status)) && status === 'failed') {
        await this.events.publish(noticeOfRefusedRefund(invoice, refund.amount));
      }
    });
  }
}
