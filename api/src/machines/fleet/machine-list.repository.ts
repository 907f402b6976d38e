import { Injectable } from '@nestjs/common';
import {
  MACHINE_SORTS,
  type Day,
  type MachineCategory,
  type MachineFilter,
  type MachineHints,
  type MachineSort,
  type MachineStatus,
} from '@rigyard/core';
import {
  Keyset,
  type KeyPart,
  type KeysetValues,
  type Order,
  type Slice,
} from '../../common/keyset';
import { isFound, searchValues, type SearchValues } from '../../common/search';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  arrayOf,
  countAll,
  jsonBuildObject,
  lit,
  onlyIf,
  qb,
  sql,
  type RowOf,
  type RawBuilder,
} from '../../database/sql';
import { isFree } from '../../rentals/free.sql';
import { MACHINE_COLUMNS } from '../machine.sql';
import { dueLimits, isDue, type DueLimits } from '../schedule/due.repository';

const eb = aliased<{ m: 'machines' }>();
const SEQ: KeyPart = [eb.ref('m.seq'), 'whole'];

export const MACHINE_KEYS = new Keyset(MACHINE_SORTS, {
  newest: [SEQ],
  name: [
    [eb.ref('m.sort_name'), 'text'],
    [eb.ref('m.seq'), 'whole', 'opposed'],
  ],
  unit: [[sql`unit_order(${eb.ref('m.unit_key')}) COLLATE "C"`, 'text'], SEQ],
  hours: [[eb.ref('m.meter_tenths'), 'whole'], SEQ],
  rate: [[eb.ref('m.daily_rate'), 'whole'], SEQ],
  status: [[eb.ref('m.status'), 'text'], SEQ],
});

interface ListRequest extends MachineFilter {
  businessId: string;
  /** Asked for only by the due filter. */
  today: () => Day;
}

interface PageValues extends Partial<DueLimits>, SearchValues, KeysetValues {
  businessId: string;
  status?: MachineStatus;
  category?: MachineCategory;
  from?: Day;
  to?: Day;
  today?: Day;
}

const PAGE = compileOnce(
  (p: Params<PageValues>, order: Order<MachineSort>, hidesArchived: boolean) => {
    const { lastDay, mostTenths, lastExpiry, from, to, today } = p;
    const due = lastDay && mostTenths && lastExpiry && isDue({ lastDay, mostTenths, lastExpiry });
    const plans = qb
      .selectFrom('maintenance_plans as p')
      .select('p.machine_id')
      .where('p.business_id', '=', p.businessId);
    const wanted = allOf(
      eb('m.business_id', '=', p.businessId),
      hidesArchived && eb('m.status', '<>', lit('archived')),
      p.status && eb('m.status', '=', p.status),
      p.category && eb('m.category', '=', p.category),
      from && to && today && isFree({ from, to, today }),
      isFound(eb.ref('m.search_text'), eb.ref('m.name'), p),
      due && eb('m.id', 'in', plans.where(due)),
    );
    const page = MACHINE_KEYS.cut(
      qb.selectFrom('machines as m').selectAll().where(wanted),
      order,
      p,
    );
    // The tally is joined after the limit, so that only the page's rows pay for it.
    return qb
      .selectFrom(page.as('m'))
      .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
      .select(MACHINE_COLUMNS)
      .select(MACHINE_KEYS.key(order))
      .orderBy(MACHINE_KEYS.by(order));
  },
);

/**
 * Most searches have none, which this tells far sooner than a page is planned. The subquery hides
 * the words from the planner, so that it keeps one plan.
 */
const EXACT_MATCHES = compileOnce((p: Params<{ businessId: string; pattern: string }>) =>
  qb
    .selectFrom('machines')
    .select(countAll().as('count'))
    .where('business_id', '=', p.businessId)
    .where('search_text', 'like', sql<string>`(SELECT ${p.pattern}::text)`),
);

const SUGGESTIONS = 50;

const HINTS = compileOnce(
  (p: Params<{ businessId: string; serialKey: string; exceptId: string | null }>) => {
    const { ref } = eb;
    const fleet = qb.selectFrom('machines as m').where('m.business_id', '=', p.businessId);
    const commonest = fleet.orderBy(countAll(), 'desc').limit(SUGGESTIONS);
    const commonestOf = (column: 'm.make' | 'm.type_name'): RawBuilder<string[]> =>
      arrayOf(commonest.select(column).where(column, '<>', '').groupBy(column).orderBy(column));
    const pin = onlyIf(
      eb('m.latitude', 'is not', null),
      jsonBuildObject({
        latitude: ref('m.latitude').$notNull(),
        longitude: ref('m.longitude').$notNull(),
      }),
    );
    const locations = commonest
      .select(jsonBuildObject({ locationText: ref('m.location_text'), pin }).as('location'))
      .where('m.location_text', '<>', '')
      .groupBy(['m.location_text', 'm.latitude', 'm.longitude'])
      .orderBy('m.location_text');
    const sameSerial = fleet
      .select(jsonBuildObject({ id: ref('m.id'), name: ref('m.name') }).as('machine'))
      .where('m.serial_key', '=', p.serialKey)
      .where('m.serial_key', '<>', '')
      .where(ref('m.id').$castTo<string | null>(), 'is distinct from', p.exceptId)
      .orderBy('m.seq')
      .limit(5);
    return qb.selectNoFrom([
      commonestOf('m.make').as('makes'),
      commonestOf('m.type_name').as('typeNames'),
      arrayOf(locations).as('locations'),
      arrayOf(sameSerial).as('sameSerial'),
    ]);
  },
);

@Injectable()
export class MachineListRepository {
  constructor(private readonly db: Database) {}

  async page(
    { businessId, q, status, category, due, freeFrom, freeTo = freeFrom, today }: ListRequest,
    { order, match, after, take }: Slice<MachineSort>,
  ): Promise<RowOf<typeof PAGE>[]> {
    const values: PageValues = {
      businessId,
      status: status === 'all' ? undefined : status,
      category,
      ...searchValues(q, match),
      after,
      take,
      ...(due && dueLimits(today(), due)),
      ...(freeTo && { from: freeFrom ?? freeTo, to: freeTo, today: today() }),
    };
    if (match === 'exact' && values.mainPattern) {
      const { count } = await this.db.one(
        EXACT_MATCHES({ businessId, pattern: values.mainPattern }),
      );
      if (count === 0) return [];
    }
    return this.db.rows(PAGE(values, order, !status), { isSearch: !!q });
  }

  statusCounts(businessId: string): Promise<{ status: MachineStatus; count: number }[]> {
    return this.db.rows(
      qb
        .selectFrom('machines')
        .select(['status', countAll().as('count')])
        .where('business_id', '=', businessId)
        .groupBy('status'),
    );
  }

  hints(businessId: string, serialKey: string, exceptId: string | null): Promise<MachineHints> {
    return this.db.one(HINTS({ businessId, serialKey, exceptId }));
  }
}
