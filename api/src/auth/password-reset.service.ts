import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  CANNOT_SEND,
  checkModel,
  CODE_MINUTES,
  ResetCodeRequest,
  type ResetPasswordRequest,
} from '@rigyard/core';
import { wrongState } from '../common/api-error';
import { OperatorError } from '../common/operator-error';
import { Database } from '../database/database';
import { Mailer } from '../messages/mailer';
import { AuthRepository } from './auth.repository';
import { CodesService, limitsOnCodesTo } from './codes.service';
import { hashPassword, PasswordsService } from './passwords.service';

/** A reset also removes the phone number: whoever had the old password may have added their own. */
@Injectable()
export class PasswordResetService {
  constructor(
    private readonly accounts: AuthRepository,
    private readonly codes: CodesService,
    private readonly passwords: PasswordsService,
    private readonly mailer: Mailer,
    private readonly db: Database,
  ) {}

  /** An unknown address gets a code too, unsent, so that every later answer is the same as well. */
  async sendCode({ email }: ResetCodeRequest): Promise<void> {
    if (this.mailer.delivery === 'none') throw wrongState(CANNOT_SEND.mail);
    await this.db.transaction(async () => {
      const code = await this.codes.draw(limitsOnCodesTo(email));
      const expiresAt = await this.codes.keep(email, code);
      if (!(await this.accounts.byAddress({ email }))) return;
      const text =
        `Enter code ${code} in the app. It works for ${CODE_MINUTES} minutes.\n\n` +
        'If you did not ask for it, ignore this mail. Your password has not changed.';
      const subject = 'Reset your Rigyard password';
      await this.mailer.queueCode('resetCode', { to: email, subject, text }, expiresAt);
    });
  }

  async reset({ email, code, password }: ResetPasswordRequest): Promise<void> {
    await this.codes.check(email, code);
    const passwordHash = await hashPassword(password);
    await this.db.transaction(async () => {
      await this.codes.useUp(email, code);
      const user = await this.accounts.byAddress({ email });
      // Under the lock, or an address that was swapped in meanwhile would count as proved.
      if (!user || (await this.accounts.lock(user.id)).email !== email) return;
      await this.accounts.update(user.id, { phone: null, emailVerified: true });
      await this.passwords.replace(user, passwordHash);
    });
  }

  /** For the operator of a server with no mail. Gives the new password, to be passed on by hand. */
  async resetByOperator(email: string): Promise<string> {
    const given = checkModel(ResetCodeRequest, { email });
    const user = given.ok && (await this.accounts.byAddress({ email: given.value.email }));
    if (!user) throw new OperatorError(`No account has the email address ${email}.`);
    const password = randomBytes(12).toString('base64url');
    const passwordHash = await hashPassword(password);
    await this.db.transaction(async () => {
      await this.accounts.update(user.id, { phone: null });
      await this.passwords.replace(user, passwordHash);
    });
    return password;
  }
}
