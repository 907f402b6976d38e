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

/** A machine's bookings. One that is still out past its end holds the calendar through today. */
const bookingsOf = (machineId: string, today: Day): Sql => sql`(
  SELECT k.id, k.start_date AS "startDate", k.reason, k.rental_id AS "rentalId",
    u.display_name AS "renterName",
    CASE WHEN r.state = 'active' THEN greatest(k.end_date, ${today}::date) ELSE k.end_date END AS "endDate"
  FROM bookings k
  LEFT JOIN rentals r ON r.id = k.rental_id
  LEFT JOIN users u ON u.id = r.renter_user_id
  WHERE k.machine_id = ${machineId}) booked`;

@Injectable()
export class BookingsRepository {
  constructor(private readonly db: Database) {}

  fromToday(machineId: string, today: Day): Promise<BookingRow[]> {
    return this.db.rows(sql`
      SELECT * FROM ${bookingsOf(machineId, today)} WHERE "endDate" >= ${today} ORDER BY "startDate"`);
  }

  overlapping(machineId: string, today: Day, dates: DayRange): Promise<BookingRow[]> {
    return this.db.rows(sql`
      SELECT * FROM ${bookingsOf(machineId, today)}
      WHERE "startDate" <= ${dates.endDate} AND "endDate" >= ${dates.startDate} ORDER BY "startDate"`);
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
