import { Injectable } from '@nestjs/common';
import { DUE_SOON_HOURS, toTenths, type Day } from '@rigyard/core';
import { insertSelect, recordsOf } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { aliased, calc, json, qb, type RowOf } from '../database/sql';
import { isDue, type DueLimits } from '../machines/schedule/due.repository';

const eb = aliased<{ p: 'maintenance_plans'; m: 'machines' }>();

const NEXT_DUE_TENTHS = calc`${eb.ref('m.meter_tenths')} + ${eb.ref('p.tenths_left')}`;

const ANNOUNCEMENT = eb
  .selectFrom('maintenance_notices as n')
  .select('n.type')
  .whereRef('n.machine_id', '=', 'p.machine_id')
  .whereRef('n.type', '=', 'p.type')
  .whereRef('n.next_due_date', 'is not distinct from', 'p.next_due_date')
  .where('n.next_due_tenths', 'is not distinct from', NEXT_DUE_TENTHS);

const UNANNOUNCED = compileOnce((limits: Params<DueLimits>) =>
  qb
    .selectFrom('maintenance_plans as p')
    .innerJoin('machines as m', 'm.id', 'p.machine_id')
    .innerJoin('businesses as b', 'b.id', 'p.business_id')
    .select([
      'p.business_id as businessId',
      'b.time_zone as timeZone',
      'm.id as machineId',
      'm.name as machineName',
      'm.meter_tenths as meterTenths',
      'm.schedule',
      'p.type',
      'p.next_due_date as nextDueDate',
      NEXT_DUE_TENTHS.as('nextDueTenths'),
    ])
    .where(isDue(limits))
    .where(eb.not(eb.exists(ANNOUNCEMENT))),
);

export type PlanRow = RowOf<typeof UNANNOUNCED>;

@Injectable()
export class DueNoticesRepository {
  constructor(private readonly db: Database) {}

  /** Plans that are near by their hours, or due by that day, and have not been announced. */
  unannounced(by: Day): Promise<PlanRow[]> {
    return this.db.rows(UNANNOUNCED({ lastDay: by, mostTenths: toTenths(DUE_SOON_HOURS) }));
  }

  /** Leaves out a machine that has been deleted since it was read. */
  markAnnounced(plans: PlanRow[]): Promise<void> {
    const notices = plans.map((plan) => ({
      machine_id: plan.machineId,
      type: plan.type,
      next_due_date: plan.nextDueDate,
      next_due_tenths: plan.nextDueTenths,
    }));
    const insert = qb.insertInto('maintenance_notices').onConflict((conflict) =>
      conflict.columns(['machine_id', 'type']).doUpdateSet(({ ref }) => ({
        next_due_date: ref('excluded.next_due_date'),
        next_due_tenths: ref('excluded.next_due_tenths'),
      })),
    );
    return this.db.run(
      insertSelect(insert, ({ selectFrom }) =>
        selectFrom(recordsOf('maintenance_notices', json(notices)).as('n'))
          .innerJoin('machines as m', 'm.id', 'n.machine_id')
          .select(['n.machine_id', 'n.type', 'n.next_due_date', 'n.next_due_tenths']),
      ),
    );
  }
}
