/** The plain average, or 0 when there are no ratings. */
export const averageOf = (starSum: number, count: number): number =>
  count === 0 ? 0 : starSum / count;

/** One decimal, rounded half up: `toFixed` alone shows 4.35 as 4.3. */
export const formatAverage = (average: number): string =>
  (Math.round(average * 10) / 10).toFixed(1);
