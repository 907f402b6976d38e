import { Injectable } from '@nestjs/common';
import { toTenths, type DatedHours, type Day, type MeterReading } from '@rigyard/core';
import { Database } from '../../database/database';
import { allOf, dayToDate, sql } from '../../database/sql';

const DATED_HOURS = sql`read_on AS "readOn", tenths / 10.0 AS "hourMeter"`;
const COLUMNS = sql`id, machine_id AS "machineId", ${DATED_HOURS}, source, source_id AS "sourceId"`;

@Injectable()
export class MeterRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<MeterReading | undefined> {
    return this.db.row(sql`SELECT ${COLUMNS} FROM meter_readings WHERE id = ${id}`);
  }

  page(
    machineId: string,
    after: [Day, number] | undefined,
    take: number,
  ): Promise<(MeterReading & { seq: number })[]> {
    return this.db.rows(sql`
      SELECT ${COLUMNS}, seq FROM meter_readings
      WHERE ${allOf(sql`machine_id = ${machineId}`, after && sql`(read_on, seq) < (${after[0]}, ${after[1]})`)}
      ORDER BY read_on DESC, seq DESC LIMIT ${take}`);
  }

  /** The reading that stands on that day, and the one that stands on the next day that has any. */
  around(machineId: string, day: Day): Promise<DatedHours[]> {
    const readings = sql`SELECT ${DATED_HOURS} FROM meter_readings WHERE machine_id = ${machineId}`;
    return this.db.rows(sql`
      (${readings} AND read_on <= ${day} ORDER BY read_on DESC, seq DESC LIMIT 1)
      UNION ALL
      (${readings} AND read_on > ${day} ORDER BY read_on, seq DESC LIMIT 1)`);
  }

  async insert({
    machineId,
    readOn,
    hourMeter,
    source,
    sourceId,
  }: Omit<MeterReading, 'id'>): Promise<void> {
    await this.db.prisma.meterReading.createMany({
      data: { machineId, readOn: dayToDate(readOn), tenths: toTenths(hourMeter), source, sourceId },
    });
  }

  async delete(where: { id: string } | { source: 'maintenance'; sourceId: string }): Promise<void> {
    await this.db.prisma.meterReading.deleteMany({ where });
  }
}
