import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { SignedIn } from '@rigyard/core';
import type { TokenClaims } from '../common/access/token.strategy';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { User as UserRow } from '../database/generated/client';
import { AuthRepository } from './auth.repository';
import { toUser } from './user.mapper';

export const accountChanged = (): ApiError =>
  new ApiError('unauthenticated', 'The account has just changed. Sign in again.');

@Injectable()
export class SessionsService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly tokens: JwtService,
    private readonly clock: Clock,
  ) {}

  async start(user: UserRow): Promise<SignedIn> {
    const sid = await this.accounts.startSession(user, this.clock.now());
    if (!sid) throw accountChanged();
    const claims: TokenClaims = { sub: user.id, sid };
    return { token: this.tokens.sign(claims), user: toUser(user) };
  }

  end(sessionId: string): Promise<void> {
    return this.accounts.endSession(sessionId);
  }
}
