import { Injectable } from '@nestjs/common';
import {
  toTenths,
  type Day,
  type DerivedStatus,
  type Machine,
  type StatusFacts,
} from '@rigyard/core';
import { insertMany, insertSelect, updateMany } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  anyOf,
  arrayOf,
  cast,
  lit,
  qb,
  unionAll,
  val,
  type Changes,
  type RowOf,
} from '../database/sql';
import { toFormColumns, type MachineRow } from './machine.mapper';
import { MACHINES, STATUS_FACTS } from './machine.sql';

const BY_ID = compileOnce((p: Params<{ id: string }>) => MACHINES.where('m.id', '=', p.id));

const LOCKED = MACHINES.innerJoin('businesses as b', 'b.id', 'm.business_id')
  .select(['b.currency', 'b.time_zone as timeZone'])
  .forNoKeyUpdate('m');

export type LockedRow = RowOf<typeof LOCKED>;

const LOCK = compileOnce((p: Params<{ id: string }>) => LOCKED.where('m.id', '=', p.id));

const LOCK_ALL = compileOnce((p: Params<{ businessId: string; ids: string[] }>) =>
  LOCKED.where('m.business_id', '=', p.businessId).where('m.id', '=', anyOf(p.ids)).orderBy('m.id'),
);

const HOLDERS = compileOnce((p: Params<{ ids: string[] }>) =>
  qb
    .selectFrom('machines as m')
    .select('m.id')
    .select(STATUS_FACTS)
    .where('m.id', '=', anyOf(p.ids)),
);

@Injectable()
export class MachinesRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<MachineRow | undefined> {
    return this.db.row(BY_ID({ id }));
  }

  lock(id: string): Promise<LockedRow | undefined> {
    return this.db.row(LOCK({ id }));
  }

  /** Those of them that the business has. In the order of their ids, so that two callers cannot deadlock. */
  lockAll(businessId: string, ids: string[]): Promise<LockedRow[]> {
    return this.db.rows(LOCK_ALL({ businessId, ids }));
  }

  withUnitKey(
    businessId: string,
    key: string,
  ): Promise<Pick<Machine, 'id' | 'name' | 'status'> | undefined> {
    return this.db.row(
      qb
        .selectFrom('machines')
        .select(['id', 'name', 'status'])
        .where('business_id', '=', businessId)
        .where('unit_key', '=', key)
        .where('unit_key', '<>', lit('')),
    );
  }

  /** Each with its first reading and the first line of its history, in one statement. */
  async insert(
    machines: Machine[],
    actorUserId: string,
    how: 'created' | 'imported',
    today: Day,
  ): Promise<void> {
    const [first] = machines;
    if (!first) return;
    // Not a spread, which is several times slower, while an import holds the connection.
    const rows = machines.map((machine) =>
      Object.assign(toFormColumns(machine), {
        id: machine.id,
        business_id: machine.businessId,
        status: machine.status,
        meter_tenths: toTenths(machine.hourMeter),
        meter_read_on: machine.meterReadOn,
        created_at: machine.updatedAt,
      }),
    );
    const withReadings = qb
      .with('added', () =>
        insertMany('machines', rows).returning([
          'id as machine_id',
          'meter_tenths',
          'meter_read_on',
          'created_at',
        ]),
      )
      .with('readings', (next) =>
        insertSelect(next.insertInto('meter_readings'), (eb) =>
          eb
            .selectFrom('added')
            .select([
              'machine_id',
              'meter_read_on as read_on',
              'meter_tenths as tenths',
              lit('machine').as('source'),
            ])
            .where('meter_read_on', 'is not', null)
            .$narrowType<{ read_on: string }>(),
        ),
      );
    await this.db.run(
      insertSelect(withReadings.insertInto('machine_changes'), (eb) =>
        eb
          .selectFrom('added')
          .select([
            'machine_id',
            val(actorUserId).as('actor_user_id'),
            val(how).as('field'),
            cast(today, 'date').as('day'),
            val(first.currency).as('currency'),
            'created_at',
          ]),
      ),
    );
  }

  saveForm(machine: Machine): Promise<void> {
    return this.update(machine.id, toFormColumns(machine));
  }

  saveOffers(machines: Machine[], now: Date): Promise<void> {
    const rows = machines.map((machine) => ({
      id: machine.id,
      daily_rate: machine.dailyRate,
      weekly_rate: machine.weeklyRate,
      monthly_rate: machine.monthlyRate,
      deposit: machine.deposit,
      listed: machine.listed,
      updated_at: now.toISOString(),
    }));
    return this.db.run(updateMany('machines', rows));
  }

  saveStatuses(machines: (DerivedStatus & { id: string })[], now: Date): Promise<void> {
    const rows = machines.map(({ id, status, statusReason }) => ({
      id,
      status,
      status_reason: statusReason,
      updated_at: now.toISOString(),
    }));
    return this.db.run(updateMany('machines', rows));
  }

  savePhotos(id: string, photos: string[], now: Date): Promise<void> {
    return this.update(id, { photos, updated_at: now });
  }

  touch(id: string, now: Date): Promise<void> {
    return this.update(id, { updated_at: now });
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.machine.delete({ where: { id }, select: { id: true } });
  }

  /** Gives what holds each of them. */
  async holders(ids: string[]): Promise<(id: string) => Omit<StatusFacts, 'archived'>> {
    const rows = await this.db.rows(HOLDERS({ ids }));
    return (id) =>
      rows.find((row) => row.id === id) ?? { activeRental: null, orderInProgress: null };
  }

  /** A void invoice counts too, since invoices are kept for good. */
  invoiceReferringTo(id: string): Promise<{ number: string } | undefined> {
    const sources = unionAll(
      qb.selectFrom('rentals').select('id').where('machine_id', '=', id),
      qb.selectFrom('work_orders').select('id').where('machine_id', '=', id),
    );
    return this.db.row(
      qb
        .selectFrom('invoices')
        .select('number')
        .where('source_id', '=', ({ fn }) => fn.any(arrayOf(sources)))
        .limit(lit(1)),
    );
  }

  private update(id: string, changes: Changes<'machines'>): Promise<void> {
    return this.db.run(qb.updateTable('machines').set(changes).where('id', '=', id));
  }
}
