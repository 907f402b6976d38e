import { Injectable } from '@nestjs/common';
import {
  dueItemOf,
  plannedOf,
  topicOf,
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
import { toScheduled } from '../machine.mapper';
import { DueRepository, type DueKey, type DueRow } from '../schedule/due.repository';
import { MachineListRepository } from './machine-list.repository';

function toDue(row: DueRow, today: Day): MaintenanceDue {
  const { machineId, machineName, unitNumber, category, photo } = row;
  const machine = toScheduled(row);
  const planned = plannedOf(machine).find((item) => topicOf(item) === row.topic);
  if (!planned) throw new Error('A row of the due list is not planned on its machine');
  return {
    machineId,
    machineName,
    unitNumber,
    category,
    photo,
    ...dueItemOf(planned, machine, today),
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
    const keyOf = ({ slack, machineId, topic }: DueRow): DueKey => [slack, machineId, topic];
    return pageOf(rows, window, keyOf, (row) => toDue(row, today));
  }
}
