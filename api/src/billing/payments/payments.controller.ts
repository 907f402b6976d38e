import type { IncomingHttpHeaders } from 'node:http';
import { Body, Controller, Get, Headers, HttpCode, Param, Post, Query } from '@nestjs/common';
import {
  CardPaymentRequest,
  PageQuery,
  RecordPaymentRequest,
  ReversePaymentRequest,
  type Page,
  type Payment,
} from '@rigyard/core';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { Committer, Staged, type Commit } from '../../common/writes/staged';
import { OnInvoice, OnPayment } from '../billing.access';
import { CardPaymentsService } from '../cards/card-payments.service';
import { PaymentsService } from './payments.service';

@Controller()
export class PaymentsController {
  constructor(
    private readonly payments: PaymentsService,
    private readonly cards: CardPaymentsService,
  ) {}

  @Get('invoices/:id/payments')
  @OnInvoice('both')
  list(@Param('id') id: string, @Query() query: PageQuery): Promise<Page<Payment>> {
    return this.payments.page(id, query);
  }

  @Post('invoices/:id/payments')
  @OnInvoice('office')
  record(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: RecordPaymentRequest,
  ): Promise<Payment> {
    return this.payments.record(actor, id, request);
  }

  @Post('invoices/:id/card-payments')
  @OnInvoice('customer')
  @Staged()
  payByCard(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: CardPaymentRequest,
    @Headers() headers: IncomingHttpHeaders,
    @Committer() commit: Commit,
  ): Promise<Payment> {
    return this.cards.pay(actor, id, request, { headers, commit });
  }

  @Get('payments/:id')
  @OnPayment('both')
  get(@Param('id') id: string): Promise<Payment> {
    return this.payments.get(id);
  }

  @Post('payments/:id/reverse')
  @HttpCode(200)
  @OnPayment('office')
  reverse(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReversePaymentRequest,
  ): Promise<Payment> {
    return this.payments.reverse(actor, id, request);
  }
}
