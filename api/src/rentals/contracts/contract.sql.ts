import { depositHeld, depositTaken } from '../../billing/held/held.sql';
import { compileOnce, type Params } from '../../database/compile-once';
import type { Query } from '../../database/database';
import {
  aliased,
  allOf,
  arrayOf,
  lit,
  qb,
  sql,
  type Condition,
  type Subquery,
  type Value,
} from '../../database/sql';

const eb = aliased<{ c: 'contracts' }>();

/** Of `contracts as c`. */
export const CONTRACT_COLUMNS = [
  'c.id',
  'c.number',
  'c.origin',
  'c.business_id as businessId',
  'c.customer_id as customerId',
  'c.currency',
  'c.tax_rate_pct as taxRatePct',
  'c.charges',
  'c.reference',
  'c.site',
  'c.note',
  'c.running',
  depositHeld(eb.ref('c.id')).as('held'),
  depositTaken(eb.ref('c.id')).as('depositReceived'),
] as const;

/** Of `contract_bills as cb`. */
export const CLAIM_COLUMNS = [
  'cb.invoice_id as invoiceId',
  'cb.through',
  'cb.hire',
  'cb.charge_ids as chargeIds',
  'cb.with_deposit as withDeposit',
] as const;

/** The few ids are gathered first, so that the planner does not walk every contract to meet them. */
export const isAmong = (ids: Subquery<object>): Condition =>
  sql`${eb.ref('c.id')} = ANY(${arrayOf(ids)})`;

const NEEDS_NO_DEPOSIT = allOf(eb.not('c.running'), eb.not('c.deposit_dismissed'));

export const DEPOSIT_TO_RETURN = allOf(
  NEEDS_NO_DEPOSIT,
  eb(depositHeld(eb.ref('c.id')), '>', lit(0)),
);

/** The same, for finding all of a business's. */
export const depositsToReturn = (businessId: Value<string>): Condition =>
  allOf(
    NEEDS_NO_DEPOSIT,
    isAmong(
      qb
        .selectFrom('held_balances')
        .select('contract_id')
        .where('business_id', '=', businessId)
        .where('amount', '>', lit(0))
        .where('contract_id', 'is not', null),
    ),
  );

/** Every change to a contract's rentals or bills holds this lock. */
export const LOCK_CONTRACT = compileOnce((p: Params<{ id: string }>) =>
  qb.selectFrom('contracts').select('id').where('id', '=', p.id).forNoKeyUpdate(),
);

/** The same for several, in the order of their ids, so that two callers cannot deadlock. */
export const lockContracts = (ids: Subquery<{ contract_id: string }>): Query<{ id: string }> =>
  qb
    .selectFrom('contracts')
    .select('id')
    .where('id', 'in', sql<string>`${ids}`)
    .orderBy('id')
    .forNoKeyUpdate();
