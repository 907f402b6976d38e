import { Injectable } from '@nestjs/common';
import type { ByCurrency, LedgerEntry, LedgerQuery, LedgerTotals, Page } from '@rigyard/core';
import type { LedgerScope } from '../billing/ledger-scope';
import { checkPeriod } from '../common/period';
import { LEDGER_KEYS, LedgerRepository } from './ledger.repository';

@Injectable()
export class LedgerService {
  constructor(private readonly ledger: LedgerRepository) {}

  async page(scope: LedgerScope, query: LedgerQuery): Promise<Page<LedgerEntry>> {
    checkPeriod(query);
    return LEDGER_KEYS.page(
      query,
      (slice) => this.ledger.page(scope, query, slice),
      ({ seq, signed, ...entry }) => entry,
    );
  }

  async totals(scope: LedgerScope, query: LedgerQuery): Promise<ByCurrency<LedgerTotals>> {
    checkPeriod(query);
    return { byCurrency: await this.ledger.totals(scope, query) };
  }
}
