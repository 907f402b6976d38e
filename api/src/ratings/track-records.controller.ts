import { Controller, Get, Param } from '@nestjs/common';
import type { RenterFacts, YardProfile } from '@rigyard/core';
import { InBusiness, OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { RENTAL } from '../rentals/rentals.access';
import { TrackRecordsService } from './track-records.service';

@Controller()
export class TrackRecordsController {
  constructor(private readonly records: TrackRecordsService) {}

  @Get('businesses/:businessId/profile')
  @InBusiness('anyone')
  ofYard(@Caller() actor: BusinessActor): Promise<YardProfile> {
    return this.records.ofYard(actor.business);
  }

  @Get('rentals/:id/renter')
  @OnRecord(RENTAL, { permission: 'rentals.manage' })
  ofRenter(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<RenterFacts> {
    return this.records.ofRenter(actor.business, id);
  }
}
