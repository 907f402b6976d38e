import { Injectable } from '@nestjs/common';
import type { Instant, Money } from '@rigyard/core';
import { Database } from '../../database/database';
import { countAll, qb, total } from '../../database/sql';

@Injectable()
export class LateEditsRepository {
  constructor(private readonly db: Database) {}

  workSince(
    machineId: string,
    since: Instant,
  ): Promise<{ records: number; cost: Money; orders: number }> {
    const records = qb
      .selectFrom('maintenance_records')
      .select(({ ref }) => [countAll().as('records'), total(ref('cost')).as('cost')])
      .where('machine_id', '=', machineId)
      .where('updated_at', '>', since);
    const orders = qb
      .selectFrom('work_orders')
      .select(countAll().as('orders'))
      .where('machine_id', '=', machineId)
      .where('created_at', '>', since);
    return this.db.one(qb.selectFrom([records.as('r'), orders.as('o')]).selectAll());
  }
}
