import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import {
  CreateBlockRequest,
  PageQuery,
  type Block,
  type BookingCalendar,
  type Page,
} from '@rigyard/core';
import { OnRecord } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { OnMachine } from '../machines/machine.access';
import { BookingsService } from './bookings.service';
import { BLOCK } from './rentals.access';

@Controller()
export class BookingsController {
  constructor(private readonly bookings: BookingsService) {}

  @Get('machines/:id/bookings')
  @OnMachine('machines.view')
  calendar(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<BookingCalendar> {
    return this.bookings.calendar(actor, id);
  }

  @Get('machines/:id/blocks')
  @OnMachine('machines.view')
  blocks(@Param('id') id: string, @Query() query: PageQuery): Promise<Page<Block>> {
    return this.bookings.blocks(id, query);
  }

  @Post('machines/:id/blocks')
  @OnMachine('rentals.manage')
  block(@Param('id') id: string, @Body() request: CreateBlockRequest): Promise<Block> {
    return this.bookings.block(id, request);
  }

  @Delete('blocks/:id')
  @OnRecord(BLOCK, { permission: 'rentals.manage' })
  unblock(@Param('id') id: string): Promise<void> {
    return this.bookings.unblock(id);
  }
}
