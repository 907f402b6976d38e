import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { CreateBusinessRequest, UpdateBusinessRequest, type BusinessDetails } from '@rigyard/core';
import { InBusiness, SignedIn } from '../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../common/access/actor';
import { Sliced } from '../common/turns/sliced.interceptor';
import { BusinessesService } from './businesses.service';

@Controller('businesses')
export class BusinessesController {
  constructor(private readonly businesses: BusinessesService) {}

  @Post()
  @SignedIn()
  create(@Caller() actor: Actor, @Body() request: CreateBusinessRequest): Promise<BusinessDetails> {
    return this.businesses.create(actor, request);
  }

  @Get(':businessId')
  @InBusiness('business.view')
  get(@Caller() actor: BusinessActor): Promise<BusinessDetails> {
    return this.businesses.get(actor.business.id);
  }

  @Patch(':businessId')
  @InBusiness('business.manage')
  @Sliced()
  update(
    @Caller() actor: BusinessActor,
    @Body() request: UpdateBusinessRequest,
  ): Promise<BusinessDetails> {
    return this.businesses.update(actor, request);
  }
}
