import { foundBy, type Check } from '../../common/checks';
import { customerOf } from '../../customers/customer.sql';
import { cast, lit, qb, sql, unionAll, type Expression, type Subquery } from '../../database/sql';

/** Its text names only the columns of `numbers` and `counted`, which are checked. */
function numberGaps(
  prefix: string,
  numbers: Subquery<{ business_id: string; number: string | null }>,
): Check {
  const counted = qb
    .selectFrom('counters')
    .select(['business_id', 'value', 'skipped'])
    .where('name', '=', prefix);
  const named = (serial: string): Expression<string> =>
    sql`${lit(`${prefix}-`)} || to_char(${sql.raw(serial)}, 'FM99999900000')`;
  // The counter's next value ends the run, so that numbers missing from the end show as a gap too.
  const find = foundBy(sql`(
    WITH counted AS ${counted}
    SELECT business_id, CASE
        WHEN serial IS NULL THEN number || ' is not a proper number.'
        WHEN number IS NOT NULL AND serial > counter THEN number || ' is beyond the counter.'
        WHEN serial = previous + 2 THEN ${named('serial - 1')} || ' is missing.'
        ELSE ${named('previous + 1')} || ' to ' || ${named('serial - 1')} || ' are missing.'
      END AS problem
    FROM (
      SELECT n.*, coalesce(c.value, 0) AS counter,
        lag(serial, 1, coalesce(c.skipped, 0)::bigint) OVER (PARTITION BY n.business_id ORDER BY serial) AS previous
      FROM (
        SELECT business_id, number, substring(number FROM '-([0-9]{5,11})$')::bigint AS serial
        FROM ${numbers} given
        UNION ALL SELECT business_id, NULL, value + 1 FROM counted
      ) n LEFT JOIN counted c ON c.business_id = n.business_id
    ) numbered
    WHERE serial IS NULL OR number IS NOT NULL AND serial > counter OR serial > previous + 1)`);
  return { find };
}

const FILING = ['invoice_id', 'business_id', 'customer_user_id'] as const;

const RECORDS = unionAll(
  qb
    .selectFrom('payments')
    .select([...FILING, cast(lit(null), 'uuid').as('customer_id'), lit('payment').as('noun')]),
  qb
    .selectFrom('invoice_entries')
    .select([...FILING, 'customer_id', lit('history entry').as('noun')]),
);

const STRAY_RECORDS = qb
  .selectFrom(RECORDS.as('r'))
  .leftJoin('invoices as i', 'i.id', 'r.invoice_id')
  .select(({ ref }) => [
    'r.business_id',
    sql<string>`coalesce(
      ${ref('i.number')} || ': A ' || ${ref('r.noun')} || ' is filed under the wrong business or customer.',
      'A ' || ${ref('r.noun')} || ' belongs to an invoice that is gone.')`.as('problem'),
  ])
  .where((eb) =>
    eb.or([
      eb('i.business_id', 'is distinct from', eb.ref('r.business_id')),
      eb('i.account_user_id', 'is distinct from', eb.ref('r.customer_user_id')),
      eb('i.customer_id', '<>', eb.ref('r.customer_id')),
    ]),
  );

/** An invoice's frozen key, and any account on it, lead to the customer that it is filed under. */
const MISFILED_INVOICES = qb
  .selectFrom('invoices as i')
  .select(({ ref }) => [
    'i.business_id',
    sql<string>`${ref('i.number')} || ': It is filed under the wrong customer.'`.as('problem'),
  ])
  .where('i.issued_at', 'is not', null)
  .where((eb) =>
    eb.or(
      (['i.customer_key', 'i.customer_user_id', 'i.account_user_id'] as const).map((key) =>
        eb(key, 'is not', null).and(
          'i.customer_id',
          'is distinct from',
          customerOf(eb.ref('i.business_id'), eb.ref(key).$notNull()),
        ),
      ),
    ),
  );

const UNCOUNTED_ENTRIES = qb
  .selectFrom('invoice_entries as e')
  .innerJoin('invoices as i', 'i.id', 'e.invoice_id')
  .select(({ ref }) => [
    'i.business_id',
    sql<string>`${ref('i.number')} || ': Entry ' || ${ref('e.position')} || ' is not counted on the invoice.'`.as(
      'problem',
    ),
  ])
  .whereRef('e.position', '>', 'i.entry_count');

/** What is wrong between invoices. These are the records themselves, so nothing can rebuild them. */
export const RECORD_CHECKS: Check[] = [
  numberGaps('INV', qb.selectFrom('invoices').select(['business_id', 'number'])),
  numberGaps(
    'CN',
    qb
      .selectFrom('invoice_entries')
      .select(['business_id', 'credit_number as number'])
      .where('kind', '=', lit('credit')),
  ),
  numberGaps('REC', qb.selectFrom('receipts').select(['business_id', 'number'])),
  { find: foundBy(STRAY_RECORDS) },
  { find: foundBy(MISFILED_INVOICES) },
  { find: foundBy(UNCOUNTED_ENTRIES) },
];
