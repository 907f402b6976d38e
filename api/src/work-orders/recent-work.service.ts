import { Injectable } from '@nestjs/common';
import { UNFINISHED_WORK_STATES, type RecentWork } from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { MaintenanceService } from '../maintenance/maintenance.service';
import { WorkOrdersService } from './work-orders.service';

const RECORDS_SHOWN = 5;

@Injectable()
export class RecentWorkService {
  constructor(
    private readonly orders: WorkOrdersService,
    private readonly maintenance: MaintenanceService,
  ) {}

  async before(actor: BusinessActor, orderId: string): Promise<RecentWork> {
    const { state, machineId } = await this.orders.get(actor, orderId);
    if (!UNFINISHED_WORK_STATES.includes(state)) return { records: [] };
    const { items } = await this.maintenance.page(machineId, { limit: RECORDS_SHOWN });
    return {
      records: items.map(({ id, date, type, description, hourMeter }) => ({
        id,
        date,
        type,
        description,
        hourMeter,
      })),
    };
  }
}
