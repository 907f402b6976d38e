import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import {
  MailInvoiceRequest,
  MailRequest,
  PageQuery,
  type MailRun,
  type Sharing,
} from '@rigyard/core';
import { OnCustomersMoney, OnInvoice, OnReceipt } from '../../billing/billing.access';
import { InBusiness } from '../../common/access/access';
import { Caller, type BusinessActor } from '../../common/access/actor';
import { CalledAt } from '../../common/http/called-at';
import { Sliced } from '../../common/turns/sliced.interceptor';
import { DocumentMailService } from './documents.service';
import { posterOf } from './post.service';

@Controller()
export class CustomerMailController {
  constructor(private readonly mail: DocumentMailService) {}

  @Post('invoices/:id/mail')
  @OnInvoice('office')
  invoice(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: MailInvoiceRequest,
    @CalledAt() calledAt: string,
  ): Promise<void> {
    return this.mail.invoice(posterOf(actor, calledAt), id, request);
  }

  @Post('receipts/:id/mail')
  @OnReceipt('office')
  receipt(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: MailRequest,
    @CalledAt() calledAt: string,
  ): Promise<void> {
    return this.mail.receipt(posterOf(actor, calledAt), id, request);
  }

  @Post('customers/:id/mail')
  @OnCustomersMoney('office')
  statement(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: MailRequest,
    @CalledAt() calledAt: string,
  ): Promise<void> {
    return this.mail.statement(posterOf(actor, calledAt), id, request);
  }

  @Post('businesses/:businessId/mail-statements')
  @InBusiness('money.manage')
  @Sliced()
  statements(@Caller() actor: BusinessActor, @CalledAt() calledAt: string): Promise<MailRun> {
    return this.mail.statements(posterOf(actor, calledAt));
  }

  @Get('invoices/:id/mail')
  @OnInvoice('readers')
  aboutInvoice(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
    @Query() query: PageQuery,
    @CalledAt() calledAt: string,
  ): Promise<Sharing> {
    return this.mail.sharing(business.id, { kind: 'invoice', id }, query, calledAt);
  }

  @Get('customers/:id/mail')
  @OnCustomersMoney('readers')
  aboutCustomer(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
    @Query() query: PageQuery,
    @CalledAt() calledAt: string,
  ): Promise<Sharing> {
    return this.mail.sharing(business.id, { kind: 'customer', id }, query, calledAt);
  }
}
