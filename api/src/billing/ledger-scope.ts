import type { Day } from '@rigyard/core';
import { invalid } from '../common/api-error';
import { allOf, raw, sql, type Sql } from '../database/sql';

/** Whose money is read: a business's own, or what one person owes and pays to any business. */
export type LedgerScope = { businessId: string } | { customerUserId: string };

export interface Period {
  from?: Day;
  to?: Day;
}

/** For invoices, payments and entries alike, under that alias. */
export const inScope = (alias: string, scope: LedgerScope): Sql =>
  'businessId' in scope
    ? sql`${raw(alias)}.business_id = ${scope.businessId}`
    : sql`${raw(alias)}.customer_user_id = ${scope.customerUserId}`;

export const inPeriod = (column: string, { from, to }: Period): Sql =>
  allOf(from && sql`${raw(column)} >= ${from}`, to && sql`${raw(column)} <= ${to}`);

export function checkPeriod({ from, to }: Period): void {
  if (from && to && to < from) throw invalid({ to: 'The last day is before the first.' });
}
