import { Injectable } from '@nestjs/common';
import { monthEnd, monthStart, type Day, type LedgerEntry, type Money } from '@rigyard/core';
import { AgeingRepository } from './ageing/ageing.repository';
import { LedgerService } from './ledger.service';
import { SummaryRepository } from './summary.repository';

const RECENT_TRANSACTIONS = 5;

export interface MoneyOverview {
  overdueInvoices: number;
  collectedThisMonth: Money;
  recentTransactions: LedgerEntry[];
}

/** The Dashboard's money, from the same queries as the ledger and the summary. */
@Injectable()
export class MoneyOverviewService {
  constructor(
    private readonly sums: SummaryRepository,
    private readonly owed: AgeingRepository,
    private readonly ledger: LedgerService,
  ) {}

  async ofBusiness(businessId: string, today: Day): Promise<MoneyOverview> {
    const [overdueInvoices, month, recent] = await Promise.all([
      this.owed.overdueCount(businessId, today),
      this.sums.period(businessId, { from: monthStart(today), to: monthEnd(today) }),
      this.ledger.page({ businessId }, { limit: RECENT_TRANSACTIONS }),
    ]);
    return {
      overdueInvoices,
      collectedThisMonth: month.collected,
      recentTransactions: recent.items,
    };
  }
}
