import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Events } from '../common/events';
import { MemberRemoved } from '../memberships/membership.events';
import { WorkOrdersRepository } from './work-orders.repository';

/** What a change elsewhere does to work orders. A deleted machine takes its orders with it. */
@Injectable()
export class WorkOrdersListener implements OnModuleInit {
  constructor(
    private readonly events: Events,
    private readonly orders: WorkOrdersRepository,
  ) {}

  onModuleInit(): void {
    this.events.on(MemberRemoved, ({ businessId, userId }) =>
      this.orders.unassign(businessId, userId),
    );
  }
}
