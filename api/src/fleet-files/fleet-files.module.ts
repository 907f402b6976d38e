import { Module } from '@nestjs/common';
import { MachinesModule } from '../machines/machines.module';
import { ExportService } from './export.service';
import { FleetFilesController } from './fleet-files.controller';
import { ImportRepository } from './import.repository';
import { ImportService } from './import.service';
import { LabelsService } from './labels.service';

@Module({
  imports: [MachinesModule],
  controllers: [FleetFilesController],
  providers: [ExportService, ImportRepository, ImportService, LabelsService],
})
export class FleetFilesModule {}
