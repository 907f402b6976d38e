import { Injectable } from '@nestjs/common';
import {
  fold,
  RENTAL_SORTS,
  type Day,
  type RentalSort,
  type RentalQuery,
  type RentalSide,
  type RentalView,
} from '@rigyard/core';
import { Keyset, type KeyPart, type KeysetValues, type Order, type Slice } from '../common/keyset';
import type { Match } from '../common/search';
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
  type RowOf,
  type Value,
} from '../database/sql';
import { detailsOf, RENTAL_DETAILS, RENTALS, VIEWS, type RentalRow } from './rental.sql';
import { matchesOf, phraseOf, waysFor } from './search.sql';

const eb = aliased<{ r: 'rentals' }>();

const SIDES = {
  owner: { party: 'r.owner_business_id', archived: 'r.archived_by_owner' },
  renter: { party: 'r.renter_user_id', archived: 'r.archived_by_renter' },
} as const;

/** `partyId` is the business for the owner's side, and the user for the renter's. */
interface Filter extends Pick<RentalQuery, 'state' | 'machineId' | 'customerId'> {
  partyId: string;
  today: Day;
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
  );
}

/** The ways in which a search can find a rental. A renter's looks only at what they are shown. */
function waysToMatch(side: RentalSide, partyId: string, q: string, match?: Match): Condition[] {
  if (side === 'owner') {
    const { contracts, customers, machines } = matchesOf(partyId, q, match);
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
      sql<string>`concat_ws(' ', ${ref('c.search_text')}, fold(${ref('b.name')}), fold(${fn.coalesce('m.name', 'r.machine_name')}), '')`.as(
        'words',
      ),
    )
    .whereRef('c.id', '=', 'r.contract_id');
  return [eb(words, 'like', containing(phraseOf(q, match)))];
}

const SEQ: KeyPart = [eb.ref('r.seq'), 'whole'];

export const RENTAL_KEYS = new Keyset(RENTAL_SORTS, {
  newest: [SEQ],
  start: [[eb.ref('r.start_date'), 'day'], SEQ],
  end: [[eb.ref('r.end_date'), 'day'], SEQ],
  state: [[eb.ref('r.state'), 'text'], SEQ],
});

/** The page is cut before the joins, so that they never run for more rows than are shown. */
const detailedPage = (chosen: Condition, order: Order<RentalSort>, p: Params<KeysetValues>) =>
  detailsOf(RENTAL_KEYS.cut(RENTALS.selectAll().where(chosen), order, p))
    .select(RENTAL_KEYS.key(order))
    .orderBy(RENTAL_KEYS.by(order));

const PAGE = compileOnce(
  (
    p: Params<Filter & KeysetValues>,
    order: Order<RentalSort>,
    side: RentalSide,
    view?: RentalView,
  ) => detailedPage(wanted(p, side, view), order, p),
);

const FIRST_OF = compileOnce(
  (p: Params<KeysetValues & { ids: string[] }>, order: Order<RentalSort>) =>
    detailedPage(eb('r.id', '=', sql<string>`ANY(${p.ids})`), order, p),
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
    { order, match, ...paging }: Slice<RentalSort>,
  ): Promise<RowOf<typeof PAGE>[]> {
    const filter = { partyId, today, state, machineId, customerId };
    if (!q) return this.db.rows(PAGE({ ...filter, ...paging }, order, side, view));
    if (!fold(q)) return [];
    const first = RENTAL_KEYS.cut(
      RENTALS.select('r.id').where(wanted(filter, side, view)),
      order,
      paging,
    );
    const ways = waysFor(match, (part) => waysToMatch(side, partyId, q, part));
    const found = unionAll(...ways.map((way) => first.where(way)));
    const rows = await this.db.rows(qb.selectFrom(found.as('found')).select('id'), {
      isSearch: true,
    });
    return this.db.rows(FIRST_OF({ ids: rows.map(({ id }) => id), ...paging }, order));
  }

  ofContracts(ids: string[]): Promise<RentalRow[]> {
    return this.db.rows(OF_CONTRACTS({ ids }));
  }
}
