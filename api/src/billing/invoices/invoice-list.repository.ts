import { Injectable } from '@nestjs/common';
import {
  DEFAULT_PAGE_ROWS,
  INVOICE_SORTS,
  type Day,
  type InvoiceListQuery,
  type InvoiceSort,
  type InvoiceTotals,
} from '@rigyard/core';
import {
  alphabetical,
  Keyset,
  undatedLast,
  type KeyPart,
  type KeysetValues,
  type Order,
  type Slice,
} from '../../common/keyset';
import { inPeriod } from '../../common/period';
import { isFound, type Match } from '../../common/search';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  anyOf,
  json,
  lit,
  oneOf,
  qb,
  sql,
  total,
  type Condition,
  type Expression,
  type JsonText,
  type Row,
  type RowOf,
  type Subquery,
} from '../../database/sql';
import { inScope, ofCustomer, type LedgerScope } from '../ledger-scope';
import { BUSINESS_NAME, INVOICES, IS_OPEN, OWED } from './invoice.sql';
import {
  invoiceSearchValues,
  numberRuns,
  wholeNameIn,
  type InvoiceSearchValues,
} from './invoice-search';

export interface InvoiceSearch {
  scope: LedgerScope;
  query: InvoiceListQuery;
  /** One day for a business. A customer's bills have one for each time zone they come from. */
  today: Day | Record<string, Day>;
}

type Filters = LedgerScope &
  InvoiceSearchValues &
  Pick<InvoiceListQuery, 'state' | 'customer' | 'from' | 'to'> & {
    today?: Day;
    todayByZone?: JsonText<Record<string, Day>>;
  };

type Flag = boolean | undefined;
type Flags = [unpaid: Flag, overdue: Flag, depositToSettle: Flag];

const filtersOf = ({ scope, query, today }: InvoiceSearch, match?: Match): Filters => ({
  state: query.state,
  customer: query.customer || undefined,
  from: query.from,
  to: query.to,
  ...(('businessId' in scope && wholeNameIn(query.q, match)) ||
    invoiceSearchValues(query.q, match)),
  ...(typeof today === 'string' ? { today } : { todayByZone: json(today) }),
  ...scope,
});

const flagsOf = ({ query }: InvoiceSearch): Flags => [
  query.unpaid,
  query.overdue,
  query.depositToSettle,
];

const eb = aliased<{ i: 'invoices'; b: 'businesses' }>();

const SEQ: KeyPart = [eb.ref('i.seq'), 'whole'];

const keysWith = (otherParty: Expression<string>): Keyset<InvoiceSort> =>
  new Keyset(INVOICE_SORTS, {
    newest: [SEQ],
    name: [alphabetical(otherParty), SEQ],
    due: [undatedLast(eb.ref('i.due_date')), SEQ],
    total: [[eb.ref('i.total'), 'whole'], SEQ],
    state: [[eb.ref('i.state'), 'text'], SEQ],
  });

const KEYS = { business: keysWith(eb.ref('i.customer_name')), customer: keysWith(BUSINESS_NAME) };

export const invoiceKeysOf = (scope: LedgerScope | Params<LedgerScope>): Keyset<InvoiceSort> =>
  'businessId' in scope ? KEYS.business : KEYS.customer;

/** A customer looks for the seller's name. One person has few bills, so it is not stored. */
const BILL_TEXT = sql<string>`search_text(${eb.ref('i.number')}, unpadded(${eb.ref('i.number')}), ${BUSINESS_NAME})`;

const isOverdue = ({ today, todayByZone }: Params<Filters>): Condition =>
  allOf(
    IS_OPEN,
    eb(
      'i.due_date',
      '<',
      today ?? sql<Day>`(${todayByZone}::jsonb ->> ${eb.ref('b.time_zone')})::date`,
    ),
  );

const flagged = (wanted: Flag, condition: Condition): Condition | undefined => {
  if (wanted === undefined) return undefined;
  return wanted ? condition : eb.not(condition);
};

