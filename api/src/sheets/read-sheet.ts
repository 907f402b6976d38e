import { stat } from 'node:fs/promises';
import { LIMITS, type DecimalMark, type RowNote } from '@rigyard/core';
import { giveWay } from '../common/turns/batches';
import { leftOutOf } from './left-out';
import { readCsv } from './read-csv';
import {
  HEADINGS_WITHIN_ROWS,
  isFilled,
  MOST,
  tooManyRows,
  unreadable,
  type Cell,
  type Line,
  type Table,
} from './table';
import { unpack } from './unpack';

/** The place of each field's column, from 0. */
export type Columns<Field> = Map<Field, number>;

/** What an importer is looking for. */
export interface Layout<Field> {
  /** The fields that this row names. None, if it could not be the headings. */
  columnsOf: (cells: Cell[]) => Columns<Field>;
  /** The refusal of a file in which no row could. */
  noHeadings: string;
  /** Where a person says what the columns are, the first of the fullest rows will do instead. */
  takesAnyHeadings?: boolean;
}

export interface Sheet<Field> {
  headings: Line;
  columns: Columns<Field>;
  /** The rows below the headings that hold something and can be read. */
  lines: Line[];
  /** What the kind of file implies, where its numbers do not tell. */
  decimalMark?: DecimalMark;
  /** The rows that cannot be read. */
  problems: RowNote[];
  /** What was left out: other sheets, and whatever is hidden. */
  warnings: RowNote[];
}

type Found<Field> = Pick<Sheet<Field>, 'headings' | 'columns'> & { table: Table; fit: number };

const bestFirst = <Field>(a: Found<Field>, b: Found<Field>): number => b.fit - a.fit;

function problemsOf<Field>({ table, headings, columns }: Found<Field>, lines: Line[]): RowNote[] {
  const places = new Set(columns.values());
  const uncalculated = new Set(
    table.uncalculated?.filter(({ place }) => places.has(place)).map(({ row }) => row),
  );
  return lines.flatMap(({ row, cells }) => {
    // In CSV an unquoted comma makes one cell two, and moves all that follow it.
    const isTooWide = !table.name && cells.slice(headings.cells.length).some(isFilled);
    if (!isTooWide && !uncalculated.has(row)) return [];
    const message = isTooWide
      ? 'This row has more cells than there are headings. Put quotes around text that holds a comma.'
      : 'A formula in this row has no saved result. Open the file in a spreadsheet and save it again.';
    return { row, message };
  });
}

/** Of a CSV or xlsx file, the sheet whose headings name the most fields, as a spreadsheet shows it. */
export async function readSheet<Field>(path: string, layout: Layout<Field>): Promise<Sheet<Field>> {
  if ((await stat(path)).size === 0) throw unreadable('This file is empty.');
  const columnsOf = (cells: Cell[]): Columns<Field> =>
    layout.columnsOf(cells.slice(0, MOST.columns));
  const fitOf = (cells: Cell[]): number =>
    columnsOf(cells).size ||
    (layout.takesAnyHeadings ? 1 - 1 / (1 + cells.filter(isFilled).length) : 0);
  const content = await unpack(path);
  const tables = typeof content === 'string' ? [await readCsv(content, fitOf)] : content;

  const found: Found<Field>[] = [];
  for (const table of tables) {
    const [best] = table.lines
      .filter(({ row }) => row <= HEADINGS_WITHIN_ROWS)
      .map((headings) => ({
        table,
        headings,
        columns: columnsOf(headings.cells),
        fit: fitOf(headings.cells),
      }))
      .sort(bestFirst);
    if (best?.fit) found.push(best);
    await giveWay();
  }
  const [chosen, ...others] = found.sort(bestFirst);
  if (!chosen) throw unreadable(layout.noHeadings);

  const { table, headings, columns } = chosen;
  const lines = table.lines.filter(({ row }) => row > headings.row);
  if (lines.length > LIMITS.importRows) throw tooManyRows();
  const problems = problemsOf(chosen, lines);
  const unread = new Set(problems.map(({ row }) => row));
  const otherSheets = tables.filter(
    (sheet) => sheet.isHidden || others.some((other) => other.table === sheet),
  );
  return {
    headings,
    columns,
    lines: lines.filter(({ row }) => !unread.has(row)),
    decimalMark: table.decimalMark,
    problems,
    warnings: leftOutOf(table, otherSheets, headings.row),
  };
}
