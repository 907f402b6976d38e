import { isCurrency, wordsOf, type ImportField } from '@rigyard/core';
import type { Columns, Layout } from '../sheets/read-sheet';
import { textOf, type Cell } from '../sheets/table';
import { HEADINGS, spellingKey } from './vocabulary';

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
  const heading = textOf(cell);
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

function columnsOf(row: Cell[]): Columns<ImportField> {
  const known = row.flatMap((cell, place) => {
    const meaning = meaningOf(cell);
    return meaning ? [{ ...meaning, place }] : [];
  });
  // Of two columns for one field the later entry wins, so the best comes last.
  known.sort((a, b) => b.rank - a.rank || b.place - a.place);
  const columns = new Map(known.map(({ field, place }) => [field, place]));
  return columns.has('name') ? columns : new Map();
}

export const FLEET_LAYOUT: Layout<ImportField> = {
  columnsOf,
  noHeadings:
    'No column names the machines. Give one the heading "Name", or start from the template.',
};
