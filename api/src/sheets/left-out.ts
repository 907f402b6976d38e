import type { RowNote } from '@rigyard/core';
import { quoted, type Table } from './table';

const lettersOf = (place: number): string =>
  (place < 26 ? '' : lettersOf(Math.floor(place / 26) - 1)) +
  String.fromCharCode(65 + (place % 26));

/** One note for each run of rows, since a filter can hide thousands. */
function hiddenRowNotes(rows: number[]): RowNote[] {
  const lasts = rows.filter((row, at) => rows[at + 1] !== row + 1);
  return rows
    .filter((row, at) => rows[at - 1] !== row - 1)
    .map((row, run) => ({
      row,
      message:
        lasts[run] === row
          ? 'This row is hidden, so it is left out.'
          : `Rows ${row} to ${lasts[run]} are hidden, so they are left out.`,
    }));
}

/** What the file holds that is not read. Notes on sheets and columns stand at the headings' `row`. */
export function leftOutOf(table: Table, otherSheets: Table[], row: number): RowNote[] {
  const sheets = otherSheets.map(({ name, isHidden }) =>
    isHidden
      ? `The sheet ${quoted(name)} is hidden, so it is left out.`
      : `Only the sheet ${quoted(table.name)} is read. Import ${quoted(name)} as a file of its own.`,
  );
  const columns = (table.hiddenColumns ?? []).map(
    (place) => `Column ${lettersOf(place)} is hidden, so it is left out.`,
  );
  return [...sheets, ...columns]
    .map((message) => ({ row, message }))
    .concat(hiddenRowNotes(table.hiddenRows ?? []));
}
