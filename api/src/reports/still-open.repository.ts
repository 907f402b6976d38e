import { Injectable } from '@nestjs/common';
import type { Day, OpenItems, StillOpen } from '@rigyard/core';
import { Database } from '../database/database';
import { lit, qb, sql, type Subquery } from '../database/sql';

const NAMED = 10;

type Item = OpenItems['first'][number] & { seq: number };

@Injectable()
export class StillOpenRepository {
  constructor(private readonly db: Database) {}

  async through(businessId: string, day: Day): Promise<StillOpen> {
    const invoices = qb
      .selectFrom('invoices as i')
      .select(['i.id', 'i.seq', 'i.number', 'i.customer_name as customerName'])
      .where('i.business_id', '=', businessId);
    const pending = qb
      .selectFrom('payments')
      .select('invoice_id')
      .where('business_id', '=', businessId)
      .where('status', '=', lit('pending'))
      .where('received_on', '<=', day);
    return {
      // Whenever it was written, a draft can still be dated back.
      drafts: await this.counted(invoices.where('i.state', '=', lit('draft'))),
      unbilledHires: await this.counted(unbilledHires(businessId, day)),
      pendingCards: await this.counted(invoices.where('i.id', 'in', pending)),
    };
  }

  private async counted(items: Subquery<Item>): Promise<OpenItems> {
    const rows = await this.db.rows(
      qb
        .selectFrom(items.as('item'))
        .select(['id', 'number', 'customerName', sql<number>`count(*) OVER ()`.as('count')])
        .orderBy('seq')
        .limit(NAMED),
    );
    return { count: rows[0]?.count ?? 0, first: rows.map(({ count, ...item }) => item) };
  }
}

/** Contracts with a machine that went out by that day, and whose days up to it are on no bill. */
function unbilledHires(businessId: string, day: Day): Subquery<Item> {
  const out = qb
    .selectFrom('rentals as r')
    .select('r.contract_id')
    .where('r.owner_business_id', '=', businessId)
    .where('r.checked_out_on', '<=', day)
    .where((eb) =>
      eb('r.state', '=', lit('active')).or(eb('r.to_bill', '>', 0).and(eb.ref('r.to_invoice'))),
    );
  return qb
    .selectFrom('contracts as k')
    .innerJoin('customers as c', 'c.id', 'k.customer_id')
    .select(['k.id', 'k.seq', 'k.number', 'c.name as customerName'])
    .where('k.id', 'in', out)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('contract_bills as b')
            .innerJoin('invoices as i', 'i.id', 'b.invoice_id')
            .select('i.id')
            .whereRef('b.contract_id', '=', 'k.id')
            .where('b.through', '>=', day)
            .where('i.state', '<>', lit('void')),
        ),
      ),
    );
}
