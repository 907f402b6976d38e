import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  CreateServicePlanRequest,
  PageQuery,
  PlanMachinesRequest,
  UpdateServicePlanRequest,
  type Page,
  type ServicePlan,
} from '@rigyard/core';
import { InBusiness, OnRecord } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { Sliced } from '../../common/turns/sliced.interceptor';
import { SERVICE_PLAN } from '../machine.access';
import { PlansService } from './plans.service';

@Controller()
export class PlansController {
  constructor(private readonly plans: PlansService) {}

  @Get('businesses/:businessId/service-plans')
  @InBusiness('machines.view')
  page(@Caller() actor: BusinessActor, @Query() query: PageQuery): Promise<Page<ServicePlan>> {
    return this.plans.page(actor.business.id, query);
  }

  @Post('businesses/:businessId/service-plans')
  @InBusiness('machines.manage')
  @Sliced()
  create(
    @Caller() actor: BusinessActor,
    @Body() request: CreateServicePlanRequest,
  ): Promise<ServicePlan> {
    return this.plans.create(actor.business, request);
  }

  @Get('service-plans/:id')
  @OnRecord(SERVICE_PLAN, { permission: 'machines.view' })
  get(@Param('id') id: string): Promise<ServicePlan> {
    return this.plans.get(id);
  }

  @Patch('service-plans/:id')
  @OnRecord(SERVICE_PLAN, { permission: 'machines.manage' })
  @Sliced()
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateServicePlanRequest,
  ): Promise<ServicePlan> {
    return this.plans.update(actor.business, id, request);
  }

  @Post('service-plans/:id/machines')
  @OnRecord(SERVICE_PLAN, { permission: 'machines.manage' })
  @Sliced()
  addMachines(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: PlanMachinesRequest,
  ): Promise<ServicePlan> {
    return this.plans.addMachines(actor.business, id, request.machineIds);
  }

  @Delete('service-plans/:id')
  @OnRecord(SERVICE_PLAN, { permission: 'machines.manage' })
  @Sliced()
  delete(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.plans.delete(actor.business, id);
  }
}
