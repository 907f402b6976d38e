import { Injectable } from '@nestjs/common';
import { TEST_CARD_TOKENS } from '@rigyard/core';
import { Clock } from '../../common/clock';
import { CardGateway, type CardCharge, type ChargeOutcome } from './card-gateway';

const SLOW_CARD_MS = 5000;

/** Moves no money. Its answers follow from the token and the time, so they outlast a restart. */
@Injectable()
export class TrialGateway extends CardGateway {
  constructor(private readonly clock: Clock) {
    super();
  }

  async charge({ key, token, createdAt }: CardCharge): Promise<ChargeOutcome> {
    const succeeded = { status: 'succeeded', processorRef: `test_${key}` } as const;
    switch (token) {
      case TEST_CARD_TOKENS.succeeds:
        return succeeded;
      case TEST_CARD_TOKENS.slow: {
        const left = Date.parse(createdAt) + SLOW_CARD_MS - this.clock.now().getTime();
        return left > 0 ? { status: 'pending', askAgainInMs: left } : succeeded;
      }
      case TEST_CARD_TOKENS.declined:
        return { status: 'failed', reason: 'The card was declined.' };
      default:
        return { status: 'failed', reason: 'Only the test cards work in a trial.' };
    }
  }

  async cancel(charge: CardCharge): Promise<ChargeOutcome> {
    const outcome = await this.charge(charge);
    return outcome.status === 'pending'
      ? { status: 'failed', reason: 'It was cancelled.' }
      : outcome;
  }

  async refund(): Promise<'succeeded'> {
    return 'succeeded';
  }
}
