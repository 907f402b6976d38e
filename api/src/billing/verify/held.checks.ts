import { mismatches, refill, saying, type Check } from '../../common/checks';
import { customerOf } from '../../customers/customer.sql';
import { calc, lit, oneOf, qb, total, unionAll } from '../../database/sql';
import { entryAdds } from '../history/entry.sql';

const RECORDS = qb.selectFrom('held_records');
const FILING = ['business_id', 'customer_id', 'date'] as const;

function againstReceipts(): Check {
  const stored = RECORDS.select([...FILING, 'receipt_id', 'contract_id', 'amount']).where(
    'kind',
    'in',
    oneOf(['received', 'receipt_reversed']),
  );
  const leavingSome = qb.selectFrom('receipts as r').where('r.held', '>', lit(0));
  const expected = unionAll(
    leavingSome.select([...FILING, 'id as receipt_id', 'contract_id', 'held as amount']),
    leavingSome
      .innerJoin('receipt_reversals as v', 'v.receipt_id', 'r.id')
      .select(({ ref }) => [
        'v.business_id',
        'r.customer_id',
        'v.date',
        'v.receipt_id',
        'r.contract_id',
        calc`-${ref('r.held')}`.as('amount'),
      ]),
  );
  return {
    find: saying('The money held does not match the receipts.', mismatches(stored, expected)),
  };
}

function againstInvoices(): Check {
  const stored = RECORDS.select([...FILING, 'invoice_id', 'payment_id', 'amount']).where(
    'kind',
    'in',
    oneOf(['applied', 'payment_reversed', 'refunded']),
  );
  const expected = qb
    .selectFrom('invoice_entries as e')
    .select([...FILING, 'invoice_id', 'payment_id', calc`-${entryAdds('collected')}`.as('amount')])
    .where('method', '=', lit('held'));
  return {
    find: saying(
      'The money held does not match the invoices’ histories.',
      mismatches(stored, expected),
    ),
  };
}

function balances(): Check {
  const group = ['business_id', 'customer_id', 'contract_id'] as const;
  const stored = qb.selectFrom('held_balances').select(['id', ...group, 'amount', 'taken']);
  const expected = RECORDS.select((eb) => [
    eb.fn.coalesce('contract_id', 'customer_id').as('id'),
    ...group,
    total(eb.ref('amount')).as('amount'),
    total(eb.ref('amount'), eb('receipt_id', 'is not', null)).as('taken'),
  ]).groupBy(group);
  return {
    find: saying(
      'The totals of the money held do not match its records.',
      mismatches(stored, expected),
    ),
    rebuild: refill('held_balances', expected),
  };
}

const STRAY_RECORDS = qb
  .selectFrom('held_records as h')
  .leftJoin('held_chains as n', 'n.id', 'h.chain_id')
  .select('h.business_id')
  .where((eb) =>
    eb.or([
      eb('h.position', '>', eb.ref('n.length')),
      eb('h.customer_id', 'is distinct from', eb.ref('n.customer_id')),
      eb(
        'h.customer_id',
        'is distinct from',
        customerOf(eb.ref('h.business_id'), eb.ref('h.chain_id')),
      ),
    ]),
  );

const STRAY_RECEIPTS = qb
  .selectFrom('invoice_entries as e')
  .leftJoin('receipts as r', 'r.id', 'e.receipt_id')
  .leftJoin('receipt_reversals as v', 'v.receipt_id', 'e.receipt_id')
  .select('e.business_id')
  .where('e.receipt_id', 'is not', null)
  .where((eb) =>
    eb('r.customer_id', 'is distinct from', eb.ref('e.customer_id')).or(
      'v.business_id',
      '<>',
      eb.ref('e.business_id'),
    ),
  );

/** Receipts, held records and invoices' histories, each against the others. */
export const HELD_CHECKS: Check[] = [
  againstReceipts(),
  againstInvoices(),
  balances(),
  { find: saying('A record of money held is outside its customer’s history.', STRAY_RECORDS) },
  {
    find: saying(
      'A receipt is gone, or filed apart from the invoices that it paid.',
      STRAY_RECEIPTS,
    ),
  },
];
