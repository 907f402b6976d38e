import { divideRounded } from './decimals';
import type { Money } from './money';
import { sumOf } from './totals';

/** Parts in proportion to the weights, which add up to the amount. All are 0 if the weights are. */
export function apportion(amount: Money, weights: readonly number[]): Money[] {
  const whole = BigInt(sumOf(weights) || 1);
  let [weighed, given] = [0, 0];
  return weights.map((weight) => {
    weighed += weight;
    const part = Number(divideRounded(BigInt(amount) * BigInt(weighed), whole)) - given;
    given += part;
    return part;
  });
}
