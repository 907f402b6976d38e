import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { MachinesModule } from '../machines/machines.module';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Module({
  imports: [AttachmentsModule, MachinesModule],
  controllers: [PhotosController],
  providers: [PhotosService],
})
export class PhotosModule {}
