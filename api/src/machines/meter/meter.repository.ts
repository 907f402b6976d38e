import { Injectable } from '@nestjs/common';
import { toTenths, type Day, type MeterReading } from '@rigyard/core';
import { insertMany } from '../../database/bulk';
import { Database } from '../../database/database';
import { allOf, anyOf, calc, qb } from '../../database/sql';

export const READINGS = qb
  .selectFrom('meter_readings')
  .select(({ ref }) => [
    'id',
    'machine_id as machineId',
    'read_on as readOn',
    calc`${ref('tenths')} / 10.0`.as('hourMeter'),
    'meter_replaced as meterReplaced',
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

  inOrderEntered(...machineIds: string[]): Promise<MeterReading[]> {
    return this.db.rows(READINGS.where('machine_id', '=', anyOf(machineIds)).orderBy('seq'));
  }

  /** A reading that is saved again keeps its place in the order entered. */
  save(readings: MeterReading[]): Promise<void> {
    const rows = readings.map((reading) => ({
      id: reading.id,
      machine_id: reading.machineId,
      read_on: reading.readOn,
      tenths: toTenths(reading.hourMeter),
      meter_replaced: reading.meterReplaced,
      source: reading.source,
      source_id: reading.sourceId,
    }));
    return this.db.run(
      insertMany('meter_readings', rows).onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          read_on: ref('excluded.read_on'),
          tenths: ref('excluded.tenths'),
          meter_replaced: ref('excluded.meter_replaced'),
        })),
      ),
    );
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.meterReading.deleteMany({ where: { id } });
  }
}
