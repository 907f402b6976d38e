import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { MachineDocumentsController } from './documents/documents.controller';
import { DocumentsRepository } from './documents/documents.repository';
import { DocumentsService } from './documents/documents.service';
import { BulkService } from './fleet/bulk.service';
import { FleetReportController } from './figures/fleet-report.controller';
import { FleetReportService } from './figures/fleet-report.service';
import { CheckOutListener } from './plans/check-out.listener';
import { PlansController } from './plans/plans.controller';
import { PlansRepository } from './plans/plans.repository';
import { PlansService } from './plans/plans.service';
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
  imports: [AttachmentsModule],
  controllers: [
    FleetController,
    FleetReportController,
    MachineDocumentsController,
    PlansController,
    MachinesController,
    MeterController,
  ],
  providers: [
    BulkService,
    CheckOutListener,
    DocumentsRepository,
    DocumentsService,
    DueRepository,
    FiguresRepository,
    FiguresService,
    FleetReportService,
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
    PlansRepository,
    PlansService,
    ScheduleRepository,
  ],
  exports: [
    FleetSummaryService,
    LateEditsService,
    MachineListService,
    MachinesService,
    MachineStateService,
    MeterService,
    PlansService,
  ],
})
export class MachinesModule {}
