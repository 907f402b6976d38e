import { Injectable } from '@nestjs/common';
import type { RentalQuery, RentalSide, RentalState, RentalView } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  isTrue,
  lit,
  lookUp,
  oneOf,
  onlyIf,
  qb,
  type Condition,
  type Row,
  type RowOf,
  type Subquery,
} from '../database/sql';
import type { Prisma } from '../database/generated/client';
import { FIRST_PHOTO, ON_MARKET } from '../machines/machine.sql';

export type RentalChanges = Prisma.RentalUpdateManyMutationInput;

const eb = aliased<{ r: 'rentals' }>();

const RENTALS = qb.selectFrom('rentals as r').selectAll();

const IS_REQUEST = eb('r.state', '=', lit('requested'));
const RUNNING = eb('r.state', 'in', oneOf(['requested', 'approved', 'active']));

const LIVE_INVOICE = eb
  .selectFrom('invoices as i')
  .select(['i.id', 'i.state'])
  .whereRef('i.source_id', '=', 'r.id')
  .where('i.state', '<>', lit('void'))
  .limit(lit(1));

const NEXT_BOOKING_START = eb
  .selectFrom('bookings as k')
  .select('k.start_date')
  .whereRef('k.machine_id', '=', 'r.machine_id')
  .whereRef('k.end_date', '>=', 'r.start_date')
  .orderBy('k.end_date')
  .limit(lit(1));

const OUT_SINCE = eb
  .selectFrom('rentals as other')
  .select('other.checked_out_on')
  .whereRef('other.machine_id', '=', 'r.machine_id')
  .where('other.state', '=', lit('active'));

const detailsOf = (rentals: Subquery<Row<'rentals'>>) =>
  qb
    .selectFrom(rentals.as('r'))
    .crossJoinLateral(lookUp('businesses', 'id', eb.ref('r.owner_business_id')).as('b'))
    .crossJoinLateral(lookUp('users', 'id', eb.ref('r.renter_user_id')).as('u'))
    .leftJoinLateral(lookUp('machines', 'id', eb.ref('r.machine_id')).as('m'), (join) =>
      join.onTrue(),
    )
    .leftJoinLateral(LIVE_INVOICE.as('i'), (join) => join.onTrue())
    .leftJoinLateral(lookUp('ratings', 'rental_id', eb.ref('r.id')).as('g'), (join) =>
      join.onTrue(),
    )
    .select((row) => [
      'r.id',
      'r.seq',
      'r.machine_id as machineId',
      row.fn.coalesce('m.name', 'r.machine_name').as('machineName'),
      row.fn.coalesce('m.category', lit('other')).as('machineCategory'),
      FIRST_PHOTO.as('photo'),
      isTrue(ON_MARKET).as('machineListed'),
      'r.owner_business_id as ownerBusinessId',
      'b.name as businessName',
      'b.time_zone as timeZone',
      'r.renter_user_id as renterUserId',
      'u.display_name as renterName',
      'r.start_date as startDate',
      'r.end_date as endDate',
      'r.days',
      'r.daily_rate as dailyRate',
      'r.deposit',
      'r.tax_rate_pct as taxRatePct',
      'r.currency',
      'r.note',
      'r.state',
      'r.timeline',
      'r.checked_out_on as checkedOutOn',
      'r.returned_on as returnedOn',
      'r.extra_days_charged as extraDaysCharged',
      'r.created_at as createdAt',
      'r.archived_by_owner as archivedByOwner',
      'r.archived_by_renter as archivedByRenter',
      'i.id as invoiceId',
      'i.state as invoiceState',
      'g.id as ratingId',
      isTrue(row('g.withdrawn_at', 'is not', null)).as('ratingWithdrawn'),
      // For a request: whether a booking overlaps it, and since when the machine is out on another rental.
      isTrue(IS_REQUEST.and('r.end_date', '>=', NEXT_BOOKING_START)).as('datesTaken'),
      onlyIf(IS_REQUEST, OUT_SINCE.$asScalar()).as('machineOutSince'),
    ]);

