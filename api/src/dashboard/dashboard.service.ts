import { Injectable } from '@nestjs/common';
import type { Dashboard } from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { Clock } from '../common/clock';
import { FleetSummaryService } from '../machines/fleet/fleet-summary.service';
import { MoneyOverviewService } from '../reports/money-overview.service';
import { DashboardRepository } from './dashboard.repository';

@Injectable()
export class DashboardService {
  constructor(
    private readonly counts: DashboardRepository,
    private readonly fleet: FleetSummaryService,
    private readonly money: MoneyOverviewService,
    private readonly clock: Clock,
  ) {}

  async of({ id, currency, timeZone }: BusinessContext): Promise<Dashboard> {
    const today = this.clock.today(timeZone);
    const [machines, maintenanceDue, work, money] = await Promise.all([
      this.fleet.statusCounts(id),
      this.fleet.dueCounts(id, today),
      this.counts.waitingWork(id),
      this.money.ofBusiness(id, today),
    ]);
    return { today, currency, machines, maintenanceDue, ...work, ...money };
  }
}
