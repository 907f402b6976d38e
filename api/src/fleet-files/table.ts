import { countOf, LIMITS, type DecimalMark } from '@rigyard/core';
import { ApiError, refusalAt } from '../common/api-error';

/** A number comes only from a workbook, where it needs no reading. */
export type Cell = string | number;

/** Blank rows are kept, so that a row's place is its number in the spreadsheet. */
export interface Table {
  name: string;
  rows: Cell[][];
  /** What the kind of file implies, where its numbers do not tell. */
  decimalMark?: DecimalMark;
}

/** Titles and notes may stand above the headings. */
export const HEADINGS_WITHIN_ROWS = 50;

export const isBlankRow = (row: Cell[]): boolean => row.every((cell) => String(cell).trim() === '');

export const unreadable = (message: string): ApiError => refusalAt('invalid', 'file', message);

export const tooManyRows = (): ApiError =>
  new ApiError('too_large', `The limit for an import is ${countOf(LIMITS.importRows, 'row')}.`);
