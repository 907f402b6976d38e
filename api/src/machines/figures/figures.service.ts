import { Injectable } from '@nestjs/common';
import {
  addDays,
  addMonths,
  can,
  costPerHour,
  fromTenths,
  type MachineFigures,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { FiguresRepository } from './figures.repository';

/** What a machine costs and earns. */
@Injectable()
export class FiguresService {
  constructor(
    private readonly figures: FiguresRepository,
    private readonly clock: Clock,
  ) {}

  async of({ business, role }: BusinessActor, machineId: string): Promise<MachineFigures> {
    const running = await this.figures.running(machineId);
    if (!running) throw notFound('machine');
    const { costToDate } = running;
    const hoursRun = fromTenths(running.tenthsRun);
    const costs = {
      currency: business.currency,
      costToDate,
      hoursRun,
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
