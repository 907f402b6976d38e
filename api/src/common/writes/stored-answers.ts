import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@rigyard/core';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { aliased, isTrue, lit, qb, sql, total, type Row } from '../../database/sql';
import { Clock } from '../clock';
import { Jobs } from '../jobs';
import { idOfSecret } from '../secrets';
import { packAnswer, unpackAnswer } from './packed-answer';

export interface OwnKey {
  userId: string;
  key: string;
}

export interface RequestKey extends OwnKey {
  fingerprint: string;
}

export interface StoredAnswer {
  status: number;
  /** Null for 204, and once the answer is no longer kept. */
  answer: string | null;
}

const KEPT_MS = 7 * DAY_MS;
/** A partial index has this figure too. */
const SMALL_BYTES = 4096;
/** What one account's larger answers may take up between them. */
const LARGE_BYTES_IN_ALL = 2 * 1024 * 1024;
const SWEEP_ROWS = 1000;
const POLL_MS = 50;

const NOW = sql<string>`clock_timestamp()`;
// Longer than the card gateway is waited for, and shorter than the app waits.
const FINAL_BY = sql<string>`${NOW} + interval '12 seconds'`;

const eb = aliased<{ k: 'idempotency_keys' }>();
const SIZE = sql<number>`octet_length(${eb.ref('k.encrypted_answer')})`;

const INSERT = compileOnce((row: Params<Omit<Row<'idempotency_keys'>, 'answer' | 'final_by'>>) =>
  qb
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('status'),
);

const isKey = ({ userId, key }: OwnKey) =>
  eb.and([eb('k.user_id', '=', userId), eb('k.key', '=', idOfSecret(key))]);

/** Answers are small and expire. Keys stay, so that no retry is ever too late to be recognised. */
@Injectable()
export class StoredAnswers {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('expire-answers', HOUR_MS, () => this.dropExpired());
  }

  /** False if the key is taken. */
  async add(own: RequestKey, stored: StoredAnswer): Promise<boolean> {
    const key = { user_id: own.userId, key: idOfSecret(own.key), fingerprint: own.fingerprint };
    return this.db.any(INSERT({ ...key, ...(await this.columnsOf(own, stored)) }));
  }

  /** Makes `find` wait, in any process, for `finish` or for the time to run out. */
  async holdOpen(own: OwnKey): Promise<void> {
    await this.db.run(
      qb.updateTable('idempotency_keys as k').set({ final_by: FINAL_BY }).where(isKey(own)),
    );
  }

  async finish(own: OwnKey, amended?: StoredAnswer): Promise<void> {
    const answer = amended && (await this.columnsOf(own, amended));
    await this.db.run(
      qb
        .updateTable('idempotency_keys as k')
        .set({ ...answer, final_by: null })
        .where(isKey(own)),
    );
  }

  async find(own: OwnKey): Promise<(StoredAnswer & { fingerprint: string }) | undefined> {
    const row = await this.db.row(
      qb
        .selectFrom('idempotency_keys as k')
        .select(['fingerprint', 'status', 'answer', 'encrypted_answer as packed'])
        .select(isTrue(eb('k.final_by', '>', NOW)).as('isOpen'))
        .where(isKey(own)),
    );
    if (row?.isOpen) return sleep(POLL_MS).then(() => this.find(own));
    return row?.packed ? { ...row, answer: await unpackAnswer(row.packed, own.key) } : row;
  }

  private async columnsOf(
    { userId, key }: OwnKey,
    { status, answer }: StoredAnswer,
  ): Promise<Pick<Row<'idempotency_keys'>, 'status' | 'encrypted_answer' | 'answer_expires_at'>> {
    const packed = answer && (await packAnswer(answer, key));
    if (!packed || !(await this.hasRoom(userId, packed.length))) {
      return { status, encrypted_answer: null, answer_expires_at: null };
    }
    const expiresAt = new Date(this.clock.now().getTime() + KEPT_MS).toISOString();
    return { status, encrypted_answer: packed, answer_expires_at: expiresAt };
  }

  private async hasRoom(userId: string, bytes: number): Promise<boolean> {
    if (bytes <= SMALL_BYTES) return true;
    const { taken } = await this.db.one(
      qb
        .selectFrom('idempotency_keys as k')
        .select(total(SIZE).as('taken'))
        .where('k.user_id', '=', userId)
        .where(SIZE, '>', lit(SMALL_BYTES)),
    );
    return taken + bytes <= LARGE_BYTES_IN_ALL;
  }

  private async dropExpired(): Promise<void> {
    const expired = qb
      .selectFrom('idempotency_keys')
      .select(['user_id', 'key'])
      .where('answer_expires_at', '<=', this.clock.now().toISOString())
      .limit(SWEEP_ROWS)
      .$asTuple('user_id', 'key');
    const drop = qb
      .updateTable('idempotency_keys as k')
      .set({ answer: null, encrypted_answer: null, answer_expires_at: null })
      .where(eb(eb.refTuple('k.user_id', 'k.key'), 'in', expired))
      .returning('k.status');
    while ((await this.db.rows(drop)).length === SWEEP_ROWS);
  }
}
