import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { allOf, jsonArrayFrom, type RowOf } from '../../database/sql';
import { SCHEDULE_COLUMNS, STATUS_FACTS } from '../machine.sql';
import { SCHEDULE_FACTS } from '../schedule/schedule.repository';

const STORED_AND_SOURCES = SCHEDULE_FACTS.select((eb) => [
  'm.name',
  'm.status_reason as statusReason',
  ...SCHEDULE_COLUMNS,
  ...STATUS_FACTS,
  jsonArrayFrom(
    eb.selectFrom('maintenance_plans as p').selectAll('p').whereRef('p.machine_id', '=', 'm.id'),
  ).as('due'),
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
