import { Injectable } from '@nestjs/common';
import { toTenths, type Day, type MaintenanceRecord } from '@rigyard/core';
import { Database } from '../database/database';
import { allOf, calc, dayToDate, qb } from '../database/sql';
import type { Prisma } from '../database/generated/client';

const RECORDS = qb
  .selectFrom('maintenance_records')
  .select(({ ref }) => [
    'id',
    'machine_id as machineId',
    'date',
    'type',
    'description',
    'cost',
    calc`${ref('meter_tenths')} / 10.0`.as('hourMeter'),
    'next_due_date as nextDueDate',
    calc`${ref('next_due_tenths')} / 10.0`.as('nextDueHours'),
    'plan_ids as planIds',
    'settles_reminder as settlesReminder',
    'photos',
    'work_order_id as workOrderId',
    'work_order_number as workOrderNumber',
    'updated_at as updatedAt',
  ]);

const tenthsOrNull = (hours: number | null): number | null =>
  hours === null ? null : toTenths(hours);

const toData = ({
  date,
  hourMeter,
  nextDueDate,
  nextDueHours,
  ...sameInBoth
}: MaintenanceRecord): Omit<Prisma.MaintenanceRecordCreateManyInput, 'businessId'> => ({
  ...sameInBoth,
  date: dayToDate(date),
  meterTenths: tenthsOrNull(hourMeter),
  nextDueDate: nextDueDate && dayToDate(nextDueDate),
  nextDueTenths: tenthsOrNull(nextDueHours),
});

@Injectable()
export class MaintenanceRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<MaintenanceRecord | undefined> {
    return this.db.row(RECORDS.where('id', '=', id));
  }

  page(
    machineId: string,
    after: [Day, number] | undefined,
    take: number,
  ): Promise<(MaintenanceRecord & { seq: number })[]> {
    return this.db.rows(
      RECORDS.select('seq')
        .where('machine_id', '=', machineId)
        .where((eb) => allOf(after && eb(eb.refTuple('date', 'seq'), '<', eb.tuple(...after))))
        .orderBy('date', 'desc')
        .orderBy('seq', 'desc')
        .limit(take),
    );
  }

  async insert(businessId: string, record: MaintenanceRecord): Promise<void> {
    await this.db.prisma.maintenanceRecord.createMany({ data: { businessId, ...toData(record) } });
  }

  async save(record: MaintenanceRecord): Promise<void> {
    await this.db.prisma.maintenanceRecord.updateMany({
      where: { id: record.id },
      data: toData(record),
    });
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.maintenanceRecord.deleteMany({ where: { id } });
  }
}
