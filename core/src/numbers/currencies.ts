import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

// Other codes that start with X are metals and accounting units, which nobody invoices in.
const REGIONAL = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

/** ISO 4217. */
export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !code.startsWith('X') || REGIONAL.includes(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

export function currencyDecimals(code: string): number {
  const decimals = decimalsByCode.get(code);
  if (decimals === undefined) throw new RangeError(`${code} is not an ISO 4217 currency`);
  return decimals;
}
