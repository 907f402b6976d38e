import { Injectable } from '@nestjs/common';
import {
  CANNOT_SEND,
  CODE_MINUTES,
  PHONE_PROBLEM,
  type AttachPhoneRequest,
  type PhoneCodeRequest,
  type PhoneSignInRequest,
  type SignedInByPhone,
  type User,
} from '@rigyard/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { AttemptsService } from '../attempts/attempts.service';
import type { Actor } from '../common/access/actor';
import { invalid, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import type { Commit } from '../common/writes/staged';
import { Database } from '../database/database';
import { Texter } from '../messages/texter';
import { SignUpsService } from '../operator/sign-ups.service';
import { AccountService, type ActorAt } from './account.service';
import { addressTaken } from './auth.errors';
import { AuthRepository } from './auth.repository';
import { CodesService, limitsOnCodesTo } from './codes.service';
import { SessionsService } from './sessions.service';

/** One spelling for each number: +44 (0)20… and +44 20… are the same phone. */
function toE164(typed: string): string {
  const parsed = parsePhoneNumberFromString(typed);
  if (!parsed?.isPossible()) throw invalid({ phone: PHONE_PROBLEM });
  return parsed.number;
}

const standInName = (phone: string): string => `Phone ending ${phone.slice(-4)}`;

@Injectable()
export class PhoneService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly account: AccountService,
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
    private readonly signUps: SignUpsService,
    private readonly texter: Texter,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async sendCode(request: PhoneCodeRequest, source: string): Promise<void> {
    const phone = toE164(request.phone);
    if (this.texter.delivery === 'none') throw wrongState(CANNOT_SEND.texts);
    const limits = limitsOnCodesTo(phone);
    // Each text costs the operator money, and anyone can ask for one to any number.
    if (this.texter.delivery === 'sent') limits.unshift({ limit: 'texts', source });
    const code = await this.codes.draw(limits);
    try {
      await this.texter.send(phone, `Rigyard code ${code}. It works for ${CODE_MINUTES} minutes.`);
    } catch (error) {
      for (const limit of limits) await this.attempts.takeBack(limit);
      throw error;
    }
    // Only now, so that a text that fails leaves the earlier code working.
    await this.codes.keep(phone, code);
  }

  /** The first sign-in with a number makes its account. */
  async signIn(request: PhoneSignInRequest, source: string): Promise<SignedInByPhone> {
    const phone = toE164(request.phone);
    await this.codes.check(phone, request.code);
    return this.db.transaction(async () => {
      await this.codes.useUp(phone, request.code);
      const known = await this.accounts.byAddress({ phone });
      if (!known) {
        await this.signUps.admit();
        await this.attempts.count({ limit: 'signUps', source });
      }
      const displayName = request.displayName || standInName(phone);
      const user =
        known ?? (await this.accounts.create({ phone, displayName, createdAt: this.clock.now() }));
      if (!user) throw addressTaken('phone');
      const needsName = user.displayName === standInName(phone);
      return { ...(await this.sessions.start(user)), isNew: !known, needsName };
    });
  }

  /** A number outlives a change of password, so finding a device signed in must not be enough. */
  async attach(actor: ActorAt, request: AttachPhoneRequest, commit: Commit): Promise<User> {
    const { userId, sessionId } = actor;
    const phone = toE164(request.phone);
    if (request.password || !(await this.sessions.isFresh(sessionId))) {
      await this.account.confirm(actor, request.password);
    }
    await this.codes.check(phone, request.code);
    return commit(async () => {
      await this.codes.useUp(phone, request.code);
      await this.account.lock(actor);
      const holder = await this.accounts.byAddress({ phone });
      if (holder && holder.id !== userId) throw addressTaken('phone');
      return this.account.update(userId, { phone });
    });
  }

  async detach({ userId }: Actor): Promise<User> {
    const user = await this.account.update(userId, { phone: null });
    if (!user.email) throw wrongState('Add an email address first, so that you can still sign in.');
    return user;
  }
}
