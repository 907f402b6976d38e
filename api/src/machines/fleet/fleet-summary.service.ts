import { Injectable } from '@nestjs/common';
import {
  dueItemOf,
  fromTenths,
  type Day,
  type DueCounts,
  type MachineStatus,
  type MaintenanceDue,
  type Page,
  type PageQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { Clock } from '../../common/clock';
import { pageOf, windowOf } from '../../common/paging';
import { DueRepository, type DueKey, type DueRow } from '../schedule/due.repository';
import { MachineListRepository } from './machine-list.repository';

function toDue(
  { machineId, machineName, category, photo, type, meterTenths, schedule }: DueRow,
  today: Day,
): MaintenanceDue {
  const entry = schedule.find((candidate) => candidate.type === type);
  if (!entry) throw new Error('A maintenance plan has no entry in the schedule of its machine');
  return {
    machineId,
    machineName,
    category,
    photo,
    ...dueItemOf(entry, fromTenths(meterTenths), today),
  };
}

/** The fleet as a whole. */
@Injectable()
export class FleetSummaryService {
  constructor(
    private readonly list: MachineListRepository,
    private readonly due: DueRepository,
    private readonly clock: Clock,
  ) {}

  async statusCounts(businessId: string): Promise<Record<MachineStatus, number>> {
    const counts = { available: 0, rented: 0, maintenance: 0, archived: 0 };
    for (const { status, count } of await this.list.statusCounts(businessId))
      counts[status] = count;
    return counts;
  }

  dueCounts(businessId: string, today: Day): Promise<DueCounts> {
    return this.due.counts(businessId, today);
  }

  async dueList(business: BusinessContext, query: PageQuery): Promise<Page<MaintenanceDue>> {
    const today = this.clock.today(business.timeZone);
    const window = windowOf(query, 'whole', 'id', 'text');
    const rows = await this.due.page(business.id, today, window.after, window.take);
    const keyOf = ({ slack, machineId, type }: DueRow): DueKey => [slack, machineId, type];
    return pageOf(rows, window, keyOf, (row) => toDue(row, today));
  }
}
