import { Body, Controller, Delete, Get, Param, Patch, Post } from '@nestjs/common';
import {
  CreateSavedChargeRequest,
  UpdateSavedChargeRequest,
  type Page,
  type SavedCharge,
} from '@rigyard/core';
import { InBusiness, OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { SAVED_CHARGE } from './saved-charges.access';
import { SavedChargesService } from './saved-charges.service';

@Controller()
export class SavedChargesController {
  constructor(private readonly charges: SavedChargesService) {}

  @Get('businesses/:businessId/saved-charges')
  @InBusiness('workOrders.workAssigned')
  list(@Caller() actor: BusinessActor): Promise<Page<SavedCharge>> {
    return this.charges.list(actor);
  }

  @Post('businesses/:businessId/saved-charges')
  @InBusiness('business.manage')
  create(
    @Caller() actor: BusinessActor,
    @Body() request: CreateSavedChargeRequest,
  ): Promise<SavedCharge> {
    return this.charges.create(actor.business, request);
  }

  @Patch('saved-charges/:id')
  @OnRecord(SAVED_CHARGE, { permission: 'business.manage' })
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateSavedChargeRequest,
  ): Promise<SavedCharge> {
    return this.charges.update(actor.business, id, request);
  }

  @Delete('saved-charges/:id')
  @OnRecord(SAVED_CHARGE, { permission: 'business.manage' })
  delete(@Param('id') id: string): Promise<void> {
    return this.charges.delete(id);
  }
}
