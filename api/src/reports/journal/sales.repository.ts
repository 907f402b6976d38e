import { Injectable } from '@nestjs/common';
import { inPeriod, type Period } from '../../common/period';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { aliased, allOf, lit, lookUp, qb, type RowOf } from '../../database/sql';
import {
  firstEntries,
  INVOICE_OF_ENTRY,
  valuesOf,
  type BookValues,
  type BookWindow,
} from './book-window.sql';

const eb = aliased<{ e: 'invoice_entries'; i: 'invoices' }>();

const SALES = compileOnce((p: Params<BookValues>) => {
  // Voided only after the period, it still counts in it, so a closed month's file never changes.
  const voided = eb
    .selectFrom('invoice_entries as undo')
    .select('undo.position')
    .whereRef('undo.invoice_id', '=', 'e.invoice_id')
    .where('undo.kind', '=', lit('void'))
    .where(({ ref }) => inPeriod(ref('undo.date'), { to: p.to }));
  const source = eb
    .selectFrom('invoices as s')
    .select('s.source_type')
    .whereRef('s.id', '=', 'e.invoice_id');
  const isSale = allOf(
    eb('e.payment_id', 'is', null),
    eb('e.kind', '=', lit('sent')),
    eb(voided, 'is', null),
    eb(source, '<>', lit('opening_balance')),
  );
  return qb
    .selectFrom(firstEntries(p, isSale).as('e'))
    .crossJoinLateral(INVOICE_OF_ENTRY)
    .crossJoinLateral(lookUp('customers', 'id', eb.ref('e.customer_id')).as('c'))
    .select([
      'e.date',
      'e.seq',
      'c.name',
      'c.email',
      'i.number',
      eb.ref('i.due_date').$notNull().as('dueDate'),
      'i.lines',
      'i.tax',
      'i.tax_rate_pct as taxRatePct',
      'i.currency',
    ])
    .orderBy('e.date')
    .orderBy('e.seq');
});

export type SaleRow = RowOf<typeof SALES>;

/** The invoices that a period's Xero file holds, oldest first. */
@Injectable()
export class SalesRepository {
  constructor(private readonly db: Database) {}

  page(businessId: string, period: Period, window: BookWindow): Promise<SaleRow[]> {
    return this.db.rows(SALES(valuesOf(businessId, period, window)));
  }
}
