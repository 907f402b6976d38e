import { Injectable } from '@nestjs/common';
import { toTenths, type Day, type MeterReading } from '@rigyard/core';
import { Database } from '../../database/database';
import { allOf, calc, dayToDate, qb } from '../../database/sql';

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

  inOrderEntered(machineId: string): Promise<MeterReading[]> {
    return this.db.rows(READINGS.where('machine_id', '=', machineId).orderBy('seq'));
  }

  /** A reading that is saved again keeps its place in the order entered. */
  async save({ readOn, hourMeter, ...rest }: MeterReading): Promise<void> {
    const data = { ...rest, readOn: dayToDate(readOn), tenths: toTenths(hourMeter) };
    await this.db.prisma.meterReading.upsert({
      where: { id: data.id },
      create: data,
      update: data,
      select: { id: true },
    });
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.meterReading.deleteMany({ where: { id } });
  }
}
