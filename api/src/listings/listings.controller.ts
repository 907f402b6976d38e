import { Controller, Get, Param, Query } from '@nestjs/common';
import {
  ListingQuery,
  type Listing,
  type ListingDetail,
  type MarketCurrencies,
  type Page,
} from '@rigyard/core';
import { SignedIn } from '../common/access/access';
import { Caller, type Actor } from '../common/access/actor';
import { ListingsService } from './listings.service';

@Controller('listings')
export class ListingsController {
  constructor(private readonly listings: ListingsService) {}

  @Get()
  @SignedIn()
  list(@Caller() actor: Actor, @Query() query: ListingQuery): Promise<Page<Listing>> {
    return this.listings.list(actor, query);
  }

  @Get('currencies')
  @SignedIn()
  currencies(): Promise<MarketCurrencies> {
    return this.listings.currencies();
  }

  @Get(':machineId')
  @SignedIn()
  get(@Caller() actor: Actor, @Param('machineId') machineId: string): Promise<ListingDetail> {
    return this.listings.get(actor, machineId);
  }
}
