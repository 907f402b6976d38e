import { readMoney, type DecimalMark, type Reading } from '@rigyard/core';
import { currencyProblem, LETTER_SIGN, type Currency } from './currency-signs';
import { dayMeantBy, type DayOrder } from './days';
import type { Cell } from './table';
import { NO, saysNothing, spellingKey, YES } from './words';

/** What the business, and the file as a whole, say about how to read a cell. */
export interface CellContext extends Currency {
  decimalMark: DecimalMark | undefined;
  dayOrder: DayOrder | undefined;
}

/** A field with no `value` is left out. */
export interface CellResult {
  value?: string | number | boolean;
  problem?: string;
  warning?: string;
}

export interface CellKind {
  /** Text takes a workbook's number as it is shown, such as 06791. The others take it plain. */
  holds: 'text' | 'number' | 'money' | 'day' | 'other';
  read: (text: string, context: CellContext) => CellResult;
}

export const isNumeric = ({ holds }: CellKind): boolean => holds === 'number' || holds === 'money';

/** A number such as "1250,5" or "1.250,000" shows which mark its writer uses for decimals. */
export function decimalMarkShownBy(text: string): DecimalMark | undefined {
  const number = /\d[\d.,]*/.exec(text)?.[0] ?? '';
  const shown =
    /([.,])\d\d?$/.exec(number) ?? /(?:\.\d{3}(?=,)|,\d{3}(?=\.))([.,])\d+$/.exec(number);
  return shown?.[1] as DecimalMark | undefined;
}

export const fromReading = (reading: Reading): CellResult =>
  reading.ok ? { value: reading.value } : { problem: reading.problem };

export const TEXT: CellKind = { holds: 'text', read: (value) => ({ value }) };

export const MONEY: CellKind = {
  holds: 'money',
  read: (text, { currency, decimalMark }) =>
    fromReading(
      readMoney(text.replace(/[.,][-–]+$/, '').replace(LETTER_SIGN, ''), currency, decimalMark),
    ),
};

export const FLAG: CellKind = {
  holds: 'other',
  read(text) {
    const key = spellingKey(text);
    if (YES.includes(key) || /^[✓✔]/.test(text)) return { value: true };
    return NO.includes(key) ? { value: false } : { problem: 'Write yes or no.' };
  },
};

/** Text that names no one day is a problem, unless `otherwise` says what happens without it. */
export const dayCell = (otherwise?: string): CellKind => ({
  holds: 'day',
  read(text, { dayOrder }) {
    const value = dayMeantBy(text, dayOrder);
    if (value) return { value };
    const message = `This does not name one day${otherwise ? `, so ${otherwise}` : ''}. Write it as YYYY-MM-DD.`;
    return otherwise ? { warning: message } : { problem: message };
  },
});

function plainOf(kind: CellKind, cell: Cell | undefined, text: string): string | undefined {
  if (typeof cell === 'object') return cell.plain;
  // A narrow column is saved as "1.2505E+03".
  const isScientific = isNumeric(kind) && /^-?\d([.,]\d+)?E[+-]\d\d?$/i.test(text);
  return isScientific ? String(Number(text.replace(',', '.'))) : undefined;
}

/** `text` is what the cell shows. */
export function readCell(
  kind: CellKind,
  cell: Cell | undefined,
  text: string,
  context: CellContext,
): CellResult {
  if (kind.holds === 'text') return kind.read(text, context);
  const plain = plainOf(kind, cell, text);
  if (saysNothing(plain ?? text)) return {};
  const problem = kind.holds === 'money' && currencyProblem(text, context);
  if (problem) return { problem };
  if (plain === undefined) return kind.read(text, context);
  // With a fourth decimal, 1.250 cannot be taken for thousands.
  return kind.read(plain.replace(/\.\d{3}$/, '$&0'), { ...context, decimalMark: '.' });
}
