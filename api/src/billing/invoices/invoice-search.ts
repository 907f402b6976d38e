import { fold } from '@rigyard/core';
import { numberOf, PADDED_DIGITS } from '../../common/counters';
import { phraseValues, type Match, type SearchValues } from '../../common/search';

const MOST_DIGITS = 10;
/** Where `sort_text` cuts a name. */
const SORT_TEXT_LENGTH = 100;

/** The digits of a search such as "INV-1", which a great many numbers start with. */
const startOfNumber = (q = ''): string | undefined => /^inv(\d{1,3})$/.exec(fold(q))?.[1];

export interface InvoiceSearchValues extends SearchValues {
  /** A whole name, folded. */
  exactName?: string;
}

/** What is no number can match exactly only as the name, which an index has in the list's order. */
export function wholeNameIn(q = '', match?: Match): InvoiceSearchValues | undefined {
  const exactName = fold(q);
  const isName = !/^(inv\d+)?$/.test(exactName) && exactName.length < SORT_TEXT_LENGTH;
  return match === 'exact' && isName ? { exactName } : undefined;
}

/** The start of a number is not looked for in the last field, which is the name. */
export function invoiceSearchValues(q: string | undefined, match?: Match): SearchValues {
  const digits = match !== 'exact' && startOfNumber(q);
  const values = phraseValues(q, match);
  return digits ? { ...values, mainPattern: `% inv${digits}% % ` } : values;
}

/** The ends of each run of numbers that start so, lowest first: 1 to 1, 10 to 19, 100 to 199. */
export function numberRuns(q: string | undefined): [string, string][] {
  const digits = startOfNumber(q);
  if (!digits) return [];
  const lengths = digits.startsWith('0')
    ? [PADDED_DIGITS]
    : Array.from({ length: MOST_DIGITS - digits.length + 1 }, (_, more) => digits.length + more);
  const end = (length: number, digit: string): string =>
    numberOf('INV', Number(digits.padEnd(length, digit)));
  return lengths.map((length) => [end(length, '0'), end(length, '9')]);
}
