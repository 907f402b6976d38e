import { divideRounded, QUANTITY_DECIMALS, toScaled } from './decimals';
import type { Money } from './money';

export interface PricedLine {
  qty: number;
  unitPrice: Money;
}

export interface Totals {
  subtotal: Money;
  tax: Money;
  total: Money;
}

const STEP = 10n ** BigInt(QUANTITY_DECIMALS);

const times = (amount: Money, factor: number, per: bigint): Money =>
  Number(divideRounded(BigInt(amount) * BigInt(toScaled(factor, QUANTITY_DECIMALS)), STEP * per));

export const lineAmount = ({ qty, unitPrice }: PricedLine): Money => times(unitPrice, qty, 1n);

export const taxOn = (subtotal: Money, taxRatePct: number): Money =>
  times(subtotal, taxRatePct, 100n);

export const sumOf = (amounts: readonly Money[]): Money =>
  amounts.reduce((sum, amount) => sum + amount, 0);

/** Each line is rounded half away from zero, then tax once on the subtotal. */
export function totalsOf(lines: readonly PricedLine[], taxRatePct: number): Totals {
  const subtotal = sumOf(lines.map(lineAmount));
  const tax = taxOn(subtotal, taxRatePct);
  return { subtotal, tax, total: subtotal + tax };
}
