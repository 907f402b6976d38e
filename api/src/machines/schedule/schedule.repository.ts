import { Injectable } from '@nestjs/common';
import type { Day, MachineStatus, MaintenanceType, ScheduleEntry } from '@rigyard/core';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';

export interface ScheduleFacts {
  status: MachineStatus;
  tenths: number | null;
  readOn: Day | null;
  /** In the order entered. */
  records: (ScheduleEntry & { workOrderNumber: string | null })[];
}

export interface MeterAndSchedule {
  tenths: number;
  readOn: Day | null;
  schedule: ScheduleEntry[];
  plans: { type: MaintenanceType; nextDueDate: Day | null; tenthsLeft: number | null }[];
}

/** The meter and the schedule that a machine's row carries. */
@Injectable()
export class ScheduleRepository {
  constructor(private readonly db: Database) {}

  facts(machineId: string): Promise<ScheduleFacts> {
    return this.db.one(sql`
      SELECT m.status, latest.tenths, latest.read_on AS "readOn", ARRAY(
        SELECT json_build_object('type', type, 'date', date, 'nextDueDate', next_due_date,
          'nextDueHours', next_due_tenths / 10.0, 'workOrderNumber', work_order_number)
        FROM maintenance_records WHERE machine_id = m.id ORDER BY seq) AS records
      FROM machines m LEFT JOIN LATERAL (
        SELECT tenths, read_on FROM meter_readings WHERE machine_id = m.id
        ORDER BY read_on DESC, seq DESC LIMIT 1) latest ON true
      WHERE m.id = ${machineId}`);
  }

  async save(
    machineId: string,
    { tenths, readOn, schedule, plans }: MeterAndSchedule,
    now: Date,
  ): Promise<void> {
    await this.db.rows(sql`
      WITH machine AS (
        UPDATE machines SET meter_tenths = ${tenths}, meter_read_on = ${readOn},
          schedule = ${JSON.stringify(schedule)}, updated_at = ${now}
        WHERE id = ${machineId} RETURNING id, business_id
      ), dropped AS (
        DELETE FROM maintenance_plans
        WHERE machine_id = ${machineId} AND type <> ALL(${plans.map(({ type }) => type)})
      )
      INSERT INTO maintenance_plans (machine_id, business_id, type, next_due_date, tenths_left)
      SELECT machine.*, plan.* FROM machine,
        json_to_recordset(${JSON.stringify(plans)}) AS plan(type text, "nextDueDate" date, "tenthsLeft" integer)
      ON CONFLICT (machine_id, type)
      DO UPDATE SET next_due_date = excluded.next_due_date, tenths_left = excluded.tenths_left`);
  }
}
