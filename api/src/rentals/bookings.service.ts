import { Injectable } from '@nestjs/common';
import {
  blockDateProblems,
  can,
  dateConflictMessage,
  formatDayRange,
  type Block,
  type BookingCalendar,
  type CreateBlockRequest,
  type Day,
  type DayRange,
  type Page,
  type PageQuery,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { invalid, refusalAt } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Notice } from '../common/notice';
import { pageOf, windowOf } from '../common/paging';
import { MachineStateService, type LockedMachine } from '../machines/machine-state.service';
import { judgeEach, type Named } from '../machines/naming-machine';
import { toBlock, toBookedDates, toBooking } from './booking.mapper';
import { BookingsRepository } from './bookings.repository';
import { ClashesRepository, type Wanted } from './clashes.repository';

export interface Claim extends Wanted, Named {
  machine: LockedMachine;
}

@Injectable()
export class BookingsService {
  constructor(
    private readonly bookings: BookingsRepository,
    private readonly clashes: ClashesRepository,
    private readonly machines: MachineStateService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async calendar({ business, role }: BusinessActor, machineId: string): Promise<BookingCalendar> {
    const today = this.clock.today(business.timeZone);
    const rows = await this.bookings.fromToday(machineId, today);
    return { today, bookings: rows.map((row) => toBooking(row, can(role, 'rentals.manage'))) };
  }

  async bookedDates(machineId: string, today: Day): Promise<DayRange[]> {
    return (await this.bookings.fromToday(machineId, today)).map(toBookedDates);
  }

  async blocks(machineId: string, query: PageQuery): Promise<Page<Block>> {
    const window = windowOf(query, 'whole');
    return pageOf(
      await this.bookings.blocks(machineId, window),
      window,
      ({ seq }): [number] => [seq],
      toBlock,
    );
  }

  async block(machineId: string, request: CreateBlockRequest): Promise<Block> {
    const machine = await this.machines.lock(machineId);
    const problems = blockDateProblems(request, machine.today);
    if (problems) throw invalid(problems);
    await this.claim([{ machine, days: request }]);
    return toBlock(
      await this.bookings.addBlock({ ...request, machineId, createdAt: this.clock.now() }),
    );
  }

  unblock(id: string): Promise<void> {
    return this.bookings.removeBlock(id);
  }

  /** Gives each rental its days, in place of any that it had. */
  async book(claims: (Claim & { rentalId: string })[]): Promise<void> {
    await this.claim(claims);
    await this.bookings.remove(claims.map(({ rentalId }) => rentalId));
    await this.bookings.add(
      claims.map(({ machine, days, rentalId }) => ({ ...days, machineId: machine.id, rentalId })),
      this.clock.now(),
    );
  }

  /** Comes before any booking of days: refuses taken ones, and tells whoever else has asked for them. */
  async claim(claims: Claim[], field?: string): Promise<void> {
    await this.requireFree(claims, field);
    const requests = await this.clashes.openRequests(claims);
    for (const [index, { machine }] of claims.entries()) {
      for (const request of requests[index] ?? []) {
        await this.events.publish(
          new Notice({
            kind: 'rental',
            businessId: machine.businessId,
            to: { customer: request.renterUserId },
            title: 'Your dates have been taken',
            body: `${machine.name} is no longer free for ${formatDayRange(request)}. Change your request’s dates, or cancel it.`,
            link: `/rentals/${request.id}`,
          }),
        );
      }
    }
  }

  /** The machines must be locked, so that the days stay free until the transaction ends. */
  async requireFree(claims: Claim[], field = 'endDate'): Promise<void> {
    const clashes = await this.clashes.firstBooking(claims);
    await judgeEach(claims, (_, index) => {
      const clash = clashes[index]?.[0];
      if (clash) throw refusalAt('date_conflict', field, dateConflictMessage(clash));
    });
  }

  /** A returned rental has no booking, but still had its days. */
  async requireNotOut(claims: Claim[]): Promise<void> {
    const others = await this.clashes.firstTimeOut(claims);
    await judgeEach(claims, ({ machine }, index) => {
      const other = others[index]?.[0];
      if (!other) return;
      const message = `${machine.name} was out on another rental for ${formatDayRange(other)}.`;
      throw refusalAt('date_conflict', 'on', message);
    });
  }
}
