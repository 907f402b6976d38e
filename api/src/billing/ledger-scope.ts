import type { Day } from '@rigyard/core';
import { invalid } from '../common/api-error';
import { customerOf } from '../customers/customer.sql';
import { type Params } from '../database/compile-once';
import { aliased, allOf, type Condition, type Expression, type Value } from '../database/sql';

/** Whose money is read: a business's own, or what one person owes and pays to any business. */
export type LedgerScope = { businessId: string } | { customerUserId: string };

export interface Period {
  from?: Day;
  to?: Day;
}

const eb = aliased<{ i: 'invoices'; p: 'payments'; e: 'invoice_entries' }>();

export const inScope = (
  alias: 'i' | 'p' | 'e',
  scope: LedgerScope | Params<LedgerScope>,
): Condition =>
  'businessId' in scope
    ? eb(`${alias}.business_id`, '=', scope.businessId)
    : eb(
        alias === 'i' ? 'i.account_user_id' : `${alias}.customer_user_id`,
        '=',
        scope.customerUserId,
      );

/** `customer` is an id or a key, as the filters take it. */
export const ofCustomer = (
  alias: 'i' | 'e',
  scope: LedgerScope | Params<LedgerScope>,
  customer: Value<string>,
): Condition => {
  const businessId = 'businessId' in scope ? scope.businessId : eb.ref(`${alias}.business_id`);
  return eb(`${alias}.customer_id`, '=', customerOf(businessId, customer));
};

export const inPeriod = (
  day: Expression<Day | null>,
  { from, to }: Period | Params<Period>,
): Condition => allOf(from && eb(day, '>=', from), to && eb(day, '<=', to));

export function checkPeriod({ from, to }: Period): void {
  if (from && to && to < from) throw invalid({ to: 'The last day is before the first.' });
}
