import { STARS } from '@rigyard/core';
import { foundBy, mismatches, refill, saying, type Check } from '../common/checks';
import { aliased, countAll, qb, sql, total } from '../database/sql';
import { fromCounter, STANDS } from './rating.sql';

const eb = aliased<{ g: 'ratings' }>();

const COUNTED = qb
  .selectFrom('ratings as g')
  .select([countAll().as('count'), total(eb.ref('g.stars')).as('star_sum')])
  .where(STANDS);

function tallies(table: 'rating_tallies' | 'counter_tallies'): Check {
  const sums = ['count', 'star_sum', ...STARS.map((star) => `stars_${star}` as const)] as const;
  const subjects = sql<{
    subject_id: string;
  }>`unnest(ARRAY[${eb.ref('g.machine_id')}, ${eb.ref('g.business_id')}])`;
  const stored = qb
    .selectFrom(table)
    .select([...sums, 'subject_id'])
    .where((row) => row.or(sums.map((sum) => row(sum, '<>', 0))));
  const expected = COUNTED.crossJoinLateral(subjects.as('subject_id'))
    .select(STARS.map((star) => countAll(eb('g.stars', '=', star)).as(`stars_${star}`)))
    .select('subject_id')
    .where(fromCounter(table === 'counter_tallies'))
    .where('subject_id', 'is not', null)
    .groupBy('subject_id');
  return {
    find: foundBy(
      qb
        .selectFrom(mismatches(stored, expected).as('wrong'))
        .leftJoin('machines as m', 'm.id', 'wrong.subject_id')
        .select(({ fn, ref }) => [
          fn.coalesce('m.business_id', 'wrong.subject_id').as('business_id'),
          sql<string>`concat(${ref('m.name')} || ': ', 'The rating totals do not match the ratings.')`.as(
            'problem',
          ),
        ]),
    ),
    rebuild: refill(table, expected),
  };
}

function months(): Check {
  const sums = ['count', 'star_sum', 'unanswered'] as const;
  const month = ['business_id', 'month'] as const;
  const stored = qb
    .selectFrom('rating_months')
    .select([...sums, ...month])
    .where((row) => row.or(sums.map((sum) => row(sum, '<>', 0))));
  const expected = COUNTED.select([countAll(eb('g.reply', 'is', null)).as('unanswered'), ...month])
    .where(fromCounter(false))
    .groupBy(month);
  return {
    find: saying('The rating trend does not match the ratings.', mismatches(stored, expected)),
    rebuild: refill('rating_months', expected),
  };
}

export const RATING_CHECKS: Check[] = [
  tallies('rating_tallies'),
  tallies('counter_tallies'),
  months(),
];
