import { Injectable } from '@nestjs/common';
import {
  MAX_UNREAD_COUNT,
  rolesThatCan,
  type AppNotification,
  type NotificationKind,
} from '@rigyard/core';
import type { NoticeContent } from '../common/notice';
import type { PageWindow } from '../common/paging';
import { insertSelect } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { aliased, allOf, countAll, lit, oneOf, qb, type Value } from '../database/sql';

export type NotificationRow = AppNotification & { seq: number };

const IN_OFFICE = qb
  .selectFrom('memberships')
  .where('status', '=', lit('active'))
  .where('role', 'in', oneOf(rolesThatCan('money.manage')));

// Someone who has left the office must not keep its figures.
const shownTo = (userId: Value<string>) => {
  const offices = IN_OFFICE.select('business_id').where('user_id', '=', userId);
  return qb
    .selectFrom('notifications')
    .where('user_id', '=', userId)
    .where((eb) => eb('business_id', 'is', null).or('business_id', 'in', offices));
};

interface NewNotice extends Pick<NoticeContent, 'kind' | 'title' | 'body' | 'link'> {
  /** Without it, the business's office is told. */
  userId?: string;
  businessId: string | null;
  byUserId: string | null;
  now: Date;
}

const ADD = compileOnce((p: Params<NewNotice>) => {
  const eb = aliased<{ u: 'users' }>();
  const office = IN_OFFICE.select('user_id').where('business_id', '=', p.businessId.$notNull());
  const mute = eb
    .selectFrom('notification_mutes')
    .select('kind')
    .whereRef('user_id', '=', 'u.id')
    .where('kind', '=', p.kind);
  const told = qb
    .selectFrom('users as u')
    .select(['u.id', 'u.email'])
    .where(p.userId ? eb('u.id', '=', p.userId) : eb('u.id', 'in', office))
    .where('u.deleted_at', 'is', null)
    .where(p.byUserId, 'is distinct from', eb.ref('u.id'))
    .where(eb.not(eb.exists(mute)));
  return qb
    .with('told', () => told)
    .with('added', (next) =>
      insertSelect(next.insertInto('notifications'), ({ selectFrom }) =>
        selectFrom('told').select([
          'id as user_id',
          p.businessId.as('business_id'),
          p.kind.as('kind'),
          p.title.as('title'),
          p.body.as('body'),
          p.link.as('link'),
          p.now.as('created_at'),
        ]),
      ),
    )
    .selectFrom('told')
    .select('email')
    .where('email', 'is not', null)
    .$narrowType<{ email: string }>();
});

const COUNT_UNREAD = compileOnce((p: Params<{ userId: string }>) => {
  const unread = shownTo(p.userId)
    .select('id')
    .where('read', '=', lit(false))
    .limit(MAX_UNREAD_COUNT);
  return qb.selectFrom(unread.as('unread')).select(countAll().as('count'));
});

@Injectable()
export class NotificationsRepository {
  constructor(private readonly db: Database) {}

  /** One statement, since every payment pays for it. Gives the email addresses of those told. */
  async add(notice: NoticeContent, now: Date): Promise<string[]> {
    const { to, kind, title, body, link, byUserId = null } = notice;
    const businessId = 'businessId' in to ? to.businessId : null;
    const userId = 'userId' in to ? to.userId : undefined;
    const told = await this.db.rows(
      ADD({ userId, businessId, byUserId, kind, title, body, link, now }),
    );
    return told.map(({ email }) => email);
  }

  page(userId: string, { after, take }: PageWindow<[number]>): Promise<NotificationRow[]> {
    return this.db.rows(
      shownTo(userId)
        .select([
          'id',
          'seq',
          'business_id as businessId',
          'kind',
          'title',
          'body',
          'link',
          'read',
          'created_at as createdAt',
        ])
        .where((eb) => allOf(after && eb('seq', '<', after[0])))
        .orderBy('seq', 'desc')
        .limit(take),
    );
  }

  async countUnread(userId: string): Promise<number> {
    return (await this.db.one(COUNT_UNREAD({ userId }))).count;
  }

  markRead(userId: string, id?: string): Promise<void> {
    return this.db.run(
      qb
        .updateTable('notifications')
        .set({ read: true })
        .where('user_id', '=', userId)
        .where('read', '=', lit(false))
        .where((eb) => allOf(id && eb('id', '=', id))),
    );
  }

  removeAllOf(userId: string): Promise<void> {
    return this.db.run(qb.deleteFrom('notifications').where('user_id', '=', userId));
  }

  removeOlderThan(instant: Date): Promise<void> {
    return this.db.run(
      qb.deleteFrom('notifications').where('created_at', '<', instant.toISOString()),
    );
  }

  async mutedKinds(userId: string): Promise<NotificationKind[]> {
    const mutes = await this.db.rows(
      qb.selectFrom('notification_mutes').select('kind').where('user_id', '=', userId),
    );
    return mutes.map(({ kind }) => kind);
  }

  setMuted(userId: string, kind: NotificationKind, muted: boolean): Promise<void> {
    return this.db.run(
      muted
        ? qb
            .insertInto('notification_mutes')
            .values({ user_id: userId, kind })
            .onConflict((conflict) => conflict.doNothing())
        : qb
            .deleteFrom('notification_mutes')
            .where('user_id', '=', userId)
            .where('kind', '=', kind),
    );
  }
}
