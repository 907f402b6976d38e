import type { Money } from '@rigyard/core';
import { qb, sql, total, type RawBuilder, type Value } from '../../database/sql';

const BALANCES = qb.selectFrom('held_balances as hb');

const figureOf = (column: 'amount' | 'taken', id: Value<string>): RawBuilder<Money> =>
  sql`coalesce(${BALANCES.select(`hb.${column}`).where('hb.id', '=', id)}, 0)`;

export const creditHeld = (customerId: Value<string>): RawBuilder<Money> =>
  figureOf('amount', customerId);

export const depositHeld = (contractId: Value<string>): RawBuilder<Money> =>
  figureOf('amount', contractId);

/** The contract's deposit receipts that were not reversed. */
export const depositTaken = (contractId: Value<string>): RawBuilder<Money> =>
  figureOf('taken', contractId);

/** On all of a customer's contracts. */
export const depositsHeld = (customerId: Value<string>): RawBuilder<Money> =>
  sql`${BALANCES.select(({ ref }) => total(ref('hb.amount')).as('held'))
    .where('hb.customer_id', '=', customerId)
    .where('hb.contract_id', 'is not', null)}`;
