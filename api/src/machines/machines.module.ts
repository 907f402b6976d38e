import { Module } from '@nestjs/common';
import { MachineChecksRepository } from './checks/machine-checks.repository';
import { MachineChecksService } from './checks/machine-checks.service';
import { DueRepository } from './schedule/due.repository';
import { FiguresRepository } from './figures/figures.repository';
import { FiguresService } from './figures/figures.service';
import { FleetSummaryService } from './fleet/fleet-summary.service';
import { FleetController } from './fleet/fleet.controller';
import { MachineHistoryRepository } from './history/machine-history.repository';
import { MachineHistoryService } from './history/machine-history.service';
import { MachineListRepository } from './fleet/machine-list.repository';
import { MachineListService } from './fleet/machine-list.service';
import { LateEditsRepository } from './late-edits/late-edits.repository';
import { LateEditsService } from './late-edits/late-edits.service';
import { MachineStateService } from './machine-state.service';
import { MachinesController } from './machines.controller';
import { MachinesRepository } from './machines.repository';
import { MachinesService } from './machines.service';
import { MeterController } from './meter/meter.controller';
import { MeterRepository } from './meter/meter.repository';
import { MeterService } from './meter/meter.service';
import { ScheduleRepository } from './schedule/schedule.repository';

@Module({
  controllers: [FleetController, MachinesController, MeterController],
  providers: [
    DueRepository,
    FiguresRepository,
    FiguresService,
    FleetSummaryService,
    LateEditsRepository,
    LateEditsService,
    MachineChecksRepository,
    MachineChecksService,
    MachineHistoryRepository,
    MachineHistoryService,
    MachineListRepository,
    MachineListService,
    MachineStateService,
    MachinesRepository,
    MachinesService,
    MeterRepository,
    MeterService,
    ScheduleRepository,
  ],
  exports: [
    FleetSummaryService,
    LateEditsService,
    MachineListService,
    MachinesService,
    MachineStateService,
    MeterService,
  ],
})
export class MachinesModule {}
