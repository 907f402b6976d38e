import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { countOf } from '@rigyard/core';
import { AppModule } from '../app.module';
import { AuthRepository } from '../auth/auth.repository';
import { PasswordResetService } from '../auth/password-reset.service';
import { EndTrialService } from '../billing/cards/end-trial.service';
import { VerifyService } from '../billing/verify/verify.service';
import { Checks } from '../common/checks';
import { withProgress } from '../common/progress';
import type { Settings } from '../common/settings';
import type { Connection } from '../database/connection';
import { openDatabase } from '../database/open';
import { ActsService, type ActResult } from '../operator/acts.service';
import { SignUpsService } from '../operator/sign-ups.service';
import { SuspensionsService } from '../operator/suspensions.service';
import { UsageRepository } from '../operator/usage.repository';
import { ModerationService } from '../ratings/moderation.service';
import { isAct, type ACTS, type Outcome, type REPORTS, type Task } from './catalogue';
import { inColumns } from './columns';

type Work<Result> = (app: INestApplicationContext, task: Task) => Promise<Result>;

const done = (lines: string[]): Outcome => ({ ok: true, lines });

const REPORT_WORK: Record<keyof typeof REPORTS, Work<Outcome>> = {
  async verify(app) {
    const { invoices, problems } = await app.get(VerifyService).verify();
    return problems.length === 0
      ? done([`Checked ${countOf(invoices, 'invoice')}. Nothing is wrong.`])
      : { ok: false, lines: problems };
  },

  async rebuild(app, task) {
    await app.get(Checks).rebuild();
    const { ok, lines } = await REPORT_WORK.verify(app, task);
    return { ok, lines: ['Worked out every total, tally, flag and status again.', ...lines] };
  },

  async businesses(app) {
    const rows = (await app.get(UsageRepository).ofEveryBusiness()).map((row) => [
      row.id,
      row.suspendedFor === null ? 'active' : 'suspended',
      row.members,
      row.machines,
      row.invoices,
      ((row.bytes ?? 0) / 1e6).toFixed(1),
      row.mails,
      row.owner,
      row.name,
    ]);
    return done(
      inColumns([
        ['ID', 'STATE', 'MEMBERS', 'MACHINES', 'INVOICES', 'FILES_MB', 'MAILS', 'OWNER', 'NAME'],
        ...rows,
      ]),
    );
  },

  async reports(app) {
    const rows = (await app.get(ModerationService).openReports()).map((report) => [
      report.createdAt,
      report.ratingId,
      report.part,
      report.stars,
      report.businessName,
      report.reporter,
      `“${report.reason}” about “${report.part === 'reply' ? report.reply : report.comment}”`,
    ]);
    return done(inColumns([['WHEN', 'ID', 'PART', 'STARS', 'BUSINESS', 'BY', 'REASON'], ...rows]));
  },

  async acts(app) {
    const rows = (await app.get(ActsService).list()).map((act) => [
      act.createdAt,
      act.by,
      act.command,
      act.subjectId,
      act.subject,
      act.reason,
    ]);
    return done(inColumns([['WHEN', 'BY', 'COMMAND', 'ID', 'SUBJECT', 'REASON'], ...rows]));
  },
};

const ACT_WORK: Record<keyof typeof ACTS, Work<ActResult>> = {
  'close-sign-ups': (app) => app.get(SignUpsService).setOpen(false),
  'open-sign-ups': (app) => app.get(SignUpsService).setOpen(true),
  'suspend-account': (app, { argument, reason }) =>
    app.get(SuspensionsService).setOnAccount(argument, reason),
  'restore-account': (app, { argument }) =>
    app.get(SuspensionsService).setOnAccount(argument, null),
  'suspend-business': (app, { argument, reason }) =>
    app.get(SuspensionsService).setOnBusiness(argument, reason),
  'restore-business': (app, { argument }) =>
    app.get(SuspensionsService).setOnBusiness(argument, null),
  'take-down-listing': (app, { argument, reason }) =>
    app.get(SuspensionsService).setOnListing(argument, reason),
  'restore-listing': (app, { argument }) =>
    app.get(SuspensionsService).setOnListing(argument, null),
  'hide-rating': (app, { argument, reason }) =>
    app.get(ModerationService).setHidden(argument, 'rating', reason),
  'restore-rating': (app, { argument }) =>
    app.get(ModerationService).setHidden(argument, 'rating', null),
  'hide-reply': (app, { argument, reason }) =>
    app.get(ModerationService).setHidden(argument, 'reply', reason),
  'restore-reply': (app, { argument }) =>
    app.get(ModerationService).setHidden(argument, 'reply', null),
  'dismiss-reports': (app, { argument }) => app.get(ModerationService).dismiss(argument),

  async 'reset-password'(app, { argument: email }) {
    const password = await app.get(PasswordResetService).resetByOperator(email);
    const account = await app.get(AuthRepository).byAddress({ email: email.toLowerCase() });
    return { subjectId: account?.id, message: `The new password of ${email} is ${password}` };
  },

  async 'end-trial'(app) {
    const reversed = countOf(await app.get(EndTrialService).endTrial(), 'test card payment');
    return { message: `Reversed ${reversed}. This database can now start live.` };
  },
};

export async function runTask(app: INestApplicationContext, task: Task): Promise<Outcome> {
  const { name } = task;
  if (!isAct(name)) return REPORT_WORK[name](app, task);
  const { message } = await app.get(ActsService).record(task, () => ACT_WORK[name](app, task));
  return done([message]);
}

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
