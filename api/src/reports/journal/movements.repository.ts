import { Injectable } from '@nestjs/common';
import {
  BOOK_KINDS,
  HELD_KINDS,
  sideOf,
  type BookKind,
  type BookMovement,
  type CashBookQuery,
  type CashBookRow,
  type Day,
  type HeldKind,
  type PaymentMethod,
} from '@rigyard/core';
import { inPeriod, type Period } from '../../billing/ledger-scope';
import type { PageWindow } from '../../common/paging';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  calc,
  cast,
  jsonArrayFrom,
  jsonBuildObject,
  lit,
  lookUp,
  oneOf,
  onlyIf,
  qb,
  sql,
  unionAll,
  type Condition,
  type RowOf,
  type Subquery,
} from '../../database/sql';

/** A receipt is one movement, with its payments and what it left on account. */
export type MovementRow = Omit<BookMovement, 'sale'> &
  Omit<CashBookRow, 'currency' | 'method'> & { seq: number };

/** By date, then by the order in which they were made. */
export type BookWindow = PageWindow<[string, number]>;

interface Values extends Period {
  businessId: string;
  method?: PaymentMethod;
  afterDay?: Day;
  afterSeq?: number;
  take: number;
}

const eb = aliased<{
  e: 'invoice_entries';
  r: 'receipts';
  v: 'receipt_reversals';
  h: 'held_records';
  i: 'invoices';
}>();

const NO_ID = cast(lit(null), 'uuid');
const NO_MONEY = cast(lit(0), 'bigint');

const inWindow = (alias: 'e' | 'r' | 'v' | 'h', p: Params<Values>): Condition =>
  allOf(
    eb(`${alias}.business_id`, '=', p.businessId),
    inPeriod(eb.ref(`${alias}.date`), p),
    p.afterDay &&
      p.afterSeq &&
      eb(eb.refTuple(`${alias}.date`, `${alias}.seq`), '>', eb.tuple(p.afterDay, p.afterSeq)),
  );

const firstEntries = (p: Params<Values>, wanted: Condition) =>
  qb
    .selectFrom(
      qb
        .selectFrom('invoice_entries as e')
        .selectAll()
        .where(allOf(inWindow('e', p), wanted))
        .orderBy('e.date')
        .orderBy('e.seq')
        .limit(p.take)
        .as('e'),
    )
    .crossJoinLateral(lookUp('invoices', 'id', eb.ref('e.invoice_id')).as('i'));

const entries = (p: Params<Values>, wanted: Condition): Subquery<MovementRow> =>
  firstEntries(
    p,
    allOf(eb('e.receipt_id', 'is', null), p.method && eb('e.method', '=', p.method), wanted),
  ).select([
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
function receipts(p: Params<Values>, wanted?: Condition): Subquery<MovementRow>[] {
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

const heldRecords = (p: Params<Values>, kinds: HeldKind[]): Subquery<MovementRow> =>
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

const firstOf = (p: Params<Values>, ...sources: Subquery<MovementRow>[]) =>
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

const CASH_BOOK = compileOnce((p: Params<Values>) =>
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

const JOURNAL = compileOnce((p: Params<Values>) => {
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

const SALES = compileOnce((p: Params<Values>) => {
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
  return firstEntries(p, isSale)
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

// An index scan starts at one lower bound alone, and `from` would have it read every earlier page again.
const valuesOf = (businessId: string, { from, to }: Period, { after, take }: BookWindow): Values =>
  after && after[0] >= (from ?? '')
    ? { businessId, afterDay: after[0], afterSeq: after[1], to, take }
    : { businessId, from, to, take };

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

  sales(businessId: string, period: Period, window: BookWindow): Promise<SaleRow[]> {
    return this.db.rows(SALES(valuesOf(businessId, period, window)));
  }
}
