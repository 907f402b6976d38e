import { Injectable } from '@nestjs/common';
import type { Day, Rental, RentalQuery, RentalSide, RentalState, RentalView } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { allOf, sql, type Sql } from '../database/sql';

type Derived = 'thumbnail' | 'sides' | 'archived' | 'clashing' | 'lapsed' | 'overdue' | 'extraDays';

export interface RentalRow extends Omit<Rental, Derived | 'subtotal' | 'tax' | 'total'> {
  seq: number;
  photo: string | null;
  archivedByOwner: boolean;
  archivedByRenter: boolean;
  /** For a request: a booking overlaps its dates. */
  datesTaken: boolean;
  /** For a request: the machine is out on another rental, and has been since this day. */
  machineOutSince: Day | null;
}

export type RentalChanges = Prisma.RentalUpdateManyMutationInput;

const COLUMNS = sql`
  r.id, r.seq, r.machine_id AS "machineId", coalesce(m.name, r.machine_name) AS "machineName",
  coalesce(m.category, 'other') AS "machineCategory", m.photos[1] AS photo,
  (m.listed AND m.status <> 'archived') IS TRUE AS "machineListed",
  r.owner_business_id AS "ownerBusinessId", b.name AS "businessName", b.time_zone AS "timeZone",
  r.renter_user_id AS "renterUserId", u.display_name AS "renterName",
  r.start_date AS "startDate", r.end_date AS "endDate", r.days, r.daily_rate AS "dailyRate",
  r.deposit, r.tax_rate_pct AS "taxRatePct", r.currency, r.note, r.state, r.timeline,
  r.checked_out_on AS "checkedOutOn", r.returned_on AS "returnedOn",
  r.extra_days_charged AS "extraDaysCharged", r.created_at AS "createdAt",
  r.archived_by_owner AS "archivedByOwner", r.archived_by_renter AS "archivedByRenter",
  i.id AS "invoiceId", i.state AS "invoiceState",
  g.id AS "ratingId", g.withdrawn_at IS NOT NULL AS "ratingWithdrawn",
  r.state = 'requested' AND (
    SELECT start_date <= r.end_date FROM bookings
    WHERE machine_id = r.machine_id AND end_date >= r.start_date ORDER BY end_date LIMIT 1
  ) IS TRUE AS "datesTaken",
  CASE WHEN r.state = 'requested' THEN (
    SELECT checked_out_on FROM rentals WHERE machine_id = r.machine_id AND state = 'active'
  ) END AS "machineOutSince"`;

// A LIMIT makes the planner look each row up, where it would otherwise read the whole table for one page.
const JOINS = sql`
  JOIN LATERAL (SELECT * FROM businesses WHERE id = r.owner_business_id LIMIT 1) b ON true
  JOIN LATERAL (SELECT * FROM users WHERE id = r.renter_user_id LIMIT 1) u ON true
  LEFT JOIN LATERAL (SELECT * FROM machines WHERE id = r.machine_id LIMIT 1) m ON true
  LEFT JOIN LATERAL (SELECT * FROM invoices WHERE source_id = r.id AND state <> 'void' LIMIT 1) i ON true
  LEFT JOIN LATERAL (SELECT * FROM ratings WHERE rental_id = r.id LIMIT 1) g ON true`;

const RUNNING = sql`r.state IN ('requested', 'approved', 'active')`;

const SIDES: Record<RentalSide, { party: Sql; archived: Sql }> = {
  owner: { party: sql`r.owner_business_id`, archived: sql`r.archived_by_owner` },
  renter: { party: sql`r.renter_user_id`, archived: sql`r.archived_by_renter` },
};

const VIEWS: Record<Exclude<RentalView, 'archived'>, Sql> = {
  running: RUNNING,
  unsent: sql`r.state = 'returned' AND NOT r.invoice_sent`,
  unrated: sql`r.state = 'completed' AND NOT r.rated`,
};

@Injectable()
export class RentalsRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<RentalRow | undefined> {
    return this.db.row(sql`SELECT ${COLUMNS} FROM rentals r ${JOINS} WHERE r.id = ${id}`);
  }

  async lock(id: string): Promise<RentalRow | undefined> {
    return (await this.lockWhere(sql`r.id = ${id}`))[0];
  }

  lockRunning(of: { machineId: string } | { renterUserId: string }): Promise<RentalRow[]> {
    const whose =
      'machineId' in of
        ? sql`r.machine_id = ${of.machineId}`
        : sql`r.renter_user_id = ${of.renterUserId}`;
    return this.lockWhere(allOf(whose, RUNNING));
  }

  /** `partyId` is the business for the owner's side, and the user for the renter's. */
  page(
    side: RentalSide,
    partyId: string,
    { state, view, machineId }: RentalQuery,
    { after, take }: PageWindow<[number]>,
  ): Promise<RentalRow[]> {
    const { party, archived } = SIDES[side];
    const filter = allOf(
      sql`${party} = ${partyId}`,
      view && view !== 'archived' ? VIEWS[view] : sql`${archived} = ${view === 'archived'}`,
      state && sql`r.state = ${state}`,
      machineId && sql`r.machine_id = ${machineId}`,
      after && sql`r.seq < ${after[0]}`,
    );
    // The page is cut before the joins, so that they never run for more rows than are shown.
    return this.db.rows(sql`
      SELECT ${COLUMNS}
      FROM (SELECT * FROM rentals r WHERE ${filter} ORDER BY r.seq DESC LIMIT ${take}) r ${JOINS}
      ORDER BY r.seq DESC`);
  }

  async machineOf(id: string): Promise<string | null | undefined> {
    const row = await this.db.row<{ machineId: string | null }>(sql`
      SELECT machine_id AS "machineId" FROM rentals WHERE id = ${id}`);
    return row?.machineId;
  }

  /** Holds the business's row, so that its currency cannot change while a request copies it. */
  lockTaxRateFor(machineId: string): Promise<{ taxRatePct: number } | undefined> {
    return this.db.row(sql`
      SELECT b.tax_rate_pct AS "taxRatePct"
      FROM businesses b JOIN machines m ON m.business_id = b.id WHERE m.id = ${machineId} FOR SHARE OF b`);
  }

  async isMember(userId: string, businessId: string): Promise<boolean> {
    return !!(await this.db.row(sql`
      SELECT id FROM memberships
      WHERE user_id = ${userId} AND business_id = ${businessId} AND status = 'active'`));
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

  private lockWhere(filter: Sql): Promise<RentalRow[]> {
    return this.db.rows(sql`
      SELECT ${COLUMNS} FROM rentals r ${JOINS} WHERE ${filter} ORDER BY r.seq FOR NO KEY UPDATE OF r`);
  }
}
