import { wordsOf } from '@rigyard/core';

/** Compared without case, accents, spaces or punctuation. */
export const spellingKey = (text: string): string => wordsOf(text).join('');

export const spellings = (list: string): string[] => list.split(',').map(spellingKey);

export const YES = spellings(
  'yes, y, true, 1, x, on, ja, wahr, oui, vrai, sí, sim, verdadero, vero, waar, tak, да',
);
export const NO = spellings(
  'no, n, false, 0, off, nein, falsch, non, faux, não, falso, nee, nej, onwaar, nie, нет',
);

/** What people write in a cell that has nothing to say. A lone dash gives the empty key. */
const NOTHING = spellings('-, n/a, null, none, nil, nan, tbc, tbd, unknown');

const TOTALS = spellings(
  'total, totals, subtotal, grand total, sum, summe, gesamt, totale, totaal, razem, итого',
);

export const saysNothing = (text: string): boolean =>
  !/^[\d✓✔#]/.test(text) && NOTHING.includes(spellingKey(text));

/** "Total" and "Total machines: 2" sum a sheet up. A "Total station" is a surveyor's instrument. */
export function isTotal(text: string): boolean {
  const words = wordsOf(text).filter((word) => !/^\d+$/.test(word));
  const isCount = /:[^\p{L}]*$/u.test(text) && words.some((word) => TOTALS.includes(word));
  return isCount || TOTALS.includes(words.join(''));
}

/** A ruled line of dashes has none. */
export const hasWords = (texts: Iterable<string>): boolean =>
  [...texts].some((text) => /[\p{L}\p{N}]/u.test(text));

/** A spreadsheet saves a long serial or phone number as 1.23E+11, and its digits are lost. */
export const isShortened = (text: string): boolean => /^\d[.,]\d+E\+\d+$/i.test(text);
