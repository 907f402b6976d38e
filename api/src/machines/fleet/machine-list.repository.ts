import { Injectable } from '@nestjs/common';
import {
  searchWords,
  type Day,
  type MachineCategory,
  type MachineFilter,
  type MachineHints,
  type MachineSort,
  type MachineStatus,
} from '@rigyard/core';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  arrayOf,
  containing,
  countAll,
  jsonBuildObject,
  lit,
  onlyIf,
  qb,
  sql,
  type Condition,
  type Expression,
  type RawBuilder,
} from '../../database/sql';
import type { MachineRow } from '../machine.mapper';
import { MACHINE_COLUMNS } from '../machine.sql';
import { dueLimits, isDue, type DueLimits } from '../schedule/due.repository';

/** The value that the list is sorted by, then `seq`. */
export type ListKey = [string | number, number];

interface Order {
  by: Expression<unknown>;
  after: (value: RawBuilder<ListKey[0]>, seq: Expression<number>) => Condition;
}

const eb = aliased<{ m: 'machines' }>();
const SEQ = eb.ref('m.seq');
const NAME = eb.ref('m.sort_name');

const highestFirst = (column: Expression<number>): Order => ({
  by: sql`${column} DESC, ${SEQ} DESC`,
  after: (value, seq) => sql`(${column}, ${SEQ}) < (${value}::bigint, ${seq})`,
});

const ORDERS: Record<MachineSort | 'oldest', Order> = {
  newest: { by: sql`${SEQ} DESC`, after: (_, seq) => eb(SEQ, '<', seq) },
  oldest: { by: SEQ, after: (_, seq) => eb(SEQ, '>', seq) },
  name: {
    by: sql`${NAME}, ${SEQ} DESC`,
    after: (name, seq) => sql`${NAME} >= ${name} AND (${NAME} > ${name} OR ${SEQ} < ${seq})`,
  },
  hours: highestFirst(eb.ref('m.meter_tenths')),
  rate: highestFirst(eb.ref('m.daily_rate')),
};

export interface ListRequest extends Omit<MachineFilter, 'sort'> {
  businessId: string;
  /** Asked for only by the due filter. */
  today: () => Day;
  sort: keyof typeof ORDERS;
  after: ListKey | undefined;
  take: number;
}

interface PageValues extends Partial<DueLimits> {
  businessId: string;
  status?: MachineStatus;
  category?: MachineCategory;
  longestWord?: string;
  otherWords?: string[];
  afterValue?: ListKey[0];
  afterSeq?: number;
  take: number;
}

const PAGE = compileOnce(
  (p: Params<PageValues>, sort: ListRequest['sort'], hidesArchived: boolean) => {
    const { lastDay, mostTenths } = p;
    const order = ORDERS[sort];
    const plans = qb
      .selectFrom('maintenance_plans as p')
      .select('p.machine_id')
      .where('p.business_id', '=', p.businessId);
    const wanted = allOf(
      eb('m.business_id', '=', p.businessId),
      hidesArchived && eb('m.status', '<>', lit('archived')),
      p.status && eb('m.status', '=', p.status),
      p.category && eb('m.category', '=', p.category),
      // The trigram index serves a plain LIKE, but not LIKE ALL.
      p.longestWord && eb('m.search_text', 'like', p.longestWord),
      p.otherWords && eb('m.search_text', 'like', sql<string>`ALL(${p.otherWords})`),
      lastDay && mostTenths && eb('m.id', 'in', plans.where(isDue({ lastDay, mostTenths }))),
      p.afterValue && p.afterSeq && order.after(p.afterValue, p.afterSeq),
    );
    const page = qb
      .selectFrom('machines as m')
      .selectAll()
      .where(wanted)
      .orderBy(order.by)
      .limit(p.take);
    // The tally is joined after the limit, so that only the page's rows pay for it.
    return qb
      .selectFrom(page.as('m'))
      .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
      .select(MACHINE_COLUMNS)
      .orderBy(order.by);
  },
);

const SUGGESTIONS = 50;

const HINTS = compileOnce(
  (p: Params<{ businessId: string; serialKey: string; exceptId: string | null }>) => {
    const { ref } = eb;
    const fleet = qb.selectFrom('machines as m').where('m.business_id', '=', p.businessId);
    const commonest = fleet.orderBy(countAll(), 'desc').limit(SUGGESTIONS);
    const makes = commonest
      .select('m.make')
      .where('m.make', '<>', '')
      .groupBy('m.make')
      .orderBy('m.make');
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
      arrayOf(makes).as('makes'),
      arrayOf(locations).as('locations'),
      arrayOf(sameSerial).as('sameSerial'),
    ]);
  },
);

@Injectable()
export class MachineListRepository {
  constructor(private readonly db: Database) {}

  page(request: ListRequest): Promise<MachineRow[]> {
    const { businessId, q, status, category, due, today, sort, after, take } = request;
    const [longestWord, ...otherWords] = searchWords(q)
      .sort((a, b) => b.length - a.length)
      .map((word) => containing(word));
    const values: PageValues = {
      businessId,
      status: status === 'all' ? undefined : status,
      category,
      longestWord,
      otherWords: otherWords.length > 0 ? otherWords : undefined,
      afterValue: after?.[0],
      afterSeq: after?.[1],
      take,
      ...(due && dueLimits(today(), due)),
    };
    return this.db.rows(PAGE(values, sort, !status), { isSearch: !!longestWord });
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
