import { fold, searchOf } from '@rigyard/core';
import { allOf, containing, qb, sql, type Expression } from '../database/sql';

type Matches = Record<'contracts' | 'customers' | 'machines', Expression<string>>;

/** Selects of the ids that a search of a business's hires names. Each has an index of its own. */
export function matchesOf(businessId: string, q: string): Matches {
  const ids = (table: keyof Matches, words: string[]): Expression<string> =>
    sql`${qb
      .selectFrom(table)
      .select('id')
      .where('business_id', '=', businessId)
      .where((eb) => allOf(...words.map((word) => eb('search_text', 'like', containing(word)))))}`;
  const words = searchOf(q)?.words ?? [];
  return {
    contracts: ids('contracts', [fold(q)]),
    customers: ids('customers', words),
    machines: ids('machines', words),
  };
}
