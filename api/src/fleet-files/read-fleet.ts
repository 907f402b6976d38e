import { setImmediate } from 'node:timers/promises';
import { LIMITS, type DecimalMark, type ImportColumn, type ImportField } from '@rigyard/core';
import type { Arrival } from '../machines/new-machine';
import { readSheet, type Sheet } from '../sheets/read-sheet';
import { textOf } from '../sheets/table';
import { decimalMarkShownBy, NUMBER_FIELDS, signsOf } from './cells';
import { FLEET_LAYOUT } from './headings';
import { RowReader, type ReadRows } from './row-reader';

export interface FleetSheet extends ReadRows {
  columns: ImportColumn[];
}

const ROWS_BETWEEN_PAUSES = 100;
/** A problem in every cell would make an answer several times the size of the file. */
const MOST_PROBLEMS = LIMITS.importRows;
const ROWS_FOR_EXAMPLES = 200;
const MOST_COLUMNS_SHOWN = 100;

/** A file that uses both marks settles nothing. */
function decimalMarkOf({
  columns,
  lines,
  decimalMark,
}: Sheet<ImportField>): DecimalMark | undefined {
  const places = NUMBER_FIELDS.flatMap((field) => columns.get(field) ?? []);
  const marks = new Set(
    lines.flatMap(({ cells }) =>
      places.flatMap(
        (place) =>
          (typeof cells[place] === 'string' && decimalMarkShownBy(textOf(cells[place]))) || [],
      ),
    ),
  );
  return marks.size > 1 ? undefined : ([...marks][0] ?? decimalMark);
}

function describeColumns({ headings, columns, lines }: Sheet<ImportField>): ImportColumn[] {
  const fields = new Map([...columns].map(([field, place]) => [place, field]));
  const sample = lines.slice(0, ROWS_FOR_EXAMPLES);
  return headings.cells
    .slice(0, MOST_COLUMNS_SHOWN)
    .map((cell, place) => ({
      heading: textOf(cell),
      field: fields.get(place) ?? null,
      example: sample.map(({ cells }) => textOf(cells[place])).find(Boolean) ?? '',
    }))
    .filter(({ heading, example }) => heading || example);
}

/** The machines of a CSV or xlsx file, and what is wrong with its other rows. */
export async function readFleet(path: string, arrival: Arrival): Promise<FleetSheet> {
  const sheet = await readSheet(path, FLEET_LAYOUT);
  const { currency } = arrival.business;
  const context = { currency, signs: signsOf(currency), decimalMark: decimalMarkOf(sheet) };
  const reader = new RowReader(sheet.headings, sheet.columns, context, arrival);
  for (const [index, line] of sheet.lines.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
    if (reader.sheet.problems.length >= MOST_PROBLEMS) {
      const message = 'With so many problems above, the rows from here on were not checked.';
      reader.sheet.problems.push({ row: line.row, message });
      break;
    }
    reader.read(line);
  }
  const { machines, problems, warnings } = reader.sheet;
  return {
    machines,
    problems: [...sheet.problems, ...problems].sort((a, b) => a.row - b.row),
    warnings: [...sheet.warnings, ...warnings],
    columns: describeColumns(sheet),
  };
}
