import type { Day, InvoiceState, RentalView } from '@rigyard/core';
import { OWED } from '../billing/invoices/invoice.sql';
import {
  aliased,
  calc,
  isTrue,
  lit,
  lookUp,
  oneOf,
  onlyIf,
  qb,
  sql,
  total,
  type Condition,
  type Row,
  type RowOf,
  type Subquery,
  type Value,
} from '../database/sql';
import { FIRST_PHOTO, ON_MARKET } from '../machines/machine.sql';
import { RATING_OF_RENTAL, RENTAL_THAT_IS_RATED } from '../ratings/rating.sql';
import { WORKSHOP_DUE } from './free.sql';

const eb = aliased<{ r: 'rentals' }>();

const IS_REQUEST = eb('r.state', '=', lit('requested'));
const IS_APPROVED = eb('r.state', '=', lit('approved'));
const IS_OUT = eb('r.state', '=', lit('active'));
export const RUNNING = eb('r.state', 'in', oneOf(['requested', 'approved', 'active']));

/** Of `rentals as r`. Each has an index that matches it. */
export const VIEWS: Record<Exclude<RentalView, 'archived'>, (today: Value<Day>) => Condition> = {
  running: () => RUNNING,
  unsent: () => eb.ref('r.to_invoice'),
  unrated: () =>
    eb('r.state', '=', lit('completed'))
      .and(eb.not('r.rated'))
      .and('r.id', '=', RENTAL_THAT_IS_RATED),
  goingOut: (today) => IS_APPROVED.and('r.start_date', '<=', today),
  dueBack: (today) => IS_OUT.and('r.end_date', '=', today),
  overdue: (today) => IS_OUT.and('r.end_date', '<', today),
  dueToBill: (today) => eb('r.due_to_bill_on', '<=', today),
  overBilled: () => eb('r.credit_offer', '>', lit(0)),
};

/** What billing reads of `rentals as r`, and what it keeps there. */
export const BILLING_COLUMNS = [
  'r.id',
  'r.machine_id as machineId',
  'r.state',
  'r.start_date as startDate',
  'r.end_date as endDate',
  'r.daily_rate as dailyRate',
  'r.weekly_rate as weeklyRate',
  'r.monthly_rate as monthlyRate',
  'r.deposit',
  'r.timeline',
  'r.checked_out_on as checkedOutOn',
  'r.returned_on as returnedOn',
  'r.extra_days_charged as extraDaysCharged',
  'r.bill_through as billThrough',
  'r.priced_with_id as pricedWithId',
  'r.to_bill as toBill',
  'r.over_billed as overBilled',
  'r.credit_offer as creditOffer',
  'r.to_invoice as toInvoice',
  'r.due_to_bill_on as dueToBillOn',
] as const;

/** Sums up what core's `billsFor` chooses. */
const BILLS = eb
  .selectFrom('contract_bills as cb')
  .crossJoinLateral(({ ref }) => lookUp('invoices', 'id', ref('cb.invoice_id')).as('i'))
  .select(({ ref, eb: bill }) => {
    const isSent = bill('i.state', '<>', lit('draft'));
    const newest = <Type>(column: 'i.id' | 'i.state') =>
      sql<Type | null>`(array_agg(${ref(column)} ORDER BY ${ref('cb.position')} DESC))[1]`;
    return [
      newest<string>('i.id').as('invoiceId'),
      newest<InvoiceState>('i.state').as('invoiceState'),
      total(calc`${ref('i.total')} - ${ref('i.credited')}`, isSent).as('invoiced'),
      total(OWED, isSent).as('owed'),
    ];
  })
  .whereRef('cb.contract_id', '=', 'r.contract_id')
  .where('i.state', '<>', lit('void'))
  .where(
    ({ ref, fn }) =>
      sql<boolean>`(${ref('cb.rental_ids')} = '{}' OR ${fn.coalesce('r.priced_with_id', 'r.id')} = ANY(${ref('cb.rental_ids')}))`,
  );

const EARNED = eb
  .selectFrom('hire_earnings as h')
  .select(({ ref }) => total(ref('h.amount')).as('amount'))
  .whereRef('h.rental_id', '=', 'r.id')
  .$asScalar()
  .$notNull();

