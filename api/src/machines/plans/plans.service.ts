import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  countOf,
  describeInterval,
  intervalProblems,
  MAX_PLAN_MACHINES,
  MAX_PLANS,
  type CreateServicePlanRequest,
  type Page,
  type PageQuery,
  type ServicePlan,
  type UpdateServicePlanRequest,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { invalid, notFound, wrongState } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { Clock } from '../../common/clock';
import { pageOf, windowOf } from '../../common/paging';
import { Slices } from '../../common/turns/slices';
import { requireAsShown } from '../../common/writes/shown';
import { requireAllFound } from '../fleet/bulk.service';
import { MachineStateService } from '../machine-state.service';
import { MachinesRepository } from '../machines.repository';
import { WRITTEN_BY_A_REFRESH } from '../schedule/schedule.repository';
import { PlansRepository } from './plans.repository';

const OF_ITS_MACHINES = {
  touched: { plan_machines: 'machine_id', ...WRITTEN_BY_A_REFRESH },
  staysInView: true,
} as const;

@Injectable()
export class PlansService {
  constructor(
    private readonly plans: PlansRepository,
    private readonly machines: MachinesRepository,
    private readonly state: MachineStateService,
    private readonly businessLocks: BusinessLocks,
    private readonly slices: Slices,
    private readonly clock: Clock,
  ) {}

  async get(id: string): Promise<ServicePlan> {
    const plan = await this.plans.byId(id);
    if (!plan) throw notFound('service plan');
    return plan;
  }

  async page(businessId: string, query: PageQuery): Promise<Page<ServicePlan>> {
    const window = windowOf(query, 'whole');
    const rows = await this.plans.page(businessId, window.after?.[0] ?? 0, window.take);
    return pageOf(
      rows,
      window,
      ({ seq }): [number] => [seq],
      ({ seq: _seq, ...plan }) => plan,
    );
  }

  async create(business: BusinessContext, request: CreateServicePlanRequest): Promise<ServicePlan> {
    await this.businessLocks.shared(business.id);
    if ((await this.plans.count(business.id)) >= MAX_PLANS) {
      throw wrongState(`A business can have ${MAX_PLANS} service plans. Delete one first.`);
    }
    const unset = { everyMonths: null, everyHours: null, required: false };
    return this.save(business, { id: randomUUID(), businessId: business.id, ...unset, ...request });
  }

  async update(
    business: BusinessContext,
    id: string,
    request: UpdateServicePlanRequest,
  ): Promise<ServicePlan> {
    const before = await this.lock(business, id);
    return this.save(business, { ...before, ...request }, before);
  }

  async addMachines(business: BusinessContext, id: string, added: string[]): Promise<ServicePlan> {
    const before = await this.lock(business, id);
    const machineIds = [...new Set([...before.machineIds, ...added])].sort();
    if (machineIds.length > MAX_PLAN_MACHINES) {
      throw invalid({ machineIds: `A plan can have ${countOf(MAX_PLAN_MACHINES, 'machine')}.` });
    }
    return this.save(business, { ...before, machineIds }, before);
  }

  async delete(business: BusinessContext, id: string): Promise<void> {
    const before = await this.lock(business, id);
    await this.save(business, { ...before, machineIds: [] }, before);
    await this.slices.finish(() => this.plans.markDeleted(id));
  }

  /** Work may name a plan that its machine has left, or that is gone, since it may have waited offline. */
  async refuseForeign(businessId: string, planIds: string[] = []): Promise<void> {
    if (planIds.length > 0 && !(await this.plans.areAllOf(businessId, planIds))) {
      throw invalid({ planIds: "Choose from this business's service plans." });
    }
  }

  private async lock(business: BusinessContext, id: string): Promise<ServicePlan> {
    // A change of currency locks the whole fleet, so it must not run meanwhile.
    await this.businessLocks.shared(business.id);
    const plan = await this.plans.lock(id);
    if (!plan) throw notFound('service plan');
    await requireAsShown(
      () => plan,
      ({ name, machineIds }) =>
        `${name} is now due ${describeInterval(plan).toLowerCase()}, on ${countOf(machineIds.length, 'machine')}.`,
    );
    return plan;
  }

  private async save(
    business: BusinessContext,
    plan: ServicePlan,
    before?: ServicePlan,
  ): Promise<ServicePlan> {
    const problems = intervalProblems(plan);
    if (problems) throw invalid(problems);
    await this.slices.save({ touched: { service_plans: 'id' } }, [plan], () =>
      this.plans.save(plan),
    );
    const members = new Set(plan.machineIds);
    const today = this.clock.today(business.timeZone);
    const inLockOrder = [...new Set([...members, ...(before?.machineIds ?? [])])].sort();
    await this.slices.save(OF_ITS_MACHINES, inLockOrder, async (ids) => {
      const found = await this.machines.lockAll(business.id, ids);
      requireAllFound(
        ids.filter((id) => members.has(id)),
        found,
      );
      await this.plans.removeMachines(
        plan.id,
        ids.filter((id) => !members.has(id)),
      );
      await this.plans.addMachines(
        plan.id,
        found.filter(({ id }) => members.has(id)),
        today,
      );
      await this.state.refreshSchedules(found.map(({ id }) => id));
    });
    return plan;
  }
}
