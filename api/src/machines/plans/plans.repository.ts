import { Injectable } from '@nestjs/common';
import { toTenths, type Day, type ServicePlan } from '@rigyard/core';
import { insertMany } from '../../database/bulk';
import { Database } from '../../database/database';
import { aliased, anyOf, arrayOf, calc, cast, qb } from '../../database/sql';
import type { MachineRow } from '../machine.mapper';

const eb = aliased<{ s: 'service_plans' }>();

/** Of `service_plans as s`. */
export const PLAN_TERMS = [
  's.id',
  's.name',
  's.type',
  's.every_months as everyMonths',
  calc`${eb.ref('s.every_tenths')} / 10.0`.as('everyHours'),
  's.required',
] as const;

const ITS_MACHINES = eb
  .selectFrom('plan_machines as j')
  .select(({ ref }) => cast(ref('j.machine_id'), 'text').as('id'))
  .whereRef('j.plan_id', '=', 's.id')
  .orderBy('j.machine_id');

const PLANS = qb
  .selectFrom('service_plans as s')
  .select([...PLAN_TERMS, 's.business_id as businessId', arrayOf(ITS_MACHINES).as('machineIds')])
  .where('s.deleted', '=', false);

@Injectable()
export class PlansRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<ServicePlan | undefined> {
    return this.db.row(PLANS.where('s.id', '=', id));
  }

  /** Read once the lock is held, so that its machines are those that the last holder left. */
  async lock(id: string): Promise<ServicePlan | undefined> {
    await this.db.run(
      qb.selectFrom('service_plans').select('id').where('id', '=', id).forNoKeyUpdate(),
    );
    return this.byId(id);
  }

  page(
    businessId: string,
    after: number,
    take: number,
  ): Promise<(ServicePlan & { seq: number })[]> {
    return this.db.rows(
      PLANS.select('s.seq')
        .where('s.business_id', '=', businessId)
        .where('s.seq', '>', after)
        .orderBy('s.seq')
        .limit(take),
    );
  }

  count(businessId: string): Promise<number> {
    return this.db.prisma.servicePlan.count({ where: { businessId, deleted: false } });
  }

  /** Deleted ones too. */
  async areAllOf(businessId: string, ids: string[]): Promise<boolean> {
    const where = { businessId, id: { in: ids } };
    return (await this.db.prisma.servicePlan.count({ where })) === ids.length;
  }

  async save({ machineIds: _ids, everyHours, ...plan }: ServicePlan): Promise<void> {
    const data = { ...plan, everyTenths: everyHours && toTenths(everyHours) };
    await this.db.prisma.servicePlan.upsert({
      where: { id: plan.id },
      create: data,
      update: data,
      select: { id: true },
    });
  }

  markDeleted(id: string): Promise<void> {
    return this.db.run(qb.updateTable('service_plans').set({ deleted: true }).where('id', '=', id));
  }

  removeMachines(id: string, machineIds: string[]): Promise<void> {
    return this.db.run(
      qb
        .deleteFrom('plan_machines')
        .where('plan_id', '=', id)
        .where('machine_id', '=', anyOf(machineIds)),
    );
  }

  /** Those already on it keep the day and meter at which they joined. */
  async addMachines(id: string, machines: MachineRow[], today: Day): Promise<void> {
    if (machines.length === 0) return;
    const rows = machines.map((machine) => ({
      plan_id: id,
      machine_id: machine.id,
      joined_on: today,
      joined_tenths: machine.meterReadOn ? machine.meterTenths : null,
    }));
    await this.db.run(insertMany('plan_machines', rows).onConflict((clash) => clash.doNothing()));
  }
}
