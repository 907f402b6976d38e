import { Injectable } from '@nestjs/common';
import {
  MAX_UNREAD_COUNT,
  rolesThatCan,
  type AppNotification,
  type NotificationKind,
} from '@rigyard/core';
import type { NoticeContent } from '../common/notice';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import { allOf, sql, type Sql } from '../database/sql';

export type NotificationRow = AppNotification & { seq: number };

const IN_OFFICE = sql`status = 'active' AND role = ANY(${rolesThatCan('money.manage')})`;

// Someone who has left the office must not keep its figures.
const shownTo = (userId: string): Sql => sql`
  user_id = ${userId} AND (business_id IS NULL OR business_id IN (
    SELECT business_id FROM memberships WHERE user_id = ${userId} AND ${IN_OFFICE}))`;

@Injectable()
export class NotificationsRepository {
  constructor(private readonly db: Database) {}

  /** One statement, since every payment pays for it. Gives the email addresses of those told. */
  async add(notice: NoticeContent, now: Date): Promise<string[]> {
    const { to, kind, title, body, link, byUserId = null } = notice;
    const businessId = 'businessId' in to ? to.businessId : null;
    const addressed =
      'userId' in to
        ? sql`u.id = ${to.userId}`
        : sql`u.id IN (SELECT user_id FROM memberships WHERE business_id = ${businessId} AND ${IN_OFFICE})`;
    const told = await this.db.rows<{ email: string }>(sql`
      WITH told AS (
        SELECT u.id, u.email FROM users u
        WHERE ${addressed} AND u.deleted_at IS NULL AND u.id IS DISTINCT FROM ${byUserId}
          AND NOT EXISTS (SELECT FROM notification_mutes WHERE user_id = u.id AND kind = ${kind})
      ), added AS (
        INSERT INTO notifications (user_id, business_id, kind, title, body, link, created_at)
        SELECT id, ${businessId}::uuid, ${kind}, ${title}, ${body}, ${link}, ${now}::timestamptz FROM told
      )
      SELECT email FROM told WHERE email IS NOT NULL`);
    return told.map(({ email }) => email);
  }

  page(userId: string, { after, take }: PageWindow<[number]>): Promise<NotificationRow[]> {
    return this.db.rows(sql`
      SELECT id, seq, business_id AS "businessId", kind, title, body, link, read, created_at AS "createdAt"
      FROM notifications WHERE ${allOf(shownTo(userId), after && sql`seq < ${after[0]}`)}
      ORDER BY seq DESC LIMIT ${take}`);
  }

  async countUnread(userId: string): Promise<number> {
    const { count } = await this.db.one<{ count: number }>(sql`
      SELECT count(*) FROM (
        SELECT FROM notifications WHERE ${shownTo(userId)} AND NOT read LIMIT ${MAX_UNREAD_COUNT}
      ) unread`);
    return count;
  }

  async markRead(userId: string, id?: string): Promise<void> {
    await this.db.rows(sql`
      UPDATE notifications SET read = true
      WHERE ${allOf(sql`user_id = ${userId} AND NOT read`, id && sql`id = ${id}`)}`);
  }

  async removeAllOf(userId: string): Promise<void> {
    await this.db.rows(sql`DELETE FROM notifications WHERE user_id = ${userId}`);
  }

  async removeOlderThan(instant: Date): Promise<void> {
    await this.db.rows(sql`DELETE FROM notifications WHERE created_at < ${instant}`);
  }

  async mutedKinds(userId: string): Promise<NotificationKind[]> {
    const mutes = await this.db.rows<{ kind: NotificationKind }>(
      sql`SELECT kind FROM notification_mutes WHERE user_id = ${userId}`,
    );
    return mutes.map(({ kind }) => kind);
  }

  async setMuted(userId: string, kind: NotificationKind, muted: boolean): Promise<void> {
    await this.db.rows(
      muted
        ? sql`INSERT INTO notification_mutes (user_id, kind) VALUES (${userId}, ${kind}) ON CONFLICT DO NOTHING`
        : sql`DELETE FROM notification_mutes WHERE user_id = ${userId} AND kind = ${kind}`,
    );
  }
}
