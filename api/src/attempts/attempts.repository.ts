import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { aliased, isTrue, qb, sql, type Condition, type Expression } from '../database/sql';
import { ATTEMPT_LIMITS, type AttemptKey } from './attempt-limits';

const madeAt = aliased<{ attempts: 'attempts' }>().ref('attempts.made_at');

const windowOf = ({ limit }: AttemptKey): Expression<unknown> =>
  sql`make_interval(mins => ${ATTEMPT_LIMITS[limit].minutes})`;

const recent = (key: AttemptKey, now: Date): Expression<Date[]> =>
  sql`ARRAY(SELECT t FROM unnest(${madeAt}) t WHERE t > ${now}::timestamptz - ${windowOf(key)})`;

const hasRoom = (key: AttemptKey, now: Date): Condition =>
  sql`cardinality(${recent(key, now)}) < ${ATTEMPT_LIMITS[key.limit].max}`;

@Injectable()
export class AttemptsRepository {
  constructor(private readonly db: Database) {}

  /** False, and nothing is added, once the limit has been reached. */
  async add(key: AttemptKey, now: Date): Promise<boolean> {
    const { limit, subject = '', source = '' } = key;
    return this.db.any(
      qb
        .insertInto('attempts')
        .values({
          limit_name: limit,
          subject,
          source,
          made_at: [now],
          expires_at: sql`${now}::timestamptz + ${windowOf(key)}`,
        })
        .onConflict((conflict) =>
          conflict
            .columns(['limit_name', 'subject', 'source'])
            .doUpdateSet(({ ref }) => ({
              made_at: sql`${recent(key, now)} || ${ref('excluded.made_at')}`,
              expires_at: ref('excluded.expires_at'),
            }))
            .where(hasRoom(key, now)),
        )
        .returning('limit_name'),
    );
  }

  /** Waits for attempts that are being added. */
  async hasRoom(key: AttemptKey, now: Date): Promise<boolean> {
    const { limit, subject = '', source = '' } = key;
    const row = await this.db.row(
      qb
        .selectFrom('attempts')
        .select(isTrue(hasRoom(key, now)).as('room'))
        .where((eb) => eb.and({ limit_name: limit, subject, source }))
        .forShare(),
    );
    return row?.room ?? true;
  }

  removeLast({ limit, subject = '', source = '' }: AttemptKey): Promise<void> {
    return this.db.run(
      qb
        .updateTable('attempts')
        .set({ made_at: sql`(${madeAt})[:cardinality(${madeAt}) - 1]` })
        .where((eb) => eb.and({ limit_name: limit, subject, source })),
    );
  }

  removeAll(limit: AttemptKey['limit'], subject: string): Promise<void> {
    return this.db.run(
      qb.deleteFrom('attempts').where('limit_name', '=', limit).where('subject', '=', subject),
    );
  }

  removeExpired(now: Date): Promise<void> {
    return this.db.run(qb.deleteFrom('attempts').where('expires_at', '<=', now.toISOString()));
  }
}
