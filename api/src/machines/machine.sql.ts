import { aliased, allOf, jsonBuildObject, lit, qb, sql } from '../database/sql';

const eb = aliased<{ m: 'machines' }>();

/** All that tells what is due on the machine `m`. */
export const SCHEDULE_COLUMNS = [
  'm.status',
  'm.meter_tenths as meterTenths',
  'm.meter_read_on as meterReadOn',
  'm.hours_per_day as hoursPerDay',
  'm.schedule',
  'm.plans',
  'm.expiries',
] as const;

/** Of `machines as m`, with a left join of `rating_tallies as t`. */
export const MACHINE_COLUMNS = [
  'm.id',
  'm.seq',
  'm.business_id as businessId',
  'm.name',
  'm.category',
  'm.unit_number as unitNumber',
  'm.type_name as typeName',
  'm.description',
  'm.notes',
  'm.purchased_on as purchasedOn',
  'm.purchase_price as purchasePrice',
  'm.make',
  'm.model',
  'm.year',
  'm.serial',
  'm.photos',
  'm.location_text as locationText',
  'm.latitude',
  'm.longitude',
  'm.daily_rate as dailyRate',
  'm.weekly_rate as weeklyRate',
  'm.monthly_rate as monthlyRate',
  'm.deposit',
  'm.listed',
  'm.taken_down_for as takenDownFor',
  'm.status_reason as statusReason',
  ...SCHEDULE_COLUMNS,
  'm.updated_at as updatedAt',
  't.count as ratingCount',
  't.star_sum as starSum',
] as const;

export const MACHINES = qb
  .selectFrom('machines as m')
  .leftJoin('rating_tallies as t', 't.subject_id', 'm.id')
  .select(MACHINE_COLUMNS);

export const FIRST_PHOTO = sql<string | null>`${eb.ref('m.photos')}[1]`;

/** What the status of the machine `m` follows from. */
export const STATUS_FACTS = [
  eb
    .selectFrom('rentals as r')
    .select(({ ref }) =>
      jsonBuildObject({ id: ref('r.id'), until: ref('r.end_date') }).as('rental'),
    )
    .whereRef('r.machine_id', '=', 'm.id')
    .where('r.state', '=', lit('active'))
    .as('activeRental'),
  eb
    .selectFrom('work_orders as w')
    .select(({ ref }) => jsonBuildObject({ id: ref('w.id'), number: ref('w.number') }).as('order'))
    .whereRef('w.machine_id', '=', 'm.id')
    .where('w.state', '=', lit('in_progress'))
    .orderBy('w.seq')
    .limit(lit(1))
    .as('orderInProgress'),
] as const;

const offer = aliased<{ m: 'machines'; b: 'businesses' }>();

export const ON_MARKET = allOf(
  offer('m.listed', '=', lit(true)),
  offer('m.status', '<>', lit('archived')),
  offer('m.taken_down_for', 'is', null),
  offer('b.suspended_for', 'is', null),
);
