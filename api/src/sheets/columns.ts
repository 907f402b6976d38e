import type { ChosenColumns, ImportColumn } from '@rigyard/core';
import { invalid } from '../common/api-error';
import type { Columns, Sheet } from './read-sheet';
import { quoted, textOf, type Line } from './table';

const ROWS_FOR_EXAMPLES = 200;
const MOST_COLUMNS_SHOWN = 100;

/** A column's first filled cells. */
export const examplesIn = (lines: Line[], place: number): string[] =>
  lines.slice(0, ROWS_FOR_EXAMPLES).flatMap(({ cells }) => textOf(cells[place]) || []);

/** A chosen field leaves the column in which it was found. */
export function withChoices<Field extends string>(
  found: Columns<Field>,
  chosen: ChosenColumns,
  labels: Record<Field, string>,
): Columns<Field> {
  const columns = new Map([...found].filter(([, place]) => !(place in chosen)));
  for (const [place, field] of Object.entries(chosen)) {
    if (field === null) continue;
    if (!Object.hasOwn(labels, field)) throw invalid({ columns: `${quoted(field)} is no field.` });
    columns.set(field as Field, Number(place));
  }
  return columns;
}

export function describeColumns<Field extends string>({
  headings,
  columns,
  lines,
}: Sheet<Field>): ImportColumn<Field>[] {
  const fields = new Map([...columns].map(([field, place]) => [place, field]));
  return headings.cells
    .slice(0, MOST_COLUMNS_SHOWN)
    .map((cell, place) => ({
      place,
      heading: textOf(cell),
      field: fields.get(place) ?? null,
      example: examplesIn(lines, place)[0] ?? '',
    }))
    .filter(({ heading, example }) => heading || example);
}
