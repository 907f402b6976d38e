import { Injectable } from '@nestjs/common';
import {
  can,
  describeNextDue,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  plannedName,
  plannedOf,
  sameWorkLines,
  topicOf,
  totalsOf,
  workOrderPermission,
  type CreateWorkOrderRequest,
  type UpdateWorkOrderRequest,
  type WorkOrder,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, invalid, notPermitted, wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Clock } from '../common/clock';
import { Counters } from '../common/counters';
import { Events } from '../common/events';
import { requireAsShown, requireCurrencyAsShown } from '../common/writes/shown';
import { dayToDate } from '../database/sql';
import { MachineStateService, refuseArchived } from '../machines/machine-state.service';
import { noticesOfEdit } from './notices';
import { WorkOrdersRepository, type WorkOrderRow } from './work-orders.repository';
import { WorkOrdersService } from './work-orders.service';

const toColumns = ({ dueDate, lines, ...rest }: UpdateWorkOrderRequest) => ({
  ...rest,
  dueDate: dueDate && dayToDate(dueDate),
  lines: lines?.map((line) => ({ ...line })),
});

@Injectable()
export class WorkOrderEditsService {
  constructor(
    private readonly repository: WorkOrdersRepository,
    private readonly orders: WorkOrdersService,
    private readonly machines: MachineStateService,
    private readonly counters: Counters,
    private readonly events: Events,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async create(
    actor: BusinessActor,
    request: CreateWorkOrderRequest,
    topic?: string,
  ): Promise<WorkOrder> {
    const businessId = actor.business.id;
    await this.check(businessId, request);
    refuseArchived(await this.machines.lock(request.machineId));
    await this.machines.touch(request.machineId);
    const { number } = await this.counters.next(businessId, 'WO');
    const id = await this.repository.create({
      ...toColumns(request),
      machineId: request.machineId,
      title: request.title,
      topic,
      businessId,
      number,
      state: 'open',
      createdAt: this.clock.now(),
    });
    return this.tellAssignees(actor, id);
  }

  /** The order for something that is planned: the one that is under way, or else a new one. */
  async forPlanned(actor: BusinessActor, machineId: string, topic: string): Promise<WorkOrder> {
    await this.businessLocks.shared(actor.business.id);
    const machine = await this.machines.lock(machineId);
    const unfinished = await this.repository.unfinishedFor(machineId, topic);
    if (unfinished) return this.orders.get(actor, unfinished.id);
    const planned = plannedOf(machine).find((item) => topicOf(item) === topic);
    if (!planned) throw wrongState('This is no longer planned for the machine.');
    await requireAsShown(
      () => planned,
      () => `${plannedName(planned)} is now set for ${describeNextDue(planned)}.`,
    );
    return this.create(actor, { machineId, title: plannedName(planned) }, topic);
  }

  async update(
    actor: BusinessActor,
    id: string,
    { expectedLines, ...request }: UpdateWorkOrderRequest,
  ): Promise<WorkOrder> {
    const action = Object.keys(request).every((field) => field === 'lines') ? 'editLines' : 'edit';
    if (!can(actor.role, workOrderPermission(action))) {
      throw notPermitted('You can change only the lines and the state of a work order.');
    }
    await this.check(actor.business.id, request);
    const { order } = await this.orders.begin(id, action);
    if (request.machineId && request.machineId !== order.machineId) {
      throw invalid({ machineId: 'A work order cannot move to another machine. Make a new one.' });
    }
    if (expectedLines && !sameWorkLines(expectedLines, order.lines)) {
      throw new ApiError('edit_conflict', 'Someone else has changed the lines meanwhile.');
    }
    await this.repository.update(id, toColumns(request));
    await this.machines.touch(order.machineId);
    return this.tellAssignees(actor, id, order);
  }

  private async check(
    businessId: string,
    { machineId, assigneeUserId, lines }: UpdateWorkOrderRequest,
  ): Promise<void> {
    if (machineId && !(await this.repository.hasMachine(businessId, machineId))) {
      throw invalid({ machineId: "Choose one of this business's machines." });
    }
    if (lines && totalsOf(lines, 0).subtotal > LIMITS.amount)
      throw invalid({ lines: OVER_AMOUNT_LIMIT });
    await requireCurrencyAsShown((await this.businessLocks.shared(businessId)).currency);
    if (assigneeUserId && !(await this.repository.holdMember(businessId, assigneeUserId))) {
      throw invalid({ assigneeUserId: 'Choose a member of the team.' });
    }
  }

  private async tellAssignees(
    actor: BusinessActor,
    id: string,
    before?: WorkOrderRow,
  ): Promise<WorkOrder> {
    const order = await this.orders.get(actor, id);
    for (const notice of noticesOfEdit(order, actor.userId, before))
      await this.events.publish(notice);
    return order;
  }
}
