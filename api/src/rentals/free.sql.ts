import type { Day } from '@rigyard/core';
import {
  aliased,
  allOf,
  cast,
  lit,
  sql,
  type Condition,
  type RawBuilder,
  type Value,
} from '../database/sql';

const eb = aliased<{ m: 'machines' }>();
const other = aliased<{ o: 'rentals' }>();

/** The last day that the workshop takes the machine `m`, from today on. Null if it is not there. */
export const workshopUntil = (today: Value<Day>): RawBuilder<Day | null> =>
  sql`${eb
    .selectFrom('work_orders as w')
    .select(({ ref }) => sql`max(greatest(${ref('w.due_date')}, ${today}::date))`.as('until'))
    .whereRef('w.machine_id', '=', 'm.id')
    .where('w.state', '=', lit('in_progress'))}`;

/** The returned rental `o` had its machine on some of these days, its handover days aside. */
export const wasOutBetween = (from: Value<Day>, to: Value<Day>): Condition =>
  other('o.returned_on', '>', from).and('o.checked_out_on', '<', to);

/** The machine `m` could be hired for all of these days. */
export function isFree(days: Record<'from' | 'to' | 'today', Value<Day>>): Condition {
  const [from, to, today] = [
    cast(days.from, 'date'),
    cast(days.to, 'date'),
    cast(days.today, 'date'),
  ];
  // Each is one look-up for each machine, so that a page of machines reads no other's bookings.
  const nextBookingStart = eb
    .selectFrom('bookings as k')
    .select('k.start_date')
    .whereRef('k.machine_id', '=', 'm.id')
    .where('k.end_date', '>=', from)
    .orderBy('k.end_date')
    .limit(lit(1));
  const rentals = eb
    .selectFrom('rentals as o')
    .select('o.checked_out_on')
    .whereRef('o.machine_id', '=', 'm.id')
    .limit(lit(1));
  const outSince = rentals.where('o.state', '=', lit('active'));
  return allOf(
    eb('m.status', '<>', lit('archived')),
    sql`(${nextBookingStart} <= ${to}
      OR ${from} <= ${today} AND ${outSince} <= ${to}
      OR ${from} < ${today} AND ${rentals.where(wasOutBetween(from, to))} IS NOT NULL
      OR ${to} >= ${today} AND ${workshopUntil(today)} >= ${from}) IS NOT TRUE`,
  );
}

/** For a query over several time zones: the later of this and the business's today is `workshopUntil`. */
export const WORKSHOP_DUE = workshopUntil(lit('1900-01-01'));
