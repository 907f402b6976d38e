import { COLLECTED_KINDS, MOVEMENT_SUMS, type MovementSum } from '@rigyard/core';
import { foundBy, mismatches, refill, rewrite, saying, type Check } from '../../common/checks';
import { aliased, countAll, lit, qb, sql, total } from '../../database/sql';
import { dayColumnOf, entryAdds } from '../history/entry.sql';
import { IS_OPEN, OWED } from '../invoices/invoice.sql';

function moneyDays(): Check {
  const day = ['business_id', 'date'] as const;
  const sums = Object.keys(MOVEMENT_SUMS) as MovementSum[];
  const stored = qb
    .selectFrom('money_days')
    .select(day)
    .select(({ ref }) => sums.map(dayColumnOf).map((sum) => total(ref(sum)).as(sum)))
    .groupBy(day);
  const expected = qb
    .selectFrom('invoice_entries as e')
    .select(day)
    .select(sums.map((sum) => total(entryAdds(sum)).as(dayColumnOf(sum))))
    .groupBy(day);
  return {
    find: foundBy(
      qb
        .selectFrom(mismatches(stored, expected).as('wrong'))
        .select(({ ref }) => [
          'business_id',
          sql<string>`'The totals of ' || ${ref('date')} || ' do not match the ledger.'`.as(
            'problem',
          ),
        ]),
    ),
    rebuild: refill('money_days', expected),
  };
}

function invoiceSums(): Check {
  const group = ['business_id', 'state', 'due_date', 'issued_on'] as const;
  const amounts = ['total', 'credited', 'paid'] as const;
  const sums = ['count', ...amounts] as const;
  const stored = qb
    .selectFrom('invoice_sums')
    .select(group)
    .select(({ ref }) => sums.map((sum) => total(ref(sum)).as(sum)))
    .groupBy(group)
    .having((eb) => eb.or(sums.map((sum) => eb(total(eb.ref(sum)), '<>', 0))));
  const expected = qb
    .selectFrom('invoices')
    .select([...group, countAll().as('count')])
    .select(({ ref }) => amounts.map((amount) => total(ref(amount)).as(amount)))
    .groupBy(group);
  return {
    find: saying('The invoice totals do not match the invoices.', mismatches(stored, expected)),
    rebuild: refill(
      'invoice_sums',
      expected.select(({ fn }) => [fn.min('seq').as('first_seq'), fn.max('seq').as('last_seq')]),
    ),
  };
}

function customers(): Check {
  const sent = aliased<{ c: 'customers' }>()
    .selectFrom('invoices as i')
    .select(countAll().as('count'))
    .whereRef('i.customer_id', '=', 'c.id')
    .where('i.issued_at', 'is not', null);
  return {
    find: saying(
      'The list of customers does not match the invoices.',
      qb.selectFrom('customers as c').select('business_id').where('c.invoice_count', '<>', sent),
    ),
    rebuild: rewrite('customers', qb.updateTable('customers as c').set({ invoice_count: sent })),
  };
}

function customerSums(): Check {
  const customer = ['c.id', 'c.business_id', 'c.folded_name'] as const;
  const stored = qb
    .selectFrom('customer_sums as c')
    .select([...customer, 'balance', ...COLLECTED_KINDS]);
  const expected = qb
    .selectFrom('customers as c')
    .leftJoin('invoice_entries as e', 'e.customer_id', 'c.id')
    .select(customer)
    .select(({ selectFrom }) =>
      selectFrom('invoices as i')
        .select(total(OWED).as('owed'))
        .whereRef('i.customer_id', '=', 'c.id')
        .where(IS_OPEN)
        .$asScalar()
        .$notNull()
        .as('balance'),
    )
    .select(({ eb, ref }) =>
      COLLECTED_KINDS.map((kind) => total(ref('e.amount'), eb('e.kind', '=', lit(kind))).as(kind)),
    )
    .groupBy('c.id');
  return {
    find: saying('The customers’ balances do not match the ledger.', mismatches(stored, expected)),
    rebuild: refill('customer_sums', expected),
  };
}

function customerDues(): Check {
  const stored = qb
    .selectFrom('customer_dues')
    .select(['owed_by', 'due_date', 'balance'])
    .where('balance', '<>', 0);
  const expected = qb
    .selectFrom('invoices as i')
    .select(({ ref }) => [
      ref('i.customer_id').$notNull().as('owed_by'),
      ref('i.due_date').$notNull().as('due_date'),
      total(OWED).as('balance'),
    ])
    .where(IS_OPEN)
    .groupBy(['i.customer_id', 'i.due_date']);
  return {
    find: foundBy(
      qb
        .selectFrom(mismatches(stored, expected).as('wrong'))
        .leftJoin('customers as c', 'c.id', 'wrong.owed_by')
        .select([
          'c.business_id',
          lit('What customers have overdue does not match the invoices.').as('problem'),
        ]),
    ),
    rebuild: refill('customer_dues', expected),
  };
}

/** The tables that triggers keep, each against the records that it sums. */
export const SUM_CHECKS: Check[] = [
  moneyDays(),
  invoiceSums(),
  customers(),
  customerSums(),
  customerDues(),
];
