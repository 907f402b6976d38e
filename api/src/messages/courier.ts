import { setTimeout } from 'node:timers/promises';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@rigyard/core';
import pLimit from 'p-limit';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { Metrics } from '../metrics/metrics';
import type { Demand, MailContent } from './mail';
import { MailCipher } from './mail-cipher';
import { MailQueueRepository, type ClaimedMail, type Lane } from './mail-queue.repository';
import { SEND_DEADLINE_MS, Smtp, type SmtpFailure } from './smtp';

const POLL_MS = 10_000;
const FIRST_PAUSE_MS = 15_000;
// After this, a mail whose process died while sending it is taken again.
const CLAIM_MS = SEND_DEADLINE_MS + 15_000;
// Together no more than the transport's five connections, so that a code never waits for one.
const AT_ONCE: Record<Lane, number> = { codes: 2, others: 3 };
const STOP_WAIT_MS = 3000;

const RESTORED: SmtpFailure = {
  isFinal: true,
  problem: 'It was waiting when this server’s backup was made, and may not have gone out.',
};

const SETTLED: SmtpFailure = {
  isFinal: true,
  problem: 'Nothing was owed any more when it was to go.',
};

const pauseAfter = (tries: number): number => Math.min(FIRST_PAUSE_MS * 2 ** (tries - 1), HOUR_MS);

/** Carries the queue to the mail server. Any number of processes may do so at once. */
@Injectable()
export class Courier implements OnModuleDestroy {
  /** Set by the feature that writes reminders. It gives nothing once nothing is owed. */
  restate!: (demand: Demand) => Promise<MailContent | undefined>;
  private readonly lanes = { codes: pLimit(1), others: pLimit(1) };
  private isWorking: boolean;

  constructor(
    private readonly queue: MailQueueRepository,
    private readonly cipher: MailCipher,
    private readonly smtp: Smtp,
    private readonly db: Database,
    private readonly clock: Clock,
    settings: Settings,
    jobs: Jobs,
    metrics: Metrics,
  ) {
    metrics.gauge('mail_queued', 'Mails that wait to be sent', () => queue.countQueued());
    this.isWorking = !!settings.SMTP_URL;
    jobs.every('sweep-mail', 60_000, () => this.sweep());
    if (!this.isWorking) return;
    jobs.every('send-mail', POLL_MS, async () => {
      this.wake('codes');
      this.wake('others');
    });
  }

  /** Sends what is due, once the current transaction has committed. */
  wake(lane: Lane): void {
    const inTurn = this.lanes[lane];
    this.db.afterCommit(async () => {
      if (inTurn.pendingCount === 0) await inTurn(() => this.drain(lane));
    });
  }

  /** A silent mail server must not keep the server from stopping. What is cut off stays queued. */
  async onModuleDestroy(): Promise<void> {
    this.isWorking = false;
    const drained = Promise.all(Object.values(this.lanes).map((inTurn) => inTurn(() => {})));
    await Promise.race([drained, setTimeout(STOP_WAIT_MS, null, { ref: false })]);
    this.smtp.close();
    await drained;
  }

  private async drain(lane: Lane): Promise<void> {
    while (this.isWorking) {
      const mails = await this.queue.claim(
        lane,
        AT_ONCE[lane],
        this.clock.now(),
        this.fromNow(CLAIM_MS),
      );
      if (mails.length === 0) return;
      await Promise.all(mails.map((mail) => this.deliver(mail)));
    }
  }

  private async deliver({ id, recipient, content, tries }: ClaimedMail): Promise<void> {
    const opened = this.cipher.open(content);
    const failure = opened ? await this.send(id, recipient, opened) : RESTORED;
    if (!failure) await this.queue.finish(id, 'sent', null);
    else if (failure.isFinal) await this.queue.finish(id, 'failed', failure.problem);
    else await this.queue.putOff(id, this.fromNow(pauseAfter(tries)), failure.problem);
  }

  private async send(
    id: string,
    to: string,
    { demand, ...content }: MailContent,
  ): Promise<SmtpFailure | undefined> {
    if (!demand) return this.smtp.send(id, to, content);
    const current = await this.restate(demand);
    return current ? this.smtp.send(id, to, { ...content, ...current }) : SETTLED;
  }

  /** Mail to customers stays, as part of their invoices' records. */
  private async sweep(): Promise<void> {
    await this.queue.failExpired(this.clock.now(), 'The mail server did not take it in time.');
    await this.queue.removeOld(['resetCode', 'verificationCode', 'notice'], this.fromNow(-DAY_MS));
    await this.queue.removeOld(['invitation'], this.fromNow(-30 * DAY_MS));
  }

  private fromNow(ms: number): Date {
    return new Date(this.clock.now().getTime() + ms);
  }
}
