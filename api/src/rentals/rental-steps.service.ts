import { Injectable } from '@nestjs/common';
import {
  addDays,
  formatDayRange,
  type ApproveRentalRequest,
  type CheckOutRequest,
  type Rental,
  type RentalReasonRequest,
  type ReturnRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { dayToDate } from '../database/sql';
import { CustomerRecords } from '../customers/customer-records.service';
import { MachineStateService, type LockedMachine } from '../machines/machine-state.service';
import { MeterService } from '../machines/meter/meter.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { RentalProgressService } from './rental-progress.service';
import { extraDaysOf } from './rental.mapper';
import { RentalsRepository, type RentalRow } from './rentals.repository';
import { RentalsService } from './rentals.service';

/** From the decision on a request to the machine's return. */
@Injectable()
export class RentalStepsService {
  constructor(
    private readonly repository: RentalsRepository,
    private readonly rentals: RentalsService,
    private readonly progress: RentalProgressService,
    private readonly bookings: BookingsRepository,
    private readonly calendar: BookingsService,
    private readonly machines: MachineStateService,
    private readonly meter: MeterService,
    private readonly customers: CustomerRecords,
    private readonly clock: Clock,
  ) {}

  async approve(actor: BusinessActor, id: string, request: ApproveRentalRequest): Promise<Rental> {
    const { renterUserId } = await this.rentals.row(id);
    await this.customers.list(await this.customers.lockOfAccount(actor.business.id, renterUserId));
    const { rental, machine, mover } = await this.progress.begin(actor, id, 'approve');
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
    if (await this.repository.isMember(rental.renterUserId, rental.ownerBusinessId)) {
      throw wrongState('The renter has joined your team, and members cannot rent its machines.');
    }
    await this.calendar.claim(machine, rental, id);
    await this.bookings.add({
      machineId: machine.id,
      rentalId: id,
      startDate,
      endDate,
      createdAt: this.clock.now(),
    });
    await this.progress.advance(rental, { state: 'approved', by: 'owner', reason: request.reason });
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

  async checkOut(actor: BusinessActor, id: string, request: CheckOutRequest): Promise<Rental> {
    const { rental, machine } = await this.progress.begin(actor, id, 'checkOut');
    if (machine.status === 'rented') {
      throw wrongState(`${machine.name} is still out on another rental. Return that one first.`);
    }
    if (machine.status === 'maintenance') {
      throw wrongState(
        `${machine.name} is in the workshop. Complete or cancel its work order first.`,
      );
    }
    await this.bookThroughToday(rental, machine);
    await this.readMeter(machine, 'check_out', id, request);
    await this.progress.advance(
      rental,
      { state: 'active', by: 'owner', reason: request.reason, hourMeter: request.hourMeter },
      { checkedOutOn: dayToDate(machine.today) },
    );
    await this.machines.refreshStatus(machine.id, actor.userId);
    return this.rentals.get(actor, id);
  }

  async return(actor: BusinessActor, id: string, request: ReturnRequest): Promise<Rental> {
    const { rental, machine } = await this.progress.begin(actor, id, 'return');
    const { today } = machine;
    const extraDaysCharged = !!request.chargeExtraDays && extraDaysOf(rental, today) > 0;
    await this.readMeter(machine, 'return', id, request);
    await this.bookings.remove({ rentalId: id });
    await this.progress.advance(
      rental,
      { state: 'returned', by: 'owner', reason: request.reason, hourMeter: request.hourMeter },
      { returnedOn: dayToDate(today), extraDaysCharged },
    );
    await this.machines.refreshStatus(machine.id, actor.userId);
    await this.rentals.draftInvoice({ ...rental, returnedOn: today, extraDaysCharged });
    return this.rentals.get(actor, id);
  }

  /** A machine that leaves outside the agreed dates must not take days that are someone else's. */
  private async bookThroughToday(rental: RentalRow, machine: LockedMachine): Promise<void> {
    const { today } = machine;
    if (today < rental.startDate) {
      await this.calendar.claim(machine, {
        startDate: today,
        endDate: addDays(rental.startDate, -1),
      });
      await this.bookings.moveStart(rental.id, today);
    } else if (today > rental.endDate) {
      await this.calendar.claim(machine, { startDate: today, endDate: today });
    }
  }

  private async readMeter(
    machine: LockedMachine,
    source: 'check_out' | 'return',
    sourceId: string,
    { hourMeter, readOn, confirmMeter, meterReplaced }: CheckOutRequest,
  ): Promise<void> {
    if (hourMeter === undefined) return;
    await this.meter.record(machine, {
      source,
      sourceId,
      hourMeter,
      readOn,
      confirmMeter,
      meterReplaced,
    });
  }
}
