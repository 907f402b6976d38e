import { Injectable } from '@nestjs/common';
import type { Day, SharedInvoice, UnpaidInvoice } from '@rigyard/core';
import { depositHeld } from '../billing/held/held.sql';
import { Database } from '../database/database';
import { allOf, isTrue, lit, qb } from '../database/sql';
import { UNPAID } from './unpaid.sql';

@Injectable()
export class SharedRepository {
  constructor(private readonly db: Database) {}

  wasSentTo(customerId: string | null, invoiceId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('invoices')
        .select('id')
        .where('id', '=', invoiceId)
        .where('customer_id', '=', customerId)
        .where('issued_at', 'is not', null),
    );
  }

  async hireBilledBy(invoiceId: string): Promise<SharedInvoice['hire']> {
    const hire = await this.db.row(
      qb
        .selectFrom('contract_bills as b')
        .innerJoin('invoices as i', 'i.id', 'b.invoice_id')
        .innerJoin('contracts as k', 'k.id', 'b.contract_id')
        .select((eb) => {
          const notToRate = eb
            .selectFrom('rentals as r')
            .select('r.id')
            .whereRef('r.contract_id', '=', 'k.id')
            .where('r.state', '<>', lit('cancelled'))
            .where((r) => r('r.state', '<>', lit('completed')).or(r.ref('r.rated')));
          return [
            'k.number',
            depositHeld(eb.ref('k.id')).as('depositHeld'),
            isTrue(allOf(eb('i.state', '=', lit('paid')), eb.not(eb.exists(notToRate)))).as(
              'canBeRated',
            ),
          ];
        })
        .where('b.invoice_id', '=', invoiceId)
        .whereRef('k.customer_id', '=', 'i.customer_id'),
    );
    return hire ?? null;
  }

  /** The day of the entry that has this many after it, up to `to`. */
  async dayBefore(customerId: string, entries: number, to: Day): Promise<Day | undefined> {
    const entry = await this.db.row(
      qb
        .selectFrom('invoice_entries')
        .select('date')
        .where('customer_id', '=', customerId)
        .where('date', '<=', to)
        .orderBy('date', 'desc')
        .offset(entries)
        .limit(lit(1)),
    );
    return entry?.date;
  }

  unpaid(businessId: string, customerId: string, most: number): Promise<UnpaidInvoice[]> {
    return this.db.rows(
      UNPAID.where('i.business_id', '=', businessId)
        .where('i.customer_id', '=', customerId)
        .limit(most),
    );
  }
}
