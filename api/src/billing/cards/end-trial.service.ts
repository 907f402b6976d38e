import { Injectable, type OnModuleInit } from '@nestjs/common';
import { countOf } from '@rigyard/core';
import { Installation } from '../../common/installation';
import { OperatorError } from '../../common/operator-error';
import { Database } from '../../database/database';
import { PaymentsService } from '../payments/payments.service';
import { CardPaymentsService } from './card-payments.service';
import { CardsRepository } from './cards.repository';

const OPERATOR = { userId: null, displayName: 'Rigyard' };
const REASON = 'The trial ended.';

/** Keeps test cards from ever settling a real invoice. */
@Injectable()
export class EndTrialService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly cards: CardsRepository,
    private readonly cardPayments: CardPaymentsService,
    private readonly payments: PaymentsService,
    private readonly installation: Installation,
  ) {}

  async onModuleInit(): Promise<void> {
    if (this.installation.mode !== 'live') return;
    const { length } = await this.cards.unreversedTestPayments();
    if (length === 0) return;
    throw new OperatorError(
      `This database holds ${countOf(length, 'test card payment')}, so it cannot start live. ` +
        'Run "rigyard end-trial" to reverse what was paid with test cards.',
    );
  }

  /** Gives how many it reversed. Each has its own transaction, so it can be stopped and run again. */
  async endTrial(): Promise<number> {
    const pending = (await this.cards.pendingCharges()).filter(({ testCard }) => testCard);
    for (const charge of pending) {
      await this.cardPayments.finish(charge, { status: 'failed', reason: REASON }, { late: true });
    }
    let reversed = 0;
    for (const id of await this.cards.unreversedTestPayments()) {
      await this.db.transaction(async () => {
        const { invoice, payment } = await this.payments.lock(id);
        const amount = await this.cards.stillCharged(id);
        if (amount === 0) return;
        await this.payments.takeBack(OPERATOR, invoice, payment, amount, { reason: REASON });
        reversed += 1;
      });
    }
    return reversed;
  }
}
