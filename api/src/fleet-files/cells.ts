import {
  isCurrency,
  isDay,
  METER_DECIMALS,
  readDecimal,
  readMoney,
  wordsOf,
  type Day,
  type DecimalMark,
  type ImportField,
  type MachineCategory,
  type Reading,
} from '@rigyard/core';
import type { Cell } from '../sheets/table';
import { CATEGORY_WORDS, NO, NOTHING, spellingKey, YES } from './vocabulary';

export interface CellContext {
  currency: string;
  /** The ways in which the currency's sign is written. */
  signs: string;
  decimalMark: DecimalMark | undefined;
}

/** A field with no `value` is left out. */
export interface CellResult {
  value?: string | number | boolean;
  problem?: string;
  warning?: string;
}

type CellReader = (text: string, context: CellContext) => CellResult;

export const MONEY_FIELDS: ImportField[] = ['dailyRate', 'deposit'];
export const NUMBER_FIELDS: ImportField[] = ['hourMeter', ...MONEY_FIELDS];

/** These take a workbook's number as it is shown, such as 06791. The others take it plain. */
const TEXT_FIELDS: ImportField[] = ['name', 'make', 'model', 'serial', 'locationText'];

/** A narrow column is saved as "1.2505E+03". */
const plainIfScientific = (field: ImportField, text: string): string | undefined =>
  NUMBER_FIELDS.includes(field) && /^\d([.,]\d+)?E[+-]\d\d?$/i.test(text)
    ? String(Number(text.replace(',', '.')))
    : undefined;

const LETTER_SIGN = /(?<!\p{L})(kr|zł|kč|fr|rs)(?!\p{L})\.?/iu;
const SIGNS_THAT_INTL_LACKS: Record<string, string> = { CHF: 'Fr', INR: 'Rs' };

export const signsOf = (currency: string): string =>
  (['narrowSymbol', 'symbol'] as const)
    .map((currencyDisplay) =>
      new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).format(0),
    )
    .concat(SIGNS_THAT_INTL_LACKS[currency] ?? '')
    .join(' ')
    .toLowerCase();

/** For an amount, or its column's heading, that names another currency. */
export function currencyProblem(
  text: string,
  { currency, signs }: CellContext,
): string | undefined {
  const sign = /\p{Sc}/u.exec(text.normalize('NFKC'))?.[0] ?? LETTER_SIGN.exec(text)?.[1];
  // An "all in" rate is not in lek, whose code is ALL.
  const codes =
    text
      .toUpperCase()
      .replace(/\bALL[ -]IN\b/, '')
      .match(/\p{L}+/gu) ?? [];
  const isForeign =
    (sign && !signs.includes(sign.toLowerCase())) ||
    codes.some((code) => code !== currency && isCurrency(code));
  return isForeign
    ? `This business keeps its prices in ${currency}, and nothing is converted.`
    : undefined;
}

/** A number such as "1250,5" or "1.250,000" shows which mark its writer uses for decimals. */
export function decimalMarkShownBy(text: string): DecimalMark | undefined {
  const number = /\d[\d.,]*/.exec(text)?.[0] ?? '';
  const shown =
    /([.,])\d\d?$/.exec(number) ?? /(?:\.\d{3}(?=,)|,\d{3}(?=\.))([.,])\d+$/.exec(number);
  return shown?.[1] as DecimalMark | undefined;
}

const fromReading = (reading: Reading): CellResult =>
  reading.ok ? { value: reading.value } : { problem: reading.problem };

const asText: CellReader = (value) => ({ value });

const asSerial: CellReader = (value) => ({
  value,
  warning: /^\d[.,]\d+E\+\d+$/i.test(value)
    ? 'The spreadsheet seems to have shortened this.'
    : undefined,
});

const CATEGORY_BY_WORD = new Map(
  Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
    words.flatMap((word) =>
      [word, `${word}s`].map((form) => [form, category as MachineCategory] as const),
    ),
  ),
);

