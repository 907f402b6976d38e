import {
  checkModel,
  CreateMachineRequest,
  IMPORT_FIELD_LABELS,
  type ImportField,
  type Machine,
  type RowNote,
} from '@rigyard/core';
import { machineProblems, newMachine, type Arrival } from '../machines/new-machine';
import type { Columns } from '../sheets/read-sheet';
import { quoted, textOf, type Cell, type Line } from '../sheets/table';
import { currencyProblem, MONEY_FIELDS, readCell, type CellContext } from './cells';
import { spellingKey, TOTALS } from './vocabulary';

export interface SheetMachine {
  row: number;
  machine: Machine;
}

export interface ReadRows {
  machines: SheetMachine[];
  problems: RowNote[];
  warnings: RowNote[];
}

type Texts = Map<ImportField, string>;

const about = (row: number, texts: Texts, field: ImportField, message: string): RowNote => {
  const text = texts.get(field);
  const value = text && !message.includes(quoted(text)) ? ` ${quoted(text)}` : '';
  return { row, message: `${IMPORT_FIELD_LABELS[field]}${value}: ${message}` };
};

/** Why a row is left out, if it is no machine. */
function whyNoMachine(cells: Cell[], texts: Texts): string | undefined {
  const name = texts.get('name');
  const isTotal =
    !(name && texts.get('category')) &&
    TOTALS.includes(spellingKey(name || textOf(cells.find((cell) => textOf(cell)))));
  if (isTotal) return 'This is a row of totals, so it is left out.';
  // A note in an ignored column, or a ruled line.
  const hasWords = [...texts.values()].some((text) => /[\p{L}\p{N}]/u.test(text));
  return hasWords ? undefined : 'This row holds no machine, so it is left out.';
}

/** Turns rows into machines, by the same rules as the Machine Form. */
export class RowReader {
  readonly sheet: ReadRows = { machines: [], problems: [], warnings: [] };
  private readonly headings: Texts;

  constructor(
    headingLine: Line,
    private readonly columns: Columns<ImportField>,
    private readonly context: CellContext,
    private readonly arrival: Arrival,
  ) {
    this.headings = this.textsOf(headingLine.cells);
    for (const field of MONEY_FIELDS) {
      const problem = currencyProblem(this.headings.get(field) ?? '', context);
      if (problem) this.sheet.problems.push(about(headingLine.row, this.headings, field, problem));
    }
  }

  read(line: Line): void {
    const { problems, warnings, machines } = this.sheet;
    const { row, cells } = line;
    const texts = this.textsOf(cells);
    const repeatsHeadings = [...texts].every(([field, text]) => text === this.headings.get(field));
    if (repeatsHeadings) return;
    const message = whyNoMachine(cells, texts);
    if (message) return void warnings.push({ row, message });

    const problemsBefore = problems.length;
    const { latitude, longitude, archived, ...fields } = this.valuesOf(line, texts);
    fields.pin = (latitude ?? longitude) === undefined ? null : { latitude, longitude };
    const checked = checkModel(CreateMachineRequest, fields);
    const cellsAreSound = problems.length === problemsBefore;
    const faults = checked.ok
      ? cellsAreSound && machineProblems(checked.value, this.arrival.today)
      : checked.fields;
    for (const [path, fault] of Object.entries(faults || {})) {
      problems.push(about(row, texts, path.replace('pin.', '') as ImportField, fault));
    }
    if (checked.ok && problems.length === problemsBefore) {
      const machine = newMachine(checked.value, this.arrival);
      machines.push({ row, machine: archived ? { ...machine, status: 'archived' } : machine });
    }
  }

  private textsOf(cells: Cell[]): Texts {
    const texts: Texts = new Map();
    for (const [field, place] of this.columns) texts.set(field, textOf(cells[place]));
    return texts;
  }

  private valuesOf({ row, cells }: Line, texts: Texts): Record<string, unknown> {
    const values: Record<string, unknown> = { category: 'other' };
    for (const [field, place] of this.columns) {
      const text = texts.get(field);
      if (!text) continue;
      const { value, problem, warning } = readCell(field, cells[place], text, this.context);
      if (value !== undefined) values[field] = value;
      if (problem) this.sheet.problems.push(about(row, texts, field, problem));
      if (warning) this.sheet.warnings.push(about(row, texts, field, warning));
    }
    return values;
  }
}
