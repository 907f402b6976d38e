import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import {
  CreateCustomerRequest,
  CustomerListQuery,
  CustomerSearchQuery,
  MergeCustomerRequest,
  SimilarCustomersQuery,
  UpdateCustomerRequest,
  type Customer,
  type LinkableCustomer,
  type Page,
} from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { Sliced } from '../common/turns/sliced.interceptor';
import { CustomerListService } from './customer-list.service';
import { OnCustomer } from './customer.access';
import { CustomersService } from './customers.service';

@Controller()
export class CustomersController {
  constructor(
    private readonly customers: CustomersService,
    private readonly lists: CustomerListService,
  ) {}

  @Get('businesses/:businessId/customers')
  @InBusiness('customers.view')
  list(@Caller() actor: BusinessActor, @Query() query: CustomerListQuery): Promise<Page<Customer>> {
    return this.lists.page(actor.business, query);
  }

  @Get('businesses/:businessId/linkable-customers')
  @InBusiness('customers.view')
  linkable(
    @Caller() actor: BusinessActor,
    @Query() query: CustomerSearchQuery,
  ): Promise<Page<LinkableCustomer>> {
    return this.lists.linkable(actor.business, query);
  }

  @Get('businesses/:businessId/similar-customers')
  @InBusiness('customers.view')
  similar(
    @Caller() actor: BusinessActor,
    @Query() query: SimilarCustomersQuery,
  ): Promise<Page<Customer>> {
    return this.lists.similar(actor.business, query);
  }

  @Post('businesses/:businessId/customers')
  @InBusiness('customers.manage')
  create(
    @Caller() actor: BusinessActor,
    @Body() request: CreateCustomerRequest,
  ): Promise<Customer> {
    return this.customers.create(actor.business, request);
  }

  @Get('customers/:id')
  @OnCustomer('customers.view')
  get(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<Customer> {
    return this.lists.get(actor.business, id);
  }

  @Patch('customers/:id')
  @OnCustomer('customers.manage')
  update(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: UpdateCustomerRequest,
  ): Promise<Customer> {
    return this.customers.update(actor.business, id, request);
  }

  @Delete('customers/:id')
  @OnCustomer('customers.manage')
  remove(@Caller() actor: BusinessActor, @Param('id') id: string): Promise<void> {
    return this.customers.remove(actor.business, id);
  }

  @Post('customers/:id/merge')
  @OnCustomer('customers.manage')
  @Sliced()
  merge(
    @Caller() actor: BusinessActor,
    @Param('id') id: string,
    @Body() request: MergeCustomerRequest,
  ): Promise<Customer> {
    return this.customers.merge(actor.business, id, request);
  }
}
