import { Injectable } from '@nestjs/common';
import type { Block, Booking, Day, DayRange } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { allOf, cast, dayToDate, lit, onlyIf, qb, sql } from '../database/sql';

export type BookingRow = Omit<Booking, 'kind'>;
export type BlockRow = Block & { seq: number };

interface NewBooking extends DayRange {
  machineId: string;
  rentalId?: string;
  reason?: string;
  createdAt: Date;
}

const BLOCK = [
  'id',
  'seq',
  'machine_id as machineId',
  'start_date as startDate',
  'end_date as endDate',
  'reason',
  'created_at as createdAt',
] as const;

/**
 * A machine's bookings that reach `from`; with `to`, the first that starts by then. One still out
 * past its end holds the calendar through today.
 */
const BOOKINGS = compileOnce(
  (p: Params<{ machineId: string; today: Day; from: Day; to?: Day; exceptRentalId?: string }>) => {
    const out = qb
      .selectFrom('rentals as r')
      .where('r.machine_id', '=', p.machineId)
      .where('r.state', '=', lit('active'));
    const booked = qb
      .selectFrom('bookings as k')
      .select((eb) => {
        const customer = eb
          .selectFrom('rentals as r')
          .select('r.customer_id')
          .whereRef('r.id', '=', 'k.rental_id');
        const heldThrough = onlyIf(
          eb('k.rental_id', '=', out.select('r.id')),
          cast(p.today, 'date'),
        );
        return [
          'k.id',
          'k.start_date as startDate',
          'k.reason',
          'k.rental_id as rentalId',
          eb
            .selectFrom('customers as u')
            .select('u.name')
            .where('u.id', '=', customer)
            .as('renterName'),
          eb.fn<Day>('greatest', ['k.end_date', heldThrough]).as('endDate'),
        ];
      })
      .where('k.machine_id', '=', p.machineId)
      .where((eb) =>
        allOf(p.exceptRentalId && eb('k.rental_id', 'is distinct from', p.exceptRentalId)),
      )
      .where('k.end_date', '>=', sql<Day>`least(${p.from}::date, ${out.select('r.end_date')})`)
      .orderBy('k.end_date');
    const reaching = qb
      .selectFrom(booked.as('booked'))
      .selectAll()
      .where('endDate', '>=', p.from)
      .orderBy('startDate');
    return p.to ? reaching.where('startDate', '<=', p.to).limit(lit(1)) : reaching;
  },
);

@Injectable()
export class BookingsRepository {
  constructor(private readonly db: Database) {}

  fromToday(machineId: string, today: Day): Promise<BookingRow[]> {
    return this.db.rows(BOOKINGS({ machineId, today, from: today }));
  }

  firstOverlap(
    machineId: string,
    today: Day,
    dates: DayRange,
    exceptRentalId?: string,
  ): Promise<BookingRow | undefined> {
    return this.db.row(
      BOOKINGS({ machineId, today, from: dates.startDate, to: dates.endDate, exceptRentalId }),
    );
  }

  blocks(machineId: string, { after, take }: PageWindow<[number]>): Promise<BlockRow[]> {
    return this.db.rows(
      qb
        .selectFrom('bookings')
        .select(BLOCK)
        .where('machine_id', '=', machineId)
        .where('rental_id', 'is', null)
        .where((eb) => allOf(after && eb('seq', '<', after[0])))
        .orderBy('seq', 'desc')
        .limit(take),
    );
  }

  add({
    machineId,
    rentalId,
    startDate,
    endDate,
    reason = '',
    createdAt,
  }: NewBooking): Promise<BlockRow> {
    return this.db.one(
      qb
        .insertInto('bookings')
        .values({
          machine_id: machineId,
          rental_id: rentalId ?? null,
          start_date: startDate,
          end_date: endDate,
          reason,
          created_at: createdAt,
        })
        .returning(BLOCK),
    );
  }

  async moveStart(rentalId: string, day: Day): Promise<void> {
    await this.db.prisma.booking.updateMany({
      where: { rentalId },
      data: { startDate: dayToDate(day) },
    });
  }

  extend(rentalId: string, day: Day): Promise<void> {
    return this.db.run(
      qb
        .updateTable('bookings')
        .set({ end_date: day })
        .where('rental_id', '=', rentalId)
        .where('end_date', '<', day),
    );
  }

  async remove(where: { id: string } | { rentalId: string }): Promise<void> {
    await this.db.prisma.booking.deleteMany({ where });
  }
}
