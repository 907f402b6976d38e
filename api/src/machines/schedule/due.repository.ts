import { Injectable } from '@nestjs/common';
import {
  addDays,
  DUE_SCALE,
  DUE_SOON_DAYS,
  DUE_SOON_HOURS,
  toTenths,
  type Day,
  type DueCounts,
  type DueFilter,
  type Machine,
  type MaintenanceType,
} from '@rigyard/core';
import { Database } from '../../database/database';
import { allOf, sql, type Sql } from '../../database/sql';

export interface DueRow extends Pick<Machine, 'category' | 'schedule'> {
  machineId: string;
  machineName: string;
  photo: string | null;
  type: MaintenanceType;
  meterTenths: number;
  slack: number;
}

export type DueKey = [slack: number, machineId: string, type: string];

/** A condition on `maintenance_plans`. */
export function isDue(businessId: string, today: Day, filter: DueFilter): Sql {
  const [lastDay, mostTenths] =
    filter === 'overdue'
      ? [addDays(today, -1), -1]
      : [addDays(today, DUE_SOON_DAYS), toTenths(DUE_SOON_HOURS)];
  return sql`business_id = ${businessId} AND (next_due_date <= ${lastDay} OR tenths_left <= ${mostTenths})`;
}

@Injectable()
export class DueRepository {
  constructor(private readonly db: Database) {}

  page(businessId: string, today: Day, after: DueKey | undefined, take: number): Promise<DueRow[]> {
    return this.db.rows(sql`
      SELECT p.machine_id AS "machineId", p.type, p.slack, m.name AS "machineName", m.photos[1] AS photo,
        m.meter_tenths AS "meterTenths", m.category, m.schedule
      FROM (
        SELECT * FROM (
          SELECT machine_id, type, least(
            (next_due_date - ${today}::date) * ${DUE_SCALE.perDay}::bigint,
            tenths_left * ${DUE_SCALE.perTenth}::bigint) AS slack
          FROM maintenance_plans WHERE ${isDue(businessId, today, 'any')}
        ) due
        WHERE ${allOf(after && sql`(slack, machine_id, type) > (${after[0]}, ${after[1]}, ${after[2]})`)}
        ORDER BY slack, machine_id, type LIMIT ${take}
      ) p, LATERAL (SELECT * FROM machines WHERE id = p.machine_id LIMIT 1) m
      ORDER BY p.slack, p.machine_id, p.type`);
  }

  counts(businessId: string, today: Day): Promise<DueCounts> {
    return this.db.one(sql`
      SELECT count(*) FILTER (WHERE overdue) AS overdue, count(*) FILTER (WHERE NOT overdue) AS "dueSoon"
      FROM (
        SELECT (${isDue(businessId, today, 'overdue')}) IS TRUE AS overdue
        FROM maintenance_plans WHERE ${isDue(businessId, today, 'any')}
      ) due`);
  }
}
