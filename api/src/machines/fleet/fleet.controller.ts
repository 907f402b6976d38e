import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  BulkChangeRequest,
  CreateMachineRequest,
  type BulkChangeResult,
  MachineHintsQuery,
  MachineListQuery,
  machineSeenBy,
  PageQuery,
  type Machine,
  type MachineHints,
  type MaintenanceDue,
  type Page,
} from '@rigyard/core';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { Sliced } from '../../common/turns/sliced.interceptor';
import { BulkService } from './bulk.service';
import { FleetSummaryService } from './fleet-summary.service';
import { MachineListService } from './machine-list.service';
import { MachinesService } from '../machines.service';

@Controller('businesses/:businessId')
export class FleetController {
  constructor(
    private readonly machines: MachinesService,
    private readonly list: MachineListService,
    private readonly summary: FleetSummaryService,
    private readonly bulk: BulkService,
  ) {}

  @Get('machines')
  @InBusiness('machines.view')
  async page(
    @Caller() actor: BusinessActor,
    @Query() query: MachineListQuery,
  ): Promise<Page<Machine>> {
    const page = await this.list.page(actor.business, query);
    return { ...page, items: page.items.map((machine) => machineSeenBy(actor.role, machine)) };
  }

  @Post('machines')
  @InBusiness('machines.manage')
  create(@Caller() actor: BusinessActor, @Body() request: CreateMachineRequest): Promise<Machine> {
    return this.machines.create(actor, request);
  }

  @Post('machines/bulk-change')
  @InBusiness('machines.manage')
  @Sliced()
  changeMany(
    @Caller() actor: BusinessActor,
    @Body() request: BulkChangeRequest,
  ): Promise<BulkChangeResult> {
    return this.bulk.change(actor, request);
  }

  @Get('machine-hints')
  @InBusiness('machines.manage')
  hints(@Caller() actor: BusinessActor, @Query() query: MachineHintsQuery): Promise<MachineHints> {
    return this.list.hints(actor.business.id, query);
  }

  @Get('maintenance-due')
  @InBusiness('machines.view')
  due(@Caller() actor: BusinessActor, @Query() query: PageQuery): Promise<Page<MaintenanceDue>> {
    return this.summary.dueList(actor.business, query);
  }
}
