import { Injectable } from '@nestjs/common';
import {
  addDays,
  billThroughDays,
  earlierOf,
  formatDay,
  formatDayRange,
  hireOf,
  laterOf,
  LONGEST_RENTAL_DAYS,
  returnChanges,
  type CheckOutRequest,
  type Day,
  type DayRange,
  type Rental,
  type ReturnRequest,
  type SwapRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { invalid, refusalAt, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { dayToDate } from '../database/sql';
import { MachineStateService, type LockedMachine } from '../machines/machine-state.service';
import { MeterService, refuseFutureDay } from '../machines/meter/meter.service';
import { BillsService } from './bills/bills.service';
import { BilledContractsRepository } from './bills/billed-contracts.repository';
import { HireFiguresService } from './bills/hire-figures.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { ClashesRepository } from './clashes.repository';
import { namingMachine } from './contracts/naming-machine';
import { RentalProgressService } from './rental-progress.service';
import { MachineHandedOver, type Handover } from './rental.events';
import type { RentalRow } from './rental.sql';
import { RentalsRepository, type RentalChanges } from './rentals.repository';
import { RentalsService } from './rentals.service';

function returnDayOf({ checkedOutOn }: RentalRow, today: Day, on = today): Day {
  refuseFutureDay('on', on, today);
  if (checkedOutOn && on < earlierOf(checkedOutOn, today)) {
    throw invalid({
      on: `It went out on ${formatDay(checkedOutOn)}. Choose that day or a later one.`,
    });
  }
  // A change of time zone can put the check-out a day ahead of today.
  return laterOf(on, checkedOutOn ?? on);
}

/** A machine leaves the yard, comes back, or takes another's place. */
@Injectable()
export class MachineMovesService {
  constructor(
    private readonly repository: RentalsRepository,
    private readonly bookings: BookingsRepository,
    private readonly clashes: ClashesRepository,
    private readonly billedContracts: BilledContractsRepository,
    private readonly rentals: RentalsService,
    private readonly progress: RentalProgressService,
    private readonly calendar: BookingsService,
    private readonly bills: BillsService,
    private readonly hireFigures: HireFiguresService,
    private readonly machines: MachineStateService,
    private readonly meter: MeterService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async checkOut(actor: BusinessActor, id: string, request: CheckOutRequest): Promise<Rental> {
    const { rental, machine } = await this.progress.begin(actor, id, 'checkOut');
    await this.handOut(actor, rental, machine, request);
    return this.rentals.get(actor, id);
  }

  async return(actor: BusinessActor, id: string, request: ReturnRequest): Promise<Rental> {
    const { contractId, today } = await this.returnUnbilled(actor, id, request);
    await this.bills.closeIfFinished(contractId, today);
    return this.rentals.get(actor, id);
  }

  /** The caller goes on to `closeIfFinished`. */
  async returnUnbilled(
    actor: BusinessActor,
    id: string,
    request: ReturnRequest,
  ): Promise<{ contractId: string; today: Day }> {
    const { rental, machine } = await this.progress.begin(actor, id, 'return');
    const on = returnDayOf(rental, machine.today, request.on);
    const hire = hireOf(await this.billedContracts.lock(rental.contractId), id);
    const changes = returnChanges(hire, { ...request, on }, machine.today);
    const { billThrough, extraDaysCharged } = changes;
    const allowed = billThroughDays(hire, changes);
    if (billThrough && (billThrough < allowed.startDate || billThrough > allowed.endDate)) {
      throw invalid({ billThrough: `Choose a day within ${formatDayRange(allowed)}.` });
    }
    await this.takeBack(
      rental,
      { actor, machine, on, handover: request },
      { extraDaysCharged, billThrough: billThrough && dayToDate(billThrough) },
    );
    return { contractId: rental.contractId, today: machine.today };
  }

  async swap(actor: BusinessActor, id: string, request: SwapRequest): Promise<Rental> {
    const { machineId, returned, ...handover } = request;
    const { rental, machine, mover, locked } = await this.progress.begin(
      actor,
      id,
      'swap',
      machineId,
    );
    const next = locked(machineId, 'machineId');
    if (next.id === machine.id) throw invalid({ machineId: 'Choose another machine.' });
    const on = returnDayOf(rental, machine.today, request.on);
    const { endDate } = rental;
    const terms = {
      ...rental,
      startDate: earlierOf(laterOf(on, rental.startDate), endDate),
      deposit: 0,
      pricedWithId: rental.pricedWithId ?? id,
    };
    const days = { startDate: on, endDate: laterOf(on, endDate) };
    const successor = await namingMachine(
      next,
      () => 'machineId',
      () => this.progress.addApproved(next, terms, days),
    );
    await namingMachine(
      machine,
      (field = 'on') => (field === 'on' ? field : `returned.${field}`),
      () =>
        this.takeBack(
          rental,
          { actor, machine, on, handover: { ...returned, reason: request.reason } },
          { swappedForId: successor.id },
        ),
    );
    await namingMachine(
      next,
      (field = 'machineId') => field,
      () => this.handOut(actor, successor, next, { ...handover, on }),
    );
    await this.progress.tellOtherSide(rental, mover, 'changed', `${next.name} takes its place.`);
    return this.rentals.get(actor, successor.id);
  }

  /** Checks out an approved rental whose locks are held. */
  async handOut(
    actor: BusinessActor,
    rental: RentalRow,
    machine: LockedMachine,
    request: CheckOutRequest,
  ): Promise<void> {
    const { on = machine.today } = request;
    refuseFutureDay('on', on, machine.today);
    if (on < earlierOf(machine.today, addDays(rental.endDate, 1 - LONGEST_RENTAL_DAYS))) {
      throw invalid({ on: `A rental may last at most ${LONGEST_RENTAL_DAYS} days.` });
    }
    if (machine.status === 'rented') {
      throw wrongState(`${machine.name} is still out on another rental. Return that one first.`);
    }
    if (machine.status === 'maintenance') {
      throw wrongState(
        `${machine.name} is in the workshop. Complete or cancel its work order first.`,
      );
    }
    await this.requireNotOut(machine, {
      startDate: on,
      endDate: on > rental.endDate ? machine.today : rental.endDate,
    });
    // A machine that leaves outside the agreed dates must not take days that are someone else's.
    if (on < rental.startDate) {
      await this.calendar.claim(
        machine,
        { startDate: on, endDate: addDays(rental.startDate, -1) },
        rental.id,
        'on',
      );
      await this.bookings.moveStart(rental.id, on);
    } else if (on > rental.endDate) {
      await this.calendar.claim(machine, { startDate: on, endDate: on }, rental.id, 'on');
    }
    const handover = { direction: 'out' as const, actor, machine, on, handover: request };
    await this.record(rental, handover, { checkedOutOn: dayToDate(on), warnedOf: null });
    await this.hireFigures.refresh(rental.contractId);
  }

  private async takeBack(
    rental: RentalRow,
    handover: Omit<Handover, 'direction' | 'rentalId'>,
    changes: RentalChanges,
  ): Promise<void> {
    const { machine, on } = handover;
    await this.requireNotOut(machine, { startDate: rental.checkedOutOn ?? on, endDate: on });
    await this.bookings.remove({ rentalId: rental.id });
    await this.record(
      rental,
      { ...handover, direction: 'back' },
      { ...changes, returnedOn: dayToDate(on) },
    );
  }

  private async requireNotOut(machine: LockedMachine, days: DayRange): Promise<void> {
    const other = await this.clashes.timeOut(machine.id, days);
    if (!other) return;
    throw refusalAt(
      'date_conflict',
      'on',
      `${machine.name} was out on another rental for ${formatDayRange(other)}.`,
    );
  }

  private async record(
    rental: RentalRow,
    given: Omit<Handover, 'rentalId'>,
    changes: RentalChanges,
  ): Promise<void> {
    const { direction, machine, on, actor } = given;
    const {
      hourMeter,
      readOn = earlierOf(on, machine.today),
      confirmMeter,
      meterReplaced,
      reason,
      overrideReason,
    } = given.handover;
    if (hourMeter !== undefined) {
      const source = direction === 'out' ? 'check_out' : 'return';
      await this.meter.record(machine, {
        source,
        sourceId: rental.id,
        hourMeter,
        readOn,
        confirmMeter,
        meterReplaced,
      });
    }
    await this.events.publish(new MachineHandedOver({ ...given, rentalId: rental.id }));
    const state = direction === 'out' ? 'active' : 'returned';
    await this.repository.advance(
      rental,
      { state, by: 'owner', reason, hourMeter, overrideReason: overrideReason || undefined },
      this.clock.now(),
      changes,
    );
    await this.machines.refreshStatus(machine.id, actor.userId);
  }
}
