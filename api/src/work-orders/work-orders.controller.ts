import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  CompleteWorkOrderRequest,
  CreateWorkOrderRequest,
  DueWorkRequest,
  TakeOutOfServiceRequest,
  UpdateWorkOrderRequest,
  workOrderPermission,
  WorkOrderQuery,
  type Invoice,
  type Page,
  type RecentWork,
  type WorkOrder,
  type WorkOrderAction,
} from '@rigyard/core';
import { InBusiness, OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { OnMachine } from '../machines/machine.access';
import { RecentWorkService } from './recent-work.service';
import { WorkOrderEditsService } from './work-order-edits.service';
import { WorkOrderStepsService } from './work-order-steps.service';
import { WORK_ORDER } from './work-orders.access';
import { WorkOrdersService } from './work-orders.service';

/** Those who manage work orders, and the assignee where their role allows the action. */
const MayDo = (action: WorkOrderAction): MethodDecorator =>
  OnRecord(WORK_ORDER, { permission: 'workOrders.manage', party: workOrderPermission(action) });

@Controller()
export class WorkOrdersController {
  constructor(
    private readonly orders: WorkOrdersService,
    private readonly edits: WorkOrderEditsService,
    private readonly steps: WorkOrderStepsService,
    private readonly recent: RecentWorkService,
  ) {}

  @Get('businesses/:businessId/work-orders')
  @InBusiness('workOrders.viewAssigned')
  list(@Caller() actor: BusinessActor, @Query() query: WorkOrderQuery): Promise<Page<WorkOrder>> {
    return this.orders.list(actor, query);
  }

  @Post('businesses/:businessId/work-orders')
  @InBusiness('workOrders.manage')
  create(
    @Caller() actor: BusinessActor,
    @Body() request: CreateWorkOrderRequest,
  ): Promise<WorkOrder> {
    return this.edits.create(actor, request);
  }

  @Post('machines/:id/planned-work')
  @OnMachine('workOrders.manage')
  forPlanned(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: DueWorkRequest,
  ): Promise<WorkOrder> {
    return this.edits.forPlanned(actor, id, request.topic);
  }

  @Post('machines/:id/take-out-of-service')
  @OnMachine('workOrders.manage')
  takeOutOfService(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: TakeOutOfServiceRequest,
  ): Promise<WorkOrder> {
    return this.steps.takeOutOfService(actor, id, request);
  }

  @Get('work-orders/:id')
  @OnRecord(WORK_ORDER, { permission: 'workOrders.manage', party: 'workOrders.viewAssigned' })
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<WorkOrder> {
    return this.orders.get(actor, id);
  }

  @Get('work-orders/:id/recent-work')
  @OnRecord(WORK_ORDER, { permission: 'workOrders.manage', party: 'workOrders.viewAssigned' })
  recentWork(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<RecentWork> {
    return this.recent.before(actor, id);
  }

  @Patch('work-orders/:id')
  @MayDo('editLines')
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateWorkOrderRequest,
  ): Promise<WorkOrder> {
    return this.edits.update(actor, id, request);
  }

  @Delete('work-orders/:id')
  @MayDo('delete')
  delete(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.orders.delete(actor, id);
  }

  @Post('work-orders/:id/start')
  @MayDo('start')
  start(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<WorkOrder> {
    return this.steps.start(actor, id);
  }

  @Post('work-orders/:id/complete')
  @MayDo('complete')
  complete(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CompleteWorkOrderRequest,
  ): Promise<WorkOrder> {
    return this.steps.complete(actor, id, request);
  }

  @Post('work-orders/:id/cancel')
  @MayDo('cancel')
  cancel(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<WorkOrder> {
    return this.steps.cancel(actor, id);
  }

  @Post('work-orders/:id/generate-invoice')
  @MayDo('generateInvoice')
  generateInvoice(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Invoice> {
    return this.steps.generateInvoice(actor, id);
  }

  @Post('work-orders/:id/archive')
  @MayDo('archive')
  archive(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<WorkOrder> {
    return this.orders.setArchived(actor, id, true);
  }

  @Post('work-orders/:id/restore')
  @MayDo('archive')
  restore(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<WorkOrder> {
    return this.orders.setArchived(actor, id, false);
  }
}
