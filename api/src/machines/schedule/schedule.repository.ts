import { Injectable } from '@nestjs/common';
import { toTenths, type Scheduled } from '@rigyard/core';
import type { Touched } from '../../common/turns/undo.repository';
import { insertMany, updateMany } from '../../database/bulk';
import { Database } from '../../database/database';
import {
  aliased,
  anyOf,
  arrayOf,
  calc,
  jsonArrayFrom,
  jsonBuildObject,
  qb,
  type Row,
  type RowOf,
} from '../../database/sql';
import { IS_RENEWED } from '../documents/documents.repository';
import { READINGS } from '../meter/meter.repository';
import { PLAN_TERMS } from '../plans/plans.repository';

export interface MeterAndSchedule {
  id: string;
  machine: Scheduled;
  /** What is planned, as rows that the due list can find by an index. */
  due: Row<'maintenance_plans'>[];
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
      hourMeter: calc`${ref('r.meter_tenths')} / 10.0`,
      planIds: ref('r.plan_ids'),
      settlesReminder: ref('r.settles_reminder'),
      workOrderNumber: ref('r.work_order_number'),
    }).as('record'),
  )
  .whereRef('r.machine_id', '=', 'm.id')
  .orderBy('r.seq');

const PLANS_JOINED = eb
  .selectFrom('plan_machines as j')
  .innerJoin('service_plans as s', 's.id', 'j.plan_id')
  .select(PLAN_TERMS)
  .select(({ ref }) => [
    'j.joined_on as joinedOn',
    calc`${ref('j.joined_tenths')} / 10.0`.as('joinedHours'),
  ])
  .whereRef('j.machine_id', '=', 'm.id')
  .orderBy('s.seq');

const EXPIRING = eb
  .selectFrom('machine_documents as d')
  .select(({ ref }) => [
    'd.id',
    'd.name',
    'd.required',
    ref('d.expires_on').$notNull().as('expiresOn'),
  ])
  .whereRef('d.machine_id', '=', 'm.id')
  .where('d.expires_on', 'is not', null)
  .where(eb.not(IS_RENEWED))
  .orderBy('d.seq');

/** What each machine's meter and schedule follow from. */
export const SCHEDULE_FACTS = qb
  .selectFrom('machines as m')
  .select([
    'm.id',
    'm.business_id as businessId',
    'm.status',
    jsonArrayFrom(READINGS_AS_ENTERED).as('readings'),
    arrayOf(RECORDS_AS_ENTERED).as('records'),
    jsonArrayFrom(PLANS_JOINED).as('joined'),
    jsonArrayFrom(EXPIRING).as('documents'),
  ]);

export type ScheduleFacts = RowOf<typeof SCHEDULE_FACTS>;

export const WRITTEN_BY_A_REFRESH: Touched = {
  machines: [
    'id',
    'meter_tenths',
    'meter_read_on',
    'hours_per_day',
    'schedule',
    'plans',
    'expiries',
    'updated_at',
  ],
  maintenance_plans: 'machine_id',
};

/** The meter and the schedule that a machine's row carries. */
@Injectable()
export class ScheduleRepository {
  constructor(private readonly db: Database) {}

  facts(machineIds: string[]): Promise<ScheduleFacts[]> {
    return this.db.rows(SCHEDULE_FACTS.where('m.id', '=', anyOf(machineIds)));
  }

  async save(derived: MeterAndSchedule[], now: Date): Promise<void> {
    const ids = anyOf(derived.map(({ id }) => id));
    const rows = derived.map(({ id, machine }) => ({
      id,
      meter_tenths: toTenths(machine.hourMeter),
      meter_read_on: machine.meterReadOn,
      hours_per_day: machine.hoursPerDay,
      schedule: machine.schedule,
      plans: machine.plans,
      expiries: machine.expiries,
      updated_at: now.toISOString(),
    }));
    await this.db.run(updateMany('machines', rows));
    await this.db.run(qb.deleteFrom('maintenance_plans').where('machine_id', '=', ids));
    const due = derived.flatMap((each) => each.due);
    if (due.length > 0) await this.db.run(insertMany('maintenance_plans', due));
  }
}
