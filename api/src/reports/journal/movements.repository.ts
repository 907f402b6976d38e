import { Injectable } from '@nestjs/common';
import {
  BOOK_KINDS,
  HELD_KINDS,
  sideOf,
  type BookMovement,
  type CashBookQuery,
  type HeldKind,
  type PaymentMethod,
} from '@rigyard/core';
import type { Period } from '../../common/period';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  jsonArrayFrom,
  jsonBuildObject,
  lit,
  oneOf,
  onlyIf,
  qb,
  unionAll,
  type Subquery,
} from '../../database/sql';
import { valuesOf, type BookValues, type BookWindow } from './book-window.sql';
import { entries, heldRecords, receipts, type MovementRow } from './movements.sql';

const eb = aliased<{ e: 'invoice_entries'; r: 'receipts'; i: 'invoices' }>();

const firstOf = (p: Params<BookValues>, ...sources: Subquery<MovementRow>[]) =>
  qb
    .selectFrom(unionAll(...sources).as('m'))
    .selectAll('m')
    .orderBy('m.date')
    .orderBy('m.seq')
    .limit(p.take);

const APART_FROM_RECEIPTS = HELD_KINDS.filter(
  (kind) => kind !== 'received' && kind !== 'receipt_reversed',
);
const postingTo = (account: 'money' | 'held'): HeldKind[] =>
  APART_FROM_RECEIPTS.filter((kind) => sideOf(account, kind) !== 0);

// Each is looked up for its own row. NOT EXISTS could make the planner read every reversal.
const PAYMENT_WAS_MISTAKE = eb
  .selectFrom('invoice_entries as undo')
  .select('undo.mistake')
  .whereRef('undo.payment_id', '=', 'e.payment_id')
  .where('undo.kind', '=', lit('reversal'))
  .whereRef('undo.date', '=', 'e.date')
  .where('e.kind', '<>', lit('refund'));
const RECEIPT_WAS_MISTAKE = eb
  .selectFrom('receipt_reversals as undo')
  .select('undo.mistake')
  .whereRef('undo.receipt_id', '=', 'r.id');

const IS_CASH = eb('e.method', '<>', lit('held'));

const CASH_BOOK = compileOnce((p: Params<BookValues>) =>
  firstOf(
    p,
    entries(
      p,
      allOf(eb('e.payment_id', 'is not', null), IS_CASH, eb(PAYMENT_WAS_MISTAKE, 'is not', true)),
    ),
    ...receipts(p, eb(RECEIPT_WAS_MISTAKE, 'is not', true)),
    heldRecords(p, postingTo('money')),
  ).$narrowType<{ method: PaymentMethod }>(),
);

const SALE_KINDS = BOOK_KINDS.filter((kind) => sideOf('sales', kind) !== 0);

const JOURNAL = compileOnce((p: Params<BookValues>) => {
  const movements = firstOf(
    p,
    entries(p, eb('e.payment_id', 'is', null)),
    entries(p, eb('e.payment_id', 'is not', null)),
    ...receipts(p),
    heldRecords(p, postingTo('held')),
  );
  return qb
    .selectFrom(movements.as('m'))
    .selectAll('m')
    .select((m) => {
      const history = m
        .selectFrom('invoice_entries as e')
        .select(['e.kind', 'e.amount', 'e.tax', 'e.deposit'])
        .whereRef('e.invoice_id', '=', 'm.invoiceId')
        .whereRef('e.seq', '<=', 'm.seq')
        .orderBy('e.position');
      const sale = jsonBuildObject({
        lines: eb.ref('i.lines'),
        broughtForward: eb('i.source_type', '=', lit('opening_balance')).$castTo<boolean>(),
        history: onlyIf(m('m.kind', '=', lit('credit')), jsonArrayFrom(history)),
      });
      return m
        .selectFrom('invoices as i')
        .select(sale.as('sale'))
        .whereRef('i.id', '=', 'm.invoiceId')
        .where('m.kind', 'in', oneOf(SALE_KINDS))
        .as('sale');
    })
    .orderBy('m.date')
    .orderBy('m.seq');
});

/** Oldest first. */
@Injectable()
export class MovementsRepository {
  constructor(private readonly db: Database) {}

  ofCash(
    businessId: string,
    query: CashBookQuery,
    window: BookWindow,
  ): Promise<(MovementRow & { method: PaymentMethod })[]> {
    return this.db.rows(
      CASH_BOOK({ ...valuesOf(businessId, query, window), method: query.method }),
    );
  }

  all(
    businessId: string,
    period: Period,
    window: BookWindow,
  ): Promise<(MovementRow & BookMovement)[]> {
    return this.db.rows(JOURNAL(valuesOf(businessId, period, window)));
  }
}
