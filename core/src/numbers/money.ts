import { LIMITS } from '../common/limits';
import { currencyDecimals } from './currencies';
import { divideRounded, groupThousands, scaledToText } from './decimals';
import { readScaled, type DecimalMark, type Reading } from './typed-numbers';

/** A whole number of a currency's minor units. */
export type Money = number;

// Only signs that name one currency; the rest show their code, as listings mix currencies.
const SIGNS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹' };

export const currencySign = (currency: string): string => SIGNS[currency] ?? currency;

/** "1250.50", for spreadsheets and for filling in a field. */
export const moneyToText = (amount: Money, currency: string): string =>
  scaledToText(amount, currencyDecimals(currency));

/** "$1,250.50". The same on every device, so both parties read the same figure. */
export function formatMoney(amount: Money, currency: string): string {
  const sign = SIGNS[currency] ?? `${currency}\u00a0`;
  return `${amount < 0 ? '−' : ''}${sign}${groupThousands(moneyToText(Math.abs(amount), currency))}`;
}

/** The same face value in another currency's minor units: 150.00 becomes 150, not 15,000. */
export function restateAmount(amount: Money, from: string, to: string): Money {
  const unit = (currency: string): bigint => 10n ** BigInt(currencyDecimals(currency));
  return Number(divideRounded(BigInt(amount) * unit(to), unit(from)));
}

export function readMoney(text: string, currency: string, decimalMark?: DecimalMark): Reading {
  const bare = text
    .toUpperCase()
    .replace(currency, '')
    .replace(/([A-Z]{1,2}(?=\$))?\p{Sc}/u, '');
  const reading = readScaled(bare, currencyDecimals(currency), decimalMark);
  if (reading.ok && reading.value > LIMITS.amount) {
    return { ok: false, problem: `Enter at most ${formatMoney(LIMITS.amount, currency)}.` };
  }
  return reading;
}

/** Also takes "-50", "$-50" and an accountant's "(50)". */
export function readSignedMoney(
  text: string,
  currency: string,
  decimalMark?: DecimalMark,
): Reading {
  const unsigned = text.replace(/^(\D*?)(?:[-−](.*)|\((.*)\)\s*)$/, '$1$2$3');
  const reading = readMoney(unsigned, currency, decimalMark);
  return reading.ok && unsigned !== text ? { ok: true, value: -reading.value || 0 } : reading;
}
