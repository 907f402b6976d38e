import { isCurrency } from '@rigyard/core';

export interface Currency {
  currency: string;
  /** The ways in which its sign is written. */
  signs: string;
}

export const LETTER_SIGN = /(?<!\p{L})(kr|zł|kč|fr|rs)(?!\p{L})\.?/iu;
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
export function currencyProblem(text: string, { currency, signs }: Currency): string | undefined {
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
