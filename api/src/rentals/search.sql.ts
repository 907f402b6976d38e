import { fold, searchOf, searchText } from '@rigyard/core';
import type { Match } from '../common/search';
import { allOf, containing, qb, sql, type Condition, type Expression } from '../database/sql';

type Matches = Record<'contracts' | 'customers' | 'machines', Expression<string>>;

export const phraseOf = (q: string, match?: Match): string =>
  match === 'exact' ? searchText(q) : fold(q);

/** Selects of the ids that a search of a business's hires names. Each has an index of its own. */
export function matchesOf(businessId: string, q: string, match?: Match): Matches {
  const ids = (table: keyof Matches, words: string[]): Expression<string> =>
    sql`${qb
      .selectFrom(table)
      .select('id')
      .where('business_id', '=', businessId)
      .where((eb) => allOf(...words.map((word) => eb('search_text', 'like', containing(word)))))}`;
  const phrase = phraseOf(q, match);
  const words = match === 'exact' ? [phrase] : (searchOf(q)?.words ?? []);
  return {
    contracts: ids('contracts', [phrase]),
    customers: ids('customers', words),
    machines: ids('machines', words),
  };
}

/** The ways to find one part of a search. The later part leaves out what the exact one gave. */
export function waysFor(
  match: Match | undefined,
  waysToMatch: (match?: Match) => Condition[],
): Condition[] {
  if (match !== 'other') return waysToMatch(match);
  const notExact = waysToMatch('exact').map((way) => sql<boolean>`(${way}) IS NOT TRUE`);
  return waysToMatch().map((way) => allOf(way, ...notExact));
}
