import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { countOf } from '@rigyard/core';
import { AppModule } from '../app.module';
import { PasswordResetService } from '../auth/password-reset.service';
import { EndTrialService } from '../billing/cards/end-trial.service';
import { VerifyService } from '../billing/verify/verify.service';
import { Checks } from '../common/checks';
import { withProgress } from '../common/progress';
import type { Settings } from '../common/settings';
import type { Connection } from '../database/connection';
import { openDatabase } from '../database/open';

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

  async rebuild(app: INestApplicationContext): Promise<Outcome> {
    await app.get(Checks).rebuild();
    const { ok, lines } = await TASKS.verify(app);
    return { ok, lines: ['Worked out every total, tally, flag and status again.', ...lines] };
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
};

/** A command's work, which runs in whichever process has the database. */
export interface Task {
  name: keyof typeof TASKS;
  argument: string;
}

export const runTask = (app: INestApplicationContext, { name, argument }: Task): Promise<Outcome> =>
  TASKS[name](app, argument);

/** For when no server has the database. Closes the connection. */
export async function runAlone(
  connection: Connection,
  settings: Settings,
  task: Task,
): Promise<Outcome> {
  const db = await withProgress((progress) => openDatabase(connection, progress));
  // Nothing is served, so this never counts as a live start, which test payments would refuse.
  const surroundings = { db, settings: { ...settings, TRIAL: true } };
  try {
    const app = await NestFactory.createApplicationContext(AppModule.around(surroundings), {
      abortOnError: false,
      logger: false,
    });
    return await runTask(app, task).finally(() => app.close());
  } finally {
    await db.close();
  }
}
