import {
  listOrderOf,
  oppositeOf,
  putsExactFirst,
  type Direction,
  type Page,
  type SortedQuery,
  type Sorts,
} from '@rigyard/core';
import type { AliasedRawBuilder, SelectQueryBuilder } from 'kysely';
import {
  allOf,
  json,
  lit,
  sql,
  type Condition,
  type Expression,
  type JsonText,
  type Value,
} from '../database/sql';
import { pageOf, windowOf, type PageWindow } from './paging';
import type { Match } from './search';

const SQL_TYPES = {
  whole: 'bigint',
  number: 'double precision',
  text: 'text',
  day: 'date',
  dayOrNever: 'date',
  id: 'uuid',
} as const;

/** A value that is never null. `opposed` runs against the rest of its key. */
export type KeyPart = [value: Expression<unknown>, kind: keyof typeof SQL_TYPES, way?: 'opposed'];

/** Rows without a day come after the latest. Index `coalesce(day, 'infinity')`. */
export const undatedLast = (day: Expression<string | null>): KeyPart => [
  sql`coalesce(${day}, 'infinity')`,
  'dayOrNever',
];

/** Without regard to case or accents. Index `sort_text(words)`. */
export const alphabetical = (words: Expression<string>): KeyPart => [
  sql`sort_text(${words})`,
  'text',
];

type Key = (string | number)[];

export interface Keyed {
  /** JSON, of which only the last row's is read. */
  sortKey: string;
}

const keyOf = ({ sortKey }: Keyed): Key => JSON.parse(sortKey) as Key;

/** JSON leaves out what is undefined. Copying a wide row takes longer than decoding it. */
const withoutKey = <Row extends Keyed>(row: Row): Omit<Row, 'sortKey'> =>
  Object.assign<Row, object>(row, { sortKey: undefined });

/** A sort and its direction, as a variant for `compileOnce`. */
export type Order<Name extends string> = `${Name} ${Direction}`;

export interface KeysetValues {
  after?: JsonText<Key>;
  take: number;
}

/** The rows that a repository is asked for. */
export interface Slice<Name extends string> extends KeysetValues {
  order: Order<Name>;
  match?: Match;
}

type Query<Name> = SortedQuery & { sort?: Name; q?: string };
type Fetch<Name extends string, Row> = (slice: Slice<Name>) => Promise<Row[]>;

interface Step {
  value: Expression<unknown>;
  direction: Direction;
  /** This part of the cursor. */
  of: (after: Value<JsonText<Key>>) => Expression<unknown>;
}

/** Parts that run one way are compared as a row, so that an index can start at the cursor. */
function isPast(steps: Step[], after: Value<JsonText<Key>>): Condition {
  const direction = steps[0]?.direction;
  const turn = steps.findIndex((step) => step.direction !== direction);
  const run = turn < 0 ? steps : steps.slice(0, turn);
  const values = sql`(${sql.join(run.map(({ value }) => value))})`;
  const cursor = sql`(${sql.join(run.map(({ of }) => of(after)))})`;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  if (turn < 0) return sql`${values} ${beyond} ${cursor}`;
  return sql`${values} ${beyond}= ${cursor}
    AND (${values} ${beyond} ${cursor} OR ${isPast(steps.slice(turn), after)})`;
}

/** Pages a list by key under any of its sorts, either way. Each key must end in a unique part. */
export class Keyset<Name extends string> {
  constructor(
    private readonly sorts: Sorts<Name>,
    private readonly keys: Record<NoInfer<Name>, KeyPart[]>,
  ) {}

  /** The rows after the cursor, in order, and no more than a page needs. */
  cut<Tables, From extends keyof Tables, Shape>(
    rows: SelectQueryBuilder<Tables, From, Shape>,
    order: Order<Name>,
    { after, take }: { after?: Value<JsonText<Key>>; take: Value<number> },
  ): SelectQueryBuilder<Tables, From, Shape> {
    return rows
      .where(allOf(after && isPast(this.steps(order), after)))
      .orderBy(this.by(order))
      .limit(take);
  }

  /** For the ORDER BY of a select around the cut. */
  by(order: Order<Name>): Expression<unknown> {
    return sql.join(
      this.steps(order).map(({ value, direction }) => sql`${value} ${sql.raw(direction)}`),
    );
  }

  /** The column that the next cursor is made from. */
  key(order: Order<Name>): AliasedRawBuilder<string, 'sortKey'> {
    const values = this.steps(order).map(({ value }) => value);
    return sql<string>`json_build_array(${sql.join(values)})::text`.as('sortKey');
  }

  async page<Row extends Keyed, Item>(
    query: Query<Name>,
    fetch: Fetch<Name, Row>,
    toItem: (row: Omit<Row, 'sortKey'>) => Item,
  ): Promise<Page<Item>> {
    const { order, kinds } = this.askedBy(query);
    const window: PageWindow<Key> = windowOf(query, ...kinds);
    return pageOf(
      await fetch({ order, after: window.after && json(window.after), take: window.take }),
      window,
      keyOf,
      (row) => toItem(withoutKey(row)),
    );
  }

  /**
   * As `page`, with a search's exact matches first. `fetch` must heed `match`. The two parts are
   * read in turn, since ranking in one query would sort every match to give one page.
   */
  async searchedPage<Row extends Keyed, Item>(
    query: Query<Name>,
    fetch: Fetch<Name, Row>,
    toItem: (row: Omit<Row, 'sortKey'>) => Item,
  ): Promise<Page<Item>> {
    if (!putsExactFirst(query)) return this.page(query, fetch, toItem);
    const { order, kinds } = this.askedBy(query);
    const { after: [part, ...key] = [], take } = windowOf(query, 'text', ...kinds);
    const found: { match: Match; row: Row }[] = [];
    for (const match of part === 'other' ? (['other'] as const) : (['exact', 'other'] as const)) {
      if (found.length === take) break;
      const after = match === part ? json<Key>(key) : undefined;
      // Asked for only the row or two that fill the page, the planner walks the table to find them.
      const rows = await fetch({ order, match, after, take });
      found.push(...rows.map((row) => ({ match, row })));
    }
    return pageOf(
      found,
      { after: undefined, take },
      ({ match, row }) => [match, ...keyOf(row)],
      ({ row }) => toItem(withoutKey(row)),
    );
  }

  private askedBy(query: Query<Name>): { order: Order<Name>; kinds: KeyPart[1][] } {
    const { sort, direction } = listOrderOf(this.sorts, query);
    return { order: `${sort} ${direction}`, kinds: this.keys[sort].map(([, kind]) => kind) };
  }

  private steps(order: Order<Name>): Step[] {
    const [sort, direction] = order.split(' ') as [Name, Direction];
    return this.keys[sort].map(([value, kind, way], at) => ({
      value,
      direction: way ? oppositeOf(direction) : direction,
      of: (after) => sql`(${after}::jsonb ->> ${lit(at)})::${sql.raw(SQL_TYPES[kind])}`,
    }));
  }
}
