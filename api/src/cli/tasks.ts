import type { INestApplicationContext } from '@nestjs/common';
import { countOf } from '@rigyard/core';
import { PasswordResetService } from '../auth/password-reset.service';
import { backUp } from '../backups/backup';
import { EndTrialService } from '../billing/end-trial.service';
import { VerifyService } from '../billing/verify.service';
import { Settings } from '../common/settings';
import { Database } from '../database/database';

export interface Outcome {
  ok: boolean;
  lines: string[];
}

const done = (line: string): Outcome => ({ ok: true, lines: [line] });

const TASKS = {
  async verify(app: INestApplicationContext): Promise<Outcome> {
    const { invoices, problems } = await app.get(VerifyService).verify();
    return problems.length === 0
      ? done(`Checked ${countOf(invoices, 'invoice')}. Nothing is wrong.`)
      : { ok: false, lines: problems };
  },

  async 'end-trial'(app: INestApplicationContext): Promise<Outcome> {
    const reversed = await app.get(EndTrialService).endTrial();
    return done(
      `Reversed ${countOf(reversed, 'test card payment')}. This database can now start live.`,
    );
  },

  async 'reset-password'(app: INestApplicationContext, email: string): Promise<Outcome> {
    return done(
      `The new password of ${email} is ${await app.get(PasswordResetService).resetByOperator(email)}`,
    );
  },

  async backup(app: INestApplicationContext, file: string): Promise<Outcome> {
    await backUp(app.get(Database).connection, app.get(Settings).DATA_DIR, file);
    return done(`Wrote ${file}`);
  },
};

/** A command's work, which runs in whichever process has the database. */
export interface Task {
  name: keyof typeof TASKS;
  argument?: string;
}

export const runTask = (
  app: INestApplicationContext,
  { name, argument = '' }: Task,
): Promise<Outcome> => TASKS[name](app, argument);
