import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  countOf,
  formatDayRange,
  RENTAL_STATE_LABELS,
  rentalRefusal,
  sideThatMay,
  type CustomerRecord,
  type Day,
  type DayRange,
  type Rental,
  type RentalAction,
  type RentalSide,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Notice } from '../common/notice';
import { requireAsShown } from '../common/writes/shown';
import { refuseArchived, type LockedMachine } from '../machines/machine-state.service';
import { judgeEach, type Named } from '../machines/naming-machine';
import { BillsService } from './bills/bills.service';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { ContractLocks, type LockedMachines } from './contracts/contract-locks.service';
import { ContractsRepository } from './contracts/contracts.repository';
import { RentalListRepository } from './rental-list.repository';
import { sidesOf, toRental } from './rental.mapper';
import type { RentalRow } from './rental.sql';
import { RentalsRepository, type HireTerms, type NewRental } from './rentals.repository';

export interface Mover {
  side: RentalSide;
  userId: string;
}

/** A rental whose locks are held, and that allows the action. */
export interface Admitted extends Named {
  rental: RentalRow;
  machine: LockedMachine;
  mover: Mover;
}

interface Step extends Admitted {
  customer: CustomerRecord;
  locked: LockedMachines;
}

interface Approval extends Named {
  rental: NewRental;
  machine: LockedMachine;
  /** To book, if they are not the rental's own. */
  days?: DayRange;
}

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
    private readonly lists: RentalListRepository,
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

  rowsOf(contractId: string): Promise<RentalRow[]> {
    return this.lists.ofContracts([contractId]);
  }

  /** Takes the locks, and admits the rental. */
  async begin(
    actor: BusinessActor,
    id: string,
    action: RentalAction,
    otherMachineId?: string,
  ): Promise<Step> {
    const { rental, customer, locked } = await this.lock(actor.business.id, id, otherMachineId);
    return { ...(await this.admit(actor, rental, action, locked)), customer, locked };
  }

  /** The rental must allow the action and be as it was shown. */
  async admit(
    actor: BusinessActor,
    rental: RentalRow,
    action: RentalAction,
    locked: LockedMachines,
  ): Promise<Admitted> {
    const mover = requireAllowed(actor, action, rental);
    const machine = locked(rental.machineId);
    await requireAsShown(() => toRental(rental, sidesOf(actor), machine.today), describeChange);
    return { rental, machine, mover };
  }

  /** A rental that staff make, for `addApproved`. */
  approved(machine: LockedMachine, terms: HireTerms): NewRental {
    const at = this.clock.now().toISOString();
    return {
      ...terms,
      id: randomUUID(),
      machineId: machine.id,
      machineName: machine.name,
      ownerBusinessId: machine.businessId,
      note: '',
      state: 'approved',
      timeline: [{ state: 'approved', by: 'owner', at }],
      createdAt: at,
    };
  }

  async addApproved(approvals: Approval[]): Promise<void> {
    await judgeEach(approvals, ({ machine }) => refuseArchived(machine));
    await this.rentals.add(approvals.map(({ rental }) => rental));
    await this.calendar.book(
      approvals.map(({ rental, days = rental, machine, naming }) => ({
        machine,
        naming,
        days,
        rentalId: rental.id,
      })),
    );
  }

  callOff(
    rental: RentalRow,
    state: 'declined' | 'cancelled',
    mover: Mover,
    reason?: string,
  ): Promise<void> {
    const today = this.clock.today(rental.timeZone);
    return this.callOffAll(rental.contractId, today, [{ rental, mover }], state, reason);
  }

  async callOffAll(
    contractId: string,
    today: Day,
    parts: Pick<Admitted, 'rental' | 'mover'>[],
    state: 'declined' | 'cancelled',
    reason?: string,
  ): Promise<void> {
    await this.bookings.remove(parts.map(({ rental }) => rental.id));
    await this.rentals.advance(
      parts.map(({ rental, mover }) => ({ rental, step: { state, by: mover.side, reason } })),
      this.clock.now(),
    );
    await this.bills.closeIfFinished(contractId, today);
    for (const { rental, mover } of parts) await this.tellOtherSide(rental, mover, state, reason);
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
