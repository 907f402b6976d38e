import { Injectable } from '@nestjs/common';
import type { Day, Money } from '@rigyard/core';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { aliased, qb, sql, total, type RowOf } from '../../database/sql';

const eb = aliased<{ r: 'rentals' }>();

const EARNINGS = compileOnce(
  ({ machineId, from, to }: Params<{ machineId: string; from: Day; to: Day }>) => {
    // Days on hire are those that the machine was out, each counted once.
    const daysOut = sql<{ day: number }>`generate_series(
      greatest(${eb.ref('r.checked_out_on')} - ${from}::date, 0),
      least(${eb.ref('r.returned_on')}, ${to}::date) - ${from}::date)`;
    const hire = qb
      .selectFrom(['rentals as r', daysOut.as('day')])
      .select(({ fn }) => fn.count<number>('day').distinct().as('daysOnHire'))
      .where('r.machine_id', '=', machineId)
      .where('r.checked_out_on', 'is not', null);
    const billed = qb
      .selectFrom('hire_earnings')
      .select(({ ref }) => total(ref('amount')).as('hireBilled'))
      .where('machine_id', '=', machineId)
      .where(({ between }) => between('date', from, to));
    const costs = qb
      .selectFrom('maintenance_records')
      .select(({ ref }) => total(ref('cost')).as('maintenanceCost'))
      .where('machine_id', '=', machineId)
      .where(({ between }) => between('date', from, to));
    return qb.selectFrom([hire.as('hire'), billed.as('billed'), costs.as('costs')]).selectAll();
  },
);

export type Earnings = RowOf<typeof EARNINGS>;

@Injectable()
export class FiguresRepository {
  constructor(private readonly db: Database) {}

  costToDate(machineId: string): Promise<{ costToDate: Money }> {
    return this.db.one(
      qb
        .selectFrom('maintenance_records')
        .select(({ ref }) => total(ref('cost')).as('costToDate'))
        .where('machine_id', '=', machineId),
    );
  }

  earnings(machineId: string, from: Day, to: Day): Promise<Earnings> {
    return this.db.one(EARNINGS({ machineId, from, to }));
  }
}
