import { Injectable } from '@nestjs/common';
import { toTenths, type DerivedStatus, type Machine, type StatusFacts } from '@rigyard/core';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { toFormColumns, type MachineRow } from './machine.mapper';

export const MACHINE_COLUMNS = sql`
  m.id, m.seq, m.business_id AS "businessId", m.name, m.category, m.make, m.model, m.year, m.serial,
  m.meter_tenths AS "meterTenths", m.meter_read_on AS "meterReadOn", m.photos,
  m.location_text AS "locationText", m.latitude, m.longitude, m.daily_rate AS "dailyRate", m.deposit,
  m.listed, m.status, m.status_reason AS "statusReason", m.schedule, m.updated_at AS "updatedAt",
  t.count AS "ratingCount", t.star_sum AS "starSum"`;

export const WITH_TALLY = sql`LEFT JOIN rating_tallies t ON t.subject_id = m.id`;

const FORM_COLUMNS = sql`
  name, category, make, model, year, serial, location_text, latitude, longitude, daily_rate, deposit,
  listed, search_text, sort_name, serial_key, updated_at`;

@Injectable()
export class MachinesRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<MachineRow | undefined> {
    return this.db.row(
      sql`SELECT ${MACHINE_COLUMNS} FROM machines m ${WITH_TALLY} WHERE m.id = ${id}`,
    );
  }

  lock(id: string): Promise<(MachineRow & { currency: string; timeZone: string }) | undefined> {
    return this.db.row(sql`
      SELECT ${MACHINE_COLUMNS}, b.currency, b.time_zone AS "timeZone"
      FROM machines m JOIN businesses b ON b.id = m.business_id ${WITH_TALLY}
      WHERE m.id = ${id} FOR NO KEY UPDATE OF m`);
  }

  /** Each with its first reading and the first line of its history, in one statement. */
  async insert(
    machines: Machine[],
    actorUserId: string,
    how: 'created' | 'imported',
  ): Promise<void> {
    // Not a spread, which is several times slower, while an import holds the connection.
    const rows = machines.map((machine) =>
      Object.assign(toFormColumns(machine), {
        id: machine.id,
        business_id: machine.businessId,
        status: machine.status,
        meter_tenths: toTenths(machine.hourMeter),
        meter_read_on: machine.meterReadOn,
      }),
    );
    const columns = sql`${FORM_COLUMNS}, id, business_id, status, meter_tenths, meter_read_on`;
    await this.db.rows(sql`
      WITH added AS (
        INSERT INTO machines (${columns}, created_at)
        SELECT ${columns}, updated_at FROM json_populate_recordset(NULL::machines, ${JSON.stringify(rows)})
        RETURNING id, meter_tenths, meter_read_on, created_at
      ), readings AS (
        INSERT INTO meter_readings (machine_id, read_on, tenths, source)
        SELECT id, meter_read_on, meter_tenths, 'machine' FROM added WHERE meter_read_on IS NOT NULL
      )
      INSERT INTO machine_changes (machine_id, actor_user_id, field, currency, created_at)
      SELECT id, ${actorUserId}, ${how}, ${machines[0]?.currency}, created_at FROM added`);
  }

  async saveForm(machine: Machine): Promise<void> {
    await this.db.rows(sql`
      UPDATE machines SET (${FORM_COLUMNS}) = (
        SELECT ${FORM_COLUMNS} FROM json_populate_record(NULL::machines, ${JSON.stringify(toFormColumns(machine))})
      ) WHERE id = ${machine.id}`);
  }

  async saveStatus(id: string, { status, statusReason }: DerivedStatus, now: Date): Promise<void> {
    await this.db.rows(sql`
      UPDATE machines
      SET status = ${status}, status_reason = ${statusReason && JSON.stringify(statusReason)}, updated_at = ${now}
      WHERE id = ${id}`);
  }

  async savePhotos(id: string, photos: string[], now: Date): Promise<void> {
    await this.db.rows(
      sql`UPDATE machines SET photos = ${photos}, updated_at = ${now} WHERE id = ${id}`,
    );
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.machine.delete({ where: { id }, select: { id: true } });
  }

  holders(id: string): Promise<Omit<StatusFacts, 'archived'>> {
    return this.db.one(sql`
      SELECT
        (SELECT json_build_object('id', id, 'until', end_date) FROM rentals
         WHERE machine_id = ${id} AND state = 'active') AS "activeRental",
        (SELECT json_build_object('id', id, 'number', number) FROM work_orders
         WHERE machine_id = ${id} AND state = 'in_progress' ORDER BY seq LIMIT 1) AS "orderInProgress"`);
  }

  /** A void invoice counts too, since invoices are kept for good. */
  invoiceReferringTo(id: string): Promise<{ number: string } | undefined> {
    return this.db.row(sql`
      SELECT number FROM invoices WHERE source_id = ANY(ARRAY(
        SELECT id FROM rentals WHERE machine_id = ${id}
        UNION ALL SELECT id FROM work_orders WHERE machine_id = ${id}
      )) LIMIT 1`);
  }
}
