import { Injectable } from '@nestjs/common';
import type { Day, MaintenanceType, ScheduleEntry } from '@rigyard/core';
import { insertSelect, recordsOf } from '../../database/bulk';
import { Database } from '../../database/database';
import {
  aliased,
  arrayOf,
  calc,
  json,
  jsonArrayFrom,
  jsonBuildObject,
  qb,
  type RowOf,
} from '../../database/sql';
import { READINGS } from '../meter/meter.repository';

export interface MeterAndSchedule {
  tenths: number;
  readOn: Day | null;
  schedule: ScheduleEntry[];
  plans: { type: MaintenanceType; nextDueDate: Day | null; tenthsLeft: number | null }[];
}

const eb = aliased<{ m: 'machines' }>();

const READINGS_AS_ENTERED = READINGS.where('machine_id', '=', eb.ref('m.id')).orderBy('seq');

const RECORDS_AS_ENTERED = eb
  .selectFrom('maintenance_records as r')
  .select(({ ref }) =>
    jsonBuildObject({
      id: ref('r.id'),
      type: ref('r.type'),
      date: ref('r.date'),
      nextDueDate: ref('r.next_due_date'),
      nextDueHours: calc`${ref('r.next_due_tenths')} / 10.0`,
      workOrderNumber: ref('r.work_order_number'),
    }).as('record'),
  )
  .whereRef('r.machine_id', '=', 'm.id')
  .orderBy('r.seq');

/** What each machine's meter and schedule follow from. */
export const SCHEDULE_FACTS = qb
  .selectFrom('machines as m')
  .select([
    'm.status',
    jsonArrayFrom(READINGS_AS_ENTERED).as('readings'),
    arrayOf(RECORDS_AS_ENTERED).as('records'),
  ]);

export type ScheduleFacts = RowOf<typeof SCHEDULE_FACTS>;

/** The meter and the schedule that a machine's row carries. */
@Injectable()
export class ScheduleRepository {
  constructor(private readonly db: Database) {}

  facts(machineId: string): Promise<ScheduleFacts> {
    return this.db.one(SCHEDULE_FACTS.where('m.id', '=', machineId));
  }

  save(
    machineId: string,
    { tenths, readOn, schedule, plans }: MeterAndSchedule,
    now: Date,
  ): Promise<void> {
    const planned = recordsOf(
      'maintenance_plans',
      json(
        plans.map((plan) => ({
          type: plan.type,
          next_due_date: plan.nextDueDate,
          tenths_left: plan.tenthsLeft,
        })),
      ),
    ).as('planned');
    const machine = qb
      .updateTable('machines')
      .set({
        meter_tenths: tenths,
        meter_read_on: readOn,
        schedule: json(schedule),
        updated_at: now,
      })
      .where('id', '=', machineId)
      .returning(['id as machine_id', 'business_id']);
    const dropped = qb
      .deleteFrom('maintenance_plans')
      .where('machine_id', '=', machineId)
      .where('type', 'not in', qb.selectFrom(planned).select('planned.type'));
    const insert = qb
      .with('machine', () => machine)
      .with('dropped', () => dropped)
      .insertInto('maintenance_plans')
      .onConflict((conflict) =>
        conflict.columns(['machine_id', 'type']).doUpdateSet(({ ref }) => ({
          next_due_date: ref('excluded.next_due_date'),
          tenths_left: ref('excluded.tenths_left'),
        })),
      );
    return this.db.run(
      insertSelect(insert, ({ selectFrom }) =>
        selectFrom(['machine', planned]).select([
          'machine.machine_id',
          'machine.business_id',
          'type',
          'next_due_date',
          'tenths_left',
        ]),
      ),
    );
  }
}
