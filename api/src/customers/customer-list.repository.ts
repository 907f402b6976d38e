import { Injectable } from '@nestjs/common';
import { fold, type CustomerListQuery, type Day } from '@rigyard/core';
import { creditHeld, depositsHeld } from '../billing/held/held.sql';
import { IS_OPEN, OWED } from '../billing/invoices/invoice.sql';
import type { PageWindow } from '../common/paging';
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
    .select([...CUSTOMER_COLUMNS, 'c.folded_name as foldedName', 'owed.balance', 'owed.overdue'])
    .select(({ ref }) => [
      creditHeld(ref('c.id')).as('credit'),
      depositsHeld(ref('c.id')).as('deposits'),
    ])
    .select(({ selectFrom }) =>
      selectFrom('users as u')
        .select('u.display_name')
        .whereRef('u.id', '=', 'c.user_id')
        .as('accountName'),
    )
    .orderBy('c.folded_name')
    .orderBy('c.id');

const ONE = compileOnce((p: Params<{ businessId: string; id: string; today: Day }>) =>
  withBalances(RECORDS.where('c.id', '=', customerOf(p.businessId, p.id)), p.today),
);

interface PageValues {
  businessId: string;
  today: Day;
  archived?: boolean;
  patterns?: string[];
  afterName?: string;
  afterId?: string;
  take: number;
}

const PAGE = compileOnce((p: Params<PageValues>, owing?: boolean, linked?: boolean) =>
  withBalances(
    RECORDS.where(
      allOf(
        eb('c.business_id', '=', p.businessId),
        eb.ref('c.listed'),
        p.archived && eb('c.archived', '=', p.archived),
        p.patterns && eb('c.search_text', 'like', sql<string>`ANY(${p.patterns})`),
        owing && eb.exists(OPEN_INVOICES.select('i.id')),
        linked && eb('c.user_id', 'is not', null),
        p.afterName &&
          p.afterId &&
          eb(eb.refTuple('c.folded_name', 'c.id'), '>', eb.tuple(p.afterName, p.afterId)),
      ),
    )
      .orderBy('c.folded_name')
      .orderBy('c.id')
      .limit(p.take),
    p.today,
  ),
);

export type CustomerRow = RowOf<typeof ONE>;

export interface CustomerFilters extends Pick<CustomerListQuery, 'archived' | 'owing'> {
  linked?: boolean;
  /** Finds those whose details hold any one of these. */
  words?: string[];
}

@Injectable()
export class CustomerListRepository {
  constructor(private readonly db: Database) {}

  one(businessId: string, id: string, today: Day): Promise<CustomerRow | undefined> {
    return this.db.row(ONE({ businessId, id, today }));
  }

  page(
    businessId: string,
    today: Day,
    { archived, owing, linked, words }: CustomerFilters,
    { after, take }: PageWindow<[string, string]>,
  ): Promise<CustomerRow[]> {
    // Folding leaves nothing that LIKE would read as a wildcard.
    const patterns = words?.map(fold).flatMap((word) => (word ? `%${word}%` : []));
    const [afterName, afterId] = after ?? [];
    const values = { businessId, today, archived, patterns, afterName, afterId, take };
    return this.db.rows(PAGE(values, owing, linked), { isSearch: !!words });
  }
}
