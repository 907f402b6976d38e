import type { Day, Money } from '@rigyard/core';
import type { Params } from '../../database/compile-once';
import { aliased, lit, sql, total, type RawBuilder, type Subquery } from '../../database/sql';

// Each of these is a figure of `machines as m`.

export interface Period {
  from: Day;
  to: Day;
}

const eb = aliased<{ m: 'machines' }>();

/** The period's days that the spells cover, each counted once. A spell with no last day goes on. */
const daysCovered = (
  spells: Subquery<{ first: Day | null; last: Day | null }>,
  { from, to }: Params<Period>,
): RawBuilder<number> => sql`(
  SELECT coalesce(sum(upper(run) - lower(run)), 0) FROM unnest((
    SELECT range_agg(daterange(greatest(first, ${from}::date), least(last, ${to}::date) + 1))
    FROM ${spells} spell WHERE greatest(first, ${from}::date) <= least(last, ${to}::date))) run)`;

const HIRES = eb
  .selectFrom('rentals as r')
  .whereRef('r.machine_id', '=', 'm.id')
  .where('r.checked_out_on', 'is not', null);

/** The day of a swap is the new machine's. */
const SPELLS_OUT = HIRES.select(({ ref }) => [
  'r.checked_out_on as first',
  sql<Day | null>`${ref('r.returned_on')} - (${ref('r.swapped_for_id')} IS NOT NULL)::integer`.as(
    'last',
  ),
]);

const change = aliased<{ c: 'machine_changes' }>();
const CHANGED_ON = sql<Day>`coalesce(${change.ref('c.day')}, (${change.ref('c.created_at')} AT TIME ZONE 'UTC')::date)`;

const STATUS_CHANGES = eb
  .selectFrom('machine_changes as c')
  .whereRef('c.machine_id', '=', 'm.id')
  .where('c.field', '=', lit('status'));

// Worded as its index is.
const IN_OR_OUT_OF_WORKSHOP = sql<boolean>`'"maintenance"' IN (${change.ref('c.old_value')}, ${change.ref('c.new_value')})`;

const STATUS_SPELLS = STATUS_CHANGES.where(IN_OR_OUT_OF_WORKSHOP).select(({ ref }) => [
  sql<string>`${ref('c.new_value')} #>> '{}'`.as('status'),
  CHANGED_ON.as('first'),
  sql<Day | null>`lead(${CHANGED_ON}) OVER (ORDER BY ${ref('c.seq')})`.as('last'),
]);

const SPELLS_IN_WORKSHOP = eb
  .selectFrom(STATUS_SPELLS.as('s'))
  .select(['s.first', 's.last'])
  .where('s.status', '=', lit('maintenance'));

export const daysRented = (period: Params<Period>): RawBuilder<number> =>
  daysCovered(SPELLS_OUT, period);

export const workshopDays = (period: Params<Period>): RawBuilder<number> =>
  daysCovered(SPELLS_IN_WORKSHOP, period);

export const FIRST_OUT_ON = HIRES.select(({ fn }) => fn.min('r.checked_out_on').as('day'));

export const STATUS_SINCE = STATUS_CHANGES.select(CHANGED_ON.as('day'))
  .orderBy('c.seq', 'desc')
  .limit(lit(1));

export const ADDED_ON = eb
  .selectFrom('machine_changes as c')
  .select(CHANGED_ON.as('day'))
  .whereRef('c.machine_id', '=', 'm.id')
  .orderBy('c.seq')
  .limit(lit(1));

/** For a lateral join: in the period, and up to its end. */
export const hireBilled = ({
  from,
  to,
}: Params<Period>): Subquery<{ hireBilled: Money; hireToDate: Money }> =>
  eb
    .selectFrom('hire_earnings as h')
    .select((h) => [
      total(h.ref('h.amount'), h('h.date', '>=', from)).as('hireBilled'),
      total(h.ref('h.amount')).as('hireToDate'),
    ])
    .whereRef('h.machine_id', '=', 'm.id')
    .where('h.date', '<=', to);

export const maintenanceCost = ({ from, to }: Params<Period>): RawBuilder<Money> =>
  sql`${eb
    .selectFrom('maintenance_records as w')
    .select(({ ref }) => total(ref('w.cost')).as('amount'))
    .whereRef('w.machine_id', '=', 'm.id')
    .where(({ between }) => between('w.date', from, to))}`;
