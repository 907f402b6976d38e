import type { Block, Booking, DayRange } from '@rigyard/core';
import type { BlockRow, BookingRow } from './bookings.repository';

export const toBookedDates = ({ startDate, endDate }: DayRange): DayRange => ({
  startDate,
  endDate,
});

export const toBlock = (row: BlockRow): Block => ({
  id: row.id,
  machineId: row.machineId,
  ...toBookedDates(row),
  reason: row.reason,
  createdAt: row.createdAt,
});

export const toBooking = (row: BookingRow, seesRentals: boolean): Booking => ({
  id: row.id,
  kind: row.rentalId ? 'rental' : 'block',
  ...toBookedDates(row),
  reason: row.reason,
  rentalId: seesRentals ? row.rentalId : null,
  renterName: seesRentals ? row.renterName : null,
});
