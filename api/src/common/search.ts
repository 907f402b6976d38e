import { searchOf } from '@rigyard/core';
import type { Params } from '../database/compile-once';
import { allOf, containing, sql, type Condition, type Expression } from '../database/sql';

/** The two parts of a search that puts exact matches first. */
export type Match = 'exact' | 'other';

/** LIKE patterns, for `isFound`. */
export interface SearchValues {
  mainPattern?: string;
  otherPatterns?: string[];
  exceptPattern?: string;
  symbolPattern?: string;
}

/** Every word of `q` must be found, in any field and any order. */
export function searchValues(q: string | undefined, match?: Match): SearchValues {
  const search = searchOf(q);
  if (!search) return {};
  const exact = containing(search.exact);
  if (match === 'exact') return { mainPattern: exact };
  const [mainPattern, ...others] = search.words.map(containing);
  return {
    mainPattern,
    otherPatterns: others.length > 0 ? others : undefined,
    exceptPattern: match && exact,
    symbolPattern: search.symbols && containing(search.symbols),
  };
}

/** The words of `q` must follow each other in one field. */
export const phraseValues = (q: string | undefined, match?: Match): SearchValues =>
  searchValues(q?.replace(/\s/g, ''), match);

/** `text` is a `search_text`. */
export const hasWords = (
  text: Expression<string>,
  p: SearchValues | Params<SearchValues>,
): Condition =>
  allOf(
    // A trigram index serves a plain LIKE, but not LIKE ALL.
    p.mainPattern && sql`${text} LIKE ${p.mainPattern}`,
    p.otherPatterns && sql`${text} LIKE ALL(${p.otherPatterns})`,
    p.exceptPattern && sql`${text} NOT LIKE ${p.exceptPattern}`,
  );

/** `name` is the record's name as it was typed, for a search that has only symbols. */
export const isFound = (
  text: Expression<string>,
  name: Expression<string>,
  p: Params<SearchValues>,
): Condition => allOf(hasWords(text, p), p.symbolPattern && sql`${name} LIKE ${p.symbolPattern}`);
