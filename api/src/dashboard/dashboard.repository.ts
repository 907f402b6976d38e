import { Injectable } from '@nestjs/common';
import { UNFINISHED_WORK_STATES, type Dashboard } from '@rigyard/core';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { countAll, lit, oneOf, qb } from '../database/sql';

const WAITING_WORK = compileOnce((p: Params<{ businessId: string }>) => {
  const orders = qb
    .selectFrom('work_orders')
    .select(countAll().as('openWorkOrders'))
    .where('business_id', '=', p.businessId)
    .where('state', 'in', oneOf(UNFINISHED_WORK_STATES));
  const requests = qb
    .selectFrom('rentals')
    .select(countAll().as('rentalRequests'))
    .where('owner_business_id', '=', p.businessId)
    .where('state', '=', lit('requested'));
  return qb.selectFrom([orders.as('orders'), requests.as('requests')]).selectAll();
});

@Injectable()
export class DashboardRepository {
  constructor(private readonly db: Database) {}

  waitingWork(businessId: string): Promise<Pick<Dashboard, 'openWorkOrders' | 'rentalRequests'>> {
    return this.db.one(WAITING_WORK({ businessId }));
  }
}
