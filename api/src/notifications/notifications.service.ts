import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  linkInBusiness,
  NOTIFICATION_KINDS,
  type MarkReadRequest,
  type NotificationPage,
  type NotificationSettings,
  type PageQuery,
} from '@rigyard/core';
import { AccountDeleting } from '../auth/account.events';
import type { Actor } from '../common/access/actor';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Jobs } from '../common/jobs';
import { Notice, type NoticeContent } from '../common/notice';
import { pageOf, windowOf } from '../common/paging';
import { Mailer } from '../messages/mailer';
import { toNotification } from './notification.mapper';
import { NotificationsRepository } from './notifications.repository';

const KEPT_MS = 180 * DAY_MS;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly notifications: NotificationsRepository,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    events: Events,
    jobs: Jobs,
  ) {
    events.on(Notice, ({ content }) => this.tell(content));
    events.on(AccountDeleting, ({ userId }) => notifications.removeAllOf(userId));
    jobs.every('sweep-notifications', DAY_MS, () =>
      notifications.removeOlderThan(new Date(clock.now().getTime() - KEPT_MS)),
    );
  }

  async list({ userId }: Actor, query: PageQuery): Promise<NotificationPage> {
    const window = windowOf(query, 'whole');
    const rows = await this.notifications.page(userId, window);
    return {
      ...pageOf(rows, window, ({ seq }): [number] => [seq], toNotification),
      unread: await this.notifications.countUnread(userId),
    };
  }

  markRead({ userId }: Actor, { id }: MarkReadRequest): Promise<void> {
    return this.notifications.markRead(userId, id);
  }

  async settings({ userId }: Actor): Promise<NotificationSettings> {
    const muted = await this.notifications.mutedKinds(userId);
    const toggles = NOTIFICATION_KINDS.map((kind) => [kind, !muted.includes(kind)]);
    return Object.fromEntries(toggles) as NotificationSettings;
  }

  async updateSettings(
    actor: Actor,
    changes: Partial<NotificationSettings>,
  ): Promise<NotificationSettings> {
    for (const kind of NOTIFICATION_KINDS) {
      const wanted = changes[kind];
      if (wanted !== undefined) await this.notifications.setMuted(actor.userId, kind, !wanted);
    }
    return this.settings(actor);
  }

  private async tell(notice: NoticeContent): Promise<void> {
    const { businessId, title, body, link } = notice;
    const verified = await this.notifications.add(notice, this.clock.now());
    // On a trial server's console these would bury the sign-in codes.
    if (this.mailer.delivery !== 'sent' || verified.length === 0) return;
    await this.mailer.queueNotices(
      businessId,
      verified.map(({ email, audience, businessName }) => ({
        to: email,
        subject: `${title} (${businessName})`,
        text: `${body}\n\nYou can turn these mails off in Rigyard, under Settings.`,
        link: linkInBusiness(link, audience === 'customer' ? null : businessId),
      })),
    );
  }
}
