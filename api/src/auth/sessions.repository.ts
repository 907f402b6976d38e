import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { User } from '../database/generated/client';
import { allOf, sql } from '../database/sql';

@Injectable()
export class SessionsRepository {
  constructor(private readonly db: Database) {}

  /** False if the account was deleted, or its password changed, since `user` was read. */
  async add(id: string, user: User, now: Date): Promise<boolean> {
    const added = await this.db.row(sql`
      INSERT INTO sessions (id, user_id, created_at, seen_at)
      SELECT ${id}::uuid, id, ${now}::timestamptz, ${now}::timestamptz FROM users
      WHERE id = ${user.id} AND password_hash IS NOT DISTINCT FROM ${user.passwordHash}
        AND deleted_at IS NULL
      FOR SHARE
      RETURNING id`);
    return added !== undefined;
  }

  async hasStartedSince(id: string, instant: Date): Promise<boolean> {
    return (await this.db.prisma.session.count({ where: { id, createdAt: { gt: instant } } })) > 0;
  }

  async remove(id: string): Promise<void> {
    await this.db.prisma.session.deleteMany({ where: { id } });
  }

  async removeAllOf(userId: string, exceptId?: string): Promise<void> {
    await this.db.rows(sql`
      DELETE FROM sessions
      WHERE ${allOf(sql`user_id = ${userId}`, exceptId && sql`id <> ${exceptId}`)}`);
  }

  async removeUnseenSince(instant: Date): Promise<void> {
    await this.db.prisma.session.deleteMany({ where: { seenAt: { lt: instant } } });
  }
}
