import { Injectable } from '@nestjs/common';
import {
  addMonths,
  AGEING_BUCKETS,
  ageingKeyOf,
  daysBetween,
  monthStart,
  sumOf,
  type Ageing,
  type MoneyChart,
  type MoneySummary,
} from '@rigyard/core';
import { checkPeriod, type Period } from '../billing/ledger-scope';
import type { BusinessContext } from '../common/access/actor';
import { Clock } from '../common/clock';
import { SummaryRepository } from './summary.repository';

const CHART_MONTHS = 12;

@Injectable()
export class SummaryService {
  constructor(
    private readonly sums: SummaryRepository,
    private readonly clock: Clock,
  ) {}

  async summary({ id, currency }: BusinessContext, period: Period): Promise<MoneySummary> {
    checkPeriod(period);
    const sums = await this.sums.period(id, period);
    const outstanding = sums.opening + sums.invoiced - sums.credited - sums.collected;
    return { currency, ...sums, outstanding };
  }

  async chart({ id, currency, timeZone }: BusinessContext): Promise<MoneyChart> {
    const first = addMonths(monthStart(this.clock.today(timeZone)), 1 - CHART_MONTHS);
    const active = await this.sums.months(id, first);
    const months = Array.from({ length: CHART_MONTHS }, (_, index) => {
      const month = addMonths(first, index);
      return (
        active.find((row) => row.month === month) ?? {
          month,
          invoiced: 0,
          credited: 0,
          collected: 0,
        }
      );
    });
    return { currency, months };
  }

  async ageing({ id, currency, timeZone }: BusinessContext): Promise<Ageing> {
    const asOf = this.clock.today(timeZone);
    const owed = (await this.sums.owedByDueDate(id)).map((row) => ({
      ...row,
      key: ageingKeyOf(daysBetween(row.dueDate, asOf)),
    }));
    const buckets = AGEING_BUCKETS.map(({ key, label }) => {
      const rows = owed.filter((row) => row.key === key);
      return {
        key,
        label,
        count: sumOf(rows.map(({ count }) => count)),
        balance: sumOf(rows.map(({ balance }) => balance)),
      };
    });
    return { currency, asOf, total: sumOf(buckets.map(({ balance }) => balance)), buckets };
  }
}
