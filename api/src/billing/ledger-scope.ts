import { customerOf } from '../customers/customer.sql';
import { type Params } from '../database/compile-once';
import { aliased, type Condition, type Value } from '../database/sql';

/** Whose money is read: a business's own, or what one person owes and pays to any business. */
export type LedgerScope = { businessId: string } | { customerUserId: string };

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
