import { Injectable } from '@nestjs/common';
import { giveWay } from '../common/turns/batches';
import { Database } from '../database/database';
import { anyOf, jsonArrayFrom, qb } from '../database/sql';
import { analyzeAfterCommit } from '../imports/analyze';
import type { MachineRow } from '../machines/machine.mapper';
import { MACHINES } from '../machines/machine.sql';
import type { Identity } from './match-fleet';

const PAGE_ROWS = 1000;

@Injectable()
export class ImportRepository {
  constructor(private readonly db: Database) {}

  /** A page at a time, so that other requests get in between. */
  async identities(businessId: string): Promise<Identity[]> {
    const fleet: (Identity & { seq: number })[] = [];
    for (;;) {
      const page = await this.db.rows(
        qb
          .selectFrom('machines')
          .select(['id', 'seq', 'name', 'make', 'model', 'serial', 'unit_number as unitNumber'])
          .select((eb) =>
            jsonArrayFrom(
              eb
                .selectFrom('machine_changes')
                .select('old_value as name')
                .whereRef('machine_id', '=', 'machines.id')
                .where('field', '=', 'name')
                .$narrowType<{ name: string }>(),
            ).as('renamedFrom'),
          )
          .where('business_id', '=', businessId)
          .where('seq', '>', fleet.at(-1)?.seq ?? 0)
          .orderBy('seq')
          .limit(PAGE_ROWS),
      );
      fleet.push(...page);
      if (page.length < PAGE_ROWS) return fleet;
      await giveWay();
    }
  }

  machines(ids: string[]): Promise<MachineRow[]> {
    return this.db.rows(MACHINES.where('m.id', '=', anyOf(ids)));
  }

  analyzeAfterCommit(): void {
    analyzeAfterCommit(this.db, ['machines', 'meter_readings', 'machine_changes']);
  }
}
