import { Injectable } from '@nestjs/common';
import type { Day } from '@rigyard/core';
import { insertSelect, recordsOf } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { aliased, anyOf, calc, json, qb, sql, type RowOf } from '../database/sql';
import { SCHEDULE_COLUMNS } from '../machines/machine.sql';
import { dueLimits, isDue, type DueLimits } from '../machines/schedule/due.repository';

const eb = aliased<{ p: 'maintenance_plans'; m: 'machines' }>();

const NEXT_DUE_TENTHS = calc`${eb.ref('m.meter_tenths')} + ${eb.ref('p.tenths_left')}`;

const ANNOUNCEMENT = eb
  .selectFrom('maintenance_notices as n')
  .select('n.topic')
  .whereRef('n.machine_id', '=', 'p.machine_id')
  .whereRef('n.topic', '=', 'p.topic')
  .whereRef('n.next_due_date', 'is not distinct from', 'p.next_due_date')
  .where('n.next_due_tenths', 'is not distinct from', NEXT_DUE_TENTHS);

const MACHINES_DUE = compileOnce((limits: Params<DueLimits>) =>
  qb
    .selectFrom('maintenance_plans as p')
    .select(({ ref }) => [
      'p.business_id as businessId',
      sql<string[]>`json_agg(DISTINCT ${ref('p.machine_id')})`.as('machineIds'),
    ])
    .where(isDue(limits))
    .groupBy('p.business_id'),
);

const UNANNOUNCED = compileOnce((p: Params<DueLimits & { machineIds: string[] }>) =>
  qb
    .selectFrom('maintenance_plans as p')
    .innerJoin('machines as m', 'm.id', 'p.machine_id')
    .innerJoin('businesses as b', 'b.id', 'p.business_id')
    .select([
      'b.time_zone as timeZone',
      'm.id as machineId',
      'm.name',
      'm.unit_number as unitNumber',
      ...SCHEDULE_COLUMNS,
      'p.topic',
      'p.next_due_date as nextDueDate',
      NEXT_DUE_TENTHS.as('nextDueTenths'),
    ])
    .where('p.machine_id', '=', anyOf(p.machineIds))
    .where(isDue(p))
    .where(eb.not(eb.exists(ANNOUNCEMENT))),
);

export type PlanRow = RowOf<typeof UNANNOUNCED>;

@Injectable()
export class DueNoticesRepository {
  constructor(private readonly db: Database) {}

  /** Those with something overdue or due soon on that day. */
  machinesDue(day: Day): Promise<RowOf<typeof MACHINES_DUE>[]> {
    return this.db.rows(MACHINES_DUE(dueLimits(day, 'any')));
  }

  /** What of that has not been announced. */
  unannounced(machineIds: string[], day: Day): Promise<PlanRow[]> {
    return this.db.rows(UNANNOUNCED({ machineIds, ...dueLimits(day, 'any') }));
  }

  /** Leaves out a machine that has been deleted since it was read. */
  markAnnounced(plans: PlanRow[]): Promise<void> {
    const notices = plans.map((plan) => ({
      machine_id: plan.machineId,
      topic: plan.topic,
      next_due_date: plan.nextDueDate,
      next_due_tenths: plan.nextDueTenths,
    }));
    const insert = qb.insertInto('maintenance_notices').onConflict((conflict) =>
      conflict.columns(['machine_id', 'topic']).doUpdateSet(({ ref }) => ({
        next_due_date: ref('excluded.next_due_date'),
        next_due_tenths: ref('excluded.next_due_tenths'),
      })),
    );
    return this.db.run(
      insertSelect(insert, ({ selectFrom }) =>
        selectFrom(recordsOf('maintenance_notices', json(notices)).as('n'))
          .innerJoin('machines as m', 'm.id', 'n.machine_id')
          .select(['n.machine_id', 'n.topic', 'n.next_due_date', 'n.next_due_tenths']),
      ),
    );
  }
}
