import { Injectable } from '@nestjs/common';
import type { Day, ListingQuery } from '@rigyard/core';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  calc,
  cast,
  countAll,
  isTrue,
  json,
  lit,
  qb,
  sql,
  type Condition,
  type Expression,
} from '../database/sql';
import { UNFINISHED_IDS } from '../common/turns/unfinished.sql';
import { ON_MARKET } from '../machines/machine.sql';
import { isFree } from '../rentals/free.sql';
import type { Point } from './globe';

export interface MarketSearch extends Pick<
  ListingQuery,
  'category' | 'maxDailyRate' | 'currency' | 'businessId' | 'grouped'
> {
  order: 'newest' | 'rating' | { nearest: Point };
  /** For LIKE. Each must match. */
  patterns: string[];
  within?: { centre: Point; chord: number };
  /** `todays` gives the day in each time zone. */
  days?: { from: Day; to: Day; todays: Record<string, Day> };
}

/** A place in any order: the greater comes first. */
export type MarketKey = [rank: number, seq: number];

export interface Match {
  id: string;
  rank: number;
  seq: number;
  available: number;
}

/** How many entries the first pass puts in order. Each further pass takes ten times as many. */
const FIRST_BATCH = 1000;

/** More than the square of the Earth's diameter, so that a machine with no pin comes last. */
const UNPINNED = 1e15;

/** In metres. The nearest are looked for this much further out, before every entry is read. */
const REACHES = [60_000, 400_000];

const AXES = ['x', 'y', 'z'] as const;

type Entry = 'e' | 'twin';

const eb = aliased<{ e: 'market_entries'; twin: 'market_entries' }>();

function squaredChord(entry: Entry, point: Point): Expression<number> {
  const squares = AXES.map((axis) => {
    const gap = calc`${eb.ref(`${entry}.${axis}`)} - ${point[axis]}`;
    return calc`${gap} * ${gap}`;
  });
  return sql`coalesce(${sql.join(squares, sql` + `)}, ${lit(UNPINNED)})`;
}

/** The box around the ball is what an index can find. */
const isWithin = (entry: Entry, centre: Point, chord: number): Condition =>
  allOf(
    ...AXES.map((axis) =>
      eb.between(`${entry}.${axis}`, centre[axis] - chord, centre[axis] + chord),
    ),
    eb(squaredChord(entry, centre), '<=', chord ** 2),
  );

function rankOf(entry: Entry, { order }: MarketSearch): Expression<number> | undefined {
  if (order === 'newest') return undefined;
  if (order === 'rating') return eb.ref(`${entry}.score`);
  return cast(calc`-${squaredChord(entry, order.nearest)}`, 'double precision');
}

function keyOf(entry: Entry, search: MarketSearch): Expression<unknown> {
  const [rank, seq] = [rankOf(entry, search), eb.ref(`${entry}.seq`)];
  return rank ? sql`(${rank}, ${seq})` : seq;
}

/** The cheap half of a search, which the entry alone can answer. */
function fits(entry: Entry, search: MarketSearch): Condition {
  const { category, maxDailyRate, currency, businessId, within, patterns } = search;
  return allOf(
    category && eb(`${entry}.category`, '=', category),
    maxDailyRate !== undefined && eb(`${entry}.daily_rate`, '<=', maxDailyRate),
    currency && eb(`${entry}.currency`, '=', currency),
    businessId && eb(`${entry}.business_id`, '=', businessId),
    within && isWithin(entry, within.centre, within.chord),
    ...patterns.map((pattern) => eb(`${entry}.words`, 'like', pattern)),
  );
}

/** The dear half. As a subquery of one value it is asked entry by entry, and only until the page is full. */
function isOffered(entry: Entry, { days }: MarketSearch): Condition {
  const zone = aliased<{ b: 'businesses' }>().ref('b.time_zone');
  const free =
    days && isFree({ ...days, today: sql<Day>`(${json(days.todays)}::jsonb ->> ${zone})` });
  return isTrue(
    qb
      .selectFrom('machines as m')
      .innerJoin('businesses as b', 'b.id', 'm.business_id')
      .select(isTrue(allOf(ON_MARKET, free)).as('offered'))
      .where('m.id', '=', eb.ref(`${entry}.machine_id`))
      .where('m.id', 'not in', UNFINISHED_IDS)
      .$asScalar(),
  );
}

