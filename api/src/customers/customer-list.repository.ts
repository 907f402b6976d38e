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
import { Keyset, type KeyPart, type KeysetValues, type Order, type Slice } from '../common/keyset';
import { isFound, searchValues, type SearchValues } from '../common/search';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  anyOf,
  calc,
  lit,
  qb,
  sql,
  total,
  type RowOf,
  type Subquery,
  type Value,
} from '../database/sql';
import { CUSTOMER_COLUMNS, customerOf } from './customer.sql';

const eb = aliased<{ c: 'customers'; s: 'customer_sums' }>();

const RECORDS = qb
  .selectFrom('customers as c')
  .innerJoin('customer_sums as s', 's.id', 'c.id')
  .selectAll('c')
  .select('s.balance');

/** The days still to come are few, however long a customer has owed. */
const notYetDue = (today: Value<Day>) =>
  eb
    .selectFrom('customer_dues as d')
    .select(({ ref }) => total(ref('d.balance')).as('balance'))
    .whereRef('d.owed_by', '=', 'c.id')
    .where('d.due_date', '>=', today)
    .$asScalar();

const withBalances = (chosen: Subquery<RowOf<typeof RECORDS>>, today: Value<Day>) =>
  qb
    .selectFrom(chosen.as('c'))
    .select([...CUSTOMER_COLUMNS, 'c.balance'])
    .select(({ ref }) => [
      calc`${ref('c.balance')} - ${notYetDue(today)}`.as('overdue'),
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

/** Both tables hold the name, each for its own index. */
const byName = (table: 'c' | 's', way?: 'opposed'): KeyPart[] => [
  [eb.ref(`${table}.folded_name`), 'text', way],
  [eb.ref(`${table}.id`), 'id', way],
];

const keysWith = (sums: 'c' | 's'): Keyset<CustomerSort> =>
  new Keyset(CUSTOMER_SORTS, {
    name: byName('c'),
    balance: [[sql.ref(`${sums}.balance`), 'whole'], ...byName(sums, 'opposed')],
  });

/** Of the rows that a page has chosen, which carry their balance. */
export const CUSTOMER_KEYS = keysWith('c');

type PageValues = KeysetValues &
  SearchValues & { businessId: string; today: Day; archived?: boolean; clues?: string[] };

const PAGE = compileOnce(
  (p: Params<PageValues>, order: Order<CustomerSort>, owing?: boolean, linked?: boolean) => {
    const matching = RECORDS.where(
      allOf(
        eb('c.business_id', '=', p.businessId),
        eb('s.business_id', '=', p.businessId),
        eb.ref('c.listed'),
        p.archived && eb('c.archived', '=', p.archived),
        isFound(eb.ref('c.search_text'), eb.ref('c.name'), p),
        p.clues && eb('c.search_text', 'like', anyOf(p.clues)),
        owing && eb('s.balance', '>', lit(0)),
        linked && eb('c.user_id', 'is not', null),
      ),
    );
    return withBalances(keysWith('s').cut(matching, order, p), p.today)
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
