import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { LIMITS, type DecimalMark, type ImportColumn } from '@rigyard/core';
import type { Arrival } from '../machines/new-machine';
import { decimalMarkShownBy, NUMBER_FIELDS, quoted, signsOf, textOf } from './cells';
import { findHeadings, type Headings } from './headings';
import { readCsv } from './read-csv';
import { RowReader, type Line, type ReadRows } from './row-reader';
import { isBlankRow, tooManyRows, unreadable, type Cell, type Table } from './table';
import { unpack } from './unpack';

export interface FleetSheet extends ReadRows {
  columns: ImportColumn[];
}

const ROWS_BETWEEN_PAUSES = 100;
const ROWS_FOR_EXAMPLES = 200;
const MOST_COLUMNS_SHOWN = 100;

async function readTables(path: string): Promise<Table[]> {
  const content = await unpack(path);
  return typeof content === 'string' ? [await readCsv(content)] : content;
}

/** A file that uses both marks settles nothing. */
function decimalMarkOf(
  table: Table,
  { columns }: Headings,
  lines: Line[],
): DecimalMark | undefined {
  const places = NUMBER_FIELDS.flatMap((field) => columns.get(field) ?? []);
  const marks = new Set(
    lines.flatMap(({ cells }) =>
      places.flatMap(
        (place) =>
          (typeof cells[place] === 'string' && decimalMarkShownBy(textOf(cells[place]))) || [],
      ),
    ),
  );
  return marks.size > 1 ? undefined : ([...marks][0] ?? table.decimalMark);
}

function describeColumns(
  headingCells: Cell[],
  { columns }: Headings,
  lines: Line[],
): ImportColumn[] {
  const fields = new Map([...columns].map(([field, place]) => [place, field]));
  const sample = lines.slice(0, ROWS_FOR_EXAMPLES);
  return headingCells
    .slice(0, MOST_COLUMNS_SHOWN)
    .map((cell, place) => ({
      heading: textOf(cell),
      field: fields.get(place) ?? null,
      example: sample.map(({ cells }) => textOf(cells[place])).find(Boolean) ?? '',
    }))
    .filter(({ heading, example }) => heading || example);
}

export async function readFleet(path: string, arrival: Arrival): Promise<FleetSheet> {
  if ((await stat(path)).size === 0) throw unreadable('This file is empty.');
  const [best, ...others] = (await readTables(path))
    .flatMap((table) => {
      const headings = findHeadings(table.rows);
      return headings ? [{ table, headings }] : [];
    })
    .sort((a, b) => b.headings.columns.size - a.headings.columns.size);
  if (!best) {
    throw unreadable(
      'No column names the machines. Give one the heading "Name", or start from the template.',
    );
  }

  const { table, headings } = best;
  const headingCells = table.rows[headings.index] ?? [];
  const lines = table.rows.flatMap((cells, index) =>
    index > headings.index && !isBlankRow(cells) ? [{ row: index + 1, cells }] : [],
  );
  if (lines.length > LIMITS.importRows) throw tooManyRows();

  const { currency } = arrival.business;
  const context = {
    currency,
    signs: signsOf(currency),
    decimalMark: decimalMarkOf(table, headings, lines),
  };
  const headingLine = { row: headings.index + 1, cells: headingCells };
  const reader = new RowReader(headingLine, headings.columns, context, arrival);
  const { sheet } = reader;
  for (const { table: other } of others) {
    const message = `Only the sheet ${quoted(table.name)} is read. Import ${quoted(other.name)} as a file of its own.`;
    sheet.warnings.push({ row: headingLine.row, message });
  }
  for (const [index, line] of lines.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
    // In CSV an unquoted comma makes one cell two, and moves all that follow it.
    if (!table.name && !isBlankRow(line.cells.slice(headingCells.length))) {
      const message =
        'This row has more cells than there are headings. Put quotes around text that holds a comma.';
      sheet.problems.push({ row: line.row, message });
    } else reader.read(line);
  }
  return { ...sheet, columns: describeColumns(headingCells, headings, lines) };
}
