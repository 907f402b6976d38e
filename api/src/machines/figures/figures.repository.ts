import { Injectable } from '@nestjs/common';
import type { Day, Money } from '@rigyard/core';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';

export interface Earnings {
  daysOnHire: number;
  hireBilled: Money;
  maintenanceCost: Money;
}

@Injectable()
export class FiguresRepository {
  constructor(private readonly db: Database) {}

  running(machineId: string): Promise<{ costToDate: Money; tenthsRun: number } | undefined> {
    return this.db.row(sql`
      SELECT
        (SELECT coalesce(sum(cost), 0) FROM maintenance_records WHERE machine_id = m.id) AS "costToDate",
        greatest(0, m.meter_tenths - (SELECT min(tenths) FROM meter_readings WHERE machine_id = m.id
          AND read_on = (SELECT min(read_on) FROM meter_readings WHERE machine_id = m.id))) AS "tenthsRun"
      FROM machines m WHERE m.id = ${machineId}`);
  }

  /**
   * Days on hire are those that the machine was out. A credit that settles the deposit has a
   * `deposit` of its own, and is no part of the hire.
   */
  earnings(machineId: string, from: Day, to: Day): Promise<Earnings> {
    return this.db.one(sql`
      SELECT
        (SELECT count(DISTINCT day) FROM rentals, generate_series(
           greatest(checked_out_on - ${from}::date, 0),
           least(returned_on, ${to}::date) - ${from}::date) AS day
         WHERE machine_id = ${machineId} AND checked_out_on IS NOT NULL) AS "daysOnHire",
        (SELECT coalesce(sum(greatest(0, i.subtotal - (
           SELECT sum(CASE kind WHEN 'sent' THEN deposit ELSE amount - tax END) FROM invoice_entries
           WHERE invoice_id = i.id AND (kind = 'sent' OR kind = 'credit' AND deposit = 0)))), 0)
         FROM rentals r JOIN invoices i ON i.source_id = r.id
         WHERE r.machine_id = ${machineId} AND i.state <> 'void'
           AND i.issued_on BETWEEN ${from} AND ${to}) AS "hireBilled",
        (SELECT coalesce(sum(cost), 0) FROM maintenance_records
         WHERE machine_id = ${machineId} AND date BETWEEN ${from} AND ${to}) AS "maintenanceCost"`);
  }
}
