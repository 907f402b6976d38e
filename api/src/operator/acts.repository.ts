import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { qb, type RowOf } from '../database/sql';

export interface Act {
  name: string;
  reason: string;
  /** The system's name for whoever ran the command. */
  by: string;
}

const ACTS = qb
  .selectFrom('operator_acts as a')
  .leftJoin('users as u', 'u.id', 'a.subject_id')
  .leftJoin('businesses as b', 'b.id', 'a.subject_id')
  .leftJoin('machines as m', 'm.id', 'a.subject_id')
  .select((eb) => [
    'a.created_at as createdAt',
    'a.system_user_name as by',
    'a.command',
    'a.subject_id as subjectId',
    eb.fn.coalesce('u.email', 'u.phone', 'b.name', 'm.name').as('subject'),
    'a.reason',
  ])
  .orderBy('a.seq');

export type ActRow = RowOf<typeof ACTS>;

@Injectable()
export class ActsRepository {
  constructor(private readonly db: Database) {}

  add({ name, reason, by }: Act, subjectId: string | undefined, now: Date): Promise<void> {
    return this.db.run(
      qb.insertInto('operator_acts').values({
        command: name,
        subject_id: subjectId ?? null,
        reason,
        system_user_name: by,
        created_at: now,
      }),
    );
  }

  all(): Promise<ActRow[]> {
    return this.db.rows(ACTS);
  }
}