const asCategory: CellReader = (text) => {
  // The last word is the noun: a truck crane is a crane.
  const value = wordsOf(text)
    .map((word) => CATEGORY_BY_WORD.get(word))
    .findLast(Boolean);
  return value ? { value } : { warning: 'This is not a category here, so it becomes Other.' };
};

const asYear: CellReader = (text, { decimalMark }) =>
  fromReading(readDecimal(isDay(text) ? text.slice(0, 4) : text, 0, decimalMark));

const asHours: CellReader = (text, { decimalMark }) =>
  fromReading(
    readDecimal(text.replace(/(h|hrs?|hours?|std)\.?$/i, ''), METER_DECIMALS, decimalMark),
  );

const asMoney: CellReader = (text, context) => {
  const problem = currencyProblem(text, context);
  if (problem) return { problem };
  const amount = text.replace(/[.,][-–]+$/, '').replace(LETTER_SIGN, '');
  return fromReading(readMoney(amount, context.currency, context.decimalMark));
};

const asRate: CellReader = (text, context) => asMoney(text.replace(/(\/|per) ?day$/i, ''), context);

const asFlag: CellReader = (text) => {
  const key = spellingKey(text);
  if (YES.includes(key) || /^[✓✔]/.test(text)) return { value: true };
  return NO.includes(key) ? { value: false } : { problem: 'Write yes or no.' };
};

const asDegrees: CellReader = (text) => {
  const value = Number(text.replace(',', '.').replace('−', '-'));
  return Number.isFinite(value) ? { value } : { problem: 'Enter decimal degrees.' };
};

/** Every day that the text could stand for. With dots, the day comes first. */
function daysMeantBy(text: string): Day[] {
  const [, a = '', mark, b = '', c = ''] = /^(\d{1,4})([./-])(\d\d?)\2(\d{1,4})/.exec(text) ?? [];
  const year = c.padStart(4, '20');
  const orders =
    a.length === 4 ? [[a, b, c]] : [[year, b, a], ...(mark === '.' ? [] : [[year, a, b]])];
  const days = orders.map((parts) => parts.map((part) => part.padStart(2, '0')).join('-'));
  return [...new Set(days)].filter(isDay);
}

const asDay: CellReader = (text) => {
  const [value, other] = daysMeantBy(text);
  return value && !other
    ? { value }
    : {
        warning:
          'This does not name one day, so the meter counts as read today. Write it as YYYY-MM-DD.',
      };
};

const unlessNothing =
  (read: CellReader): CellReader =>
  (text, context) =>
    !/^[\d✓✔#]/.test(text) && NOTHING.includes(spellingKey(text)) ? {} : read(text, context);

const CELL_READERS: Record<ImportField, CellReader> = {
  name: asText,
  category: asCategory,
  make: asText,
  model: asText,
  year: unlessNothing(asYear),
  serial: asSerial,
  hourMeter: unlessNothing(asHours),
  readOn: unlessNothing(asDay),
  locationText: asText,
  latitude: unlessNothing(asDegrees),
  longitude: unlessNothing(asDegrees),
  dailyRate: unlessNothing(asRate),
  deposit: unlessNothing(asMoney),
  listed: unlessNothing(asFlag),
  archived: unlessNothing(asFlag),
};

/** `text` is what the cell shows. */
export function readCell(
  field: ImportField,
  cell: Cell | undefined,
  text: string,
  context: CellContext,
): CellResult {
  const read = CELL_READERS[field];
  const plain = typeof cell === 'object' ? cell.plain : plainIfScientific(field, text);
  if (plain === undefined || TEXT_FIELDS.includes(field)) return read(text, context);
  const problem = MONEY_FIELDS.includes(field) && currencyProblem(text, context);
  return problem ? { problem } : read(plain, { ...context, decimalMark: '.' });
}
