import { Injectable } from '@nestjs/common';
import { addDays, addMonths, can, costPerHour, type MachineFigures } from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { MeterService } from '../meter/meter.service';
import { FiguresRepository } from './figures.repository';

/** What a machine costs and earns. */
@Injectable()
export class FiguresService {
  constructor(
    private readonly figures: FiguresRepository,
    private readonly meter: MeterService,
    private readonly clock: Clock,
  ) {}

  async of({ business, role }: BusinessActor, machineId: string): Promise<MachineFigures> {
    const { costToDate } = await this.figures.costToDate(machineId);
    const { hoursRun, hoursCarried } = await this.meter.of(machineId);
    const costs = {
      currency: business.currency,
      costToDate,
      hoursRun,
      hoursCarried,
      costPerHour: costPerHour(costToDate, hoursRun),
    };
    if (!can(role, 'money.manage')) return costs;

    const to = this.clock.today(business.timeZone);
    const from = addDays(addMonths(to, -12), 1);
    return {
      ...costs,
      last12Months: { from, to, ...(await this.figures.earnings(machineId, from, to)) },
    };
  }
}
