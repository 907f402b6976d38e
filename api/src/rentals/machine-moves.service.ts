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
  type Rental,
  type ReturnRequest,
  type SwapRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { invalid, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { MachineStateService, type LockedMachine } from '../machines/machine-state.service';
import { MeterService, refuseFutureDay } from '../machines/meter/meter.service';
import { judgeEach, namingMachine, type Named } from '../machines/naming-machine';
import { BillsService } from './bills/bills.service';
import { BilledContractsRepository } from './bills/billed-contracts.repository';
import { HireFiguresService } from './bills/hire-figures.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService, type Claim } from './bookings.service';
import { RentalProgressService } from './rental-progress.service';
import { MachinesHandedOver } from './rental.events';
import type { RentalRow } from './rental.sql';
import { RentalsRepository, type RentalChanges } from './rentals.repository';
import { RentalsService } from './rentals.service';

interface Leaving extends Named {
  rental: Pick<RentalRow, 'id' | 'startDate' | 'endDate' | 'timeline'>;
  machine: LockedMachine;
  handover: CheckOutRequest;
}

interface Returning extends Leaving {
  rental: RentalRow;
  handover: ReturnRequest;
}

type Judged<Move> = Move & { on: Day; changes: RentalChanges };

const claimOf = ({ rental, machine, naming }: Leaving, startDate: Day, endDate: Day): Claim => ({
  machine,
  naming,
  rentalId: rental.id,
  days: { startDate, endDate },
});

function checkOutDayOf({ rental, machine, handover: { on = machine.today } }: Leaving): Day {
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
  return on;
}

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
    await this.handOut(actor, rental.contractId, [{ rental, machine, handover: request }]);
    return this.rentals.get(actor, id);
  }

  async return(actor: BusinessActor, id: string, request: ReturnRequest): Promise<Rental> {
    const { rental, machine } = await this.progress.begin(actor, id, 'return');
    await this.returnUnbilled(actor, rental.contractId, [{ rental, machine, handover: request }]);
    await this.bills.closeIfFinished(rental.contractId, machine.today);
    return this.rentals.get(actor, id);
  }

  /** For rentals that have been admitted. The caller goes on to `closeIfFinished`. */
  async returnUnbilled(
    actor: BusinessActor,
    contractId: string,
    returning: Returning[],
  ): Promise<void> {
    const contract = await this.billedContracts.lock(contractId);
    const moves = await judgeEach(returning, (move) => {
      const { rental, machine, handover } = move;
      const on = returnDayOf(rental, machine.today, handover.on);
      const hire = hireOf(contract, rental.id);
      const returned = returnChanges(hire, { ...handover, on }, machine.today);
      const { billThrough, extraDaysCharged } = returned;
      const allowed = billThroughDays(hire, returned);
      if (billThrough && (billThrough < allowed.startDate || billThrough > allowed.endDate)) {
        throw invalid({ billThrough: `Choose a day within ${formatDayRange(allowed)}.` });
      }
      const changes = { extra_days_charged: extraDaysCharged, bill_through: billThrough };
      return { ...move, on, changes };
    });
    await this.takeBack(actor, moves);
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
    const successor = { rental: this.progress.approved(next, terms), machine: next };
    await this.progress.addApproved([
      { ...successor, days, naming: namingMachine(next, () => 'machineId') },
    ]);
    await this.takeBack(actor, [
      {
        rental,
        machine,
        on,
        handover: { ...returned, reason: request.reason },
        changes: { swapped_for_id: successor.rental.id },
        naming: namingMachine(machine, (field = 'on') =>
          field === 'on' ? field : `returned.${field}`,
        ),
      },
    ]);
    const naming = namingMachine(next, (field = 'machineId') => field);
    await this.handOut(actor, rental.contractId, [
      { ...successor, handover: { ...handover, on }, naming },
    ]);
    await this.progress.tellOtherSide(rental, mover, 'changed', `${next.name} takes its place.`);
    return this.rentals.get(actor, successor.rental.id);
  }

  /** Checks out approved rentals whose locks are held. */
  async handOut(actor: BusinessActor, contractId: string, leaving: Leaving[]): Promise<void> {
    const moves = await judgeEach(leaving, (move) => {
      const on = checkOutDayOf(move);
      return { ...move, on, changes: { checked_out_on: on, warned_of: null } };
    });
    const early = moves.filter(({ rental, on }) => on < rental.startDate);
    const late = moves.filter(({ rental, on }) => on > rental.endDate);
    await this.calendar.requireNotOut(
      moves.map((move) =>
        claimOf(move, move.on, late.includes(move) ? move.machine.today : move.rental.endDate),
      ),
    );
    // A machine that leaves outside the agreed dates must not take days that are someone else's.
    const outside = [
      ...early.map((move) => claimOf(move, move.on, addDays(move.rental.startDate, -1))),
      ...late.map((move) => claimOf(move, move.on, move.on)),
    ];
    await this.calendar.claim(outside, 'on');
    await this.bookings.moveStarts(
      early.map(({ rental, on }) => ({ rentalId: rental.id, day: on })),
    );
    await this.record(actor, 'out', moves);
    await this.hireFigures.refresh(contractId);
  }

  private async takeBack(actor: BusinessActor, moves: Judged<Returning>[]): Promise<void> {
    await this.calendar.requireNotOut(
      moves.map((move) => claimOf(move, move.rental.checkedOutOn ?? move.on, move.on)),
    );
    await this.bookings.remove(moves.map(({ rental }) => rental.id));
    const dated = moves.map((move) => ({
      ...move,
      changes: { ...move.changes, returned_on: move.on },
    }));
    await this.record(actor, 'back', dated);
  }

  private async record(
    actor: BusinessActor,
    direction: 'out' | 'back',
    moves: Judged<Leaving>[],
  ): Promise<void> {
    const [source, state] =
      direction === 'out' ? (['check_out', 'active'] as const) : (['return', 'returned'] as const);
    await this.meter.recordAll(
      moves.flatMap(({ rental, machine, on, handover, naming }) => {
        const { hourMeter, readOn = earlierOf(on, machine.today) } = handover;
        if (hourMeter === undefined) return [];
        return {
          machine,
          naming,
          given: { ...handover, hourMeter, readOn, source, sourceId: rental.id },
        };
      }),
    );
    await this.events.publish(new MachinesHandedOver(actor, direction, moves));
    await this.repository.advance(
      moves.map(({ rental, changes, handover: { reason, hourMeter, overrideReason } }) => ({
        rental,
        changes,
        step: {
          state,
          by: 'owner',
          reason,
          hourMeter,
          overrideReason: overrideReason || undefined,
        },
      })),
      this.clock.now(),
    );
    await this.machines.settleStatuses(
      moves.map(({ machine }) => machine),
      actor.userId,
    );
  }
}
