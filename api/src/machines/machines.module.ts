import { Module } from '@nestjs/common';
import { DueRepository } from './due.repository';
import { FiguresRepository } from './figures.repository';
import { FiguresService } from './figures.service';
import { FleetSummaryService } from './fleet-summary.service';
import { FleetController } from './fleet.controller';
import { HistoryRepository } from './history.repository';
import { HistoryService } from './history.service';
import { MachineListRepository } from './machine-list.repository';
import { MachineListService } from './machine-list.service';
import { MachineStateService } from './machine-state.service';
import { MachinesController } from './machines.controller';
import { MachinesRepository } from './machines.repository';
import { MachinesService } from './machines.service';
import { MeterController } from './meter.controller';
import { MeterRepository } from './meter.repository';
import { MeterService } from './meter.service';
import { PricesRepository } from './prices.repository';
import { PricesService } from './prices.service';
import { UpkeepRepository } from './upkeep.repository';

@Module({
  controllers: [FleetController, MachinesController, MeterController],
  providers: [
    DueRepository,
    FiguresRepository,
    FiguresService,
    FleetSummaryService,
    HistoryRepository,
    HistoryService,
    MachineListRepository,
    MachineListService,
    MachineStateService,
    MachinesRepository,
    MachinesService,
    MeterRepository,
    MeterService,
    PricesRepository,
    PricesService,
    UpkeepRepository,
  ],
  exports: [
    FleetSummaryService,
    MachineListService,
    MachinesService,
    MachineStateService,
    MeterService,
  ],
})
export class MachinesModule {}
