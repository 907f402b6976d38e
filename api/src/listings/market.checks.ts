import { foundBy, mismatches, rewrite, type Check } from '../common/checks';
import { lit, qb, sql, type Row } from '../database/sql';

const EXPECTED = qb
  .selectFrom('machines as m')
  .crossJoinLateral(sql<Row<'market_entries'>>`market_entry_of(m)`.as('e'))
  .selectAll('e');

/** It reads the rating tallies. Their rebuild moves its scores, so either may go first. */
export const MARKET_CHECK: Check = {
  find: foundBy(
    qb
      .selectFrom(mismatches(qb.selectFrom('market_entries').selectAll(), EXPECTED).as('wrong'))
      .select([
        'business_id',
        lit('The marketplace search does not match the machines.').as('problem'),
      ]),
  ),
  rebuild: rewrite(
    'market_entries',
    qb.deleteFrom('market_entries'),
    qb.insertInto('market_entries').expression(EXPECTED),
  ),
};
