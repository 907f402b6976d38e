import { Injectable } from '@nestjs/common';
import type { Day, TakenDays, Today } from '@rigyard/core';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  cast,
  countAll,
  lit,
  qb,
  sql,
  unionAll,
  type Condition,
} from '../../database/sql';
import { depositsToReturn } from '../contracts/contract.sql';
import { RENTALS, VIEWS } from '../rental.sql';

const COUNTS = compileOnce((p: Params<{ businessId: string; today: Day }>) => {
  // Hidden from the planner, which would otherwise plan for each day afresh, at thrice the cost of counting.
  const businessId = sql<string>`(SELECT ${cast(p.businessId, 'uuid')})`;
  const today = sql<Day>`(SELECT ${cast(p.today, 'date')})`;
  const own = RENTALS.where('r.owner_business_id', '=', businessId);
  const count = (which: Condition) =>
    own.select(countAll().as('count')).where(which).$asScalar().$notNull();
  const contractsDue = own
    .select(({ fn }) => fn.count<number>('r.contract_id').distinct().as('count'))
    .where(VIEWS.dueToBill(today));
  const deposits = qb
    .selectFrom('contracts as c')
    .select(countAll().as('count'))
    .where(depositsToReturn(businessId));
  return qb.selectNoFrom([
    count(VIEWS.goingOut(today)).as('goingOut'),
    count(VIEWS.dueBack(today)).as('dueBack'),
    count(VIEWS.overdue(today)).as('overdue'),
    count(VIEWS.overBilled(today)).as('overBilled'),
    count(aliased<{ r: 'rentals' }>()('r.state', '=', lit('requested'))).as('requests'),
    contractsDue.$asScalar().$notNull().as('dueToBill'),
    deposits.$asScalar().$notNull().as('depositsHeld'),
  ]);
});

type Kind = TakenDays['kind'];

const TAKEN = compileOnce((p: Params<{ ids: string[]; from: Day; to: Day; today: Day }>) => {
  const eb = aliased<{ m: 'machines' }>();
  const today = cast(p.today, 'date');
  const rentals = eb.selectFrom('rentals as r').select(({ ref, fn, selectFrom }) => [
    sql<Kind>`CASE WHEN ${ref('r.state')} = 'approved' THEN 'booked' WHEN ${ref('r.state')} <> 'active' THEN 'returned'
      WHEN ${ref('r.end_date')} < ${today} THEN 'overdue' ELSE 'out' END`.as('kind'),
    fn.coalesce('r.checked_out_on', 'r.start_date').as('startDate'),
    sql<Day>`coalesce(${ref('r.returned_on')},
      greatest(${ref('r.end_date')}, CASE ${ref('r.state')} WHEN 'active' THEN ${today} END))`.as(
      'endDate',
    ),
    selectFrom('customers as u')
      .select('u.name')
      .whereRef('u.id', '=', 'r.customer_id')
      .$asScalar()
      .$notNull()
      .as('label'),
    ref('r.id').$castTo<string | null>().as('rentalId'),
  ]);
  const own = rentals.whereRef('r.machine_id', '=', 'm.id');
  const bookings = eb
    .selectFrom('bookings as k')
    .whereRef('k.machine_id', '=', 'm.id')
    .where('k.end_date', '>=', p.from);
  const noRental = sql<string | null>`NULL::uuid`.as('rentalId');
  const spans = unionAll(
    own.where('r.state', '=', lit('active')),
    own.where('r.returned_on', '>=', p.from),
    rentals
      .where('r.id', '=', sql<string>`ANY(ARRAY${bookings.select('k.rental_id')})`)
      .where('r.checked_out_on', 'is', null),
    bookings
      .select([
        lit<Kind>('block').as('kind'),
        'k.start_date as startDate',
        'k.end_date as endDate',
        'k.reason as label',
        noRental,
      ])
      .where('k.rental_id', 'is', null),
    eb
      .selectFrom('work_orders as w')
      .select(({ fn }) => [
        lit<Kind>('workshop').as('kind'),
        today.as('startDate'),
        fn<Day>('greatest', ['w.due_date', today]).as('endDate'),
        'w.number as label',
        noRental,
      ])
      .whereRef('w.machine_id', '=', 'm.id')
      .where('w.state', '=', lit('in_progress')),
  );
  return qb
    .selectFrom(sql<{ id: string }>`(SELECT unnest(${p.ids}::uuid[]) AS id)`.as('m'))
    .crossJoinLateral(spans.as('span'))
    .select('m.id as machineId')
    .selectAll('span')
    .where('span.startDate', '<=', p.to)
    .where('span.endDate', '>=', p.from)
    .orderBy('span.startDate');
});

@Injectable()
export class TodayRepository {
  constructor(private readonly db: Database) {}

  counts(businessId: string, today: Day): Promise<Omit<Today, 'today'>> {
    return this.db.one(COUNTS({ businessId, today }));
  }

  takenDays(
    ids: string[],
    days: Record<'from' | 'to' | 'today', Day>,
  ): Promise<(TakenDays & { machineId: string })[]> {
    return this.db.rows(TAKEN({ ids, ...days }));
  }
}
