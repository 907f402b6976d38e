import { Body, Controller, Delete, Get, Param, Patch, Post, Put, Query } from '@nestjs/common';
import {
  BusinessRatingQuery,
  EditRatingRequest,
  MachineRatingQuery,
  RatedMachineQuery,
  RateRequest,
  ReplyRequest,
  ReportRatingRequest,
  type Page,
  type RatedMachine,
  type Rating,
  type RatingPage,
  type RatingTrend,
} from '@rigyard/core';
import { InBusiness, OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { DespiteSuspension } from '../common/access/suspension';
import { MACHINE } from '../machines/machine.access';
import { ModerationService } from './moderation.service';
import { NewRatingsService } from './new-ratings.service';
import { RatingListsService } from './rating-lists.service';
import { RATING, RENTAL_TO_RATE } from './ratings.access';
import { RatingsService } from './ratings.service';

@Controller()
export class RatingsController {
  constructor(
    private readonly ratings: RatingsService,
    private readonly lists: RatingListsService,
    private readonly newRatings: NewRatingsService,
    private readonly moderation: ModerationService,
  ) {}

  @Post('rentals/:id/rating')
  @OnRecord(RENTAL_TO_RATE, { party: true })
  rate(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: RateRequest,
  ): Promise<Rating> {
    return this.newRatings.rateRental(actor, id, request);
  }

  @Get('ratings/:id')
  @OnRecord(RATING, { anyone: true })
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Rating> {
    return this.ratings.get(actor, id);
  }

  @Patch('ratings/:id')
  @OnRecord(RATING, { party: true })
  edit(@Param('id') id: string, @Body() request: EditRatingRequest): Promise<Rating> {
    return this.ratings.edit(id, request);
  }

  @Delete('ratings/:id')
  @OnRecord(RATING, { party: true })
  withdraw(@Param('id') id: string): Promise<void> {
    return this.ratings.withdraw(id);
  }

  @Put('ratings/:id/reply')
  @OnRecord(RATING, { permission: 'ratings.reply' })
  reply(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReplyRequest,
  ): Promise<Rating> {
    return this.ratings.reply(actor, id, request.text);
  }

  @Post('ratings/:id/report')
  @OnRecord(RATING, { anyone: true })
  @DespiteSuspension()
  report(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReportRatingRequest,
  ): Promise<void> {
    return this.moderation.report(actor, id, request);
  }

  @Get('machines/:id/ratings')
  @OnRecord(MACHINE, { anyone: true })
  ofMachine(
    @Caller() actor: BusinessActor,
    @Param('id') machineId: string,
    @Query() query: MachineRatingQuery,
  ): Promise<RatingPage> {
    return this.lists.ofMachine(actor, machineId, query);
  }

  @Get('businesses/:businessId/ratings')
  @InBusiness('anyone')
  ofBusiness(
    @Param('businessId') businessId: string,
    @Query() query: BusinessRatingQuery,
  ): Promise<RatingPage> {
    return this.lists.page({ kind: query.counter ? 'counter' : 'business', id: businessId }, query);
  }

  @Get('businesses/:businessId/rating-trend')
  @InBusiness('ratings.reply')
  trend(@Param('businessId') businessId: string): Promise<RatingTrend> {
    return this.lists.trend(businessId);
  }

  @Get('businesses/:businessId/rated-machines')
  @InBusiness('ratings.reply')
  machines(
    @Param('businessId') businessId: string,
    @Query() query: RatedMachineQuery,
  ): Promise<Page<RatedMachine>> {
    return this.lists.machines(businessId, query);
  }
}
