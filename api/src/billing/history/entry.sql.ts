import { ENTRY_KINDS, MOVEMENT_SUMS, signIn, type Money, type MovementSum } from '@rigyard/core';
import { aliased, calc, lit, sql, type Expression, type RawBuilder } from '../../database/sql';

const { ref } = aliased<{ e: 'invoice_entries' }>();

/** Each sum's column in `money_days`. */
export const dayColumnOf = (
  sum: MovementSum,
): Exclude<MovementSum, 'writtenOff'> | 'written_off' =>
  sum === 'writtenOff' ? 'written_off' : sum;

/** Writes out the sign that one of core's tables gives each kind. */
export function signByKind<Kind extends string>(
  column: Expression<string>,
  kinds: Kind[],
  signOf: (kind: Kind) => number,
): RawBuilder<number> {
  const cases = kinds
    .filter((kind) => signOf(kind) !== 0)
    .map((kind) => sql`WHEN ${lit(kind)} THEN ${lit(signOf(kind))}`);
  return sql`CASE ${column} ${sql.join(cases, sql` `)} ELSE 0 END`;
}

/** What the entry `e` adds to a sum, by core's table of movements. */
export function entryAdds(sum: MovementSum): RawBuilder<Money> {
  const sign = signByKind(ref('e.kind'), ENTRY_KINDS, (kind) => signIn(sum, kind));
  return calc`${sign} * ${ref(`e.${MOVEMENT_SUMS[sum]}`)}`;
}
