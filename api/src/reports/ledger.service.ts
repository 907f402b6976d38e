import { Injectable } from '@nestjs/common';
import type { ByCurrency, LedgerEntry, LedgerQuery, LedgerTotals, Page } from '@rigyard/core';
import { checkPeriod, type Books } from '../billing/books';
import { pageOf, windowOf } from '../common/paging';
import { LedgerRepository } from './ledger.repository';

@Injectable()
export class LedgerService {
  constructor(private readonly ledger: LedgerRepository) {}

  async page(books: Books, query: LedgerQuery): Promise<Page<LedgerEntry>> {
    checkPeriod(query);
    const window = windowOf(query, 'day', 'whole');
    const rows = await this.ledger.page(books, query, window);
    return pageOf(
      rows,
      window,
      ({ date, seq }): [string, number] => [date, seq],
      ({ seq, ...entry }) => entry,
    );
  }

  async totals(books: Books, query: LedgerQuery): Promise<ByCurrency<LedgerTotals>> {
    checkPeriod(query);
    return { byCurrency: await this.ledger.totals(books, query) };
  }
}
