import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import {
  ReceiptListQuery,
  ReceiptRequest,
  ReversePaymentRequest,
  type OpenInvoices,
  type Page,
  type Receipt,
  type ReceiptSummary,
} from '@rigyard/core';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { OnCustomersMoney, OnReceipt } from '../billing.access';
import { ReceiptReversalsService } from './receipt-reversals.service';
import { ReceiptsService } from './receipts.service';

@Controller()
export class ReceiptsController {
  constructor(
    private readonly receipts: ReceiptsService,
    private readonly reversals: ReceiptReversalsService,
  ) {}

  @Get('customers/:id/open-invoices')
  @OnCustomersMoney('office')
  openInvoices(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<OpenInvoices> {
    return this.receipts.openInvoices(actor.business.id, id);
  }

  @Get('customers/:id/receipts')
  @OnCustomersMoney('both')
  list(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Query() query: ReceiptListQuery,
  ): Promise<Page<ReceiptSummary>> {
    return this.receipts.page(actor.business.id, id, query);
  }

  @Post('customers/:id/receipts')
  @OnCustomersMoney('office')
  receive(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReceiptRequest,
  ): Promise<Receipt> {
    return this.receipts.receive(actor, id, request);
  }

  @Get('receipts/:id')
  @OnReceipt('both')
  get(@Param('id') id: string): Promise<Receipt> {
    return this.receipts.get(id);
  }

  @Post('receipts/:id/reverse')
  @HttpCode(200)
  @OnReceipt('office')
  reverse(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: ReversePaymentRequest,
  ): Promise<Receipt> {
    return this.reversals.reverse(actor, id, request);
  }
}
