import { Injectable } from '@nestjs/common';
import {
  BUSINESS_MAIL_KINDS,
  countOf,
  CUSTOMER_MAIL_KINDS,
  DAY_MS,
  MAIL_LIMITS,
  type BusinessMailKind,
  type CustomerMailKind,
  type Delivery,
  type MailRecord,
  type Page,
  type PageQuery,
} from '@rigyard/core';
import { ApiError, notPermitted, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Installation } from '../common/installation';
import { pageOf, windowOf } from '../common/paging';
import { CODE_RANK, type CodeMailKind, type Mail, type Sender } from './mail';
import { MailLogRepository, type Counted, type MailRow } from './mail-log.repository';
import { MailQueueRepository } from './mail-queue.repository';
import { Outbox } from './outbox';

export interface BusinessMail<Kind = BusinessMailKind> extends Mail {
  id?: string;
  kind: Kind;
  /** The ids of the records that are to show it. It is withdrawn by the first. */
  about: string[];
}

const LAST_NOTICE =
  '\n\nThat is all the mail about this business for today. Further notices are in the app.';

const toMailRecord = ({
  id,
  kind,
  recipient,
  status,
  problem,
  createdAt,
}: MailRow): MailRecord => ({
  id,
  kind,
  to: recipient,
  status,
  problem,
  createdAt,
});

/** Who may mail whom and how often, and what became of it. Queue mail in the transaction that causes it. */
@Injectable()
export class Mailer {
  readonly delivery: Delivery;

  constructor(
    private readonly outbox: Outbox,
    private readonly queue: MailQueueRepository,
    private readonly log: MailLogRepository,
    private readonly installation: Installation,
    private readonly clock: Clock,
  ) {
    this.delivery = outbox.delivery;
  }

  /** Goes ahead of all other mail, and in place of an earlier code that is still waiting. */
  async queueCode(kind: CodeMailKind, mail: Mail, expiresAt: Date): Promise<void> {
    await this.queue.removeWaiting(kind, mail.to);
    await this.outbox.post([{ mail, kind, rank: CODE_RANK, expiresAt }]);
  }

  /** Never refuses: past the limit, a notice is in the app alone. */
  async queueNotices(businessId: string, mails: Mail[]): Promise<void> {
    const kind = 'notice';
    const placed = await this.placeAtRecipients(mails, {
      kinds: [kind],
      sender: { businessId, userId: null },
    });
    await this.outbox.post(
      placed
        .filter(({ place }) => place <= MAIL_LIMITS.notices)
        .map(({ mail, place }) => ({
          mail: place === MAIL_LIMITS.notices ? { ...mail, text: mail.text + LAST_NOTICE } : mail,
          kind,
          businessId,
          rank: place,
        })),
    );
  }

  queueInvitation(sender: Sender, membershipId: string, mail: Mail): Promise<void> {
    return this.queueFrom(sender, [{ ...mail, kind: 'invitation', about: [membershipId] }], {
      kinds: ['invitation'],
      most: MAIL_LIMITS.invitationsToAddress,
    });
  }

  /** Refuses whoever cannot mail customers. */
  async requireSender(sender: Sender): Promise<void> {
    if (this.delivery === 'none') throw wrongState('This server cannot send mail.');
    const needsProof = this.installation.mode === 'live';
    if (needsProof && sender.userId && !(await this.log.hasVerifiedEmail(sender.userId))) {
      throw notPermitted('Verify your email address in Settings before you mail customers.');
    }
  }

  /** Gives how much of the quota is used. */
  async requireQuota(sender: Sender, wanted: number): Promise<number> {
    const used = await this.log.count({ kinds: BUSINESS_MAIL_KINDS, sender }, this.dayAgo());
    const left = Math.max(MAIL_LIMITS.fromSender - used, 0);
    if (wanted <= left) return used;
    throw new ApiError(
      'too_many_requests',
      `The limit is ${countOf(MAIL_LIMITS.fromSender, 'mail')} a day from one business or account, ` +
        `which leaves room for ${countOf(left, 'mail')}. Nothing was mailed. Try again tomorrow.`,
    );
  }

  /** Queues all of them, or refuses all. */
  async queueToCustomers(sender: Sender, mails: BusinessMail<CustomerMailKind>[]): Promise<void> {
    await this.requireSender(sender);
    await this.queueFrom(sender, mails, {
      kinds: CUSTOMER_MAIL_KINDS,
      sender,
      most: MAIL_LIMITS.toCustomer,
    });
  }

  /** Stops waiting mail that is no longer true. Its sender sees it as failed, with this reason. */
  async withdraw(recordIds: string[], reason: string): Promise<void> {
    if (recordIds.length > 0) await this.queue.failAbout(recordIds, reason);
  }

  /** Shows a record's mail on another too. */
  alsoAbout(recordId: string, otherId: string): Promise<void> {
    return this.queue.addAbout(recordId, otherId);
  }

  /** Newest first. */
  async listAbout(recordId: string, query: PageQuery): Promise<Page<MailRecord>> {
    const window = windowOf(query, 'whole');
    const rows = await this.log.page(recordId, window);
    return pageOf(rows, window, ({ seq }): [number] => [seq], toMailRecord);
  }

  /** By record id, in one query. */
  async latestAbout(kind: BusinessMailKind, recordIds: string[]): Promise<Map<string, MailRecord>> {
    const rows = recordIds.length > 0 ? await this.log.latest(kind, recordIds) : [];
    return new Map(rows.map((row) => [row.recordId, toMailRecord(row)]));
  }

  private async queueFrom(
    sender: Sender,
    mails: BusinessMail[],
    { most, ...counted }: Counted & { most: number },
  ): Promise<void> {
    const used = await this.requireQuota(sender, mails.length);
    const tooMany = `This address has had its limit of ${most} such mails in a day.`;
    const placed = await this.placeAtRecipients(mails, counted);
    await this.outbox.post(
      placed.map(({ mail, place }, index) => ({
        id: mail.id,
        mail,
        kind: mail.kind,
        about: mail.about,
        businessId: sender.businessId,
        byUserId: sender.userId,
        rank: used + index + 1,
        refusal: place > most ? tooMany : undefined,
      })),
    );
  }

  /** Numbers each mail among its recipient's of the last day, from 1. */
  private async placeAtRecipients<Item extends Mail>(
    mails: Item[],
    counted: Counted,
  ): Promise<{ mail: Item; place: number }[]> {
    const recipients = mails.map(({ to }) => to);
    const counts = await this.log.countsTo(recipients, counted, this.dayAgo());
    return mails.map((mail) => {
      const place = (counts.get(mail.to) ?? 0) + 1;
      counts.set(mail.to, place);
      return { mail, place };
    });
  }

  private dayAgo(): Date {
    return new Date(this.clock.now().getTime() - DAY_MS);
  }
}
