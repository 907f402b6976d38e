import { Injectable } from '@nestjs/common';
import {
  addDays,
  extensionProblems,
  formatDayRange,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  rentalTotals,
  type ApproveRentalRequest,
  type Day,
  type ExtendRequest,
  type Rental,
  type RentalReasonRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, invalid, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { CustomerRecords } from '../customers/customer-records.service';
import { MachineStateService } from '../machines/machine-state.service';
import { judgeEach } from '../machines/naming-machine';
import { HireFiguresService } from './bills/hire-figures.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { RentalProgressService, type Admitted } from './rental-progress.service';
import { RentalsRepository } from './rentals.repository';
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
    await this.calendar.book([{ machine, rentalId: id, days: rental }]);
    await this.customers.list(customer);
    await this.repository.advance(
      [{ rental, step: { state: 'approved', by: 'owner', reason: request.reason } }],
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
    const admitted = await this.progress.begin(actor, id, 'extend');
    await this.extendAll(actor, admitted.rental.contractId, [admitted], endDate);
    return this.rentals.get(actor, id);
  }

  async extendAll(
    actor: BusinessActor,
    contractId: string,
    admitted: Admitted[],
    endDate: Day,
  ): Promise<void> {
    const redated = await judgeEach(admitted, async ({ rental }) => {
      // After a swap, the first rental still has the agreed dates.
      const first = rental.pricedWithId ? await this.progress.row(rental.pricedWithId) : rental;
      const problems = extensionProblems(first, endDate);
      if (problems) throw invalid(problems);
      if (rentalTotals({ ...first, endDate }).total > LIMITS.amount)
        throw invalid({ endDate: OVER_AMOUNT_LIMIT });
      return [...new Set([first, rental])].map(({ id, startDate }) => ({ id, startDate, endDate }));
    });
    await this.calendar.claim(
      admitted.map(({ rental, machine, naming }) => ({
        machine,
        naming,
        rentalId: rental.id,
        days: { startDate: addDays(rental.endDate, 1), endDate },
      })),
    );
    await this.bookings.extend(
      admitted.map(({ rental }) => rental.id),
      endDate,
    );
    await this.repository.saveDates(redated.flat());
    await this.machines.settleStatuses(
      admitted.map(({ machine }) => machine),
      actor.userId,
    );
    await this.hireFigures.refresh(contractId);
    for (const { rental, mover } of admitted)
      await this.progress.tellOtherSide({ ...rental, endDate }, mover, 'extended');
  }
}
