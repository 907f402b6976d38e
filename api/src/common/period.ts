import type { Day } from '@rigyard/core';
import type { Params } from '../database/compile-once';
import { allOf, sql, type Condition, type Expression } from '../database/sql';
import { invalid } from './api-error';

/** Both ends count. One left out is open. */
export interface Period {
  from?: Day;
  to?: Day;
}

export const inPeriod = (
  day: Expression<Day | null>,
  { from, to }: Period | Params<Period>,
): Condition => allOf(from && sql`${day} >= ${from}`, to && sql`${day} <= ${to}`);

/** `field` is the request's name for the last day. */
export function checkPeriod({ from, to }: Period, field = 'to'): void {
  if (from && to && to < from) throw invalid({ [field]: 'The last day is before the first.' });
}
