import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DAY_MS, type SignedIn } from '@rigyard/core';
import { refuseSuspendedAccount } from '../common/access/suspension';
import type { TokenClaims } from '../common/access/token.strategy';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs';
import { idOfSecret } from '../common/secrets';
import type { User as UserRow } from '../database/generated/client';
import { accountChanged } from './auth.errors';
import { SessionsRepository } from './sessions.repository';
import { toUser } from './user.mapper';

// Nobody ends the sign-in of a lost phone, or of one that signed out with no signal.
const IDLE_MS = 180 * DAY_MS;
const FRESH_MS = 5 * 60_000;

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly tokens: JwtService,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('sweep-sessions', DAY_MS, () =>
      sessions.removeUnseenSince(new Date(clock.now().getTime() - IDLE_MS)),
    );
  }

  async start(user: UserRow): Promise<SignedIn> {
    refuseSuspendedAccount(user);
    const claims: TokenClaims = { sub: user.id, sid: randomUUID() };
    const isStarted = await this.sessions.add(idOfSecret(claims.sid), user, this.clock.now());
    if (!isStarted) throw accountChanged();
    return { token: this.tokens.sign(claims), user: toUser(user) };
  }

  /** Its holder has only just proved who they are. */
  isFresh(sessionId: string): Promise<boolean> {
    const since = new Date(this.clock.now().getTime() - FRESH_MS);
    return this.sessions.hasStartedSince(sessionId, since);
  }

  stands(sessionId: string): Promise<boolean> {
    return this.sessions.hasStartedSince(sessionId, new Date(0));
  }

  end(sessionId: string): Promise<void> {
    return this.sessions.remove(sessionId);
  }

  endAll(userId: string, keptSessionId?: string): Promise<void> {
    return this.sessions.removeAllOf(userId, keptSessionId);
  }
}
