import { Injectable } from '@nestjs/common';
import type { HeldMoney, HeldRecord, HeldTotals, Page, PageQuery } from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { pageOf, windowOf } from '../../common/paging';
import { CustomerRecords } from '../../customers/customer-records.service';
import type { LedgerScope } from '../ledger-scope';
import { HeldRepository } from './held.repository';

@Injectable()
export class HeldListsService {
  constructor(
    private readonly held: HeldRepository,
    private readonly customers: CustomerRecords,
  ) {}

  async of(businessId: string, customerId: string): Promise<HeldMoney> {
    return this.held.of((await this.customers.get(businessId, customerId)).id);
  }

  async records(
    businessId: string,
    customerId: string,
    query: PageQuery,
  ): Promise<Page<HeldRecord>> {
    const { id } = await this.customers.get(businessId, customerId);
    const window = windowOf(query, 'whole');
    return pageOf(
      await this.held.records(id, window),
      window,
      ({ seq }): [number] => [seq],
      ({ seq, ...record }) => record,
    );
  }

  async page(scope: LedgerScope, query: PageQuery): Promise<Page<HeldMoney>> {
    const window = windowOf(query, 'text', 'id');
    return pageOf(
      await this.held.page(scope, window),
      window,
      (held): [string, string] => [held.customerName, held.customerId],
      (held) => held,
    );
  }

  async totals({ id, currency }: BusinessContext): Promise<HeldTotals> {
    return { currency, ...(await this.held.totals(id)) };
  }
}
