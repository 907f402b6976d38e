import { Injectable } from '@nestjs/common';
import {
  rentalDays,
  type DayRange,
  type RentalStep,
  type RentalTerms,
  type HireFigures,
} from '@rigyard/core';
import { UNFINISHED_IDS } from '../common/turns/unfinished.sql';
import { insertMany, updateMany } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { aliased, allOf, isTrue, lit, qb, sql, type Row } from '../database/sql';
import { activeMembership } from '../memberships/membership.sql';
import { lockContracts } from './contracts/contract.sql';
import { RENTAL_DETAILS, RENTALS, RUNNING, type RentalRow } from './rental.sql';

export type HireTerms = RentalTerms &
  Pick<RentalRow, 'origin' | 'contractId' | 'customerId' | 'renterUserId' | 'currency'> &
  Partial<Pick<RentalRow, 'pricedWithId'>>;

export type NewRental = HireTerms &
  Pick<
    RentalRow,
    | 'id'
    | 'machineId'
    | 'machineName'
    | 'ownerBusinessId'
    | 'note'
    | 'state'
    | 'timeline'
    | 'createdAt'
  >;

export type RentalChanges = Partial<Omit<Row<'rentals'>, 'id' | 'state' | 'timeline'>>;

interface Advance {
  rental: Pick<RentalRow, 'id' | 'timeline'>;
  step: Omit<RentalStep, 'at'>;
  /** Of the same columns for all that advance together. */
  changes?: RentalChanges;
}

const dateColumns = (rental: DayRange & { id: string }) => ({
  id: rental.id,
  start_date: rental.startDate,
  end_date: rental.endDate,
  days: rentalDays(rental),
});

const eb = aliased<{ r: 'rentals' }>();

const BY_ID = compileOnce((p: Params<{ id: string }>) => RENTAL_DETAILS.where('r.id', '=', p.id));

@Injectable()
export class RentalsRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<RentalRow | undefined> {
    return this.db.row(BY_ID({ id }));
  }

  /** Locks their contracts. */
  async lockRunning(of: { machineId: string } | { renterUserId: string }): Promise<RentalRow[]> {
    const running = allOf(
      RUNNING,
      'machineId' in of
        ? eb('r.machine_id', '=', of.machineId)
        : eb('r.renter_user_id', '=', of.renterUserId),
    );
    await this.db.run(lockContracts(RENTALS.select('r.contract_id').where(running)));
    return this.db.rows(RENTAL_DETAILS.where(running).orderBy('r.seq'));
  }

  keysOf(id: string): Promise<Pick<RentalRow, 'machineId' | 'contractId'> | undefined> {
    return this.db.row(
      RENTALS.select(['machine_id as machineId', 'contract_id as contractId']).where('id', '=', id),
    );
  }

  firstToInvoice(renterUserId: string): Promise<RentalRow | undefined> {
    return this.db.row(
      RENTAL_DETAILS.where('r.renter_user_id', '=', renterUserId)
        .where('r.to_invoice', 'is', true)
        .limit(lit(1)),
    );
  }

  /** It has been out, or is on a bill, even a void one. */
  hasTraded(machineId: string): Promise<boolean> {
    const bills = eb
      .selectFrom('contract_bills as cb')
      .select('cb.invoice_id')
      .whereRef('cb.contract_id', '=', 'r.contract_id')
      .where(({ ref }) => sql<boolean>`${ref('r.id')} = ANY(${ref('cb.rental_ids')})`);
    return this.db.any(
      RENTALS.select('r.id')
        .where('r.machine_id', '=', machineId)
        .where(eb('r.checked_out_on', 'is not', null).or(eb.exists(bills)))
        .limit(lit(1)),
    );
  }

  /** Holds the business's row, so that its currency cannot change while a request copies it. */
  lockBusinessOf(
    machineId: string,
  ): Promise<
    { id: string; taxRatePct: number; suspendedFor: string | null; isChanging: boolean } | undefined
  > {
    return this.db.row(
      qb
        .selectFrom('businesses as b')
        .innerJoin('machines as m', 'm.business_id', 'b.id')
        .select(['b.id', 'b.tax_rate_pct as taxRatePct', 'b.suspended_for as suspendedFor'])
        .select((eb) => isTrue(eb('m.id', 'in', UNFINISHED_IDS)).as('isChanging'))
        .where('m.id', '=', machineId)
        .forShare('b'),
    );
  }

  isMember(userId: string, businessId: string): Promise<boolean> {
    return this.db.any(activeMembership(businessId, userId));
  }

  add(rentals: NewRental[]): Promise<void> {
    const rows = rentals.map((rental) => ({
      ...dateColumns(rental),
      origin: rental.origin,
      contract_id: rental.contractId,
      customer_id: rental.customerId,
      renter_user_id: rental.renterUserId,
      owner_business_id: rental.ownerBusinessId,
      machine_id: rental.machineId,
      machine_name: rental.machineName,
      priced_with_id: rental.pricedWithId ?? null,
      currency: rental.currency,
      tax_rate_pct: rental.taxRatePct,
      daily_rate: rental.dailyRate,
      weekly_rate: rental.weeklyRate ?? null,
      monthly_rate: rental.monthlyRate ?? null,
      deposit: rental.deposit,
      note: rental.note,
      state: rental.state,
      timeline: rental.timeline,
      created_at: rental.createdAt,
    }));
    return this.db.run(insertMany('rentals', rows));
  }

  async update(id: string, data: Prisma.RentalUpdateManyMutationInput): Promise<void> {
    await this.db.prisma.rental.updateMany({ where: { id }, data });
  }

  saveDates(rentals: (DayRange & { id: string })[]): Promise<void> {
    return this.db.run(updateMany('rentals', rentals.map(dateColumns)));
  }

  async advance(advances: Advance[], at: Date): Promise<void> {
    const rows = advances.map(({ rental: { id, timeline }, step, changes }) => ({
      ...changes,
      id,
      state: step.state,
      timeline: [...timeline, { ...step, reason: step.reason || undefined, at: at.toISOString() }],
    }));
    if (rows.length > 0) await this.db.run(updateMany('rentals', rows));
  }

  async saveHireFigures(rentals: [id: string, HireFigures][]): Promise<void> {
    const rows = rentals.map(([id, figures]) => ({
      id,
      to_bill: figures.toBill,
      over_billed: figures.overBilled,
      credit_offer: figures.creditOffer,
      to_invoice: figures.toInvoice,
      due_to_bill_on: figures.dueToBillOn,
    }));
    if (rows.length > 0) await this.db.run(updateMany('rentals', rows));
  }
}
