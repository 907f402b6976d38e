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
import { hasWords, phraseValues } from '../common/search';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  anyOf,
  arrayOf,
  qb,
  sql,
  unionAll,
  type Condition,
  type RowOf,
  type Value,
} from '../database/sql';
import { HireSearchRepository, type Leads } from './hire-search.repository';
import { detailsOf, RENTAL_DETAILS, RENTALS, VIEWS, type RentalRow } from './rental.sql';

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

const VIEWS_OF_A_DAY: RentalView[] = ['goingOut', 'dueBack', 'overdue', 'dueToBill'];

/** A day's few are gathered first, so that the planner does not walk every later booking to meet them. */
function inView(view: keyof typeof VIEWS, ofParty: Condition, today: Value<Day>): Condition {
  const isShown = VIEWS[view](today);
  if (!VIEWS_OF_A_DAY.includes(view)) return isShown;
  const ids = RENTALS.select('r.id').where(ofParty).where(isShown);
  return eb('r.id', '=', anyOf(arrayOf(ids)));
}

function wanted(p: Given, side: RentalSide, view?: RentalView): Condition {
  const { party, archived } = SIDES[side];
  const ofParty = eb(party, '=', p.partyId);
  return allOf(
    ofParty,
    side === 'renter' && eb.not('r.deleted_by_renter'),
    view && view !== 'archived'
      ? inView(view, ofParty, p.today)
      : eb(archived, '=', view === 'archived'),
    p.state && eb('r.state', '=', p.state),
    p.machineId && eb('r.machine_id', '=', p.machineId),
    p.customerId && eb('r.customer_id', '=', p.customerId),
  );
}

const LEADS: Leads = {
  contracts: (ids) => eb('r.contract_id', '=', ids),
  customers: (ids) => eb('r.customer_id', '=', ids),
  machines: (ids) => eb('r.machine_id', '=', ids),
};

/** A renter's search looks only at what they are shown. */
const SHOWN_TO_RENTER = eb
  .selectFrom('contracts as c')
  .innerJoin('businesses as b', 'b.id', 'c.business_id')
  .leftJoin('machines as m', 'm.id', 'r.machine_id')
  .select(({ ref, fn }) =>
    sql<string>`concat_ws(' ', ${ref('c.search_text')}, fold(${ref('b.name')}), fold(${fn.coalesce('m.name', 'r.machine_name')}), '')`.as(
      'words',
    ),
  )
  .whereRef('c.id', '=', 'r.contract_id')
  .$asScalar();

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
    detailedPage(eb('r.id', '=', anyOf(p.ids)), order, p),
);

const OF_CONTRACTS = compileOnce((p: Params<{ ids: string[] }>) =>
  RENTAL_DETAILS.where('r.contract_id', '=', anyOf(p.ids)).orderBy('r.seq'),
);

@Injectable()
export class RentalListRepository {
  constructor(
    private readonly db: Database,
    private readonly search: HireSearchRepository,
  ) {}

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
    const ways =
      side === 'owner'
        ? await this.search.ways(partyId, q, LEADS, match)
        : [hasWords(SHOWN_TO_RENTER, phraseValues(q, match))];
    if (ways.length === 0) return [];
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
