import { Injectable } from '@nestjs/common';
import { fold, type Day, type RentalQuery, type RentalSide, type RentalView } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  containing,
  qb,
  sql,
  unionAll,
  type Condition,
  type Value,
} from '../database/sql';
import { detailedPage, RENTAL_DETAILS, RENTALS, VIEWS, type RentalRow } from './rental.sql';
import { matchesOf } from './search.sql';

const eb = aliased<{ r: 'rentals' }>();

const SIDES = {
  owner: { party: 'r.owner_business_id', archived: 'r.archived_by_owner' },
  renter: { party: 'r.renter_user_id', archived: 'r.archived_by_renter' },
} as const;

/** `partyId` is the business for the owner's side, and the user for the renter's. */
interface Filter extends Pick<RentalQuery, 'state' | 'machineId' | 'customerId'> {
  partyId: string;
  today: Day;
  before?: number;
}

type Given = { [Name in keyof Filter]: Value<NonNullable<Filter[Name]>> };

function wanted(p: Given, side: RentalSide, view?: RentalView): Condition {
  const { party, archived } = SIDES[side];
  return allOf(
    eb(party, '=', p.partyId),
    side === 'renter' && eb.not('r.deleted_by_renter'),
    view && view !== 'archived' ? VIEWS[view](p.today) : eb(archived, '=', view === 'archived'),
    p.state && eb('r.state', '=', p.state),
    p.machineId && eb('r.machine_id', '=', p.machineId),
    p.customerId && eb('r.customer_id', '=', p.customerId),
    p.before !== undefined && eb('r.seq', '<', p.before),
  );
}

/** The ways in which a search can find a rental. A renter's looks only at what they are shown. */
function waysToMatch(side: RentalSide, partyId: string, q: string): Condition[] {
  if (side === 'owner') {
    const { contracts, customers, machines } = matchesOf(partyId, q);
    return [
      eb('r.contract_id', 'in', contracts),
      eb('r.customer_id', 'in', customers),
      eb('r.machine_id', 'in', machines),
    ];
  }
  const words = eb
    .selectFrom('contracts as c')
    .innerJoin('businesses as b', 'b.id', 'c.business_id')
    .leftJoin('machines as m', 'm.id', 'r.machine_id')
    .select(({ ref, fn }) =>
      sql<string>`concat_ws(' ', ${ref('c.search_text')}, fold(${ref('b.name')}), fold(${fn.coalesce('m.name', 'r.machine_name')}))`.as(
        'words',
      ),
    )
    .whereRef('c.id', '=', 'r.contract_id');
  return [eb(words, 'like', containing(fold(q)))];
}

const PAGE = compileOnce(
  (p: Params<Filter & { take: number }>, side: RentalSide, view?: RentalView) =>
    detailedPage(RENTALS.where(wanted(p, side, view)), p.take),
);

const NEWEST_OF = compileOnce((p: Params<{ ids: string[]; take: number }>) =>
  detailedPage(RENTALS.where('r.id', '=', sql<string>`ANY(${p.ids})`), p.take),
);

const OF_CONTRACTS = compileOnce((p: Params<{ ids: string[] }>) =>
  RENTAL_DETAILS.where('r.contract_id', '=', sql<string>`ANY(${p.ids})`).orderBy('r.seq'),
);

@Injectable()
export class RentalListRepository {
  constructor(private readonly db: Database) {}

  async page(
    side: RentalSide,
    { state, view, machineId, customerId, q = '', partyId, today }: RentalQuery & Filter,
    { after, take }: PageWindow<[number]>,
  ): Promise<RentalRow[]> {
    const filter = { partyId, today, state, machineId, customerId, before: after?.[0] };
    if (!q) return this.db.rows(PAGE({ ...filter, take }, side, view));
    if (!fold(q)) return [];
    const newest = RENTALS.select('r.id')
      .where(wanted(filter, side, view))
      .orderBy('r.seq', 'desc')
      .limit(take);
    const found = unionAll(...waysToMatch(side, partyId, q).map((way) => newest.where(way)));
    const rows = await this.db.rows(qb.selectFrom(found.as('found')).select('id'), {
      isSearch: true,
    });
    return this.db.rows(NEWEST_OF({ ids: rows.map(({ id }) => id), take }));
  }

  ofContracts(ids: string[]): Promise<RentalRow[]> {
    return this.db.rows(OF_CONTRACTS({ ids }));
  }
}
