import { isCurrency, type DecimalMark } from '@rigyard/core';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

const [LOCALE] = getLocales();

export const deviceRegion = (): string | null => LOCALE.regionCode;

export const deviceDecimalMark = (): DecimalMark => (LOCALE.decimalSeparator === ',' ? ',' : '.');

/** Browsers do not tell theirs. */
export function deviceCurrency(): string {
  const code = LOCALE.currencyCode;
  return code && isCurrency(code) ? code : 'USD';
}
