import { Module } from '@nestjs/common';
import { MachinesModule } from '../machines/machines.module';
import { LoosePhotosRepository } from './loose-photos.repository';
import { PhotoFolder } from './photo-folder';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Module({
  imports: [MachinesModule],
  controllers: [PhotosController],
  providers: [LoosePhotosRepository, PhotoFolder, PhotosService],
})
export class PhotosModule {}
