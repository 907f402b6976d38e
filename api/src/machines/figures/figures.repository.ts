import { Injectable } from '@nestjs/common';
import type { Day, Money } from '@rigyard/core';
import { readInBatches } from '../../common/turns/batches';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { lit, onlyIf, qb, sql, total, type RowOf } from '../../database/sql';
import {
  ADDED_ON,
  daysRented,
  FIRST_OUT_ON,
  hireBilled,
  maintenanceCost,
  STATUS_SINCE,
  workshopDays,
  type Period,
} from './figures.sql';

export const EARLIEST_DAY: Day = '1900-01-01';

const EARNINGS = compileOnce((p: Params<Period & { machineId: string }>) =>
  qb
    .selectFrom('machines as m')
    .crossJoinLateral(hireBilled(p).as('hire'))
    .select([
      daysRented(p).as('daysOnHire'),
      'hire.hireBilled',
      maintenanceCost(p).as('maintenanceCost'),
    ])
    .where('m.id', '=', p.machineId),
);

const FLEET = compileOnce(
  (p: Params<Period & { businessId: string; first: number; last: number }>) =>
    qb
      .selectFrom('machines as m')
      .crossJoinLateral(hireBilled(p).as('hire'))
      .select((eb) => [
        'm.id as machineId',
        'm.seq',
        'm.name',
        'm.unit_number as unitNumber',
        'm.category',
        'm.status',
        'm.type_name as typeName',
        'm.purchase_price as purchasePrice',
        sql<number>`greatest(0, 1
        + least(${p.to}::date, ${onlyIf(eb('m.status', '=', lit('archived')), STATUS_SINCE)})
        - greatest(${p.from}::date, least(${ADDED_ON}, ${FIRST_OUT_ON})))`.as('daysInFleet'),
        daysRented(p).as('daysRented'),
        workshopDays(p).as('workshopDays'),
        'hire.hireBilled',
        'hire.hireToDate',
        maintenanceCost(p).as('maintenanceCost'),
      ])
      .where('m.business_id', '=', p.businessId)
      .where((eb) => eb.between('m.seq', p.first, p.last))
      .orderBy('m.seq'),
);

export type FleetRow = RowOf<typeof FLEET>;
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

  async fleet(
    businessId: string,
    period: Period,
    after: number,
    take: number,
  ): Promise<FleetRow[]> {
    const machines = await this.db.rows(
      qb
        .selectFrom('machines')
        .select('seq')
        .where('business_id', '=', businessId)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(take),
    );
    return readInBatches(
      machines.map(({ seq }) => seq),
      (seqs) =>
        this.db.rows(
          FLEET({ businessId, first: Math.min(...seqs), last: Math.max(...seqs), ...period }),
        ),
    );
  }

  earnings(machineId: string, from: Day, to: Day): Promise<Earnings> {
    return this.db.one(EARNINGS({ machineId, from, to }));
  }
}
