import { Controller, Get, Query } from '@nestjs/common';
import {
  InvoiceListQuery,
  type ByCurrency,
  type InvoiceSummary,
  type InvoiceTotals,
  type Page,
} from '@rigyard/core';
import { InBusiness, SignedIn } from '../../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../../common/access/actor';
import { InvoiceListService } from './invoice-list.service';

@Controller()
export class InvoiceListController {
  constructor(private readonly invoices: InvoiceListService) {}

  @Get('businesses/:businessId/invoices')
  @InBusiness('money.view')
  list(
    @Caller() actor: BusinessActor,
    @Query() query: InvoiceListQuery,
  ): Promise<Page<InvoiceSummary>> {
    return this.invoices.page(actor, query);
  }

  @Get('businesses/:businessId/invoice-totals')
  @InBusiness('money.view')
  totals(
    @Caller() actor: BusinessActor,
    @Query() query: InvoiceListQuery,
  ): Promise<ByCurrency<InvoiceTotals>> {
    return this.invoices.totals(actor, query);
  }

  @Get('invoices')
  @SignedIn()
  myBills(@Caller() actor: Actor, @Query() query: InvoiceListQuery): Promise<Page<InvoiceSummary>> {
    return this.invoices.page(actor, query);
  }

  @Get('invoice-totals')
  @SignedIn()
  myBillTotals(
    @Caller() actor: Actor,
    @Query() query: InvoiceListQuery,
  ): Promise<ByCurrency<InvoiceTotals>> {
    return this.invoices.totals(actor, query);
  }
}
