import {
  IMPORT_FIELD_LABELS,
  wordsOf,
  type ImportField,
  type MachineCategory,
} from '@rigyard/core';
import { examplesIn } from '../sheets/columns';
import { byHeadings } from '../sheets/headings';
import type { Format, ShownRow } from '../sheets/read-rows';
import type { Columns, Sheet } from '../sheets/read-sheet';
import { isFilled, quoted, textOf, type Cell, type Line } from '../sheets/table';
import { hasWords, isTotal, spellingKey, spellings } from '../sheets/words';
import { FLEET_CELLS } from './fleet-cells';
import { CATEGORY_WORDS, HEADINGS } from './vocabulary';

const CATEGORY_BY_WORD = new Map(
  Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
    words.flatMap((word) =>
      [word, `${word}s`].map((form) => [form, category as MachineCategory] as const),
    ),
  ),
);

/** The last word is the noun: a truck crane is a crane. */
export const categoryIn = (text = ''): MachineCategory | undefined =>
  wordsOf(text)
    .map((word) => CATEGORY_BY_WORD.get(word))
    .findLast(Boolean);

const knownColumns = byHeadings(HEADINGS, { hourMeter: ['h', 'hr', 'hrs', 'hours'] });

const MAKES_A_NAME: ImportField[] = [
  'name',
  'description',
  'typeName',
  'make',
  'model',
  'unitNumber',
];

/** Some yards put names under these, and others numbers. */
const NAME_OR_NUMBER = spellings('unit, fleet, asset, equipment, equip');

const openPlaces = (headings: Cell[]): number[] =>
  headings.flatMap((cell, place) =>
    NAME_OR_NUMBER.includes(spellingKey(textOf(cell))) ? place : [],
  );

function columnsOf(row: Cell[]): Columns<ImportField> {
  const columns = knownColumns(row);
  if (MAKES_A_NAME.some((field) => columns.has(field))) return columns;
  const [place] = openPlaces(row);
  return place === undefined ? new Map() : columns.set('name', place);
}

function settle({ columns, headings, lines }: Sheet<ImportField>): Columns<ImportField> {
  const settled = new Map(columns);
  function fill(field: ImportField, place: number | undefined): void {
    if (place === undefined || settled.has(field)) return;
    for (const [other, at] of settled) if (at === place) settled.delete(other);
    settled.set(field, place);
  }
  function holdsNumbers(place: number): boolean {
    const examples = examplesIn(lines, place);
    const numbers = examples.filter((text) => /^\p{L}{0,3}[-#]?\d[\d-]*\p{L}?$/u.test(text));
    return numbers.length > examples.length / 2 && new Set(numbers).size === numbers.length;
  }
  const open = openPlaces(headings.cells);
  fill('unitNumber', open.find(holdsNumbers));
  fill('name', settled.get('description'));
  fill(
    'name',
    open.find((place) => !holdsNumbers(place)),
  );
  return settled;
}

const isShouted = (text: string): boolean => /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text);

/** Words alone in their row, above fuller rows, that do not read as one machine's name. */
function isSection(
  words: string,
  { texts }: ShownRow<ImportField>,
  next: Line | undefined,
): boolean {
  const below = next?.cells.filter(isFilled) ?? [];
  if (below.length < 2 || /\d/.test(words)) return false;
  return (
    !texts.has('name') ||
    words.endsWith(':') ||
    (/s$/i.test(words) && !!categoryIn(wordsOf(words).at(-1))) ||
    (isShouted(words) && !isShouted(below.map((cell) => textOf(cell)).join()))
  );
}

function whyLeftOut(row: ShownRow<ImportField>, next: Line | undefined): string | undefined {
  const { texts } = row;
  const filled = row.cells.filter(isFilled);
  const words = texts.get('name') ?? textOf(filled[0]);
  const isDescribed = texts.has('name') && (texts.has('category') || texts.has('typeName'));
  if (!isDescribed && isTotal(words))
    return `${quoted(words)} is a row of totals, so it is left out.`;
  // A note in an ignored column, or a ruled line.
  if (!hasWords(texts.values())) {
    return 'This row holds no machine, so it is left out.';
  }
  return filled.length === 1 && isSection(words, row, next)
    ? `${quoted(words)} heads a section, so it is left out.`
    : undefined;
}

export const FLEET_FORMAT: Format<ImportField> = {
  labels: IMPORT_FIELD_LABELS,
  kinds: FLEET_CELLS,
  columnsOf,
  settle,
  whyLeftOut,
  noHeadings:
    'No column names the machines. Give one the heading "Name", or start from the template.',
};
