import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  AGEING_BUCKETS,
  sumOf,
  type Ageing,
  type AsOfQuery,
  type BalancesQuery,
  type CustomerBalance,
  type Money,
  type Page,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { figure, listAsCsv, type Columns } from '../../common/list-as-csv';
import { pageOf, windowOf } from '../../common/paging';
import { AgeingRepository, type OwedByAge } from './ageing.repository';

const balanceOf = (rows: { balance: Money }[]): Money => sumOf(rows.map(({ balance }) => balance));

const bucketsOf = (owed: OwedByAge[]): Ageing['buckets'] =>
  AGEING_BUCKETS.map(({ key, label }, at) => {
    const { count = 0, balance = 0 } = owed.find(({ bucket }) => bucket === at) ?? {};
    return { key, label, count, balance };
  });

const COLUMNS: Columns<CustomerBalance> = {
  Customer: ({ name }) => name,
  ...Object.fromEntries(
    AGEING_BUCKETS.map(({ key, label }) => [
      label,
      ({ byAge, currency }: CustomerBalance) => figure(byAge[key], currency),
    ]),
  ),
  Balance: ({ balance, currency }) => figure(balance, currency),
  Held: ({ held, currency }) => figure(held, currency),
  Currency: ({ currency }) => currency,
};

@Injectable()
export class AgeingService {
  constructor(
    private readonly owed: AgeingRepository,
    private readonly clock: Clock,
  ) {}

  async ageing({ id, currency, timeZone }: BusinessContext, { on }: AsOfQuery): Promise<Ageing> {
    const asOf = on ?? this.clock.today(timeZone);
    const owed = await (on ? this.owed.on(id, on) : this.owed.now(id, asOf));
    return { currency, asOf, total: balanceOf(owed), buckets: bucketsOf(owed) };
  }

  async balances(
    { id: businessId, currency, timeZone }: BusinessContext,
    query: BalancesQuery,
  ): Promise<Page<CustomerBalance>> {
    const { on = this.clock.today(timeZone) } = query;
    const window = windowOf(query, 'text', 'id');
    return pageOf(
      await this.owed.customers(businessId, on, window),
      window,
      ({ foldedName, id }): [string, string] => [foldedName, id],
      ({ id, name, held, owed }) => {
        const ages = bucketsOf(owed).map(({ key, balance }) => [key, balance]);
        const byAge = Object.fromEntries(ages) as CustomerBalance['byAge'];
        return { id, name, currency, balance: balanceOf(owed), byAge, held };
      },
    );
  }

  file(
    business: BusinessContext,
    { on = this.clock.today(business.timeZone) }: AsOfQuery,
  ): Promise<StreamableFile> {
    return listAsCsv('customer-balances.csv', COLUMNS, (paging) =>
      this.balances(business, { on, ...paging }),
    );
  }
}
