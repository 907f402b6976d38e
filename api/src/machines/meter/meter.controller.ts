import { Controller, Delete, Get, Param, Query } from '@nestjs/common';
import { PageQuery, type MeterReading, type Page } from '@rigyard/core';
import { OnRecord } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { OnMachine, READING } from '../machine.access';
import { MeterService } from './meter.service';

@Controller()
export class MeterController {
  constructor(private readonly meter: MeterService) {}

  @Get('machines/:id/readings')
  @OnMachine('machines.view')
  page(@Param('id') id: string, @Query() query: PageQuery): Promise<Page<MeterReading>> {
    return this.meter.page(id, query);
  }

  @Delete('readings/:id')
  @OnRecord(READING, { permission: 'machines.manage' })
  delete(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.meter.delete(id, actor.userId);
  }
}
