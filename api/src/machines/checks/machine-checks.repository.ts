import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { allOf, jsonArrayFrom, type RowOf } from '../../database/sql';
import { STATUS_FACTS } from '../machine.sql';
import { SCHEDULE_FACTS } from '../schedule/schedule.repository';

const STORED_AND_SOURCES = SCHEDULE_FACTS.select((eb) => [
  'm.id',
  'm.business_id as businessId',
  'm.name',
  'm.status_reason as statusReason',
  'm.meter_tenths as meterTenths',
  'm.meter_read_on as meterReadOn',
  'm.schedule',
  ...STATUS_FACTS,
  jsonArrayFrom(
    eb
      .selectFrom('maintenance_plans as p')
      .select(['p.type', 'p.next_due_date as nextDueDate', 'p.tenths_left as tenthsLeft'])
      .whereRef('p.machine_id', '=', 'm.id'),
  ).as('plans'),
]);

export type CheckedMachine = RowOf<typeof STORED_AND_SOURCES>;

const BATCH = 200;

@Injectable()
export class MachineChecksRepository {
  constructor(private readonly db: Database) {}

  /** Every machine of every business: what its row says, beside what that follows from. */
  async *all(): AsyncGenerator<CheckedMachine> {
    let after: string | undefined;
    do {
      const batch = await this.db.rows(
        STORED_AND_SOURCES.where((eb) => allOf(after && eb('m.id', '>', after)))
          .orderBy('m.id')
          .limit(BATCH),
      );
      yield* batch;
      after = batch.at(-1)?.id;
    } while (after);
  }
}
