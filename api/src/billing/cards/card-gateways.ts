import type { IncomingHttpHeaders } from 'node:http';
import { Injectable, Logger, Optional } from '@nestjs/common';
import type { Health } from '@rigyard/core';
import { Installation } from '../../common/installation';
import { CardGateway } from './card-gateway';
import { TrialGateway } from './trial-gateway';

// Below the app's 15 seconds, so that a silent processor shows as pending and not as offline.
const TIMEOUT_MS = 10_000;

/** Chooses between the trial's gateway and the real one, if a `CardGateway` is provided. */
@Injectable()
export class CardGateways {
  private readonly logger = new Logger(CardGateways.name);

  constructor(
    private readonly installation: Installation,
    private readonly trial: TrialGateway,
    @Optional() private readonly real?: CardGateway,
  ) {}

  offeredTo(headers: IncomingHttpHeaders): Health['cards'] {
    if (this.installation.acceptsTestCards(headers)) return 'test';
    return this.real && this.installation.mode === 'live' ? 'gateway' : 'none';
  }

  /** A browser sends no Origin with a GET to its own server, though it will with the payment. */
  advertisedTo(headers: IncomingHttpHeaders): Health['cards'] {
    const isOwnPage = headers['sec-fetch-site'] === 'same-origin';
    return this.offeredTo(isOwnPage ? { origin: `http://${headers.host}`, ...headers } : headers);
  }

  /** Undefined when the gateway gave no answer, so that it must be asked again. */
  async ask<Answer>(
    testCard: boolean,
    call: (gateway: CardGateway, signal: AbortSignal) => Promise<Answer>,
  ): Promise<Answer | undefined> {
    const gateway = testCard ? this.trial : this.real;
    try {
      return gateway && (await call(gateway, AbortSignal.timeout(TIMEOUT_MS)));
    } catch (error) {
      // Its message could quote the card's token.
      this.logger.warn(`The card gateway gave no answer (${(error as Error).name}).`);
      return undefined;
    }
  }
}
