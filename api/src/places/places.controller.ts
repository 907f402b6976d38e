import { Controller, Get, Query } from '@nestjs/common';
import { Pin, TownQuery, type Page, type PlaceMap, type Town } from '@rigyard/core';
import { SignedIn } from '../common/access/access';
import { MapService } from './map.service';
import { TownsService } from './towns.service';

@Controller('places')
export class PlacesController {
  constructor(
    private readonly towns: TownsService,
    private readonly maps: MapService,
  ) {}

  @Get()
  @SignedIn()
  async suggest(@Query() query: TownQuery): Promise<Page<Town>> {
    return { items: await this.towns.suggest(query.q), nextCursor: null };
  }

  @Get('map')
  @SignedIn()
  map(@Query() pin: Pin): Promise<PlaceMap> {
    return this.maps.draw(pin);
  }
}
