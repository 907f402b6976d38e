import type { Money } from '@rigyard/core';
import { aliased, qb, sql, total, type RawBuilder, type Value } from '../../database/sql';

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

const eb = aliased<{ h: 'held_records' }>();

/** Of the contract, receipt and invoice that `held_records as h` names. */
export const HELD_NUMBERS = [
  eb
    .selectFrom('contracts')
    .select('number')
    .whereRef('id', '=', 'h.contract_id')
    .as('contractNumber'),
  eb
    .selectFrom('receipts')
    .select('number')
    .whereRef('id', '=', 'h.receipt_id')
    .as('receiptNumber'),
  eb
    .selectFrom('invoices')
    .select('number')
    .whereRef('id', '=', 'h.invoice_id')
    .as('invoiceNumber'),
] as const;
