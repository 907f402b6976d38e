import { Injectable } from '@nestjs/common';
import type { Block, Booking, Day, DayRange } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import { allOf, dayToDate, sql, type Sql } from '../database/sql';

export type BookingRow = Omit<Booking, 'kind'>;
export type BlockRow = Block & { seq: number };

interface NewBooking extends DayRange {
  machineId: string;
  rentalId?: string;
  reason?: string;
  createdAt: Date;
}

const BLOCK = sql`
  id, seq, machine_id AS "machineId", start_date AS "startDate", end_date AS "endDate", reason,
  created_at AS "createdAt"`;

/** A machine's bookings that reach `from`. One still out past its end holds the calendar through today. */
function bookingsOf(machineId: string, today: Day, from: Day): Sql {
  const out = sql`FROM rentals WHERE machine_id = ${machineId} AND state = 'active'`;
  return sql`
    SELECT * FROM (
      SELECT k.id, k.start_date AS "startDate", k.reason, k.rental_id AS "rentalId",
        (SELECT display_name FROM users
          WHERE id = (SELECT renter_user_id FROM rentals WHERE id = k.rental_id)) AS "renterName",
        CASE WHEN k.rental_id = (SELECT id ${out}) THEN greatest(k.end_date, ${today}::date)
          ELSE k.end_date END AS "endDate"
      FROM bookings k
      WHERE k.machine_id = ${machineId} AND k.end_date >= least(${from}::date, (SELECT end_date ${out}))
      ORDER BY k.end_date
    ) booked WHERE "endDate" >= ${from}`;
}

@Injectable()
export class BookingsRepository {
  constructor(private readonly db: Database) {}

  fromToday(machineId: string, today: Day): Promise<BookingRow[]> {
    return this.db.rows(sql`${bookingsOf(machineId, today, today)} ORDER BY "startDate"`);
  }

  firstOverlap(machineId: string, today: Day, dates: DayRange): Promise<BookingRow | undefined> {
    return this.db.row(sql`
      ${bookingsOf(machineId, today, dates.startDate)} AND "startDate" <= ${dates.endDate}
      ORDER BY "startDate" LIMIT 1`);
  }

  blocks(machineId: string, { after, take }: PageWindow<[number]>): Promise<BlockRow[]> {
    return this.db.rows(sql`
      SELECT ${BLOCK} FROM bookings
      WHERE ${allOf(sql`machine_id = ${machineId} AND rental_id IS NULL`, after && sql`seq < ${after[0]}`)}
      ORDER BY seq DESC LIMIT ${take}`);
  }

  add({
    machineId,
    rentalId,
    startDate,
    endDate,
    reason = '',
    createdAt,
  }: NewBooking): Promise<BlockRow> {
    return this.db.one(sql`
      INSERT INTO bookings (machine_id, rental_id, start_date, end_date, reason, created_at)
      VALUES (${machineId}, ${rentalId ?? null}, ${startDate}, ${endDate}, ${reason}, ${createdAt})
      RETURNING ${BLOCK}`);
  }

  async moveStart(rentalId: string, day: Day): Promise<void> {
    await this.db.prisma.booking.updateMany({
      where: { rentalId },
      data: { startDate: dayToDate(day) },
    });
  }

  async remove(where: { id: string } | { rentalId: string }): Promise<void> {
    await this.db.prisma.booking.deleteMany({ where });
  }
}
