import { Injectable } from '@nestjs/common';
import {
  rentalDays,
  type DayRange,
  type RentalState,
  type RentalStep,
  type HireFigures,
} from '@rigyard/core';
import { UNFINISHED_IDS } from '../common/turns/unfinished.sql';
import { updateMany } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { aliased, allOf, dayToDate, isTrue, lit, qb, sql } from '../database/sql';
import { RENTAL_DETAILS, RENTALS, RUNNING, type RentalRow } from './rental.sql';

export type RentalChanges = Prisma.RentalUpdateManyMutationInput;

export const dateColumns = (dates: DayRange): { startDate: Date; endDate: Date; days: number } => ({
  startDate: dayToDate(dates.startDate),
  endDate: dayToDate(dates.endDate),
  days: rentalDays(dates),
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
    const theirs = RENTALS.select('r.contract_id').where(running);
    await this.db.run(
      qb
        .selectFrom('contracts')
        .select('id')
        .where('id', 'in', theirs)
        .orderBy('seq')
        .forNoKeyUpdate(),
    );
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

  advance(
    rental: Pick<RentalRow, 'id' | 'timeline'>,
    step: Omit<RentalStep, 'at'>,
    at: Date,
    changes: RentalChanges = {},
  ): Promise<void> {
    const steps = [...rental.timeline, { ...step, at: at.toISOString() }];
    const timeline = steps.map((entry) => ({ ...entry, reason: entry.reason || undefined }));
    return this.update(rental.id, { ...changes, state: step.state, timeline });
  }

  async complete(rentals: Pick<RentalRow, 'id' | 'timeline'>[], at: Date): Promise<void> {
    const step: RentalStep = { state: 'completed', by: null, at: at.toISOString() };
    const rows = rentals.map(({ id, timeline }) => ({
      id,
      state: step.state,
      timeline: [...timeline, step],
    }));
    if (rows.length > 0) await this.db.run(updateMany('rentals', rows));
  }

  saveHireFigures(id: string, { dueToBillOn, ...figures }: HireFigures): Promise<void> {
    return this.update(id, { ...figures, dueToBillOn: dueToBillOn && dayToDate(dueToBillOn) });
  }
}
