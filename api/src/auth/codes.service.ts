import { createHmac, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CODE_DIGITS, CODE_MINUTES, HOUR_MS } from '@rigyard/core';
import type { AttemptKey } from '../attempts/attempt-limits';
import { AttemptsService } from '../attempts/attempts.service';
import { ApiError, invalid } from '../common/api-error';
import { Clock } from '../common/clock';
import { Installation } from '../common/installation';
import { Jobs } from '../common/jobs';
import { Database } from '../database/database';
import { CodesRepository } from './codes.repository';

const MAX_TRIES = 5;

const wrongCode = (): ApiError =>
  invalid({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });

export const limitsOnCodesTo = (address: string): AttemptKey[] => [
  { limit: 'codesADay', subject: address },
  { limit: 'codesAnHour', subject: address },
];

/** Single-use codes that prove that someone holds an email address or a phone number. */
@Injectable()
export class CodesService {
  constructor(
    private readonly codes: CodesRepository,
    private readonly attempts: AttemptsService,
    private readonly installation: Installation,
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('sweep-codes', HOUR_MS, () => codes.removeExpired(clock.now()));
  }

  /** A new code, counted under all of these limits or none. It works once it is kept. */
  async draw(limits: AttemptKey[]): Promise<string> {
    await this.db.transaction(async () => {
      for (const limit of limits) await this.attempts.count(limit);
    });
    return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  }

  /** Replaces the address's earlier code. Gives the time at which this one expires. */
  async keep(address: string, code: string): Promise<Date> {
    const expiresAt = new Date(this.clock.now().getTime() + CODE_MINUTES * 60_000);
    await this.codes.replace(address, this.hashOf(address, code), expiresAt);
    return expiresAt;
  }

  /** Call it outside a transaction, or a refusal would undo the count of its try. */
  async check(address: string, code: string): Promise<void> {
    const stored = await this.codes.countTry(address, this.clock.now());
    if (stored && stored.tries > MAX_TRIES) {
      throw new ApiError(
        'too_many_requests',
        `The limit is ${MAX_TRIES} tries a code. Ask for a new one.`,
      );
    }
    if (stored?.codeHash !== this.hashOf(address, code)) throw wrongCode();
  }

  /** Call it after `check`, in the transaction of what the code allows. */
  async useUp(address: string, code: string): Promise<void> {
    if (!(await this.codes.remove(address, this.hashOf(address, code)))) throw wrongCode();
  }

  private hashOf(address: string, code: string): string {
    return createHmac('sha256', this.installation.signingKey)
      .update(`code ${address} ${code}`)
      .digest('base64');
  }
}
