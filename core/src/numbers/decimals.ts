export const QUANTITY_DECIMALS = 3;
export const METER_DECIMALS = 1;

/** A JSON decimal as a whole number of its smallest step: `toScaled(8.87, 3)` is 8870. */
export const toScaled = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals);

export const fromScaled = (scaled: number, decimals: number): number => scaled / 10 ** decimals;

/** Rounds half away from zero. The divisor is above zero. */
export const divideRounded = (dividend: bigint, divisor: bigint): bigint =>
  (2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor);

/** `scaledToText(-125050, 2)` is "-1250.50". It moves digits, so nothing is rounded. */
export function scaledToText(scaled: number, decimals: number): string {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const fraction = decimals > 0 ? `.${digits.slice(point)}` : '';
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** "1250.5" becomes "1,250.5". */
export const groupThousands = (value: string | number): string =>
  String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
