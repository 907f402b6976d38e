import { Injectable } from '@nestjs/common';
import {
  hasWords,
  phraseValues,
  searchValues,
  type Match,
  type SearchValues,
} from '../common/search';
import { Database } from '../database/database';
import {
  allOf,
  anyOf,
  arrayOf,
  lit,
  qb,
  sql,
  type Condition,
  type Expression,
} from '../database/sql';

const SOURCES = ['contracts', 'customers', 'machines'] as const;
type Source = (typeof SOURCES)[number];

/** How a list's rows lead to each kind of record. `ids` is for `=`. */
export type Leads = Record<Source, (ids: Expression<string>) => Condition>;

/** With more matches than this, the newest hires soon fill a page. */
const MOST_NAMED = 500;

const idsFound = (source: Source, businessId: string, values: SearchValues) =>
  qb
    .selectFrom(source)
    .select('id')
    .where('business_id', '=', businessId)
    .where(({ ref }) => hasWords(ref('search_text'), values));

/**
 * A hire is found by its contract, customer or machine. Those are looked up first: the planner cannot
 * tell how many match, and on a wrong guess it reads every hire.
 */
@Injectable()
export class HireSearchRepository {
  constructor(private readonly db: Database) {}

  /** Conditions of which a row must meet one. The later part of a search leaves out what the exact one gave. */
  async ways(businessId: string, q: string, leads: Leads, match?: Match): Promise<Condition[]> {
    const foundIn = (source: Source) =>
      idsFound(
        source,
        businessId,
        (source === 'contracts' ? phraseValues : searchValues)(q, match),
      );
    const firstOf = (source: Source) => foundIn(source).limit(lit(MOST_NAMED + 1));
    const [named] = await this.db.rows(
      qb.selectNoFrom(SOURCES.map((source) => arrayOf(firstOf(source)).as(source))),
      { isSearch: true },
    );
    const ways = SOURCES.flatMap((source) => {
      const ids = named?.[source] ?? [];
      if (ids.length === 0) return [];
      return leads[source](ids.length > MOST_NAMED ? sql`ANY${foundIn(source)}` : anyOf(ids));
    });
    if (match !== 'other' || ways.length === 0) return ways;
    const exact = await this.ways(businessId, q, leads, 'exact');
    return ways.map((way) =>
      allOf(way, ...exact.map((each) => sql<boolean>`(${each}) IS NOT TRUE`)),
    );
  }
}
