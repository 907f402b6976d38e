import { Injectable } from '@nestjs/common';
import type { Dashboard } from '@rigyard/core';
import { Database } from '../database/database';
import { sql } from '../database/sql';

@Injectable()
export class DashboardRepository {
  constructor(private readonly db: Database) {}

  waitingWork(businessId: string): Promise<Pick<Dashboard, 'openWorkOrders' | 'rentalRequests'>> {
    return this.db.one(sql`
      SELECT
        (SELECT count(*) FROM work_orders
          WHERE business_id = ${businessId} AND state IN ('open', 'in_progress')) AS "openWorkOrders",
        (SELECT count(*) FROM rentals
          WHERE owner_business_id = ${businessId} AND state = 'requested') AS "rentalRequests"`);
  }
}
