import type { BookKind, BookMovement, CashBookRow, HeldKind, PaymentMethod } from '@rigyard/core';
import type { Params } from '../../database/compile-once';
import {
  aliased,
  allOf,
  calc,
  cast,
  lit,
  lookUp,
  oneOf,
  qb,
  sql,
  type Condition,
  type Subquery,
} from '../../database/sql';
import { firstEntries, INVOICE_OF_ENTRY, inWindow, type BookValues } from './book-window.sql';

/** A receipt is one movement, with its payments and what it left on account. */
export type MovementRow = Omit<BookMovement, 'sale'> &
  Omit<CashBookRow, 'currency' | 'method'> & { seq: number };

const eb = aliased<{
  e: 'invoice_entries';
  r: 'receipts';
  v: 'receipt_reversals';
  h: 'held_records';
  i: 'invoices';
}>();

const NO_ID = cast(lit(null), 'uuid');
const NO_MONEY = cast(lit(0), 'bigint');

export const entries = (p: Params<BookValues>, wanted: Condition): Subquery<MovementRow> =>
  qb
    .selectFrom(
      firstEntries(
        p,
        allOf(eb('e.receipt_id', 'is', null), p.method && eb('e.method', '=', p.method), wanted),
      ).as('e'),
    )
    .crossJoinLateral(INVOICE_OF_ENTRY)
    .select([
      sql<string>`${eb.ref('i.number')} || '/' || ${eb.ref('e.position')}`.as('id'),
      'e.seq',
      'e.date',
      'e.kind',
      'e.amount',
      'e.tax',
      NO_MONEY.as('onInvoices'),
      'e.method',
      'e.test_card as testCard',
      'e.customer_id as customerId',
      'i.customer_name as customerName',
      'i.number',
      'e.invoice_id as invoiceId',
      NO_ID.as('receiptId'),
      NO_ID.as('contractId'),
      'e.reference',
      'e.reason',
    ]);

const receiptColumns = (alias: 'r' | 'v') =>
  [
    sql<string>`${eb.ref('r.number')} || ${lit(alias === 'r' ? '/1' : '/2')}`.as('id'),
    eb.ref(`${alias}.seq`).as('seq'),
    eb.ref(`${alias}.date`).as('date'),
    cast(lit<BookKind>(alias === 'r' ? 'received' : 'receipt_reversed'), 'text').as('kind'),
    'r.amount',
    NO_MONEY.as('tax'),
    calc`${eb.ref('r.amount')} - ${eb.ref('r.held')}`.as('onInvoices'),
    'r.method',
    lit(false).as('testCard'),
    'r.customer_id as customerId',
    'r.customer_name as customerName',
    'r.number',
    NO_ID.as('invoiceId'),
    'r.id as receiptId',
    'r.contract_id as contractId',
    'r.reference',
  ] as const;

/** Receipts, and their reversals. */
export function receipts(p: Params<BookValues>, wanted?: Condition): Subquery<MovementRow>[] {
  const all = qb
    .selectFrom('receipts as r')
    .where(
      allOf(p.method && eb(eb.ref('r.method').$castTo<PaymentMethod>(), '=', p.method), wanted),
    );
  return [
    all
      .select([...receiptColumns('r'), cast(lit(''), 'text').as('reason')])
      .where(inWindow('r', p))
      .orderBy('r.date')
      .orderBy('r.seq')
      .limit(p.take),
    all
      .innerJoin('receipt_reversals as v', 'v.receipt_id', 'r.id')
      .select([...receiptColumns('v'), 'v.reason'])
      .where(inWindow('v', p))
      .orderBy('v.date')
      .orderBy('v.seq')
      .limit(p.take),
  ];
}

export const heldRecords = (p: Params<BookValues>, kinds: HeldKind[]): Subquery<MovementRow> =>
  qb
    .selectFrom('held_records as h')
    .crossJoinLateral(lookUp('customers', 'id', eb.ref('h.customer_id')).as('c'))
    .select(({ fn }) => [
      sql<string>`'HELD-' || upper(left(${eb.ref('h.seal')}, 12))`.as('id'),
      'h.seq',
      'h.date',
      'h.kind',
      fn<number>('abs', ['h.amount']).as('amount'),
      NO_MONEY.as('tax'),
      NO_MONEY.as('onInvoices'),
      'h.method',
      lit(false).as('testCard'),
      'h.customer_id as customerId',
      'c.name as customerName',
      cast(lit(null), 'text').as('number'),
      NO_ID.as('invoiceId'),
      NO_ID.as('receiptId'),
      'h.contract_id as contractId',
      'h.reference',
      'h.reason',
    ])
    .where(
      allOf(
        inWindow('h', p),
        eb('h.kind', 'in', oneOf(kinds)),
        p.method && eb(eb.ref('h.method').$castTo<PaymentMethod>(), '=', p.method),
      ),
    )
    .orderBy('h.date')
    .orderBy('h.seq')
    .limit(p.take);