const BOOKINGS = eb
  .selectFrom('bookings as k')
  .whereRef('k.machine_id', '=', 'r.machine_id')
  .limit(lit(1));

const NEXT_BOOKING_START = BOOKINGS.select('k.start_date')
  .whereRef('k.end_date', '>=', 'r.start_date')
  .orderBy('k.end_date');

const RENTAL_BEFORE_ENDS = BOOKINGS.select('k.end_date')
  .whereRef('k.end_date', '<', 'r.start_date')
  .where('k.rental_id', 'is not', null)
  .orderBy('k.end_date', 'desc');

const OUT = eb
  .selectFrom('rentals as other')
  .whereRef('other.machine_id', '=', 'r.machine_id')
  .where('other.state', '=', lit('active'));

const withDetails = (rentals: Subquery<Row<'rentals'>>) =>
  qb
    .selectFrom(rentals.as('r'))
    .crossJoinLateral(lookUp('businesses', 'id', eb.ref('r.owner_business_id')).as('b'))
    .crossJoinLateral(lookUp('contracts', 'id', eb.ref('r.contract_id')).as('c'))
    .crossJoinLateral(BILLS.as('bills'))
    .leftJoinLateral(lookUp('machines', 'id', eb.ref('r.machine_id')).as('m'), (join) =>
      join.onTrue(),
    )
    .leftJoinLateral(RATING_OF_RENTAL.as('g'), (join) => join.onTrue())
    .select(BILLING_COLUMNS)
    .selectAll('bills')
    .select((row) => {
      const account = row
        .selectFrom('users as u')
        .select('u.display_name')
        .whereRef('u.id', '=', 'r.renter_user_id');
      const customer = row
        .selectFrom('customers as u')
        .select('u.name')
        .whereRef('u.id', '=', 'r.customer_id');
      return [
        'r.seq',
        'r.origin',
        'r.contract_id as contractId',
        'r.customer_id as customerId',
        'c.number as contractNumber',
        'c.reference',
        'c.site',
        row.fn.coalesce('m.name', 'r.machine_name').as('machineName'),
        row.fn.coalesce('m.category', lit('other')).as('machineCategory'),
        'm.unit_number as unitNumber',
        FIRST_PHOTO.as('photo'),
        isTrue(ON_MARKET).as('machineListed'),
        'r.owner_business_id as ownerBusinessId',
        'b.name as businessName',
        'b.time_zone as timeZone',
        'r.renter_user_id as renterUserId',
        sql<string>`CASE ${row.ref('r.origin')} WHEN 'counter' THEN ${customer} ELSE ${account} END`.as(
          'renterName',
        ),
        'r.days',
        'r.tax_rate_pct as taxRatePct',
        'r.currency',
        'r.note',
        'r.swapped_for_id as swappedForId',
        'r.created_at as createdAt',
        'r.archived_by_owner as archivedByOwner',
        'r.archived_by_renter as archivedByRenter',
        'r.deleted_by_renter as deletedByRenter',
        EARNED.as('hireInvoiced'),
        'g.id as ratingId',
        isTrue(row('g.withdrawn_at', 'is not', null)).as('ratingWithdrawn'),
        // What may stand in the way of a rental that is still to go out.
        isTrue(IS_REQUEST.and('r.end_date', '>=', NEXT_BOOKING_START)).as('datesTaken'),
        onlyIf(IS_REQUEST, OUT.select('other.checked_out_on').$asScalar()).as('machineOutSince'),
        onlyIf(IS_APPROVED, OUT.select('other.end_date').$asScalar()).as('machineDueBack'),
        onlyIf(IS_APPROVED, RENTAL_BEFORE_ENDS.$asScalar()).as('rentalBeforeEnds'),
        onlyIf(IS_REQUEST.or(IS_APPROVED), WORKSHOP_DUE).as('workshopDue'),
      ];
    });

export const RENTALS = qb.selectFrom('rentals as r');

export const RENTAL_DETAILS = withDetails(RENTALS.selectAll());

export const detailsOf = (rentals: Subquery<Row<'rentals'>>): typeof RENTAL_DETAILS =>
  withDetails(rentals);

export type RentalRow = RowOf<typeof RENTAL_DETAILS>;
