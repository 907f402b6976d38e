import { Injectable } from '@nestjs/common';
import {
  countOf,
  formatDayRange,
  RENTAL_STATE_LABELS,
  rentalRefusal,
  sideThatMay,
  type CustomerRecord,
  type DayRange,
  type Rental,
  type RentalAction,
  type RentalSide,
  type RentalTerms,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Notice } from '../common/notice';
import { requireAsShown } from '../common/writes/shown';
import { refuseArchived, type LockedMachine } from '../machines/machine-state.service';
import { BillsService } from './bills/bills.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { ContractLocks, type LockedMachines } from './contracts/contract-locks.service';
import { ContractsRepository } from './contracts/contracts.repository';
import { sidesOf, toRental } from './rental.mapper';
import type { RentalRow } from './rental.sql';
import { dateColumns, RentalsRepository } from './rentals.repository';

export interface Mover {
  side: RentalSide;
  userId: string;
}

interface Step {
  rental: RentalRow;
  machine: LockedMachine;
  customer: CustomerRecord;
  mover: Mover;
  locked: LockedMachines;
}

type NewRental = RentalTerms &
  Pick<Rental, 'origin' | 'contractId' | 'customerId' | 'renterUserId' | 'currency'> & {
    pricedWithId?: string;
  };

export function requireAllowed(
  actor: BusinessActor,
  action: RentalAction,
  { state }: RentalRow,
): Mover {
  const side = sideThatMay(action, { state, sides: sidesOf(actor) });
  if (!side) throw wrongState(rentalRefusal(action, state));
  return { side, userId: actor.userId };
}

function describeChange(rental: Rental): string {
  const state = RENTAL_STATE_LABELS[rental.state].toLowerCase();
  const extra = rental.extraDays > 0 ? `, with ${countOf(rental.extraDays, 'extra day')}` : '';
  return `This rental has changed. It is now ${state} for ${formatDayRange(rental)}${extra}.`;
}

/** What every step of a rental shares: its locks, its timeline and word to the other side. */
@Injectable()
export class RentalProgressService {
  constructor(
    private readonly rentals: RentalsRepository,
    private readonly bookings: BookingsRepository,
    private readonly contracts: ContractsRepository,
    private readonly locks: ContractLocks,
    private readonly calendar: BookingsService,
    private readonly bills: BillsService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  /** Locks the rental's customer, its machine with any other that the step needs, and its contract. */
  async lock(
    businessId: string,
    id: string,
    otherMachineId?: string,
  ): Promise<Omit<Step, 'machine' | 'mover'>> {
    const keys = await this.rentals.keysOf(id);
    if (!keys) throw notFound('rental');
    const customer = await this.locks.lockCustomerOf(keys.contractId);
    const locked = await this.locks.lockMachines(businessId, [keys.machineId, otherMachineId]);
    await this.contracts.lock(keys.contractId);
    return { rental: await this.row(id), customer, locked };
  }

  async row(id: string): Promise<RentalRow> {
    const row = await this.rentals.byId(id);
    if (!row) throw notFound('rental');
    return row;
  }

  /** Takes the locks. The rental must allow the action and be as it was shown. */
  async begin(
    actor: BusinessActor,
    id: string,
    action: RentalAction,
    otherMachineId?: string,
  ): Promise<Step> {
    const { rental, customer, locked } = await this.lock(actor.business.id, id, otherMachineId);
    const mover = requireAllowed(actor, action, rental);
    const machine = locked(rental.machineId);
    await requireAsShown(() => toRental(rental, sidesOf(actor), machine.today), describeChange);
    return { rental, machine, customer, mover, locked };
  }

  /** A rental that staff make for a locked machine. It books its own dates, unless `days` differ. */
  async addApproved(
    machine: LockedMachine,
    terms: NewRental,
    days: DayRange = terms,
  ): Promise<RentalRow> {
    refuseArchived(machine);
    const { origin, contractId, customerId, renterUserId, pricedWithId, currency, taxRatePct } =
      terms;
    const { dailyRate, weeklyRate, monthlyRate, deposit } = terms;
    const now = this.clock.now();
    const id = await this.rentals.create({
      ...{ origin, contractId, customerId, renterUserId, pricedWithId, currency, taxRatePct },
      ...{ dailyRate, weeklyRate, monthlyRate, deposit },
      ...dateColumns(terms),
      machineId: machine.id,
      machineName: machine.name,
      ownerBusinessId: machine.businessId,
      state: 'approved',
      timeline: [{ state: 'approved', by: 'owner', at: now.toISOString() }],
      createdAt: now,
    });
    await this.calendar.book(machine, id, days);
    return this.row(id);
  }

  async callOff(
    rental: RentalRow,
    state: 'declined' | 'cancelled',
    mover: Mover,
    reason?: string,
  ): Promise<void> {
    await this.bookings.remove({ rentalId: rental.id });
    await this.rentals.advance(rental, { state, by: mover.side, reason }, this.clock.now());
    await this.bills.closeIfFinished(rental.contractId, this.clock.today(rental.timeZone));
    await this.tellOtherSide(rental, mover, state, reason);
  }

  tellOtherSide(
    rental: RentalRow,
    { side, userId }: Mover,
    done: string,
    remark = '',
  ): Promise<void> {
    const who = side === 'owner' ? rental.businessName : rental.renterName;
    const what = `${who} ${done} the rental of ${rental.machineName} for ${formatDayRange(rental)}.`;
    return this.events.publish(
      new Notice({
        kind: 'rental',
        businessId: rental.ownerBusinessId,
        to: side === 'owner' ? { customer: rental.renterUserId } : { office: true },
        byUserId: userId,
        title: `Rental ${done}`,
        body: `${what} ${remark}`.trim(),
        link: `/rentals/${rental.id}`,
      }),
    );
  }
}
