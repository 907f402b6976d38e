/** The plain average, or 0 when there are no ratings. */
export const averageOf = (starSum: number, count: number): number =>
  count === 0 ? 0 : starSum / count;
