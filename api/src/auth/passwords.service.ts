import { Injectable } from '@nestjs/common';
import { compare, genSaltSync, hash } from 'bcrypt';
import { AttemptsService } from '../attempts/attempts.service';
import type { User as UserRow } from '../database/generated/client';
import { AuthRepository } from './auth.repository';
import { SessionsService } from './sessions.service';

const BCRYPT_COST = 10;

// Fits no password, but takes as long to compare as a real hash does.
const NO_PASSWORD = genSaltSync(BCRYPT_COST).padEnd(60, '.');

export const hashPassword = (password: string): Promise<string> => hash(password, BCRYPT_COST);

export interface PasswordTry {
  email: string;
  password: string;
  /** The caller's network address. */
  source: string;
}

@Injectable()
export class PasswordsService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
  ) {}

  /** The account that the password opens. Call it outside a transaction, so that a miss counts. */
  async accountFor({ email, password, source }: PasswordTry): Promise<UserRow | null> {
    const misses = { limit: 'wrongPasswords', subject: email, source } as const;
    await this.attempts.requireRoom(misses);
    const user = await this.accounts.byAddress({ email });
    if (!(await compare(password, user?.passwordHash ?? NO_PASSWORD))) {
      await this.attempts.count(misses);
      return null;
    }
    // Asked again, or a burst of guesses would all pass before the first miss was counted.
    await this.attempts.requireRoom(misses);
    return user;
  }

  /** Ends the account's other sign-ins, and lets its holder try again at once. */
  async replace(user: UserRow, passwordHash: string, keptSessionId?: string): Promise<void> {
    await this.accounts.update(user.id, { passwordHash });
    await this.sessions.endAll(user.id, keptSessionId);
    if (user.email) await this.attempts.forget('wrongPasswords', user.email);
  }
}
