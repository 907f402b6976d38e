import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  CreateMaintenanceRequest,
  DeleteQuery,
  PageQuery,
  UpdateMaintenanceRequest,
  type MaintenanceRecord,
  type Page,
} from '@rigyard/core';
import { OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { OnMachine } from '../machines/machine.access';
import { MAINTENANCE_RECORD } from './maintenance.access';
import { MaintenanceService } from './maintenance.service';

@Controller()
export class MaintenanceController {
  constructor(private readonly maintenance: MaintenanceService) {}

  @Get('machines/:id/maintenance')
  @OnMachine('machines.view')
  page(@Param('id') id: string, @Query() query: PageQuery): Promise<Page<MaintenanceRecord>> {
    return this.maintenance.page(id, query);
  }

  @Post('machines/:id/maintenance')
  @OnMachine('machines.manage')
  create(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CreateMaintenanceRequest,
  ): Promise<MaintenanceRecord> {
    return this.maintenance.create(actor, id, request);
  }

  @Get('maintenance/:id')
  @OnRecord(MAINTENANCE_RECORD, { permission: 'machines.view' })
  get(@Param('id') id: string): Promise<MaintenanceRecord> {
    return this.maintenance.get(id);
  }

  @Patch('maintenance/:id')
  @OnRecord(MAINTENANCE_RECORD, { permission: 'machines.manage' })
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateMaintenanceRequest,
  ): Promise<MaintenanceRecord> {
    return this.maintenance.update(actor, id, request);
  }

  @Delete('maintenance/:id')
  @OnRecord(MAINTENANCE_RECORD, { permission: 'machines.manage' })
  delete(@Param('id') id: string, @Query() query: DeleteQuery): Promise<void> {
    return this.maintenance.delete(id, query);
  }
}
