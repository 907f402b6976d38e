import { Body, Controller, Delete, Param, Post, Put, UploadedFile } from '@nestjs/common';
import { LIMITS, OrderPhotosRequest, type MaintenanceRecord } from '@rigyard/core';
import { OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { Upload } from '../common/http/uploads';
import { Committer, Staged, type Commit } from '../common/writes/staged';
import { MAINTENANCE_RECORD } from './maintenance.access';
import { RecordPhotosService } from './record-photos.service';

@Controller('maintenance/:id/photos')
export class RecordPhotosController {
  constructor(private readonly photos: RecordPhotosService) {}

  @Post()
  @OnRecord(MAINTENANCE_RECORD, { permission: 'machines.manage' })
  @Upload({ noun: 'a photo', maxBytes: LIMITS.photoBytes })
  @Staged()
  add(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
    @UploadedFile() file: Express.Multer.File,
    @Committer() commit: Commit,
  ): Promise<MaintenanceRecord> {
    return this.photos.add(business.id, id, file.path, commit);
  }

  @Put()
  @OnRecord(MAINTENANCE_RECORD, { permission: 'machines.manage' })
  order(@Param('id') id: string, @Body() request: OrderPhotosRequest): Promise<MaintenanceRecord> {
    return this.photos.order(id, request.photos);
  }

  @Delete(':name')
  @OnRecord(MAINTENANCE_RECORD, { permission: 'machines.manage' })
  remove(@Param('id') id: string, @Param('name') name: string): Promise<MaintenanceRecord> {
    return this.photos.remove(id, name);
  }
}
