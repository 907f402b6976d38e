import { Injectable } from '@nestjs/common';
import type { ByCurrency, LedgerEntry, LedgerQuery, LedgerTotals, Page } from '@rigyard/core';
import { checkPeriod, type LedgerScope } from '../billing/ledger-scope';
import { pageOf, windowOf } from '../common/paging';
import { LedgerRepository } from './ledger.repository';

@Injectable()
export class LedgerService {
  constructor(private readonly ledger: LedgerRepository) {}

  async page(scope: LedgerScope, query: LedgerQuery): Promise<Page<LedgerEntry>> {
    checkPeriod(query);
    const window = windowOf(query, 'day', 'whole');
    const rows = await this.ledger.page(scope, query, window);
    return pageOf(
      rows,
      window,
      ({ date, seq }): [string, number] => [date, seq],
      ({ seq, ...entry }) => entry,
    );
  }

  async totals(scope: LedgerScope, query: LedgerQuery): Promise<ByCurrency<LedgerTotals>> {
    checkPeriod(query);
    return { byCurrency: await this.ledger.totals(scope, query) };
  }
}
