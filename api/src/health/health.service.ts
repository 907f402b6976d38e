import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type { Health } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { SignUpsService } from '../operator/sign-ups.service';

const PATIENCE_MS = 4_000;

type Stored = Pick<Health, 'signUps'>;

@Injectable()
export class HealthService {
  private probe?: Promise<Stored | undefined>;

  constructor(private readonly signUps: SignUpsService) {}

  async askDatabase(): Promise<Stored> {
    // Anyone may ask, so callers share one query.
    this.probe ??= this.answerInTime().finally(() => (this.probe = undefined));
    const stored = await this.probe;
    if (!stored) throw new ApiError('unavailable', 'The database does not answer.');
    return stored;
  }

  private answerInTime(): Promise<Stored | undefined> {
    const answer = this.signUps.areOpen().then(
      (open): Stored => (open ? {} : { signUps: 'closed' }),
      () => undefined,
    );
    return Promise.race([answer, setTimeout(PATIENCE_MS, undefined, { ref: false })]);
  }
}
