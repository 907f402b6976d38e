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
import { toBlock, toBookedDates, toBooking } from './booking.mapper';
import { BookingsRepository } from './bookings.repository';
import { ClashesRepository } from './clashes.repository';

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
    await this.claim(machine, request);
    return toBlock(await this.bookings.add({ ...request, machineId, createdAt: this.clock.now() }));
  }

  unblock(id: string): Promise<void> {
    return this.bookings.remove({ id });
  }

  /** Gives a rental these days, in place of any that it had. */
  async book(
    machine: LockedMachine,
    rentalId: string,
    { startDate, endDate }: DayRange,
  ): Promise<void> {
    await this.claim(machine, { startDate, endDate }, rentalId);
    await this.bookings.remove({ rentalId });
    await this.bookings.add({
      machineId: machine.id,
      rentalId,
      startDate,
      endDate,
      createdAt: this.clock.now(),
    });
  }

  /** Comes before any booking of days: refuses taken ones, and tells whoever else has asked for them. */
  async claim(
    machine: LockedMachine,
    dates: DayRange,
    forRentalId?: string,
    field?: string,
  ): Promise<void> {
    await this.requireFree(machine, dates, forRentalId, field);
    for (const request of await this.clashes.openRequests(machine.id, machine.today, dates)) {
      if (request.id === forRentalId) continue;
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

  /** The machine must be locked, so that the dates stay free until the transaction ends. */
  async requireFree(
    machine: { id: string; today: Day },
    dates: DayRange,
    forRentalId?: string,
    field = 'endDate',
  ): Promise<void> {
    const clash = await this.bookings.firstOverlap(machine.id, machine.today, dates, forRentalId);
    if (clash) throw refusalAt('date_conflict', field, dateConflictMessage(clash));
  }
}