function matching(p: Params<Filters>, [unpaid, overdue, depositToSettle]: Flags): Condition {
  const isOwn = 'businessId' in p;
  return allOf(
    inScope('i', p),
    !isOwn && eb('i.issued_at', 'is not', null),
    p.state && eb('i.state', '=', p.state),
    isOwn
      ? isFound(eb.ref('i.search_text'), eb.ref('i.customer_name'), p)
      : isFound(BILL_TEXT, BUSINESS_NAME, p),
    p.exactName && sql`sort_text(${eb.ref('i.customer_name')}) = ${p.exactName}`,
    flagged(unpaid, IS_OPEN),
    flagged(overdue, isOverdue(p)),
    flagged(depositToSettle, eb('i.deposit_to_settle', '>', lit(0))),
    p.customer && ofCustomer('i', p, p.customer),
    inPeriod(eb.ref('i.issued_on'), p),
  );
}

/** `invoice_sums` knows an invoice's business, state and dates. Other filters need the invoices. */
const isSummed = ({ scope, query }: InvoiceSearch): boolean =>
  'businessId' in scope && !query.q && !query.customer && query.depositToSettle === undefined;

/** PostgreSQL plans this list afresh when LIMIT is a parameter. Only a filter gains by that. */
const isPlain = ({
  query: { limit = DEFAULT_PAGE_ROWS, cursor, ...choices },
}: InvoiceSearch): boolean =>
  limit === DEFAULT_PAGE_ROWS && Object.values(choices).every((choice) => choice === undefined);

/** Bounds on `seq`, both or neither, and how many invoices match between them. */
type Span = { first?: number; last?: number; count?: number };
type PageValues = Filters & Partial<KeysetValues> & Span;

/** With more invoices than this in a period, reading in the list's order beats fetching and sorting them. */
const BUSY_PERIOD = 500;

const PAGE = compileOnce(
  (p: Params<PageValues>, order: Order<InvoiceSort>, readsInOrder: boolean, ...flags: Flags) => {
    const keys = invoiceKeysOf(p);
    const filter = matching(p, flags);
    const wanted = allOf(
      // Inside a function, a filter can use no index of its own.
      readsInOrder ? allOf(inScope('i', p), sql`coalesce(${filter}, false)`) : filter,
      p.first && p.last && eb.between('i.seq', p.first, p.last),
    );
    const { after, take = lit(DEFAULT_PAGE_ROWS + 1) } = p;
    return keys.cut(INVOICES.where(wanted), order, { after, take }).select(keys.key(order));
  },
);

const TOTALS = compileOnce((p: Params<Filters>, summed: boolean, ...flags: Flags) => {
  const source: Subquery<Omit<Row<'invoice_sums'>, 'slot' | 'first_seq' | 'last_seq'>> = summed
    ? qb.selectFrom('invoice_sums').selectAll()
    : qb.selectFrom('invoices').selectAll().select(lit(1).as('count'));
  return qb
    .selectFrom(source.as('i'))
    .innerJoin('businesses as b', 'b.id', 'i.business_id')
    .select(({ ref }) => [
      'b.currency',
      total(ref('i.count')).as('count'),
      total(ref('i.credited')).as('credited'),
      total(ref('i.paid')).as('paid'),
      total(ref('i.total'), eb('i.state', '=', lit('draft'))).as('drafted'),
      total(ref('i.total'), eb('i.state', 'not in', oneOf(['draft', 'void']))).as('invoiced'),
      total(OWED, IS_OPEN).as('balance'),
      total(OWED, isOverdue(p)).as('overdue'),
    ])
    .where(matching(p, flags))
    .groupBy('b.currency')
    .having(({ ref }) => total(ref('i.count')), '>', lit(0))
    .orderBy('b.currency');
});

