import { formatDay, formatDayRange, type Day, type DayRange, type Instant } from '../common/days';
import type { FieldProblems } from '../common/errors';
import { IsDay, IsText } from '../models';
import { rentalDays } from './pricing';

export const LONGEST_RENTAL_DAYS = 365;

/** Dates that the owner keeps free of rentals. */
export interface Block extends DayRange {
  id: string;
  machineId: string;
  reason: string;
  createdAt: Instant;
}

/** Days that are taken, by a block or by an approved or active rental. */
export interface Booking extends DayRange {
  id: string;
  kind: 'block' | 'rental';
  /** Empty for a rental. */
  reason: string;
  /** Null for a block, and for those who do not manage rentals. */
  rentalId: string | null;
  renterName: string | null;
}

/** A machine's bookings from the business's today on, earliest first. */
export interface BookingCalendar {
  today: Day;
  bookings: Booking[];
}

export class DatesRequest implements DayRange {
  @IsDay({ whenMissing: 'Choose the first day.' })
  startDate!: Day;

  @IsDay({ whenMissing: 'Choose the last day.' })
  endDate!: Day;
}

export class CreateBlockRequest extends DatesRequest {
  @IsText({ max: 200, whenMissing: 'Say why these dates are blocked.' })
  reason!: string;
}

const BACKWARDS = { endDate: 'The end date must not be before the start date.' };

/** A block may have begun already, as downtime is often entered late. */
export function blockDateProblems(dates: DayRange, today: Day): FieldProblems | undefined {
  if (dates.endDate < dates.startDate) return BACKWARDS;
  return dates.endDate < today ? { endDate: 'These dates have already passed.' } : undefined;
}

/** A hire at the counter may start in the past, so that a yard can move in with machines out. */
export function hireDateProblems(dates: DayRange): FieldProblems | undefined {
  if (dates.endDate < dates.startDate) return BACKWARDS;
  return rentalDays(dates) > LONGEST_RENTAL_DAYS
    ? { endDate: `A rental may last at most ${LONGEST_RENTAL_DAYS} days.` }
    : undefined;
}

export const rentalDateProblems = (dates: DayRange, today: Day): FieldProblems | undefined =>
  dates.startDate < today && dates.startDate <= dates.endDate
    ? { startDate: 'The start date must not be in the past.' }
    : hireDateProblems(dates);

export const extensionProblems = (agreed: DayRange, endDate: Day): FieldProblems | undefined =>
  endDate > agreed.endDate
    ? hireDateProblems({ startDate: agreed.startDate, endDate })
    : { endDate: `Choose a day after ${formatDay(agreed.endDate)}, when it now ends.` };

export const dateConflictMessage = (booked: DayRange): string =>
  `Date conflict: this machine is already booked for ${formatDayRange(booked)}.`;
