import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  formatMoney,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  rentalDateProblems,
  rentalTotals,
  type CreateRentalRequest,
  type Day,
  type Rental,
  type RentalTerms,
  type UpdateRentalRequest,
} from '@rigyard/core';
import type { Actor, BusinessActor } from '../common/access/actor';
import { ApiError, invalid, notFound, notPermitted, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Counters } from '../common/counters';
import { requireAsShown } from '../common/writes/shown';
import { CustomerRecords } from '../customers/customer-records.service';
import { MachineStateService } from '../machines/machine-state.service';
import { BookingsService } from './bookings.service';
import { ContractsRepository } from './contracts/contracts.repository';
import { RentalProgressService } from './rental-progress.service';
import { toRental } from './rental.mapper';
import { RentalsRepository } from './rentals.repository';
import { RentalsService } from './rentals.service';

function requireWithinLimits(terms: RentalTerms, today: Day): void {
  const problems = rentalDateProblems(terms, today);
  if (problems) throw invalid(problems);
  if (rentalTotals(terms).total > LIMITS.amount) throw invalid({ endDate: OVER_AMOUNT_LIMIT });
}

/** The renter's side: asking for a machine, and changing the request until it is decided. */
@Injectable()
export class RentalRequestsService {
  constructor(
    private readonly repository: RentalsRepository,
    private readonly contracts: ContractsRepository,
    private readonly rentals: RentalsService,
    private readonly progress: RentalProgressService,
    private readonly bookings: BookingsService,
    private readonly machines: MachineStateService,
    private readonly customers: CustomerRecords,
    private readonly counters: Counters,
    private readonly clock: Clock,
  ) {}

  async create({ userId }: Actor, request: CreateRentalRequest): Promise<Rental> {
    const { machineId, startDate, endDate, note = '', expectedTotal } = request;
    const business = await this.repository.lockBusinessOf(machineId);
    if (!business) throw notFound('machine');
    if (business.isChanging)
      throw wrongState('This listing is being changed. Try again in a moment.');
    const customer = await this.customers.lockOfAccount(business.id, userId);
    const machine = await this.machines.lock(machineId);
    if (await this.repository.isMember(userId, machine.businessId)) {
      throw notPermitted('You cannot rent a machine from your own business.');
    }

    const { dailyRate, weeklyRate, monthlyRate, deposit, currency, today } = machine;
    const taxRatePct = customer.taxRatePct ?? business.taxRatePct;
    const terms = { startDate, endDate, dailyRate, weeklyRate, monthlyRate, deposit, taxRatePct };
    requireWithinLimits(terms, today);
    const isBarred = business.suspendedFor !== null || machine.takenDownFor !== undefined;
    if (!machine.listed || machine.status === 'archived' || isBarred) {
      throw wrongState('This machine is not on the marketplace.');
    }
    await this.bookings.requireFree([{ machine, days: terms }]);
    const { total } = rentalTotals(terms);
    const newPrice = (): string =>
      `The price has changed: these dates now cost ${formatMoney(total, currency)}.`;
    if ((expectedTotal ?? total) !== total) throw new ApiError('edit_conflict', newPrice());
    await requireAsShown(() => ({ ...terms, currency }), newPrice);

    const now = this.clock.now();
    const contractId = await this.contracts.create({
      businessId: business.id,
      number: (await this.counters.next(business.id, 'RC')).number,
      origin: 'marketplace',
      customerId: customer.id,
      currency,
      taxRatePct,
      charges: [],
      createdAt: now,
    });
    const id = randomUUID();
    await this.repository.add([
      {
        id,
        origin: 'marketplace',
        contractId,
        customerId: customer.id,
        ...terms,
        machineId,
        machineName: machine.name,
        ownerBusinessId: machine.businessId,
        renterUserId: userId,
        currency,
        note,
        state: 'requested',
        timeline: [{ state: 'requested', by: 'renter', at: now.toISOString() }],
        createdAt: now.toISOString(),
      },
    ]);
    const rental = await this.progress.row(id);
    await this.progress.tellOtherSide(rental, { side: 'renter', userId }, 'requested', note);
    return toRental(rental, ['renter'], today);
  }

  async update(actor: BusinessActor, id: string, request: UpdateRentalRequest): Promise<Rental> {
    const { rental, machine, mover } = await this.progress.begin(actor, id, 'edit');
    const { machineId = machine.id, note, ...dates } = request;
    if (machineId !== machine.id) {
      throw invalid({ machineId: 'A request cannot move to another machine. Make a new one.' });
    }
    const changed = { ...rental, ...dates };
    const hasMoved = changed.startDate !== rental.startDate || changed.endDate !== rental.endDate;
    if (hasMoved) {
      requireWithinLimits(changed, machine.today);
      await this.bookings.requireFree([{ machine, days: changed }]);
    }
    if (note !== undefined && note !== rental.note) {
      const remark = note ? `The note is now: ${note}` : 'The note was removed.';
      await this.progress.tellOtherSide(changed, mover, 'changed', remark);
    } else if (hasMoved) {
      await this.progress.tellOtherSide(changed, mover, 'changed');
    }
    await this.repository.saveDates([changed]);
    await this.repository.update(id, { note });
    return this.rentals.get(actor, id);
  }
}
