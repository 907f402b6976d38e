import { Injectable } from '@nestjs/common';
import {
  addDays,
  extensionProblems,
  formatDayRange,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  rentalTotals,
  type ApproveRentalRequest,
  type ExtendRequest,
  type Rental,
  type RentalReasonRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, invalid, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { CustomerRecords } from '../customers/customer-records.service';
import { MachineStateService } from '../machines/machine-state.service';
import { HireFiguresService } from './bills/hire-figures.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { RentalProgressService } from './rental-progress.service';
import { dateColumns, RentalsRepository } from './rentals.repository';
import { RentalsService } from './rentals.service';

/** The steps that take a machine's days or give them up. */
@Injectable()
export class RentalStepsService {
  constructor(
    private readonly repository: RentalsRepository,
    private readonly rentals: RentalsService,
    private readonly progress: RentalProgressService,
    private readonly bookings: BookingsRepository,
    private readonly calendar: BookingsService,
    private readonly hireFigures: HireFiguresService,
    private readonly machines: MachineStateService,
    private readonly customers: CustomerRecords,
    private readonly clock: Clock,
  ) {}

  async approve(actor: BusinessActor, id: string, request: ApproveRentalRequest): Promise<Rental> {
    const { rental, machine, customer, mover } = await this.progress.begin(actor, id, 'approve');
    const { startDate, endDate } = request.expectedDates ?? rental;
    if (startDate !== rental.startDate || endDate !== rental.endDate) {
      throw new ApiError(
        'edit_conflict',
        `The renter has changed the dates to ${formatDayRange(rental)}.`,
      );
    }
    if (startDate < machine.today) {
      throw wrongState(
        'The start date has passed. The renter can choose new dates, or you can decline.',
      );
    }
    if (customer.userId && (await this.repository.isMember(customer.userId, customer.businessId))) {
      throw wrongState('The renter has joined your team, and members cannot rent its machines.');
    }
    await this.calendar.book(machine, id, rental);
    await this.customers.list(customer);
    await this.repository.advance(
      rental,
      { state: 'approved', by: 'owner', reason: request.reason },
      this.clock.now(),
    );
    await this.progress.tellOtherSide(rental, mover, 'approved', request.reason);
    return this.rentals.get(actor, id);
  }

  async callOff(
    actor: BusinessActor,
    id: string,
    action: 'decline' | 'cancel',
    { reason }: RentalReasonRequest,
  ): Promise<Rental> {
    const { rental, mover } = await this.progress.begin(actor, id, action);
    await this.progress.callOff(
      rental,
      action === 'decline' ? 'declined' : 'cancelled',
      mover,
      reason,
    );
    return this.rentals.get(actor, id);
  }

  async extend(actor: BusinessActor, id: string, { endDate }: ExtendRequest): Promise<Rental> {
    const { rental, machine, mover } = await this.progress.begin(actor, id, 'extend');
    // After a swap, the first rental still has the agreed dates.
    const first = rental.pricedWithId ? await this.progress.row(rental.pricedWithId) : rental;
    const problems = extensionProblems(first, endDate);
    if (problems) throw invalid(problems);
    if (rentalTotals({ ...first, endDate }).total > LIMITS.amount)
      throw invalid({ endDate: OVER_AMOUNT_LIMIT });
    await this.calendar.claim(machine, { startDate: addDays(rental.endDate, 1), endDate }, id);
    await this.bookings.extend(id, endDate);
    for (const { id: each, startDate } of new Set([first, rental])) {
      await this.repository.update(each, dateColumns({ startDate, endDate }));
    }
    await this.machines.refreshStatus(machine.id, actor.userId);
    await this.hireFigures.refresh(rental.contractId);
    await this.progress.tellOtherSide({ ...rental, endDate }, mover, 'extended');
    return this.rentals.get(actor, id);
  }
}
