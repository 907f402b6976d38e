import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import {
  ApplyHeldRequest,
  PageQuery,
  ReturnHeldRequest,
  SettleHeldRequest,
  type Customer,
  type HeldMoney,
  type HeldRecord,
  type HeldTotals,
  type Page,
  type Payment,
} from '@rigyard/core';
import { InBusiness, SignedIn } from '../../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../../common/access/actor';
import { CustomerListService } from '../../customers/customer-list.service';
import { OnCustomersMoney } from '../billing.access';
import { HeldListsService } from './held-lists.service';
import { HeldService } from './held.service';

@Controller()
export class HeldController {
  constructor(
    private readonly held: HeldService,
    private readonly lists: HeldListsService,
    private readonly customers: CustomerListService,
  ) {}

  @Get('businesses/:businessId/held')
  @InBusiness('money.view')
  ofBusiness(@Caller() actor: BusinessActor, @Query() query: PageQuery): Promise<Page<HeldMoney>> {
    return this.lists.page({ businessId: actor.business.id }, query);
  }

  @Get('businesses/:businessId/held/totals')
  @InBusiness('money.view')
  totals(@Caller() actor: BusinessActor): Promise<HeldTotals> {
    return this.lists.totals(actor.business);
  }

  @Get('me/held')
  @SignedIn()
  mine(@Caller() actor: Actor, @Query() query: PageQuery): Promise<Page<HeldMoney>> {
    return this.lists.page({ customerUserId: actor.userId }, query);
  }

  @Get('customers/:id/held')
  @OnCustomersMoney('both')
  records(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Query() query: PageQuery,
  ): Promise<Page<HeldRecord>> {
    return this.lists.records(actor.business.id, id, query);
  }

  @Get('customers/:id/held/balance')
  @OnCustomersMoney('both')
  balance(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<HeldMoney> {
    return this.lists.of(actor.business.id, id);
  }

  @Post('customers/:id/held/apply')
  @OnCustomersMoney('office')
  apply(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ApplyHeldRequest,
  ): Promise<Payment> {
    return this.held.apply(actor, id, request);
  }

  @Post('customers/:id/held/return')
  @HttpCode(200)
  @OnCustomersMoney('office')
  async handBack(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReturnHeldRequest,
  ): Promise<Customer> {
    await this.held.handBack(actor, id, request);
    return this.customers.get(actor.business, id);
  }

  @Post('customers/:id/held/settle')
  @HttpCode(200)
  @OnCustomersMoney('office')
  async settle(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: SettleHeldRequest,
  ): Promise<HeldMoney> {
    await this.held.settle(actor, id, request);
    return this.lists.of(actor.business.id, id);
  }
}
