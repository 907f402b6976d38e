import { Body, Controller, Get, Post } from '@nestjs/common';
import { CreateBusinessRequest, type Business } from '@rigyard/core';
import { InBusiness, SignedIn } from '../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../common/access/actor';
import { BusinessesService } from './businesses.service';

@Controller('businesses')
export class BusinessesController {
  constructor(private readonly businesses: BusinessesService) {}

  @Post()
  @SignedIn()
  create(@Caller() actor: Actor, @Body() request: CreateBusinessRequest): Promise<Business> {
    return this.businesses.create(actor, request);
  }

  @Get(':businessId')
  @InBusiness('business.view')
  get(@Caller() actor: BusinessActor): Promise<Business> {
    return this.businesses.get(actor.business.id);
  }
}
