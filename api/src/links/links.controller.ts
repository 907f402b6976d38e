import { Body, Controller, Delete, Param, Post } from '@nestjs/common';
import { LinkRequest, type SharedLink } from '@rigyard/core';
import { OnCustomersMoney, OnInvoice } from '../billing/billing.access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { DespiteSuspension } from '../common/access/suspension';
import { CalledAt } from '../common/http/called-at';
import { LinksService } from './links.service';

@Controller()
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Post('invoices/:id/link')
  @OnInvoice('office')
  shareInvoice(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
    @Body() request: LinkRequest,
    @CalledAt() calledAt: string,
  ): Promise<SharedLink> {
    return this.links.share(business.id, { kind: 'invoice', id }, request, calledAt);
  }

  @Delete('invoices/:id/link')
  @OnInvoice('office')
  @DespiteSuspension()
  revokeInvoice(@Caller() { business }: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.links.revoke(business.id, { kind: 'invoice', id });
  }

  @Post('customers/:id/link')
  @OnCustomersMoney('office')
  shareStatement(
    @Caller() { business }: BusinessActor,
    @Param('id') id: string,
    @Body() request: LinkRequest,
    @CalledAt() calledAt: string,
  ): Promise<SharedLink> {
    return this.links.share(business.id, { kind: 'customer', id }, request, calledAt);
  }

  @Delete('customers/:id/link')
  @OnCustomersMoney('office')
  @DespiteSuspension()
  revokeStatement(@Caller() { business }: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.links.revoke(business.id, { kind: 'customer', id });
  }
}
