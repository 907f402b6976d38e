import { dayIn, isCurrency, type Day, type DecimalMark } from '@rigyard/core';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export const deviceToday = (): Day => dayIn(deviceTimeZone(), new Date());

const [LOCALE] = getLocales();

export const deviceDecimalMark = (): DecimalMark => (LOCALE.decimalSeparator === ',' ? ',' : '.');

/** Browsers do not tell theirs. */
export function deviceCurrency(): string {
  const code = LOCALE.currencyCode;
  return code && isCurrency(code) ? code : 'USD';
}
