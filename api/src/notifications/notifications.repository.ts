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
import {
  allOf,
  cast,
  countAll,
  lit,
  oneOf,
  qb,
  unionAll,
  type Row,
  type Value,
} from '../database/sql';

type Reader = Row<'notifications'>['audience'];

export type NotificationRow = AppNotification & { seq: number; audience: Reader };

export interface MailableReader {
  email: string;
  audience: Reader;
  businessName: string;
}

const ON_TEAM = qb.selectFrom('memberships').where('status', '=', lit('active'));
const IN_OFFICE = ON_TEAM.where('role', 'in', oneOf(rolesThatCan('money.manage')));

// Someone who has left the office must not keep its figures, nor someone off the team its work.
const shownTo = (userId: Value<string>) => {
  const own = (team: typeof ON_TEAM) => team.select('business_id').where('user_id', '=', userId);
  return qb
    .selectFrom('notifications')
    .where('user_id', '=', userId)
    .where((eb) =>
      eb.or([
        eb('audience', '=', lit('customer')),
        eb('business_id', 'in', own(IN_OFFICE)),
        eb('audience', '=', lit('member')).and('business_id', 'in', own(ON_TEAM)),
      ]),
    );
};

interface NewNotice extends Pick<NoticeContent, 'kind' | 'businessId' | 'title' | 'body' | 'link'> {
  /** The business's id, if its office is told. */
  office: string | null;
  member: string | null;
  customer: string | null;
  byUserId: string | null;
  now: Date;
}

const ADD = compileOnce((p: Params<NewNotice>) => {
  const as = (reader: Reader) => lit(reader).as('audience');
  const readers = unionAll(
    IN_OFFICE.select(['user_id as id', as('office')]).where(
      'business_id',
      '=',
      p.office.$notNull(),
    ),
    qb.selectNoFrom([cast(p.member, 'uuid').as('id'), as('member')]),
    qb.selectNoFrom([cast(p.customer, 'uuid').as('id'), as('customer')]),
  );
  const told = qb
    .selectFrom(readers.as('r'))
    .innerJoin('users as u', 'u.id', 'r.id')
    .select(['u.id', 'u.email', 'u.email_verified', 'r.audience'])
    .where('u.deleted_at', 'is', null)
    .where((eb) => {
      const mute = eb
        .selectFrom('notification_mutes')
        .select('kind')
        .whereRef('user_id', '=', 'u.id')
        .where('kind', '=', p.kind);
      return eb(p.byUserId, 'is distinct from', eb.ref('u.id')).and(eb.not(eb.exists(mute)));
    })
    // Someone who is named twice is told once, as the audience that keeps it longest.
    .distinctOn('u.id')
    .orderBy('u.id')
    .orderBy('r.audience');
  const businessName = qb.selectFrom('businesses').select('name').where('id', '=', p.businessId);
  return qb
    .with('told', () => told)
    .with('added', (next) =>
      insertSelect(next.insertInto('notifications'), ({ selectFrom }) =>
        selectFrom('told').select([
          'id as user_id',
          'audience',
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
    .select(['email', 'audience', businessName.as('businessName')])
    .where('email_verified', '=', lit(true))
    .$narrowType<{ email: string; businessName: string }>();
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

  /** One statement, since every payment pays for it. Gives those told whose address is verified. */
  add({ to, byUserId, ...content }: NoticeContent, now: Date): Promise<MailableReader[]> {
    const { member = null, customer = null } = to;
    const office = to.office ? content.businessId : null;
    return this.db.rows(
      ADD({ ...content, office, member, customer, byUserId: byUserId ?? null, now }),
    );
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
          'audience',
          'created_at as createdAt',
          (eb) =>
            eb
              .selectFrom('businesses as b')
              .select('b.name')
              .whereRef('b.id', '=', 'business_id')
              .as('businessName'),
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
