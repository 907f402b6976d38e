import { Injectable } from '@nestjs/common';
import {
  can,
  formatMoney,
  WORK_ORDER_STATE_LABELS,
  workOrderRefusal,
  type Page,
  type WorkOrder,
  type WorkOrderAction,
  type WorkOrderQuery,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireAsShown } from '../common/writes/shown';
import { MachineStateService, type LockedMachine } from '../machines/machine-state.service';
import { toWorkOrder } from './work-order.mapper';
import { WORK_ORDER_KEYS, WorkOrdersRepository, type WorkOrderRow } from './work-orders.repository';

function present(row: WorkOrderRow | undefined): WorkOrderRow {
  if (!row) throw notFound('work order');
  return row;
}

function describeChange({ number, state, subtotal, currency }: WorkOrder): string {
  const label = WORK_ORDER_STATE_LABELS[state].toLowerCase();
  return `${number} has changed. It is now ${label}, and comes to ${formatMoney(subtotal, currency)}.`;
}

@Injectable()
export class WorkOrdersService {
  constructor(
    private readonly orders: WorkOrdersRepository,
    private readonly machines: MachineStateService,
    private readonly clock: Clock,
  ) {}

  async get({ role, business }: BusinessActor, id: string): Promise<WorkOrder> {
    return toWorkOrder(
      present(await this.orders.byId(id)),
      role,
      this.clock.today(business.timeZone),
    );
  }

  list({ role, business, userId }: BusinessActor, query: WorkOrderQuery): Promise<Page<WorkOrder>> {
    const visible = can(role, 'workOrders.manage') ? query : { ...query, assigneeUserId: userId };
    const asksForOthers = !!query.assigneeUserId && query.assigneeUserId !== visible.assigneeUserId;
    const today = this.clock.today(business.timeZone);
    return WORK_ORDER_KEYS.page(
      query,
      async (slice) => (asksForOthers ? [] : this.orders.page(business.id, visible, slice)),
      (row) => toWorkOrder(row, role, today),
    );
  }

  /** Locks the machine and then the order, which must allow the action and be as it was shown. */
  async begin(
    id: string,
    action: WorkOrderAction,
  ): Promise<{ order: WorkOrderRow; machine: LockedMachine }> {
    const machine = await this.machines.lock(present(await this.orders.byId(id)).machineId);
    const order = present(await this.orders.lock(id));
    const refusal = workOrderRefusal(action, order.state);
    if (refusal) throw wrongState(refusal);
    await requireAsShown(() => toWorkOrder(order, null, machine.today), describeChange);
    return { order, machine };
  }

  async setArchived(actor: BusinessActor, id: string, archived: boolean): Promise<WorkOrder> {
    if (archived) await this.begin(id, 'archive');
    await this.orders.update(id, { archived });
    return this.get(actor, id);
  }

  async delete({ userId }: BusinessActor, id: string): Promise<void> {
    const { order } = await this.begin(id, 'delete');
    if (order.invoiced) {
      throw new ApiError(
        'in_use',
        'This work order has an invoice, so it cannot be deleted. Archive it instead.',
      );
    }
    await this.orders.delete(id);
    await this.machines.refreshStatus(order.machineId, userId);
  }
}
