import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  ArchiveMachineRequest,
  DeleteQuery,
  DueQuery,
  PageQuery,
  type DueItem,
  UpdateMachineRequest,
  type Machine,
  type MachineChange,
  type MachineFigures,
  type Page,
} from '@rigyard/core';
import { Caller, type BusinessActor } from '../common/access/actor';
import { FiguresService } from './figures/figures.service';
import { MachineHistoryService } from './history/machine-history.service';
import { OnMachine } from './machine.access';
import { MachinesService } from './machines.service';

@Controller('machines/:id')
export class MachinesController {
  constructor(
    private readonly machines: MachinesService,
    private readonly history: MachineHistoryService,
    private readonly figures: FiguresService,
  ) {}

  @Get()
  @OnMachine('machines.view')
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Machine> {
    return this.machines.get(actor, id);
  }

  @Patch()
  @OnMachine('machines.manage')
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateMachineRequest,
  ): Promise<Machine> {
    return this.machines.update(actor, id, request);
  }

  @Delete()
  @OnMachine('machines.manage')
  delete(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Query() query: DeleteQuery,
  ): Promise<void> {
    return this.machines.delete(actor, id, query);
  }

  @Post('archive')
  @OnMachine('machines.manage')
  archive(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ArchiveMachineRequest,
  ): Promise<Machine> {
    return this.machines.archive(actor, id, request.cancelApproved);
  }

  @Post('restore')
  @OnMachine('machines.manage')
  restore(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Machine> {
    return this.machines.restore(actor, id);
  }

  @Get('history')
  @OnMachine('machines.view')
  changes(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Query() query: PageQuery,
  ): Promise<Page<MachineChange>> {
    return this.history.page(id, actor.role, query);
  }

  @Get('due')
  @OnMachine('machines.view')
  due(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Query() query: DueQuery,
  ): Promise<Page<DueItem>> {
    return this.machines.dueThrough(actor, id, query.through);
  }

  @Get('figures')
  @OnMachine('machines.view')
  costsAndEarnings(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
  ): Promise<MachineFigures> {
    return this.figures.of(actor, id);
  }
}
