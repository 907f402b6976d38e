import { Injectable } from '@nestjs/common';
import { toTenths, type Day, type MaintenanceRecord } from '@rigyard/core';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { allOf, dayToDate, sql } from '../database/sql';

const COLUMNS = sql`
  id, machine_id AS "machineId", date, type, description, cost, meter_tenths / 10.0 AS "hourMeter",
  next_due_date AS "nextDueDate", next_due_tenths / 10.0 AS "nextDueHours",
  work_order_id AS "workOrderId", work_order_number AS "workOrderNumber", updated_at AS "updatedAt"`;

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
    return this.db.row(sql`SELECT ${COLUMNS} FROM maintenance_records WHERE id = ${id}`);
  }

  page(
    machineId: string,
    after: [Day, number] | undefined,
    take: number,
  ): Promise<(MaintenanceRecord & { seq: number })[]> {
    return this.db.rows(sql`
      SELECT ${COLUMNS}, seq FROM maintenance_records
      WHERE ${allOf(sql`machine_id = ${machineId}`, after && sql`(date, seq) < (${after[0]}, ${after[1]})`)}
      ORDER BY date DESC, seq DESC LIMIT ${take}`);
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
