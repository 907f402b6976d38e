import { Controller, Get, Query } from '@nestjs/common';
import {
  CustomerListQuery,
  InvoiceListQuery,
  type ByCurrency,
  type Customer,
  type InvoiceSummary,
  type InvoiceTotals,
  type LinkableCustomer,
  type Page,
} from '@rigyard/core';
import { InBusiness, SignedIn } from '../../common/access/access';
import { Caller, type Actor, type BusinessActor } from '../../common/access/actor';
import { CustomersService } from '../customers/customers.service';
import { InvoiceListService } from './invoice-list.service';

@Controller()
export class InvoiceListController {
  constructor(
    private readonly invoices: InvoiceListService,
    private readonly customers: CustomersService,
  ) {}

  @Get('businesses/:businessId/invoices')
  @InBusiness('money.manage')
  list(
    @Caller() actor: BusinessActor,
    @Query() query: InvoiceListQuery,
  ): Promise<Page<InvoiceSummary>> {
    return this.invoices.page(actor, query);
  }

  @Get('businesses/:businessId/invoice-totals')
  @InBusiness('money.manage')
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

  @Get('businesses/:businessId/customers')
  @InBusiness('money.manage')
  invoicedCustomers(
    @Caller() actor: BusinessActor,
    @Query() query: CustomerListQuery,
  ): Promise<Page<Customer>> {
    return this.customers.invoiced(actor.business, query);
  }

  @Get('businesses/:businessId/linkable-customers')
  @InBusiness('money.manage')
  linkableCustomers(
    @Caller() actor: BusinessActor,
    @Query() query: CustomerListQuery,
  ): Promise<Page<LinkableCustomer>> {
    return this.customers.linkable(actor.business.id, query);
  }
}
