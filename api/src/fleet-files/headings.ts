import { isCurrency, wordsOf, type ImportField } from '@rigyard/core';
import { HEADINGS_WITHIN_ROWS, type Cell } from './table';
import { HEADINGS, spellingKey } from './vocabulary';

export interface Headings {
  /** The row's place in the table, from 0. */
  index: number;
  /** The place of each field's column. */
  columns: Map<ImportField, number>;
}

const MOST_COLUMNS = 500;
const LONGEST_HEADING = 80;
const NOTES = ['in', 'yes', 'no', 'y', 'n', 'optional', 'required'];
const HOURS = ['h', 'hr', 'hrs', 'hours'];

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, keys]) =>
    keys.map((key, rank) => [key, { field: field as ImportField, rank }] as const),
  ),
);

/** "Daily rate (EUR)" is a daily rate, but "Rate (weekly)" and "Rate/hr" are not. */
function meaningOf(cell: Cell): { field: ImportField; rank: number } | undefined {
  const heading = String(cell);
  if (heading.length > LONGEST_HEADING || heading.includes('%')) return undefined;
  const [first = '', ...rest] = wordsOf(heading);
  const words = rest.filter((word) => !NOTES.includes(word) && !isCurrency(word.toUpperCase()));
  const inHours = MEANINGS.get(first + words.filter((word) => !HOURS.includes(word)).join(''));
  const meaning =
    MEANINGS.get(spellingKey(heading)) ??
    (inHours?.field === 'hourMeter' ? inHours : MEANINGS.get(first + words.join('')));
  // "Machine no." and "Unit #" are numbers of the owner's own, so any other name goes first.
  const isNumbering = meaning?.field === 'name' && /#|\bno\b/i.test(heading);
  return isNumbering ? { field: 'name', rank: Infinity } : meaning;
}

function columnsOf(row: Cell[]): Map<ImportField, number> {
  const known = row.slice(0, MOST_COLUMNS).flatMap((cell, place) => {
    const meaning = meaningOf(cell);
    return meaning ? [{ ...meaning, place }] : [];
  });
  // Of two columns for one field the later entry wins, so the best comes last.
  known.sort((a, b) => b.rank - a.rank || b.place - a.place);
  return new Map(known.map(({ field, place }) => [field, place]));
}

/** The first of the rows near the top that names the most fields, the machine's name among them. */
export function findHeadings(rows: Cell[][]): Headings | undefined {
  return rows
    .slice(0, HEADINGS_WITHIN_ROWS)
    .map((row, index) => ({ index, columns: columnsOf(row) }))
    .filter(({ columns }) => columns.has('name'))
    .sort((a, b) => b.columns.size - a.columns.size)[0];
}
