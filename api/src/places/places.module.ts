import { Module } from '@nestjs/common';
import { MapService } from './map.service';
import { PlacesController } from './places.controller';
import { TownsService } from './towns.service';

@Module({
  controllers: [PlacesController],
  providers: [MapService, TownsService],
})
export class PlacesModule {}