const twinsOf = (search: MarketSearch) =>
  qb
    .selectFrom('market_entries as twin')
    .where('twin.group_id', '=', eb.ref('e.group_id'))
    // Wrapped, so that the group's index is the only one that fits.
    .where(isTrue(fits('twin', search)))
    .where(isOffered('twin', search));

/** Searches the marketplace, and gives ids. */
@Injectable()
export class MarketRepository {
  constructor(private readonly db: Database) {}

  /** Split and folded as the entries' words are. */
  async wordsOf(text: string): Promise<string[]> {
    const { words } = await this.db.one(
      qb.selectNoFrom(sql<string>`market_words(${text})`.as('words')),
    );
    return words.split(' ').filter(Boolean);
  }

  async timeZones(): Promise<string[]> {
    const rows = await this.db.rows(qb.selectFrom('businesses').select('time_zone').distinct());
    return rows.map((row) => row.time_zone);
  }

  async currencies(): Promise<string[]> {
    const rows = await this.db.rows(
      qb
        .selectFrom('market_entries')
        .select('currency')
        .groupBy('currency')
        .orderBy(countAll(), 'desc')
        .orderBy('currency'),
    );
    return rows.map(({ currency }) => currency);
  }

  async find(search: MarketSearch, after: MarketKey | undefined, take: number): Promise<Match[]> {
    const { order } = search;
    if (typeof order === 'object' && !search.within) {
      const reached = Math.ceil(Math.sqrt(Math.min(UNPINNED, Math.abs(after?.[0] ?? 0))));
      for (const reach of REACHES) {
        const within = { centre: order.nearest, chord: reached + reach };
        const nearby = await this.matches({ ...search, within }, after, take);
        if (nearby.length === take) return nearby;
      }
    }
    return this.matches(search, after, take);
  }

  private async matches(
    search: MarketSearch,
    after: MarketKey | undefined,
    take: number,
  ): Promise<Match[]> {
    const found: Match[] = [];
    for (let batch = FIRST_BATCH, start = after; ; batch *= 10) {
      const rows = await this.pass(search, start, batch, take - found.length);
      const next = rows.find(({ place }) => place > batch);
      found.push(...rows.filter((row) => row !== next));
      if (!next) return found;
      start = [next.rank, next.seq + 1];
    }
  }

  /** The matches among the next `batch` entries that fit. If they are too few, also the entry after those. */
  private pass(
    search: MarketSearch,
    after: MarketKey | undefined,
    batch: number,
    take: number,
  ): Promise<(Match & { place: number })[]> {
    const rank = rankOf('e', search);
    const last = after && (rank ? sql`(${after[0]}, ${after[1]})` : after[1]);
    const order = rank ? sql`rank DESC, seq DESC` : sql`seq DESC`;
    const fitting = qb
      .selectFrom('market_entries as e')
      .select(['e.machine_id', 'e.group_id', 'e.seq', sql<number>`${rank ?? lit(0)}`.as('rank')])
      .where(allOf(fits('e', search), after && eb(keyOf('e', search), '<', last)))
      .orderBy(order)
      .limit(batch + 1);
    const placed = qb
      .selectFrom(fitting.as('fitting'))
      .selectAll()
      .select(sql<number>`row_number() OVER (ORDER BY ${order})`.as('place'));
    const twins = twinsOf(search);
    const query = qb
      .selectFrom(placed.as('e'))
      .select(['e.machine_id as id', 'e.rank', 'e.seq', 'e.place'])
      .select(
        sql<number>`${search.grouped ? twins.select(countAll().as('count')) : lit(1)}`.as(
          'available',
        ),
      )
      .where(({ eb: is, ref }) => {
        const own = rank ? sql`(${ref('e.rank')}, ${ref('e.seq')})` : ref('e.seq');
        // A group's card is that of its first match in this order.
        const earlier = twins
          .select('twin.seq')
          .where(keyOf('twin', search), '>', own)
          .orderBy('twin.seq', 'desc')
          .limit(lit(1));
        const isFirst = search.grouped && sql<boolean>`${earlier} IS NULL`;
        return is('e.place', '>', batch).or(allOf(isFirst, isOffered('e', search)));
      })
      .orderBy(order)
      .limit(take);
    return this.db.rows(query, { isSearch: true });
  }
}