const SPAN = compileOnce((p: Params<Filters>, ...flags: Flags) => {
  const groups = qb
    .selectFrom('invoice_sums as i')
    .select(({ fn }) => [fn.min('i.first_seq').as('first'), fn.max('i.last_seq').as('last')])
    .select(({ ref }) => total(ref('i.count')).as('count'))
    .where(matching(p, flags))
    .groupBy(['i.state', 'i.due_date', 'i.issued_on'])
    .having(({ ref }) => total(ref('i.count')), '>', lit(0));
  return qb
    .selectFrom(groups.as('groups'))
    .select(({ fn, ref }) => [
      total(ref('count')).as('count'),
      fn.coalesce(fn.min('first'), lit(0)).as('first'),
      fn.coalesce(fn.max('last'), lit(0)).as('last'),
    ]);
});

@Injectable()
export class InvoiceListRepository {
  constructor(private readonly db: Database) {}

  async page(
    search: InvoiceSearch,
    { order, match, after, take }: Slice<InvoiceSort>,
  ): Promise<RowOf<typeof PAGE>[]> {
    const isNewest = order.startsWith('newest');
    const runs = isNewest && match !== 'exact' ? await this.spansOfNumbers(search) : [];
    if (order === 'newest desc') runs.reverse();
    const filters = filtersOf(search, match);
    // All of a run match. Given the pattern too, the planner would fetch and sort the whole run.
    if (runs.length > 0) filters.mainPattern = undefined;
    const rows: RowOf<typeof PAGE>[] = [];
    for (const span of runs.length > 0 ? runs : [await this.spanOfDates(search)]) {
      const left = isPlain(search) ? undefined : take - rows.length;
      const values = { after, take: left, ...span, ...filters };
      const { unpaid, overdue } = search.query;
      const readsInOrder = isNewest && !unpaid && !overdue && (span?.count ?? 0) > BUSY_PERIOD;
      const query = PAGE(values, order, readsInOrder, ...flagsOf(search));
      rows.push(...(await this.db.rows(query, { isSearch: !!search.query.q })));
      if (rows.length === take) break;
    }
    return rows;
  }

  totals(search: InvoiceSearch): Promise<InvoiceTotals[]> {
    const totals = TOTALS(filtersOf(search), isSummed(search), ...flagsOf(search));
    return this.db.rows(totals, { isSearch: !!search.query.q });
  }

  async timeZonesBilling(customerUserId: string): Promise<string[]> {
    const billing = qb
      .selectFrom('invoices')
      .select('business_id')
      .where('account_user_id', '=', customerUserId);
    const rows = await this.db.rows(
      qb
        .selectFrom('businesses')
        .select('time_zone as timeZone')
        .distinct()
        .where('id', 'in', billing),
    );
    return rows.map(({ timeZone }) => timeZone);
  }

  /**
   * Numbers that start alike lie in runs, and a list would read all the invoices between them.
   * Numbers have no gaps and rise with `seq`, so a run's ends bound it.
   */
  private async spansOfNumbers({ scope, query }: InvoiceSearch): Promise<Span[]> {
    const runs = numberRuns(query.q);
    if (runs.length === 0 || !('businessId' in scope)) return [];
    const ends = await this.db.rows(
      qb
        .selectFrom('invoices')
        .select(['number', 'seq'])
        .where('business_id', '=', scope.businessId)
        .where('number', '=', anyOf(runs.flat())),
    );
    return runs
      .map((run) => run.map((end) => ends.find(({ number }) => number === end)?.seq))
      .filter(([first, last]) => first ?? last)
      .map(([first = 1, last = Number.MAX_SAFE_INTEGER]) => ({ first, last }));
  }

  /** A list goes by `seq`, so a filter by date would otherwise read every newer invoice first. */
  private async spanOfDates(search: InvoiceSearch): Promise<RowOf<typeof SPAN> | undefined> {
    const { unpaid, overdue, from, to } = search.query;
    if (!isSummed(search) || !(unpaid || overdue || from || to)) return undefined;
    return this.db.one(SPAN(filtersOf(search), ...flagsOf(search)));
  }
}
