import { Injectable } from '@nestjs/common';
import {
  NEEDS_A_LINE,
  totalsOf,
  type CompleteWorkOrderRequest,
  type Invoice,
  type TakeOutOfServiceRequest,
  type WorkOrder,
  type WorkOrderState,
} from '@rigyard/core';
import { InvoiceDraftsService } from '../billing/invoices/invoice-drafts.service';
import type { BusinessActor } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Events } from '../common/events';
import { MachineStateService, refuseArchived } from '../machines/machine-state.service';
import { MaintenanceService } from '../maintenance/maintenance.service';
import { noticeOfEnd } from './notices';
import { WorkOrderEditsService } from './work-order-edits.service';
import { WorkOrdersRepository, type WorkOrderRow } from './work-orders.repository';
import { WorkOrdersService } from './work-orders.service';

@Injectable()
export class WorkOrderStepsService {
  constructor(
    private readonly repository: WorkOrdersRepository,
    private readonly orders: WorkOrdersService,
    private readonly edits: WorkOrderEditsService,
    private readonly machines: MachineStateService,
    private readonly maintenance: MaintenanceService,
    private readonly invoices: InvoiceDraftsService,
    private readonly events: Events,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async takeOutOfService(
    actor: BusinessActor,
    machineId: string,
    request: TakeOutOfServiceRequest,
  ): Promise<WorkOrder> {
    // Making the order locks the machine, so two of these cannot miss each other.
    const order = await this.edits.create(actor, { ...request, machineId });
    const started = await this.repository.inProgressOn(machineId);
    if (started) throw wrongState(`It is out of service already, under ${started.number}.`);
    return this.moveTo(actor, order, 'in_progress');
  }

  async start(actor: BusinessActor, id: string): Promise<WorkOrder> {
    const { order, machine } = await this.orders.begin(id, 'start');
    refuseArchived(machine);
    return this.moveTo(actor, order, 'in_progress');
  }

  async cancel(actor: BusinessActor, id: string): Promise<WorkOrder> {
    const { order } = await this.orders.begin(id, 'cancel');
    return this.moveTo(actor, order, 'cancelled');
  }

  async complete(
    actor: BusinessActor,
    id: string,
    request: CompleteWorkOrderRequest,
  ): Promise<WorkOrder> {
    const { order, machine } = await this.orders.begin(id, 'complete');
    if (order.lines.length === 0) throw wrongState(NEEDS_A_LINE);
    await this.maintenance.recordWorkOrder(machine, order, {
      ...request,
      description: order.title,
      cost: totalsOf(order.lines, 0).subtotal,
    });
    return this.moveTo(actor, order, 'completed');
  }

  async generateInvoice({ business }: BusinessActor, id: string): Promise<Invoice> {
    const billing = await this.businessLocks.shared(business.id);
    const { order } = await this.orders.begin(id, 'generateInvoice');
    return this.invoices.generate({
      ...billing,
      businessId: business.id,
      sourceType: 'work_order',
      sourceId: id,
      lines: order.lines,
      note: `${order.number}: ${order.title} (${order.machineName})`,
    });
  }

  private async moveTo(
    actor: BusinessActor,
    { id, machineId }: Pick<WorkOrderRow, 'id' | 'machineId'>,
    state: WorkOrderState,
  ): Promise<WorkOrder> {
    await this.repository.update(id, { state });
    await this.machines.refreshStatus(machineId, actor.userId);
    const order = await this.orders.get(actor, id);
    if (state !== 'in_progress') await this.events.publish(noticeOfEnd(order, actor.userId));
    return order;
  }
}
