import { Injectable } from '@nestjs/common';
import { HOUR_MS } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs';
import { ATTEMPT_LIMITS, type AttemptKey } from './attempt-limits';
import { AttemptsRepository } from './attempts.repository';

function overLimit({ limit }: AttemptKey): ApiError {
  const { max, of } = ATTEMPT_LIMITS[limit];
  return new ApiError('too_many_requests', `The limit is ${max} ${of}. Try again later.`);
}

/** Limits over a sliding window, counted in the database so that they hold across processes. */
@Injectable()
export class AttemptsService {
  constructor(
    private readonly attempts: AttemptsRepository,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('sweep-attempts', HOUR_MS, () => attempts.removeExpired(clock.now()));
  }

  /** Counts one, or refuses it. A failure must be counted outside the transaction that it undoes. */
  async count(key: AttemptKey): Promise<void> {
    if (!(await this.attempts.add(key, this.clock.now()))) throw overLimit(key);
  }

  /** For an attempt that failed through no fault of whoever made it. */
  takeBack(key: AttemptKey): Promise<void> {
    return this.attempts.removeLast(key);
  }

  async requireRoom(key: AttemptKey): Promise<void> {
    if (!(await this.attempts.hasRoom(key, this.clock.now()))) throw overLimit(key);
  }

  /** From every source. */
  forget(limit: AttemptKey['limit'], subject: string): Promise<void> {
    return this.attempts.removeAll(limit, subject);
  }
}
