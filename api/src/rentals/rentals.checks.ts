import { foundBy, rewrite, type Check } from '../common/checks';
import { aliased, isTrue, lit, oneOf, qb, sql, type Subquery } from '../database/sql';

const eb = aliased<{ r: 'rentals' }>();

/** A flag that a trigger sets while a record of this kind exists. */
function flag(column: 'invoice_sent' | 'rated', record: Subquery<unknown>, fact: string): Check {
  const expected = isTrue(eb.exists(record));
  const isWrong = eb(`r.${column}`, '<>', expected);
  const problem = sql<string>`${eb.ref('r.machine_name')} || ': The rental from ' || ${eb.ref('r.start_date')}
    || ${lit(` is wrong about whether ${fact}.`)}`;
  return {
    find: foundBy(
      qb
        .selectFrom('rentals as r')
        .select(['r.owner_business_id as business_id', problem.as('problem')])
        .where(isWrong),
    ),
    rebuild: rewrite(
      'rentals',
      qb.updateTable('rentals as r').set(column, expected).where(isWrong),
    ),
  };
}

const SENT_INVOICE = eb
  .selectFrom('invoices as i')
  .select('i.id')
  .whereRef('i.source_id', '=', 'r.id')
  .where('i.state', 'not in', oneOf(['draft', 'void']));

const RATING = eb.selectFrom('ratings as g').select('g.id').whereRef('g.rental_id', '=', 'r.id');

export const RENTAL_CHECKS: Check[] = [
  flag('invoice_sent', SENT_INVOICE, 'its invoice was sent'),
  flag('rated', RATING, 'it was rated'),
];
