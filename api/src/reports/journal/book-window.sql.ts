import type { Day, PaymentMethod } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { inPeriod, type Period } from '../../common/period';
import type { Params } from '../../database/compile-once';
import {
  aliased,
  allOf,
  lookUp,
  qb,
  type Condition,
  type Row,
  type Subquery,
} from '../../database/sql';

/** By date, then by the order in which they were made. */
export type BookWindow = PageWindow<[string, number]>;

export interface BookValues extends Period {
  businessId: string;
  method?: PaymentMethod;
  afterDay?: Day;
  afterSeq?: number;
  take: number;
}

// An index scan starts at one lower bound alone, and `from` would have it read every earlier page again.
export const valuesOf = (
  businessId: string,
  { from, to }: Period,
  { after, take }: BookWindow,
): BookValues =>
  after && after[0] >= (from ?? '')
    ? { businessId, afterDay: after[0], afterSeq: after[1], to, take }
    : { businessId, from, to, take };

const eb = aliased<{
  e: 'invoice_entries';
  r: 'receipts';
  v: 'receipt_reversals';
  h: 'held_records';
}>();

export const inWindow = (alias: 'e' | 'r' | 'v' | 'h', p: Params<BookValues>): Condition =>
  allOf(
    eb(`${alias}.business_id`, '=', p.businessId),
    inPeriod(eb.ref(`${alias}.date`), p),
    p.afterDay &&
      p.afterSeq &&
      eb(eb.refTuple(`${alias}.date`, `${alias}.seq`), '>', eb.tuple(p.afterDay, p.afterSeq)),
  );

/** The window's first invoice entries. */
export const firstEntries = (
  p: Params<BookValues>,
  wanted: Condition,
): Subquery<Row<'invoice_entries'>> =>
  qb
    .selectFrom('invoice_entries as e')
    .selectAll()
    .where(allOf(inWindow('e', p), wanted))
    .orderBy('e.date')
    .orderBy('e.seq')
    .limit(p.take);

export const INVOICE_OF_ENTRY = lookUp('invoices', 'id', eb.ref('e.invoice_id')).as('i');