const DETAILS = detailsOf(RENTALS);
const LOCKED = DETAILS.orderBy('r.seq').forNoKeyUpdate('r');

export type RentalRow = RowOf<typeof DETAILS>;

const BY_ID = compileOnce((p: Params<{ id: string }>) => DETAILS.where('r.id', '=', p.id));
const LOCK = compileOnce((p: Params<{ id: string }>) => LOCKED.where('r.id', '=', p.id));

const SIDES = {
  owner: { party: 'r.owner_business_id', archived: 'r.archived_by_owner' },
  renter: { party: 'r.renter_user_id', archived: 'r.archived_by_renter' },
} as const;

const VIEWS: Record<Exclude<RentalView, 'archived'>, Condition> = {
  running: RUNNING,
  unsent: eb('r.state', '=', lit('returned')).and(eb.not('r.invoice_sent')),
  unrated: eb('r.state', '=', lit('completed')).and(eb.not('r.rated')),
};

interface PageValues extends Pick<RentalQuery, 'state' | 'machineId'> {
  partyId: string;
  before?: number;
  take: number;
}

const PAGE = compileOnce((p: Params<PageValues>, side: RentalSide, view?: RentalView) => {
  const { party, archived } = SIDES[side];
  const wanted = allOf(
    eb(party, '=', p.partyId),
    view && view !== 'archived' ? VIEWS[view] : eb(archived, '=', view === 'archived'),
    p.state && eb('r.state', '=', p.state),
    p.machineId && eb('r.machine_id', '=', p.machineId),
    p.before && eb('r.seq', '<', p.before),
  );
  // The page is cut before the joins, so that they never run for more rows than are shown.
  const page = RENTALS.where(wanted).orderBy('r.seq', 'desc').limit(p.take);
  return detailsOf(page).orderBy('r.seq', 'desc');
});

@Injectable()
export class RentalsRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<RentalRow | undefined> {
    return this.db.row(BY_ID({ id }));
  }

  lock(id: string): Promise<RentalRow | undefined> {
    return this.db.row(LOCK({ id }));
  }

  lockRunning(of: { machineId: string } | { renterUserId: string }): Promise<RentalRow[]> {
    const whose =
      'machineId' in of
        ? eb('r.machine_id', '=', of.machineId)
        : eb('r.renter_user_id', '=', of.renterUserId);
    return this.db.rows(LOCKED.where(whose).where(RUNNING));
  }

  /** `partyId` is the business for the owner's side, and the user for the renter's. */
  page(
    side: RentalSide,
    partyId: string,
    { state, view, machineId }: RentalQuery,
    { after, take }: PageWindow<[number]>,
  ): Promise<RentalRow[]> {
    return this.db.rows(PAGE({ partyId, state, machineId, before: after?.[0], take }, side, view));
  }

  async machineOf(id: string): Promise<string | null | undefined> {
    const row = await this.db.row(
      qb.selectFrom('rentals').select('machine_id as machineId').where('id', '=', id),
    );
    return row?.machineId;
  }

  /** Holds the business's row, so that its currency cannot change while a request copies it. */
  lockBusinessOf(
    machineId: string,
  ): Promise<{ id: string; taxRatePct: number; suspendedFor: string | null } | undefined> {
    return this.db.row(
      qb
        .selectFrom('businesses as b')
        .innerJoin('machines as m', 'm.business_id', 'b.id')
        .select(['b.id', 'b.tax_rate_pct as taxRatePct', 'b.suspended_for as suspendedFor'])
        .where('m.id', '=', machineId)
        .forShare('b'),
    );
  }

  isMember(userId: string, businessId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('memberships')
        .select('id')
        .where((row) =>
          row.and({ user_id: userId, business_id: businessId, status: lit('active') }),
        ),
    );
  }

  async create(data: Prisma.RentalCreateManyInput & { state: RentalState }): Promise<string> {
    return (await this.db.prisma.rental.create({ data, select: { id: true } })).id;
  }

  async update(id: string, data: RentalChanges): Promise<void> {
    await this.db.prisma.rental.updateMany({ where: { id }, data });
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.rental.deleteMany({ where: { id } });
  }
}
