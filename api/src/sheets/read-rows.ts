import { columnsFromText, LIMITS, type ImportColumn, type RowNote } from '@rigyard/core';
import { giveWay } from '../common/turns/batches';
import { decimalMarkShownBy, isNumeric, readCell, type CellContext, type CellKind } from './cells';
import { describeColumns, withChoices } from './columns';
import { currencyProblem, signsOf } from './currency-signs';
import { dayOrderShownBy } from './days';
import { readSheet, type Columns, type Layout, type Sheet } from './read-sheet';
import { quoted, textOf, type Line } from './table';

export interface ShownRow<Field> extends Line {
  /** What each field's cell shows. Empty cells are left out. */
  texts: Map<Field, string>;
}

export interface Row<Field extends string> extends ShownRow<Field> {
  values: Partial<Record<Field, string | number | boolean>>;
  /** Whether every cell could be read. */
  isSound: boolean;
  refuse: (field: Field, problem: string) => void;
}

/** A kind of file to import. */
export interface Format<Field extends string> extends Layout<Field> {
  labels: Record<Field, string>;
  kinds: Record<Field, CellKind>;
  /** Decides, by what they hold, the columns that their headings leave open. */
  settle?: (sheet: Sheet<Field>) => Columns<Field>;
  /** For a row that is no record, such as totals. */
  whyLeftOut: (row: ShownRow<Field>, next: Line | undefined) => string | undefined;
}

export interface ReadRows<Field extends string, Entry> {
  entries: Entry[];
  problems: RowNote[];
  warnings: RowNote[];
  columns: ImportColumn<Field>[];
}

/** Another request waits for this many at each of its trips to the database. */
const ROWS_BETWEEN_PAUSES = 10;
/** A problem in every cell would make an answer several times the size of the file. */
const MOST_PROBLEMS = LIMITS.importRows;

export const byRow = (a: { row: number }, b: { row: number }): number => a.row - b.row;

function contextOf<Field extends string>(
  { columns, lines, decimalMark }: Sheet<Field>,
  { kinds }: Format<Field>,
  currency: string,
): CellContext {
  /** A file that shows two habits settles nothing. */
  function habitIn<Habit>(
    isWanted: (kind: CellKind) => boolean,
    shownBy: (text: string) => Habit | undefined,
    usual?: Habit,
  ): Habit | undefined {
    const places = [...columns].flatMap(([field, place]) => (isWanted(kinds[field]) ? place : []));
    const habits = new Set<Habit | undefined>();
    for (const { cells } of lines) {
      for (const at of places)
        if (typeof cells[at] === 'string') habits.add(shownBy(textOf(cells[at])));
    }
    habits.delete(undefined);
    return habits.size > 1 ? undefined : ([...habits][0] ?? usual);
  }
  return {
    currency,
    signs: signsOf(currency),
    decimalMark: habitIn(isNumeric, decimalMarkShownBy, decimalMark),
    dayOrder: habitIn(({ holds }) => holds === 'day', dayOrderShownBy),
  };
}

function textsOf<Field>({ cells }: Line, columns: Columns<Field>): Map<Field, string> {
  const texts = new Map<Field, string>();
  for (const [field, place] of columns) {
    const text = textOf(cells[place]);
    if (text) texts.set(field, text);
  }
  return texts;
}

/** What `toEntry` makes of a CSV or xlsx file's rows, and what is wrong with the others. */
export async function readRows<Field extends string, Entry>(
  file: { path: string; currency: string; columns?: string },
  format: Format<Field>,
  toEntry: (row: Row<Field>) => Entry | undefined,
): Promise<ReadRows<Field, Entry>> {
  const sheet = await readSheet(file.path, { ...format, takesAnyHeadings: !!file.columns });
  const found = format.settle?.(sheet) ?? sheet.columns;
  sheet.columns = withChoices(found, columnsFromText(file.columns), format.labels);
  const { columns, lines, problems, warnings } = sheet;
  const context = contextOf(sheet, format, file.currency);
  const shown = (line: Line): ShownRow<Field> => ({ ...line, texts: textsOf(line, columns) });

  function about({ row, texts }: ShownRow<Field>, field: Field, message: string): RowNote {
    const text = texts.get(field);
    const value = text && !message.includes(quoted(text)) ? ` ${quoted(text)}` : '';
    return { row, message: `${format.labels[field]}${value}: ${message}` };
  }

  function read(row: ShownRow<Field>): Entry | undefined {
    const before = problems.length;
    const refuse: Row<Field>['refuse'] = (field, why) => void problems.push(about(row, field, why));
    const values: Row<Field>['values'] = {};
    for (const [field, place] of columns) {
      const text = row.texts.get(field);
      if (!text) continue;
      const { value, problem, warning } = readCell(
        format.kinds[field],
        row.cells[place],
        text,
        context,
      );
      if (value !== undefined) values[field] = value;
      if (problem) refuse(field, problem);
      if (warning) warnings.push(about(row, field, warning));
    }
    const entry = toEntry({ ...row, values, refuse, isSound: problems.length === before });
    return problems.length === before ? entry : undefined;
  }

  const headings = shown(sheet.headings);
  for (const [field, heading] of headings.texts) {
    const problem = format.kinds[field].holds === 'money' && currencyProblem(heading, context);
    if (problem) problems.push(about(headings, field, problem));
  }
  const repeatsHeadings = ({ texts }: ShownRow<Field>): boolean =>
    [...columns.keys()].every((field) => texts.get(field) === headings.texts.get(field));

  const entries: Entry[] = [];
  for (const [index, line] of lines.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await giveWay();
    if (problems.length >= MOST_PROBLEMS) {
      const message = 'With so many problems above, the rows from here on were not checked.';
      problems.push({ row: line.row, message });
      break;
    }
    const row = shown(line);
    if (repeatsHeadings(row)) continue;
    const message = format.whyLeftOut(row, lines[index + 1]);
    if (message) warnings.push({ row: line.row, message });
    const entry = message ? undefined : read(row);
    if (entry) entries.push(entry);
  }
  problems.sort(byRow);
  return { entries, problems, warnings, columns: describeColumns(sheet) };
}
