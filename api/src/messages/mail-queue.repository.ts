import { Injectable } from '@nestjs/common';
import type { Instant, MailStatus } from '@rigyard/core';
import { UNFINISHED_IDS } from '../common/turns/unfinished.sql';
import { insertMany } from '../database/bulk';
import { Database } from '../database/database';
import { anyOf, arrayOf, countAll, lit, qb, sql, val } from '../database/sql';
import { CODE_RANK, type MailKind } from './mail';

export type Lane = 'codes' | 'others';

export interface NewMail {
  id: string;
  kind: MailKind;
  recipient: string;
  businessId: string | null;
  byUserId: string | null;
  about: string[];
  status: MailStatus;
  problem: string | null;
  content: string | null;
  rank: number;
  expiresAt: Instant;
  createdAt: Instant;
}

export interface ClaimedMail {
  id: string;
  recipient: string;
  content: string;
  tries: number;
}

const QUEUED = qb.selectFrom('mails').where('status', '=', lit('queued'));

const failing = (problem: string) =>
  qb
    .updateTable('mails')
    .set({ status: 'failed', problem, content: null })
    .where('status', '=', lit('queued'));

@Injectable()
export class MailQueueRepository {
  constructor(private readonly db: Database) {}

  add(mails: NewMail[]): Promise<void> {
    const rows = mails.map(({ businessId, byUserId, expiresAt, createdAt, ...same }) => ({
      ...same,
      business_id: businessId,
      by_user_id: byUserId,
      next_try_at: createdAt,
      expires_at: expiresAt,
      created_at: createdAt,
    }));
    return this.db.run(insertMany('mails', rows));
  }

  /** Takes mail that is due. No other process takes it before `until`. */
  claim(lane: Lane, most: number, now: Date, until: Date): Promise<ClaimedMail[]> {
    const due = QUEUED.select('id')
      .where('rank', lane === 'codes' ? '=' : '>', lit(CODE_RANK))
      .where('next_try_at', '<=', now.toISOString())
      .where('expires_at', '>', now.toISOString())
      .where('id', 'not in', UNFINISHED_IDS)
      .orderBy('rank')
      .orderBy('seq')
      .limit(lit(most))
      .forUpdate()
      .skipLocked();
    return this.db.rows(
      qb
        .updateTable('mails')
        .set((eb) => ({ tries: eb('tries', '+', 1), next_try_at: until }))
        .where((eb) => eb('id', '=', eb.fn.any(arrayOf(due))))
        .returning(['id', 'recipient', 'content', 'tries'])
        .$narrowType<{ content: string }>(),
    );
  }

  finish(id: string, status: 'sent' | 'failed', problem: string | null): Promise<void> {
    return this.db.run(
      qb.updateTable('mails').set({ status, problem, content: null }).where('id', '=', id),
    );
  }

  putOff(id: string, until: Date, problem: string): Promise<void> {
    return this.db.run(
      qb
        .updateTable('mails')
        .set({ next_try_at: until, problem })
        .where('id', '=', id)
        .where('status', '=', lit('queued')),
    );
  }

  failExpired(now: Date, problem: string): Promise<void> {
    return this.db.run(failing(problem).where('expires_at', '<=', now.toISOString()));
  }

  failAbout(recordIds: string[], problem: string): Promise<void> {
    return this.db.run(
      failing(problem)
        .where('about', '&&', val(recordIds))
        .where(({ eb, ref }) => eb(sql<string>`${ref('about')}[1]`, '=', anyOf(recordIds))),
    );
  }

  addAbout(recordId: string, otherId: string): Promise<void> {
    return this.db.run(
      qb
        .updateTable('mails')
        .set(({ fn }) => ({ about: fn<string[]>('array_append', ['about', val(otherId)]) }))
        .where('about', '&&', val<string[]>([recordId])),
    );
  }

  removeWaiting(kind: MailKind, recipient: string): Promise<void> {
    return this.db.run(
      qb.deleteFrom('mails').where((eb) => eb.and({ kind, recipient, status: 'queued' })),
    );
  }

  /** Leaves what is still queued. */
  removeOld(kinds: MailKind[], before: Date): Promise<void> {
    return this.db.run(
      qb
        .deleteFrom('mails')
        .where('kind', '=', anyOf(kinds))
        .where('created_at', '<', before.toISOString())
        .where('status', '<>', 'queued'),
    );
  }

  async countQueued(): Promise<number> {
    return (await this.db.one(QUEUED.select(countAll().as('count')))).count;
  }
}
