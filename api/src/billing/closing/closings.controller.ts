import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  CloseBooksRequest,
  PageQuery,
  type BookClosing,
  type BusinessDetails,
  type Page,
} from '@rigyard/core';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { ClosingsService } from './closings.service';

@Controller('businesses/:businessId')
export class ClosingsController {
  constructor(private readonly closings: ClosingsService) {}

  @Post('close-books')
  @HttpCode(200)
  @InBusiness('money.manage')
  close(
    @Caller() actor: BusinessActor,
    @Body() request: CloseBooksRequest,
  ): Promise<BusinessDetails> {
    return this.closings.closeThrough(actor, request);
  }

  @Get('closings')
  @InBusiness('money.view')
  list(@Caller() actor: BusinessActor, @Query() query: PageQuery): Promise<Page<BookClosing>> {
    return this.closings.page(actor.business.id, query);
  }
}
