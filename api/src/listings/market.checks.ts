import { mismatches, rewrite, saying, type Check } from '../common/checks';
import { qb, sql, type Row } from '../database/sql';

const EXPECTED = qb
  .selectFrom('machines as m')
  .crossJoinLateral(sql<Row<'market_entries'>>`market_entry_of(m)`.as('e'))
  .selectAll('e');

/** It reads the rating tallies. Their rebuild moves its scores, so either may go first. */
export const MARKET_CHECK: Check = {
  find: saying(
    'The marketplace search does not match the machines.',
    mismatches(qb.selectFrom('market_entries').selectAll(), EXPECTED),
  ),
  rebuild: rewrite(
    'market_entries',
    qb.deleteFrom('market_entries'),
    qb.insertInto('market_entries').expression(EXPECTED),
  ),
};
