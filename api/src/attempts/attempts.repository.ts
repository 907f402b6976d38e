import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { sql, type Sql } from '../database/sql';
import { ATTEMPT_LIMITS, type AttemptKey } from './attempt-limits';

const windowOf = ({ limit }: AttemptKey): Sql =>
  sql`make_interval(mins => ${ATTEMPT_LIMITS[limit].minutes})`;

const recent = (key: AttemptKey, now: Date): Sql =>
  sql`ARRAY(SELECT t FROM unnest(a.made_at) t WHERE t > ${now}::timestamptz - ${windowOf(key)})`;

const hasRoom = (key: AttemptKey, now: Date): Sql =>
  sql`cardinality(${recent(key, now)}) < ${ATTEMPT_LIMITS[key.limit].max}`;

@Injectable()
export class AttemptsRepository {
  constructor(private readonly db: Database) {}

  /** False, and nothing is added, once the limit has been reached. */
  async add(key: AttemptKey, now: Date): Promise<boolean> {
    const { limit, subject = '', source = '' } = key;
    const added = await this.db.row(sql`
      INSERT INTO attempts AS a (limit_name, subject, source, made_at, expires_at)
      VALUES (${limit}, ${subject}, ${source}, ARRAY[${now}::timestamptz],
        ${now}::timestamptz + ${windowOf(key)})
      ON CONFLICT (limit_name, subject, source) DO UPDATE
      SET made_at = ${recent(key, now)} || excluded.made_at, expires_at = excluded.expires_at
      WHERE ${hasRoom(key, now)}
      RETURNING limit_name`);
    return added !== undefined;
  }

  /** Waits for attempts that are being added. */
  async hasRoom(key: AttemptKey, now: Date): Promise<boolean> {
    const { limit, subject = '', source = '' } = key;
    const row = await this.db.row<{ room: boolean }>(sql`
      SELECT ${hasRoom(key, now)} AS room FROM attempts a
      WHERE limit_name = ${limit} AND subject = ${subject} AND source = ${source} FOR SHARE`);
    return row?.room ?? true;
  }

  async removeAll(limit: AttemptKey['limit'], subject: string): Promise<void> {
    await this.db.rows(
      sql`DELETE FROM attempts WHERE limit_name = ${limit} AND subject = ${subject}`,
    );
  }

  async removeExpired(now: Date): Promise<void> {
    await this.db.rows(sql`DELETE FROM attempts WHERE expires_at <= ${now}`);
  }
}
