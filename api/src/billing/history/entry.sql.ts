import { ENTRY_KINDS, MOVEMENT_SUMS, signIn, type Money, type MovementSum } from '@rigyard/core';
import { aliased, calc, lit, sql, type RawBuilder } from '../../database/sql';

const { ref } = aliased<{ e: 'invoice_entries' }>();

/** Each sum's column in `money_days`. */
export const dayColumnOf = (
  sum: MovementSum,
): Exclude<MovementSum, 'writtenOff'> | 'written_off' =>
  sum === 'writtenOff' ? 'written_off' : sum;

/** What the entry `e` adds to a sum, by core's table of movements. */
export function entryAdds(sum: MovementSum): RawBuilder<Money> {
  const signs = ENTRY_KINDS.filter((kind) => signIn(sum, kind) !== 0).map(
    (kind) => sql`WHEN ${lit(kind)} THEN ${lit(signIn(sum, kind))}`,
  );
  const sign = sql<number>`CASE ${ref('e.kind')} ${sql.join(signs, sql` `)} ELSE 0 END`;
  return calc`${sign} * ${ref(`e.${MOVEMENT_SUMS[sum]}`)}`;
}
