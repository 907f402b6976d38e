import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS, type Delivery } from '@rigyard/core';
import { Clock } from '../common/clock';
import { Settings } from '../common/settings';
import { Slices } from '../common/turns/slices';
import { Database } from '../database/database';
import { Courier } from './courier';
import { CODE_RANK, type Mail, type MailContent } from './mail';
import { MailCipher } from './mail-cipher';
import { MailQueueRepository, type NewMail } from './mail-queue.repository';
import { TrialConsole } from './trial-console';

export interface Posting extends Pick<NewMail, 'kind' | 'rank'> {
  id?: string;
  mail: Mail;
  businessId?: string;
  byUserId?: string | null;
  about?: string[];
  expiresAt?: Date;
  /** Set, it is only recorded, as failed for this reason. */
  refusal?: string;
}

const RETRIED_FOR_MS = 2 * DAY_MS;

/** Stores mail in the current transaction, so that it goes out if and only if that commits. */
@Injectable()
export class Outbox {
  readonly delivery: Delivery;

  constructor(
    private readonly queue: MailQueueRepository,
    private readonly cipher: MailCipher,
    private readonly courier: Courier,
    private readonly trialConsole: TrialConsole,
    private readonly settings: Settings,
    private readonly db: Database,
    private readonly slices: Slices,
    private readonly clock: Clock,
  ) {
    this.delivery = trialConsole.deliveryBy(settings.SMTP_URL);
  }

  async post(postings: Posting[]): Promise<void> {
    if (this.delivery === 'none' || postings.length === 0) return;
    await this.queue.add(postings.map((posting) => this.rowOf(posting)));
    const departures = postings
      .filter(({ refusal }) => !refusal)
      .map((each) => this.departureOf(each));
    this.slices.onceWhole(() => departures.forEach((depart) => depart()));
  }

  private departureOf({ mail, rank }: Posting): () => void {
    if (this.delivery === 'sent')
      return () => this.courier.wake(rank === CODE_RANK ? 'codes' : 'others');
    const line = `Mail to ${mail.to}: ${mail.subject}. ${this.contentOf(mail).text}`;
    return () => this.db.afterCommit(async () => this.trialConsole.print(line));
  }

  private rowOf({ id = randomUUID(), mail, refusal, expiresAt, ...filing }: Posting): NewMail {
    const now = this.clock.now();
    const status = refusal ? 'failed' : this.delivery === 'sent' ? 'queued' : 'printed';
    return {
      id,
      businessId: null,
      byUserId: null,
      about: [],
      ...filing,
      recipient: mail.to,
      status,
      problem: refusal ?? null,
      content: status === 'queued' ? this.cipher.seal(this.contentOf(mail)) : null,
      expiresAt: (expiresAt ?? new Date(now.getTime() + RETRIED_FOR_MS)).toISOString(),
      createdAt: now.toISOString(),
    };
  }

  private contentOf({ subject, text, html, replyTo, demand, link }: Mail): MailContent {
    const { PUBLIC_URL } = this.settings;
    const ending = link && PUBLIC_URL ? `\n\n${new URL(link, PUBLIC_URL).href}` : '';
    return { subject, text: text + ending, html, replyTo, demand };
  }
}
