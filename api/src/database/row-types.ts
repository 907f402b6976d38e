import { types, type CustomTypesConfig } from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = types.builtins;

/** "2027-03-10 09:30:00.5+00", from a connection that is always in UTC, as `toISOString` gives it. */
const toInstant = (text: string): string =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;

const PARSERS = new Map<number, (text: string) => unknown>([
  [INT8, Number],
  [NUMERIC, Number],
  [DATE, String],
  [TIMESTAMPTZ, toInstant],
]);

/** Rows of plain SQL arrive as the API sends them: numbers, days and instants. */
export const ROW_TYPES: CustomTypesConfig = {
  getTypeParser: (oid: number) => PARSERS.get(oid) ?? types.getTypeParser(oid),
};
