import { Injectable } from '@nestjs/common';
import type { SignedIn, SignInRequest, SignUpRequest } from '@rigyard/core';
import { AttemptsService } from '../attempts/attempts.service';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { SignUpsService } from '../operator/sign-ups.service';
import { addressTaken } from './auth.errors';
import { AuthRepository } from './auth.repository';
import { hashPassword, PasswordsService } from './passwords.service';
import { SessionsService } from './sessions.service';

/** Signing up and in by email and password. `source` is the caller's network address. */
@Injectable()
export class AuthService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
    private readonly signUps: SignUpsService,
    private readonly clock: Clock,
  ) {}

  async signUp({ email, password, displayName }: SignUpRequest, source: string): Promise<SignedIn> {
    await this.attempts.count({ limit: 'signUps', source });
    await this.signUps.admit(email);
    const user = await this.accounts.create({
      email,
      displayName,
      passwordHash: await hashPassword(password),
      createdAt: this.clock.now(),
    });
    if (!user) throw addressTaken('email');
    return this.sessions.start(user);
  }

  async signIn({ email, password }: SignInRequest, source: string): Promise<SignedIn> {
    const user = await this.passwords.accountFor({ email, password, source });
    if (!user) throw new ApiError('unauthenticated', 'The email address or password is wrong.');
    return this.sessions.start(user);
  }
}
