import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { MachinesModule } from '../machines/machines.module';
import { MaintenanceModule } from '../maintenance/maintenance.module';
import { RecentWorkService } from './recent-work.service';
import { WorkOrderEditsService } from './work-order-edits.service';
import { WorkOrderStepsService } from './work-order-steps.service';
import { WorkOrdersController } from './work-orders.controller';
import { WorkOrdersListener } from './work-orders.listener';
import { WorkOrdersRepository } from './work-orders.repository';
import { WorkOrdersService } from './work-orders.service';

@Module({
  imports: [MachinesModule, MaintenanceModule, BillingModule],
  controllers: [WorkOrdersController],
  providers: [
    RecentWorkService,
    WorkOrdersService,
    WorkOrderEditsService,
    WorkOrderStepsService,
    WorkOrdersListener,
    WorkOrdersRepository,
  ],
})
export class WorkOrdersModule {}
