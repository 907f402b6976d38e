import { Injectable } from '@nestjs/common';
import {
  addMonths,
  monthStart,
  type Day,
  type MoneyChart,
  type MoneySummary,
  type StillOpen,
  type TaxSummary,
} from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { Clock } from '../common/clock';
import { checkPeriod, type Period } from '../common/period';
import { MovementSumsRepository } from './movement-sums.repository';
import { StillOpenRepository } from './still-open.repository';
import { SummaryRepository } from './summary.repository';

const CHART_MONTHS = 12;

@Injectable()
export class SummaryService {
  constructor(
    private readonly sums: SummaryRepository,
    private readonly movements: MovementSumsRepository,
    private readonly open: StillOpenRepository,
    private readonly clock: Clock,
  ) {}

  async summary({ id, currency }: BusinessContext, period: Period): Promise<MoneySummary> {
    checkPeriod(period);
    const sums = await this.sums.period(id, period);
    const outstanding = sums.opening + sums.invoiced - sums.credited - sums.collected;
    const received = sums.collected + sums.held - sums.heldOpening - sums.heldImported;
    return { currency, ...sums, outstanding, received };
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

  async tax({ id, currency }: BusinessContext, period: Period): Promise<TaxSummary> {
    checkPeriod(period);
    return { currency, rates: await this.movements.taxByRate(id, period) };
  }

  stillOpen(businessId: string, through: Day): Promise<StillOpen> {
    return this.open.through(businessId, through);
  }
}
