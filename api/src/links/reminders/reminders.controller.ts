import { Body, Controller, Get, Param, Post, Put, Query } from '@nestjs/common';
import {
  CustomerRemindersRequest,
  MailRequest,
  PageQuery,
  ReminderScheduleRequest,
  RemindRequest,
  type CustomerReminders,
  type MailRun,
  type OverdueCustomer,
  type Page,
  type ReminderSchedule,
} from '@rigyard/core';
import { OnCustomersMoney, OnInvoice } from '../../billing/billing.access';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { CalledAt } from '../../common/http/called-at';
import { Sliced } from '../../common/turns/sliced.interceptor';
import { posterOf } from '../mail/post.service';
import { RemindersService } from './reminders.service';
import { ReminderScheduleService } from './schedule.service';

@Controller()
export class RemindersController {
  constructor(
    private readonly reminders: RemindersService,
    private readonly schedules: ReminderScheduleService,
  ) {}

  @Get('businesses/:businessId/overdue-customers')
  @InBusiness('money.view')
  overdue(
    @Caller() { business }: BusinessActor,
    @Query() query: PageQuery,
  ): Promise<Page<OverdueCustomer>> {
    return this.reminders.overdue(business, query);
  }

  @Post('invoices/:id/remind')
  @OnInvoice('office')
  remindOf(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: MailRequest,
    @CalledAt() calledAt: string,
  ): Promise<void> {
    return this.reminders.remindOf(posterOf(actor, calledAt), id, request);
  }

  @Post('businesses/:businessId/remind')
  @InBusiness('money.manage')
  @Sliced()
  remind(
    @Caller() actor: BusinessActor,
    @Body() { customerIds }: RemindRequest,
    @CalledAt() calledAt: string,
  ): Promise<MailRun> {
    return this.reminders.remind(posterOf(actor, calledAt), actor.business.timeZone, customerIds);
  }

  @Get('businesses/:businessId/reminders')
  @InBusiness('money.view')
  schedule(@Caller() { business }: BusinessActor): Promise<ReminderSchedule> {
    return this.schedules.get(business.id);
  }

  @Put('businesses/:businessId/reminders')
  @InBusiness('money.manage')
  setSchedule(
    @Caller() actor: BusinessActor,
    @Body() request: ReminderScheduleRequest,
    @CalledAt() calledAt: string,
  ): Promise<ReminderSchedule> {
    return this.schedules.set(posterOf(actor, calledAt), request);
  }

  @Get('customers/:id/reminders')
  @OnCustomersMoney('readers')
  ofCustomer(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
  ): Promise<CustomerReminders> {
    return this.schedules.ofCustomer(business.id, id);
  }

  @Put('customers/:id/reminders')
  @OnCustomersMoney('office')
  setOfCustomer(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
    @Body() request: CustomerRemindersRequest,
  ): Promise<CustomerReminders> {
    return this.schedules.setOfCustomer(business.id, id, request);
  }
}
