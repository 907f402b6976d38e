import { Injectable } from '@nestjs/common';
import {
  addDays,
  can,
  daysBetween,
  LONGEST_CHART_DAYS,
  type AvailabilityQuery,
  type MachineAvailability,
  type Page,
  type TakenDays,
  type Today,
} from '@rigyard/core';
import type { BusinessActor, BusinessContext } from '../../common/access/actor';
import { invalid } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { checkPeriod } from '../../common/period';
import { MachineListService } from '../../machines/fleet/machine-list.service';
import { TodayRepository } from './today.repository';

const anonymous = (days: TakenDays): TakenDays =>
  days.rentalId ? { ...days, label: '', rentalId: null } : days;

@Injectable()
export class TodayService {
  constructor(
    private readonly repository: TodayRepository,
    private readonly machines: MachineListService,
    private readonly clock: Clock,
  ) {}

  async counts({ id, timeZone }: BusinessContext): Promise<Today> {
    const today = this.clock.today(timeZone);
    return { today, ...(await this.repository.counts(id, today)) };
  }

  async availability(
    { business, role }: BusinessActor,
    query: AvailabilityQuery,
  ): Promise<Page<MachineAvailability>> {
    const today = this.clock.today(business.timeZone);
    const { from = today, to = addDays(from, 27), ...filter } = query;
    checkPeriod({ from, to });
    if (daysBetween(from, to) >= LONGEST_CHART_DAYS)
      throw invalid({ to: `Ask for at most ${LONGEST_CHART_DAYS} days.` });
    const { items, nextCursor } = await this.machines.page(business, { ...filter, sort: 'name' });
    const rows = new Map(
      items.map(({ id, name, unitNumber, category, status }): [string, MachineAvailability] => [
        id,
        { id, name, unitNumber, category, status, taken: [] },
      ]),
    );
    for (const { machineId, ...days } of await this.repository.takenDays([...rows.keys()], {
      from,
      to,
      today,
    })) {
      rows.get(machineId)?.taken.push(can(role, 'rentals.manage') ? days : anonymous(days));
    }
    return { items: [...rows.values()], nextCursor };
  }
}
