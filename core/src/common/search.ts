import { fold } from './fold';

/** A record's fields as a search reads them: folded, each between spaces. The database has a twin. */
export const searchText = (...fields: string[]): string => ` ${fields.map(fold).join(' ')} `;

export interface Search {
  /** Each must be in the search text. The longest comes first. */
  words: string[];
  /** The search text of an exact match holds this: one whole field. */
  exact: string;
  /** A search for punctuation alone, such as "#", looks for it in the name as it was typed. */
  symbols?: string;
}

/** Undefined for a blank search, which finds everything. */
export function searchOf(q = ''): Search | undefined {
  const typed = q.trim();
  if (!typed) return undefined;
  const words = typed.split(/\s+/).map(fold).filter(Boolean);
  return {
    exact: ` ${words.join('') || typed} `,
    words: words.sort((a, b) => b.length - a.length),
    symbols: words.length === 0 ? typed : undefined,
  };
}

/** Exact matches lead a search, unless an order is asked for. */
export const putsExactFirst = (query: { q?: string; sort?: string; direction?: string }): boolean =>
  !!query.q?.trim() && !query.sort && !query.direction;

/** Searches as the server does. `fieldsOf` gives the name first. */
export function searchAmong<Item>(
  items: readonly Item[],
  query: Parameters<typeof putsExactFirst>[0],
  fieldsOf: (item: Item) => [name: string, ...others: string[]],
): Item[] {
  const search = searchOf(query.q);
  if (!search) return [...items];
  const isRanked = putsExactFirst(query);
  const exact: Item[] = [];
  const others: Item[] = [];
  for (const item of items) {
    const fields = fieldsOf(item);
    const text = searchText(...fields);
    if (!fields[0].includes(search.symbols ?? '')) continue;
    if (!search.words.every((word) => text.includes(word))) continue;
    (isRanked && text.includes(search.exact) ? exact : others).push(item);
  }
  return [...exact, ...others];
}
