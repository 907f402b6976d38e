import { Injectable } from '@nestjs/common';
import type { Day, Machine, MachineChange } from '@rigyard/core';
import { insertMany } from '../../database/bulk';
import { Database } from '../../database/database';
import { allOf, anyOf, qb } from '../../database/sql';

export type Change = Pick<MachineChange, 'field' | 'from' | 'to'>;

export type MachineToday = Machine & { today: Day };

export interface Changed {
  machine: MachineToday;
  changes: Change[];
}

@Injectable()
export class MachineHistoryRepository {
  constructor(private readonly db: Database) {}

  async add(changed: Changed[], actorUserId: string, now: Date): Promise<void> {
    const rows = changed.flatMap(({ machine, changes }) =>
      changes.map(({ field, from, to }) => ({
        machine_id: machine.id,
        actor_user_id: actorUserId,
        field,
        old_value: from,
        new_value: to,
        currency: machine.currency,
        day: machine.today,
        created_at: now.toISOString(),
      })),
    );
    if (rows.length > 0) await this.db.run(insertMany('machine_changes', rows));
  }

  page(
    machineId: string,
    hidden: Change['field'][],
    before: number | undefined,
    take: number,
  ): Promise<(MachineChange & { seq: number })[]> {
    return this.db.rows(
      qb
        .selectFrom('machine_changes as c')
        .innerJoin('users as u', 'u.id', 'c.actor_user_id')
        .select([
          'c.id',
          'c.seq',
          'c.field',
          'c.old_value as from',
          'c.new_value as to',
          'c.currency',
          'u.display_name as actorName',
          'c.created_at as createdAt',
        ])
        .where('c.machine_id', '=', machineId)
        .where((eb) => eb.not(eb('c.field', '=', anyOf(hidden))))
        .where((eb) => allOf(before !== undefined && eb('c.seq', '<', before)))
        .orderBy('c.seq', 'desc')
        .limit(take),
    );
  }
}
