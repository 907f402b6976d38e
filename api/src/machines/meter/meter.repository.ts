import { Injectable } from '@nestjs/common';
import { toTenths, type DatedHours, type Day, type MeterReading } from '@rigyard/core';
import { Database } from '../../database/database';
import { allOf, calc, dayToDate, lit, qb, unionAll } from '../../database/sql';

const DATED_HOURS = qb
  .selectFrom('meter_readings')
  .select(({ ref }) => ['read_on as readOn', calc`${ref('tenths')} / 10.0`.as('hourMeter')]);

const READINGS = DATED_HOURS.select([
  'id',
  'machine_id as machineId',
  'source',
  'source_id as sourceId',
]);

@Injectable()
export class MeterRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<MeterReading | undefined> {
    return this.db.row(READINGS.where('id', '=', id));
  }

  page(
    machineId: string,
    after: [Day, number] | undefined,
    take: number,
  ): Promise<(MeterReading & { seq: number })[]> {
    return this.db.rows(
      READINGS.select('seq')
        .where('machine_id', '=', machineId)
        .where((eb) => allOf(after && eb(eb.refTuple('read_on', 'seq'), '<', eb.tuple(...after))))
        .orderBy('read_on', 'desc')
        .orderBy('seq', 'desc')
        .limit(take),
    );
  }

  /** The reading that stands on that day, and the one that stands on the next day that has any. */
  around(machineId: string, day: Day): Promise<DatedHours[]> {
    const reading = DATED_HOURS.where('machine_id', '=', machineId).limit(lit(1));
    const both = unionAll(
      reading.where('read_on', '<=', day).orderBy('read_on', 'desc').orderBy('seq', 'desc'),
      reading.where('read_on', '>', day).orderBy('read_on').orderBy('seq', 'desc'),
    );
    return this.db.rows(qb.selectFrom(both.as('around')).selectAll());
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
