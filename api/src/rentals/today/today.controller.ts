import { Controller, Get, Query } from '@nestjs/common';
import { AvailabilityQuery, type MachineAvailability, type Page, type Today } from '@rigyard/core';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { TodayService } from './today.service';

@Controller('businesses/:businessId')
export class TodayController {
  constructor(private readonly today: TodayService) {}

  @Get('today')
  @InBusiness('rentals.view')
  counts(@Caller() actor: BusinessActor): Promise<Today> {
    return this.today.counts(actor.business);
  }

  @Get('availability')
  @InBusiness('machines.view')
  availability(
    @Caller() actor: BusinessActor,
    @Query() query: AvailabilityQuery,
  ): Promise<Page<MachineAvailability>> {
    return this.today.availability(actor, query);
  }
}
