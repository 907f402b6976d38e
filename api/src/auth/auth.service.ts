import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Me, SignedIn, SignInRequest, SignUpRequest } from '@rigyard/core';
import { compare, hash } from 'bcrypt';
import { BusinessesService } from '../businesses/businesses.service';
import type { Actor } from '../common/access/actor';
import type { TokenClaims } from '../common/access/token.strategy';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { User as UserRow } from '../database/generated/client';
import { AuthRepository } from './auth.repository';
import { toUser } from './user.mapper';

const BCRYPT_COST = 10;

@Injectable()
export class AuthService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly businesses: BusinessesService,
    private readonly tokens: JwtService,
    private readonly clock: Clock,
  ) {}

  async signUp({ email, password, displayName }: SignUpRequest): Promise<SignedIn> {
    const passwordHash = await hash(password, BCRYPT_COST);
    const user = await this.accounts.create({
      email,
      displayName,
      passwordHash,
      createdAt: this.clock.now(),
    });
    if (user) return this.startSession(user);
    const taken = 'There is already an account with this email address.';
    throw new ApiError('already_exists', taken, { fields: { email: taken } });
  }

  async signIn({ email, password }: SignInRequest): Promise<SignedIn> {
    const user = await this.accounts.byEmail(email);
    if (user?.passwordHash && (await compare(password, user.passwordHash)))
      return this.startSession(user);
    throw new ApiError('unauthenticated', 'The email address or password is wrong.');
  }

  signOut({ sessionId }: Actor): Promise<void> {
    return this.accounts.endSession(sessionId);
  }

  async me({ userId }: Actor): Promise<Me> {
    return {
      user: toUser(await this.accounts.byId(userId)),
      memberships: await this.businesses.ofUser(userId),
    };
  }

  private async startSession(user: UserRow): Promise<SignedIn> {
    const claims: TokenClaims = {
      sub: user.id,
      sid: await this.accounts.startSession(user.id, this.clock.now()),
    };
    return { token: this.tokens.sign(claims), user: toUser(user) };
  }
}
