import { countOf, LIMITS, type DecimalMark } from '@rigyard/core';
import { ApiError, refusalAt } from '../common/api-error';
import { undoFormulaGuard } from '../common/csv';

/**
 * Text, or a workbook's number or date: as its format shows it ("€1,250.50", "06791"), and plainly
 * ("1250.5", "2027-03-01"), to as many decimals as are shown.
 */
export type Cell = string | { shown: string; plain: string };

export interface Line {
  /** Its number in the spreadsheet. */
  row: number;
  cells: Cell[];
}

/** A CSV file, which has no name, or one sheet of a workbook. */
export interface Table {
  name: string;
  /** Without blank and hidden rows. The cells of a hidden column are empty. */
  lines: Line[];
  /** What the kind of file implies, where its numbers do not tell. */
  decimalMark?: DecimalMark;
  isHidden?: boolean;
  /** Only those that hold something. */
  hiddenRows?: number[];
  hiddenColumns?: number[];
  /** Formulas that were saved without a result. */
  uncalculated?: { row: number; place: number }[];
}

/** Titles and notes may stand above the headings. */
export const HEADINGS_WITHIN_ROWS = 50;

/** What is read of one file. Columns beyond these are ignored; more of the rest is refused. */
export const MOST = {
  columns: 500,
  sheets: 500,
  cells: 1_000_000,
  characters: LIMITS.importBytes,
  unzippedBytes: 5 * LIMITS.importBytes,
};

/** More than any field takes, so that a cell cut here is refused and never saved short. */
const LONGEST_CELL = 10_000;

/** What the cell shows, without Excel's `="007"` wrapping, the export's formula guard or no-break spaces. */
export const textOf = (cell: Cell | undefined = ''): string =>
  undoFormulaGuard(
    (typeof cell === 'string' ? cell : cell.shown)
      .slice(0, LONGEST_CELL)
      .trim()
      .replace(/[\u00a0\u202f]/g, ' ')
      .replace(/^="([^"]*)"$/, '$1'),
  );

export const isFilled = (cell: Cell): boolean => typeof cell !== 'string' || cell.trim() !== '';

export const quoted = (text: string): string =>
  `"${text.length > 40 ? `${[...text].slice(0, 40).join('')}…` : text}"`;

export const unreadable = (message: string): ApiError => refusalAt('invalid', 'file', message);

export const tooManyRows = (): ApiError =>
  new ApiError('too_large', `The limit for an import is ${countOf(LIMITS.importRows, 'row')}.`);

export const tooMuchToRead = (): ApiError =>
  new ApiError(
    'too_large',
    'This file holds more than can be read. Save only the sheet to import, with at most ' +
      `${countOf(LIMITS.importRows, 'row')} and ${countOf(MOST.cells, 'cell')}.`,
  );
