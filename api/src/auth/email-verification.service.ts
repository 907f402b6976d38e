import { Injectable } from '@nestjs/common';
import { CODE_MINUTES, type User, type VerifyEmailRequest } from '@rigyard/core';
import type { Actor } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import type { Commit } from '../common/writes/staged';
import { Mailer } from '../messages/mailer';
import { AccountService } from './account.service';
import { AuthRepository } from './auth.repository';
import { CodesService, limitsOnCodesTo } from './codes.service';

/** Apart from the address's reset code: neither ends the other, and this one opens no account. */
const slotOf = (userId: string, email: string | null): string => `verify ${userId} ${email}`;

/** Proves that whoever is signed in reads the account's mail. */
@Injectable()
export class EmailVerificationService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly account: AccountService,
    private readonly codes: CodesService,
    private readonly mailer: Mailer,
  ) {}

  async sendCode({ userId }: Actor): Promise<void> {
    if (this.mailer.delivery === 'none') throw wrongState('This server cannot send mail.');
    const { email, emailVerified } = await this.accounts.byId(userId);
    if (!email) throw wrongState('Add an email address first.');
    if (emailVerified) throw wrongState('This address is already verified.');
    const code = await this.codes.draw([
      // An account can take one stranger's address after another.
      { limit: 'verificationCodes', subject: userId },
      ...limitsOnCodesTo(email),
    ]);
    const expiresAt = await this.codes.keep(slotOf(userId, email), code);
    const text =
      `Enter code ${code} in the app, under Settings. It works for ${CODE_MINUTES} minutes.\n\n` +
      'If you did not ask for it, give it to nobody: someone has signed up with your address.';
    const subject = 'Verify your email address on Rigyard';
    await this.mailer.queueCode('verificationCode', { to: email, subject, text }, expiresAt);
  }

  async verify(actor: Actor, { code }: VerifyEmailRequest, commit: Commit): Promise<User> {
    const { userId } = actor;
    await this.codes.check(slotOf(userId, (await this.accounts.byId(userId)).email), code);
    return commit(async () => {
      // Read again under the lock, or the code for one address could verify the next.
      const { email } = await this.account.lock(actor);
      await this.codes.useUp(slotOf(userId, email), code);
      return this.account.update(userId, { emailVerified: true });
    });
  }
}
