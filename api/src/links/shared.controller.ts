import { Body, Controller, Get, Header, Ip, Param, Post, Query } from '@nestjs/common';
import {
  RateRequest,
  SharedQuery,
  type Rating,
  type RatingOffer,
  type Shared,
  type SharedInvoice,
} from '@rigyard/core';
import { Public, SignedIn } from '../common/access/access';
import { Caller, type Actor } from '../common/access/actor';
import { NewRatingsService } from '../ratings/new-ratings.service';
import { SharedService } from './shared.service';

@Controller('shared/:token')
export class SharedController {
  constructor(
    private readonly shared: SharedService,
    private readonly ratings: NewRatingsService,
  ) {}

  @Get()
  @Public()
  @Header('X-Robots-Tag', 'noindex')
  open(
    @Param('token') token: string,
    @Ip() address: string,
    @Query() query: SharedQuery,
  ): Promise<Shared> {
    return this.shared.open({ token, address }, query);
  }

  @Get('invoices/:id')
  @Public()
  @Header('X-Robots-Tag', 'noindex')
  openInvoice(
    @Param('token') token: string,
    @Ip() address: string,
    @Param('id') id: string,
  ): Promise<SharedInvoice> {
    return this.shared.openInvoice({ token, address }, id);
  }

  @Get('rating')
  @SignedIn()
  async ratingOffer(
    @Caller() actor: Actor,
    @Param('token') token: string,
    @Ip() address: string,
  ): Promise<RatingOffer> {
    return this.ratings.offerOnBill(actor, await this.shared.invoiceIdOf({ token, address }));
  }

  @Post('rating')
  @SignedIn()
  async rate(
    @Caller() actor: Actor,
    @Param('token') token: string,
    @Ip() address: string,
    @Body() request: RateRequest,
  ): Promise<Rating> {
    return this.ratings.rateBill(actor, await this.shared.invoiceIdOf({ token, address }), request);
  }
}
