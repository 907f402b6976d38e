import { Injectable } from '@nestjs/common';
import { DUE_SOON_HOURS, toTenths, type Day, type Machine } from '@rigyard/core';
import { Database } from '../database/database';
import { sql } from '../database/sql';

export interface PlanRow extends Pick<Machine, 'schedule'> {
  businessId: string;
  timeZone: string;
  machineId: string;
  machineName: string;
  meterTenths: number;
  type: string;
  nextDueDate: Day | null;
  nextDueTenths: number | null;
}

@Injectable()
export class DueNoticesRepository {
  constructor(private readonly db: Database) {}

  /** Plans that are near by their hours, or due by that day, and have not been announced. */
  unannounced(by: Day): Promise<PlanRow[]> {
    return this.db.rows(sql`
      SELECT p.business_id AS "businessId", b.time_zone AS "timeZone", m.id AS "machineId",
        m.name AS "machineName", m.meter_tenths AS "meterTenths", m.schedule, p.type,
        p.next_due_date AS "nextDueDate", m.meter_tenths + p.tenths_left AS "nextDueTenths"
      FROM maintenance_plans p
      JOIN machines m ON m.id = p.machine_id
      JOIN businesses b ON b.id = p.business_id
      WHERE (p.next_due_date <= ${by} OR p.tenths_left <= ${toTenths(DUE_SOON_HOURS)})
        AND NOT EXISTS (
          SELECT FROM maintenance_notices n
          WHERE n.machine_id = p.machine_id AND n.type = p.type
            AND (n.next_due_date, n.next_due_tenths)
              IS NOT DISTINCT FROM (p.next_due_date, m.meter_tenths + p.tenths_left))`);
  }

  /** Leaves out a machine that has been deleted since it was read. */
  async markAnnounced(plans: PlanRow[]): Promise<void> {
    await this.db.rows(sql`
      INSERT INTO maintenance_notices (machine_id, type, next_due_date, next_due_tenths)
      SELECT p.* FROM jsonb_to_recordset(${JSON.stringify(plans)}::jsonb)
        AS p ("machineId" uuid, type text, "nextDueDate" date, "nextDueTenths" integer)
      JOIN machines m ON m.id = p."machineId"
      ON CONFLICT (machine_id, type) DO UPDATE
      SET next_due_date = excluded.next_due_date, next_due_tenths = excluded.next_due_tenths`);
  }
}
