import {
  checkModel,
  CreateMachineRequest,
  IMPORT_FIELD_LABELS,
  type ImportField,
  type Machine,
  type RowNote,
} from '@rigyard/core';
import { machineProblems, newMachine, type Arrival } from '../machines/new-machine';
import { CELL_READERS, numberIfScientific, quoted, textOf, type CellContext } from './cells';
import type { Headings } from './headings';
import type { Cell } from './table';
import { spellingKey, TOTALS } from './vocabulary';

export interface Line {
  row: number;
  cells: Cell[];
}

export interface SheetMachine {
  row: number;
  machine: Machine;
}

export interface ReadRows {
  machines: SheetMachine[];
  problems: RowNote[];
  warnings: RowNote[];
}

/** Turns rows into machines, by the same rules as the Machine Form. */
export class RowReader {
  readonly sheet: ReadRows = { machines: [], problems: [], warnings: [] };

  constructor(
    private readonly headingCells: Cell[],
    private readonly columns: Headings['columns'],
    private readonly context: CellContext,
    private readonly arrival: Arrival,
  ) {}

  read({ row, cells }: Line): void {
    const { problems, warnings, machines } = this.sheet;
    const cellOf = (field: ImportField): Cell | undefined => cells[this.columns.get(field) ?? -1];
    const about = (field: ImportField, message: string): RowNote => {
      const text = textOf(cellOf(field));
      return {
        row,
        message: `${IMPORT_FIELD_LABELS[field]}${text && ` ${quoted(text)}`}: ${message}`,
      };
    };

    if (
      [...this.columns.values()].every(
        (place) => textOf(cells[place]) === textOf(this.headingCells[place]),
      )
    )
      return;
    const name = textOf(cellOf('name'));
    const label = name || textOf(cells.find((cell) => textOf(cell)));
    const isTotal = TOTALS.includes(spellingKey(label)) && !(name && textOf(cellOf('category')));
    if (isTotal)
      return void warnings.push({ row, message: 'This is a row of totals, so it is left out.' });

    // A note in an ignored column, or a ruled line.
    if ([...this.columns.values()].every((place) => !/[\p{L}\p{N}]/u.test(textOf(cells[place])))) {
      return void warnings.push({ row, message: 'This row holds no machine, so it is left out.' });
    }

    const problemsBefore = problems.length;
    const values: Record<string, unknown> = { category: 'other' };
    for (const field of this.columns.keys()) {
      const cell = numberIfScientific(field, cellOf(field));
      const text = textOf(cell);
      if (!text) continue;
      const context =
        typeof cell === 'number' ? { ...this.context, decimalMark: '.' as const } : this.context;
      const { value, problem, warning } = CELL_READERS[field](text, context);
      if (value !== undefined) values[field] = value;
      if (problem) problems.push(about(field, problem));
      if (warning) warnings.push(about(field, warning));
    }

    const { latitude, longitude, archived, ...fields } = values;
    const pin = (latitude ?? longitude) === undefined ? null : { latitude, longitude };
    const checked = checkModel(CreateMachineRequest, { ...fields, pin });
    const cellsAreSound = problems.length === problemsBefore;
    const faults = checked.ok
      ? cellsAreSound && machineProblems(checked.value, this.arrival.today)
      : checked.fields;
    for (const [path, fault] of Object.entries(faults || {})) {
      problems.push(about(path.replace('pin.', '') as ImportField, fault));
    }
    if (checked.ok && problems.length === problemsBefore) {
      const machine = newMachine(checked.value, this.arrival);
      machines.push({ row, machine: archived ? { ...machine, status: 'archived' } : machine });
    }
  }
}
