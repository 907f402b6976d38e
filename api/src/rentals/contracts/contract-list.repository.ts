import { Injectable } from '@nestjs/common';
import { fold, NEWEST_FIRST, type ContractQuery, type ContractView, type Day } from '@rigyard/core';
import { INVOICES } from '../../billing/invoices/invoice.sql';
import { Keyset, type Keyed, type Slice } from '../../common/keyset';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  anyOf,
  isTrue,
  lookUp,
  qb,
  unionAll,
  type Condition,
  type RowOf,
} from '../../database/sql';
import { HireSearchRepository, type Leads } from '../hire-search.repository';
import { RENTALS, VIEWS } from '../rental.sql';
import {
  CLAIM_COLUMNS,
  CONTRACT_COLUMNS,
  DEPOSIT_TO_RETURN,
  depositsToReturn,
  isAmong,
} from './contract.sql';

const eb = aliased<{ c: 'contracts' }>();

const CONTRACTS = qb.selectFrom('contracts as c');

export const CONTRACT_KEYS = new Keyset(
  { newest: NEWEST_FIRST },
  { newest: [[eb.ref('c.seq'), 'whole']] },
);

const detailsOf = (contracts: typeof CONTRACTS) =>
  qb
    .selectFrom(contracts.selectAll().as('c'))
    .crossJoinLateral(lookUp('businesses', 'id', eb.ref('c.business_id')).as('b'))
    .crossJoinLateral(lookUp('customers', 'id', eb.ref('c.customer_id')).as('u'))
    .select(CONTRACT_COLUMNS)
    .select([
      'c.seq',
      'c.created_at as createdAt',
      'b.name as businessName',
      'b.time_zone as timeZone',
      'u.name as customerName',
      isTrue(DEPOSIT_TO_RETURN).as('depositToReturn'),
    ])
    .orderBy('c.seq', 'desc');

const BY_ID = compileOnce((p: Params<{ id: string }>) =>
  detailsOf(CONTRACTS.where('c.id', '=', p.id)),
);

const BILLS = compileOnce((p: Params<{ ids: string[] }>) =>
  qb
    .selectFrom('contract_bills as cb')
    .crossJoinLateral(({ ref }) =>
      INVOICES.where('i.id', '=', ref('cb.invoice_id')).limit(1).as('invoice'),
    )
    .selectAll('invoice')
    .select([...CLAIM_COLUMNS, 'cb.contract_id as contractId'])
    .where('cb.contract_id', '=', anyOf(p.ids))
    .orderBy('cb.position'),
);

export type ContractRow = RowOf<typeof BY_ID>;
export type BillRow = RowOf<typeof BILLS>;

const CONTRACT_VIEWS: Record<ContractView, (businessId: string, today: Day) => Condition> = {
  running: () => eb.ref('c.running'),
  depositHeld: depositsToReturn,
  dueToBill: (businessId, today) =>
    isAmong(
      RENTALS.select('r.contract_id')
        .where('r.owner_business_id', '=', businessId)
        .where(VIEWS.dueToBill(today)),
    ),
};

const LEADS: Leads = {
  contracts: (ids) => eb('c.id', '=', ids),
  customers: (ids) => eb('c.customer_id', '=', ids),
  machines: (ids) =>
    eb('c.id', 'in', RENTALS.select('r.contract_id').where('r.machine_id', '=', ids)),
};

@Injectable()
export class ContractListRepository {
  constructor(
    private readonly db: Database,
    private readonly search: HireSearchRepository,
  ) {}

  byId(id: string): Promise<ContractRow | undefined> {
    return this.db.row(BY_ID({ id }));
  }

  async page(
    businessId: string,
    { q = '', view, customerId }: ContractQuery,
    today: Day,
    { order, match, ...paging }: Slice<'newest'>,
  ): Promise<(ContractRow & Keyed)[]> {
    const newest = CONTRACT_KEYS.cut(CONTRACTS, order, paging);
    const page = newest.where(
      allOf(
        eb('c.business_id', '=', businessId),
        view && CONTRACT_VIEWS[view](businessId, today),
        customerId && eb('c.customer_id', '=', customerId),
      ),
    );
    const key = CONTRACT_KEYS.key(order);
    if (!q) return this.db.rows(detailsOf(page).select(key));
    if (!fold(q)) return [];
    const ways = await this.search.ways(businessId, q, LEADS, match);
    if (ways.length === 0) return [];
    const found = unionAll(...ways.map((way) => page.select('c.id').where(way)));
    return this.db.rows(detailsOf(newest.where(isAmong(found))).select(key), { isSearch: true });
  }

  billsOf(ids: string[]): Promise<BillRow[]> {
    return this.db.rows(BILLS({ ids }));
  }
}
