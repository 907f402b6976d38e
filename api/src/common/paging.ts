import {
  DEFAULT_PAGE_ROWS,
  isDay,
  isId,
  isStorableText,
  type Page,
  type PageQuery,
} from '@rigyard/core';
import { invalid } from './api-error';

const IS_PART = {
  whole: (part: unknown): part is number => Number.isSafeInteger(part),
  number: (part: unknown): part is number => Number.isFinite(part),
  text: (part: unknown): part is string => typeof part === 'string' && isStorableText(part),
  day: isDay,
  dayOrNever: (part: unknown): part is string => part === 'infinity' || isDay(part),
  id: isId,
};

type Kind = keyof typeof IS_PART;
type KeyOf<Kinds extends Kind[]> = {
  [Index in keyof Kinds]: Kinds[Index] extends 'whole' | 'number' ? number : string;
};

/** A page's place in a list, by the sort key of the row before it. */
export interface PageWindow<Key extends unknown[]> {
  /** Undefined on the first page. */
  after: Key | undefined;
  /** Rows to fetch: one more than the page shows, which tells whether another page follows. */
  take: number;
}

function decode(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** `kinds` describes the list's sort key: `windowOf(query, 'day', 'whole')`. */
export function windowOf<Kinds extends Kind[]>(
  { limit = DEFAULT_PAGE_ROWS, cursor }: PageQuery,
  ...kinds: Kinds
): PageWindow<KeyOf<Kinds>> {
  if (!cursor) return { after: undefined, take: limit + 1 };
  const key = decode(cursor);
  const fits =
    Array.isArray(key) &&
    key.length === kinds.length &&
    kinds.every((kind, at) => IS_PART[kind](key[at]));
  if (!fits) throw invalid({ cursor: 'This is not a cursor of this list.' });
  return { after: key as KeyOf<Kinds>, take: limit + 1 };
}

export function pageOf<Row, Item, Key extends unknown[]>(
  rows: Row[],
  { take }: PageWindow<Key>,
  keyOf: (row: Row) => NoInfer<Key>,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length >= take ? rows[take - 2] : undefined;
  // Before `toItem`, which may clear a row's key.
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null;
  return { items: rows.slice(0, take - 1).map(toItem), nextCursor };
}
