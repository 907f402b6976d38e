import { Injectable } from '@nestjs/common';
import type { Customer, CustomerListQuery, LinkableCustomer, Page } from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { pageOf, windowOf } from '../../common/paging';
import { CustomersRepository } from './customers.repository';

@Injectable()
export class CustomersService {
  constructor(
    private readonly customers: CustomersRepository,
    private readonly clock: Clock,
  ) {}

  async invoiced(business: BusinessContext, query: CustomerListQuery): Promise<Page<Customer>> {
    const window = windowOf(query, 'text', 'text');
    const today = this.clock.today(business.timeZone);
    const rows = await this.customers.invoiced(business.id, today, query.q, window);
    return pageOf(
      rows,
      window,
      (row): [string, string] => [row.name, row.key],
      (row) => row,
    );
  }

  async linkable(businessId: string, query: CustomerListQuery): Promise<Page<LinkableCustomer>> {
    const window = windowOf(query, 'text', 'text');
    const rows = await this.customers.linkable(businessId, query.q, window);
    return pageOf(
      rows,
      window,
      (row): [string, string] => [row.name, row.userId],
      (row) => row,
    );
  }
}
