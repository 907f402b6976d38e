import { Injectable } from '@nestjs/common';
import {
  COLLECTED_KINDS,
  LEDGER_SORTS,
  type CollectedKind,
  type LedgerEntry,
  type LedgerQuery,
  type LedgerSort,
  type LedgerTotals,
} from '@rigyard/core';
import { entryAdds } from '../billing/history/entry.sql';
import { SELLER_NAME } from '../billing/invoices/invoice.sql';
import { inScope, ofCustomer, type LedgerScope } from '../billing/ledger-scope';
import { Keyset, type KeyPart, type KeysetValues, type Order, type Slice } from '../common/keyset';
import { inPeriod } from '../common/period';
import { customerOf } from '../customers/customer.sql';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  cast,
  lit,
  oneOf,
  qb,
  sql,
  total,
  unionAll,
  type Row,
  type RowOf,
  type Subquery,
  type Value,
} from '../database/sql';

type Filters = LedgerScope & Pick<LedgerQuery, 'from' | 'to' | 'kind' | 'method' | 'customer'>;
type PageValues = Filters & KeysetValues;

const filtersOf = (
  scope: LedgerScope,
  { from, to, kind, method, customer }: LedgerQuery,
): Filters => ({
  from,
  to,
  kind,
  method,
  customer: customer || undefined,
  ...scope,
});

const eb = aliased<{ e: 'invoice_entries'; p: 'payments' }>();

// Entries and card attempts are sorted alike, as `l`.
const SEQ: KeyPart = [sql.ref('l.seq'), 'whole'];
const DATE: KeyPart = [sql.ref('l.date'), 'day'];

export const LEDGER_KEYS = new Keyset(LEDGER_SORTS, {
  newest: [DATE, SEQ],
  amount: [[sql.ref('l.signed'), 'whole'], SEQ],
  method: [[sql.ref('l.method'), 'text'], DATE, SEQ],
});

/** As the index `invoice_entries_by_amount` has it. */
const SIGNED = sql<number>`CASE ${eb.ref('e.kind')} WHEN 'payment' THEN ${eb.ref('e.amount')}
  ELSE -${eb.ref('e.amount')} END`;

/** Payments, reversals and refunds. */
const entries = (p: Params<Filters>) =>
  qb
    .selectFrom('invoice_entries as e')
    .where(
      allOf(
        eb('e.payment_id', 'is not', null),
        inScope('e', p),
        inPeriod(eb.ref('e.date'), p),
        p.kind && eb('e.kind', '=', p.kind),
        p.method && eb('e.method', '=', p.method),
        p.customer && ofCustomer('e', p, p.customer),
      ),
    );

const ENTRY_ID = sql<string>`${eb.ref('e.payment_id')} ||
  CASE WHEN ${eb('e.kind', '=', lit('payment'))} THEN '' ELSE '-' || ${eb.ref('e.position')} END`;

const entryRows = (p: Params<Filters>) =>
  entries(p).select([
    'e.seq',
    ENTRY_ID.as('id'),
    'e.kind',
    entryAdds('collected').as('amount'),
    SIGNED.as('signed'),
    'e.date',
    'e.invoice_id as invoiceId',
    'e.payment_id as paymentId',
    'e.receipt_id as receiptId',
    'e.mistake',
    'e.method',
    'e.test_card as testCard',
    'e.reference',
    'e.reason',
    'e.actor_name as actorName',
    'e.created_at as createdAt',
  ]);

const PAID_INVOICE = eb
  .selectFrom('invoices as i')
  .select('i.id')
  .whereRef('i.id', '=', 'p.invoice_id');

const attemptRows = (p: Params<Filters>) =>
  qb
    .selectFrom('payments as p')
    .select([
      'p.seq',
      cast(eb.ref('p.id'), 'text').as('id'),
      'p.status as kind',
      'p.amount',
      'p.amount as signed',
      'p.received_on as date',
      'p.invoice_id as invoiceId',
      'p.id as paymentId',
      'p.receipt_id as receiptId',
      lit<boolean>(false).as('mistake'),
      'p.method',
      'p.test_card as testCard',
      'p.reference',
      eb.fn.coalesce('p.failure_reason', lit('')).as('reason'),
      'p.actor_name as actorName',
      'p.created_at as createdAt',
    ])
    .where(
      allOf(
        eb('p.status', 'in', oneOf(['pending', 'failed'])),
        inScope('p', p),
        inPeriod(eb.ref('p.received_on'), p),
        p.kind && lit(false),
        p.method && eb('p.method', '=', p.method),
        p.customer && eb.exists(PAID_INVOICE.where(ofCustomer('i', p, p.customer))),
      ),
    );

