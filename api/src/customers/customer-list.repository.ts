import { Injectable } from '@nestjs/common';
import {
  CUSTOMER_SORTS,
  fold,
  type Customer,
  type CustomerListQuery,
  type CustomerSort,
  type Day,
} from '@rigyard/core';
import { creditHeld, depositsHeld } from '../billing/held/held.sql';
import { IS_OPEN, OWED } from '../billing/invoices/invoice.sql';
import { Keyset, type KeyPart, type KeysetValues, type Order, type Slice } from '../common/keyset';
import { isFound, searchValues, type SearchValues } from '../common/search';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  qb,
  sql,
  total,
  type Row,
  type RowOf,
  type Subquery,
  type Value,
} from '../database/sql';
import { CUSTOMER_COLUMNS, customerOf } from './customer.sql';

const eb = aliased<{ c: 'customers'; i: 'invoices' }>();

const RECORDS = qb.selectFrom('customers as c').selectAll();

const OPEN_INVOICES = eb
  .selectFrom('invoices as i')
  .whereRef('i.business_id', '=', 'c.business_id')
  .whereRef('i.customer_id', '=', 'c.id')
  .where(IS_OPEN);

/** Adds up the invoices of the chosen customers alone. */
const withBalances = (chosen: Subquery<Row<'customers'>>, today: Value<Day>) =>
  qb
    .selectFrom(chosen.as('c'))
    .crossJoinLateral(
      OPEN_INVOICES.select([
        total(OWED).as('balance'),
        total(OWED, eb('i.due_date', '<', today)).as('overdue'),
      ]).as('owed'),
    )
    .select([...CUSTOMER_COLUMNS, 'owed.balance', 'owed.overdue'])
    .select(({ ref }) => [
      creditHeld(ref('c.id')).as('credit'),
      depositsHeld(ref('c.id')).as('deposits'),
    ])
    .select(({ selectFrom }) =>
      selectFrom('users as u')
        .select('u.display_name')
        .whereRef('u.id', '=', 'c.user_id')
        .as('accountName'),
    );

const ONE = compileOnce((p: Params<{ businessId: string; id: string; today: Day }>) =>
  withBalances(RECORDS.where('c.id', '=', customerOf(p.businessId, p.id)), p.today),
);

const BY_NAME: KeyPart[] = [
  [eb.ref('c.folded_name'), 'text'],
  [eb.ref('c.id'), 'id'],
];

export const CUSTOMER_KEYS = new Keyset(CUSTOMER_SORTS, {
  name: BY_NAME,
  balance: [
    [sql`coalesce(owed.balance, 0)`, 'whole'],
    ...BY_NAME.map(([value, kind]): KeyPart => [value, kind, 'opposed']),
  ],
});

const owedByEach = (businessId: Value<string>) =>
  qb
    .selectFrom('invoices as i')
    .select(['i.customer_id', total(OWED).as('balance')])
    .where('i.business_id', '=', businessId)
    .where(IS_OPEN)
    .groupBy('i.customer_id');

type PageValues = KeysetValues &
  SearchValues & { businessId: string; today: Day; archived?: boolean; clues?: string[] };

const PAGE = compileOnce(
  (p: Params<PageValues>, order: Order<CustomerSort>, owing?: boolean, linked?: boolean) => {
    const byBalance = order.startsWith('balance');
    const owes = byBalance
      ? sql<boolean>`owed.balance IS NOT NULL`
      : eb.exists(OPEN_INVOICES.select('i.id'));
    const matching = RECORDS.where(
      allOf(
        eb('c.business_id', '=', p.businessId),
        eb.ref('c.listed'),
        p.archived && eb('c.archived', '=', p.archived),
        isFound(eb.ref('c.search_text'), eb.ref('c.name'), p),
        p.clues && eb('c.search_text', 'like', sql<string>`ANY(${p.clues})`),
        owing && owes,
        linked && eb('c.user_id', 'is not', null),
      ),
    ).$if(byBalance, (all) =>
      all.leftJoin(owedByEach(p.businessId).as('owed'), 'owed.customer_id', 'c.id'),
    );
    return withBalances(CUSTOMER_KEYS.cut(matching, order, p), p.today)
      .select(CUSTOMER_KEYS.key(order))
      .orderBy(CUSTOMER_KEYS.by(order));
  },
);

export interface CustomerFilters extends CustomerListQuery {
  linked?: boolean;
  /** Finds those whose details hold any one of these. */
  clues?: string[];
}

@Injectable()
export class CustomerListRepository {
  constructor(private readonly db: Database) {}

  one(businessId: string, id: string, today: Day): Promise<Customer | undefined> {
    return this.db.row(ONE({ businessId, id, today }));
  }

  page(
    businessId: string,
    today: Day,
    { q, archived, owing, linked, clues }: CustomerFilters,
    { order, match, ...slice }: Slice<CustomerSort>,
  ): Promise<RowOf<typeof PAGE>[]> {
    const values = {
      businessId,
      today,
      archived,
      // Folding leaves nothing that LIKE would read as a wildcard.
      clues: clues?.map((clue) => `%${fold(clue)}%`),
      ...searchValues(q, match),
      ...slice,
    };
    return this.db.rows(PAGE(values, order, owing, linked), { isSearch: !!(q || clues) });
  }
}
