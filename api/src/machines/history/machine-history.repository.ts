import { Injectable } from '@nestjs/common';
import type { Machine, MachineChange } from '@rigyard/core';
import { Database } from '../../database/database';
import { allOf, sql } from '../../database/sql';

export type Change = Pick<MachineChange, 'field' | 'from' | 'to'>;

@Injectable()
export class MachineHistoryRepository {
  constructor(private readonly db: Database) {}

  async add(
    { id, currency }: Machine,
    actorUserId: string,
    changes: Change[],
    now: Date,
  ): Promise<void> {
    if (changes.length === 0) return;
    await this.db.rows(sql`
      INSERT INTO machine_changes (machine_id, actor_user_id, field, old_value, new_value, currency, created_at)
      SELECT ${id}, ${actorUserId}, field, "from", "to", ${currency}, ${now}
      FROM jsonb_to_recordset(${JSON.stringify(changes)}) AS change(field text, "from" jsonb, "to" jsonb)`);
  }

  page(
    machineId: string,
    before: number | undefined,
    take: number,
  ): Promise<(MachineChange & { seq: number })[]> {
    return this.db.rows(sql`
      SELECT c.id, c.seq, c.field, c.old_value AS "from", c.new_value AS "to", c.currency,
        u.display_name AS "actorName", c.created_at AS "createdAt"
      FROM machine_changes c JOIN users u ON u.id = c.actor_user_id
      WHERE ${allOf(sql`c.machine_id = ${machineId}`, before !== undefined && sql`c.seq < ${before}`)}
      ORDER BY c.seq DESC LIMIT ${take}`);
  }
}
