import { Injectable } from '@nestjs/common';
import type { Block, Booking, Day, DayRange } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { insertMany, recordsOf } from '../database/bulk';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  allOf,
  anyOf,
  cast,
  json,
  lit,
  onlyIf,
  qb,
  sql,
  type Expression,
  type Subquery,
} from '../database/sql';

export type BookingRow = Omit<Booking, 'kind'>;
export type BlockRow = Block & { seq: number };

interface NewBooking extends DayRange {
  machineId: string;
  rentalId: string;
}

interface NewBlock extends DayRange {
  machineId: string;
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

/** A machine's bookings that may reach `from`. One still out past its end holds the calendar through today. */
export function bookingsFrom(p: {
  machineId: Expression<string>;
  today: Expression<Day>;
  from: Expression<Day>;
}): Subquery<BookingRow> {
  const out = qb
    .selectFrom('rentals as r')
    .where('r.machine_id', '=', p.machineId)
    .where('r.state', '=', lit('active'));
  return qb
    .selectFrom('bookings as k')
    .select((eb) => {
      const customer = eb
        .selectFrom('rentals as r')
        .select('r.customer_id')
        .whereRef('r.id', '=', 'k.rental_id');
      const heldThrough = onlyIf(eb('k.rental_id', '=', out.select('r.id')), cast(p.today, 'date'));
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
    .where('k.end_date', '>=', sql<Day>`least(${p.from}::date, ${out.select('r.end_date')})`)
    .orderBy('k.end_date');
}

const FROM_TODAY = compileOnce((p: Params<{ machineId: string; today: Day }>) =>
  qb
    .selectFrom(bookingsFrom({ ...p, from: p.today }).as('booked'))
    .selectAll()
    .where('endDate', '>=', p.today)
    .orderBy('startDate'),
);

@Injectable()
export class BookingsRepository {
  constructor(private readonly db: Database) {}

  fromToday(machineId: string, today: Day): Promise<BookingRow[]> {
    return this.db.rows(FROM_TODAY({ machineId, today }));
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

  addBlock({ machineId, startDate, endDate, reason = '', createdAt }: NewBlock): Promise<BlockRow> {
    return this.db.one(
      qb
        .insertInto('bookings')
        .values({
          machine_id: machineId,
          start_date: startDate,
          end_date: endDate,
          reason,
          created_at: createdAt,
        })
        .returning(BLOCK),
    );
  }

  async removeBlock(id: string): Promise<void> {
    await this.db.prisma.booking.deleteMany({ where: { id } });
  }

  add(bookings: NewBooking[], now: Date): Promise<void> {
    const rows = bookings.map(({ machineId, rentalId, startDate, endDate }) => ({
      machine_id: machineId,
      rental_id: rentalId,
      start_date: startDate,
      end_date: endDate,
      created_at: now.toISOString(),
    }));
    return this.db.run(insertMany('bookings', rows));
  }

  async moveStarts(moved: { rentalId: string; day: Day }[]): Promise<void> {
    if (moved.length === 0) return;
    const rows = moved.map(({ rentalId, day }) => ({ rental_id: rentalId, start_date: day }));
    await this.db.run(
      qb
        .updateTable('bookings as k')
        .from(recordsOf('bookings', json(rows)).as('moved'))
        .set(({ ref }) => ({ start_date: ref('moved.start_date') }))
        .whereRef('k.rental_id', '=', 'moved.rental_id')
        .where('k.rental_id', '=', anyOf(moved.map(({ rentalId }) => rentalId))),
    );
  }

  extend(rentalIds: string[], day: Day): Promise<void> {
    return this.db.run(
      qb
        .updateTable('bookings')
        .set({ end_date: day })
        .where('rental_id', '=', anyOf(rentalIds))
        .where('end_date', '<', day),
    );
  }

  remove(rentalIds: string[]): Promise<void> {
    return this.db.run(qb.deleteFrom('bookings').where('rental_id', '=', anyOf(rentalIds)));
  }
}
