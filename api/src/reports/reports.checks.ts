import type { BookKind, Day, PaymentMethod } from '@rigyard/core';
import { entryAdds } from '../billing/history/entry.sql';
import { mismatches, refill, saying, type Check } from '../common/checks';
import { calc, isTrue, lit, qb, sql, total, unionAll } from '../database/sql';

function movementSums(): Check {
  const group = [
    'business_id',
    'kind',
    'date',
    'method',
    'tax_rate_pct',
    'brought_forward',
  ] as const;
  const amounts = ['amount', 'tax'] as const;
  const entries = qb
    .selectFrom('invoice_entries as e')
    .leftJoin('invoices as i', (join) =>
      join.onRef('i.id', '=', 'e.invoice_id').on('e.payment_id', 'is', null),
    )
    .select(({ eb, fn, ref }) => [
      'e.business_id',
      ref('e.kind').$castTo<BookKind>().as('kind'),
      'e.date',
      'e.method',
      fn.coalesce('i.tax_rate_pct', lit<number>(0)).as('tax_rate_pct'),
      isTrue(eb('i.source_type', '=', lit('opening_balance'))).as('brought_forward'),
      'e.amount',
      'e.tax',
    ]);
  const held = qb
    .selectFrom('held_records')
    .select(({ fn, ref }) => [
      'business_id',
      ref('kind').$castTo<BookKind>().as('kind'),
      'date',
      ref('method').$castTo<PaymentMethod | null>().as('method'),
      lit<number>(0).as('tax_rate_pct'),
      lit<boolean>(false).as('brought_forward'),
      fn<number>('abs', ['amount']).as('amount'),
      lit<number>(0).as('tax'),
    ]);
  const stored = qb
    .selectFrom('movement_sums')
    .select(group)
    .select(({ ref }) => amounts.map((amount) => total(ref(amount)).as(amount)))
    .groupBy(group);
  const expected = qb
    .selectFrom(unionAll(entries, held).as('moved'))
    .select(group)
    .select(({ ref }) => amounts.map((amount) => total(ref(amount)).as(amount)))
    .groupBy(group);
  return {
    find: saying(
      'The totals by method and tax rate do not match the ledger.',
      mismatches(stored, expected),
    ),
    rebuild: refill('movement_sums', expected),
  };
}

function owedSpans(): Check {
  const owed = calc`${entryAdds('invoiced')} - ${entryAdds('credited')} - ${entryAdds('collected')}`;
  const invoice = ['e.invoice_id', 'e.business_id', 'e.customer_id'] as const;
  const columns = [
    'invoice_id',
    'business_id',
    'customer_id',
    'due_date',
    'since',
    'until',
    'balance',
  ] as const;
  const days = qb
    .selectFrom('invoice_entries as e')
    .innerJoin('invoices as i', 'i.id', 'e.invoice_id')
    .select(({ ref }) => {
      const inOrder = sql`OVER (PARTITION BY ${ref('e.invoice_id')} ORDER BY ${ref('e.date')})`;
      return [
        ...invoice,
        ref('i.due_date').$notNull().as('due_date'),
        'e.date as since',
        sql<Day>`lead(${ref('e.date')}, 1, 'infinity') ${inOrder}`.as('until'),
        sql<number>`sum(${total(owed)}) ${inOrder}`.as('balance'),
      ];
    })
    .groupBy([...invoice, 'i.due_date', 'e.date']);
  const stored = qb.selectFrom('owed_spans').select(columns);
  const expected = qb.selectFrom(days.as('days')).select(columns).where('balance', '<>', 0);
  return {
    find: saying(
      'The balances of past days do not match the ledger.',
      mismatches(stored, expected),
    ),
    rebuild: refill('owed_spans', expected),
  };
}

export const REPORT_CHECKS: Check[] = [movementSums(), owedSpans()];