const PAGE = compileOnce(
  (p: Params<PageValues>, order: Order<LedgerSort>, withAttempts?: boolean) => {
    const cut = <Shape>(rows: Subquery<Shape>): Subquery<Shape> =>
      LEDGER_KEYS.cut(qb.selectFrom(sql`${rows}`.as('l')).selectAll(), order, p).$castTo<Shape>();
    const rows = unionAll(cut(entryRows(p)), ...(withAttempts ? [cut(attemptRows(p))] : []));
    return qb
      .selectFrom(rows.as('l'))
      .innerJoin('invoices as i', 'i.id', 'l.invoiceId')
      .selectAll('l')
      .select([
        'i.currency',
        'i.number as invoiceNumber',
        'i.customer_name as customerName',
        SELLER_NAME.as('businessName'),
      ])
      .select(({ selectFrom }) =>
        selectFrom('receipts as r')
          .select('r.number')
          .whereRef('r.id', '=', 'l.receiptId')
          .as('receiptNumber'),
      )
      .select(LEDGER_KEYS.key(order))
      .orderBy(LEDGER_KEYS.by(order))
      .limit(p.take)
      .$narrowType<Pick<LedgerEntry, 'kind' | 'paymentId' | 'method' | 'businessName'>>();
  },
);

const summed = aliased<{ e: 'movement_sums' }>();

type TotalsByKind = Subquery<Pick<Row<'invoice_entries'>, 'business_id' | 'kind' | 'amount'>>;

const wholeLedgerOf = (businessId: Value<string>, customer: Value<string>): TotalsByKind =>
  qb
    .selectFrom('customer_sums as s')
    .crossJoinLateral(({ ref }) =>
      unionAll(
        ...COLLECTED_KINDS.map((kind) =>
          qb.selectNoFrom([lit(kind).as('kind'), ref(`s.${kind}`).as('amount')]),
        ),
      ).as('k'),
    )
    .select(['s.business_id', 'k.kind', 'k.amount'])
    .where('s.id', '=', customerOf(businessId, customer))
    .where('k.amount', '>', lit(0));

/** A business's totals are ready by day, and each customer's as a whole. Any others are added up. */
function totalsByKind(p: Params<Filters>): TotalsByKind {
  const group = ['e.business_id', 'e.kind'] as const;
  const columns = [...group, total(eb.ref('e.amount')).as('amount')];
  const addedUp = entries(p).select(columns).groupBy(group);
  if (!('businessId' in p)) return addedUp;
  if (p.customer)
    return p.from || p.to || p.kind || p.method ? addedUp : wholeLedgerOf(p.businessId, p.customer);
  return qb
    .selectFrom('movement_sums as e')
    .select(columns)
    .where(
      allOf(
        summed('e.business_id', '=', p.businessId),
        p.kind ? summed('e.kind', '=', p.kind) : summed('e.kind', 'in', oneOf(COLLECTED_KINDS)),
        inPeriod(summed.ref('e.date'), p),
        p.method && summed('e.method', '=', p.method),
      ),
    )
    .groupBy(group)
    .$narrowType<{ kind: CollectedKind }>();
}

// A business's currency is fixed once it has an invoice, so the invoices need not be read.
const TOTALS = compileOnce((p: Params<Filters>) => {
  const ofKind = (kind: Row<'invoice_entries'>['kind']) =>
    total(eb.ref('e.amount'), eb('e.kind', '=', lit(kind)));
  return qb
    .selectFrom(totalsByKind(p).as('e'))
    .innerJoin('businesses as b', 'b.id', 'e.business_id')
    .select([
      'b.currency',
      ofKind('payment').as('received'),
      ofKind('reversal').as('reversed'),
      ofKind('refund').as('refunded'),
      total(entryAdds('collected')).as('collected'),
    ])
    .groupBy('b.currency')
    .orderBy('b.currency');
});

@Injectable()
export class LedgerRepository {
  constructor(private readonly db: Database) {}

  page(
    scope: LedgerScope,
    query: LedgerQuery,
    { order, after, take }: Slice<LedgerSort>,
  ): Promise<RowOf<typeof PAGE>[]> {
    return this.db.rows(PAGE({ after, take, ...filtersOf(scope, query) }, order, query.attempts));
  }

  totals(scope: LedgerScope, query: LedgerQuery): Promise<LedgerTotals[]> {
    return this.db.rows(TOTALS(filtersOf(scope, query)));
  }
}
