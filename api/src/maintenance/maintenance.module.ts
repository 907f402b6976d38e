import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { MachinesModule } from '../machines/machines.module';
import { MaintenanceController } from './maintenance.controller';
import { MaintenanceRepository } from './maintenance.repository';
import { MaintenanceService } from './maintenance.service';
import { RecordPhotosController } from './record-photos.controller';
import { RecordPhotosService } from './record-photos.service';

@Module({
  imports: [AttachmentsModule, MachinesModule],
  controllers: [MaintenanceController, RecordPhotosController],
  providers: [MaintenanceRepository, MaintenanceService, RecordPhotosService],
  exports: [MaintenanceService],
})
export class MaintenanceModule {}
