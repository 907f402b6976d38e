import { isDay, rentalDateProblems, type Day, type DayRange } from '@rigyard/core';

export interface SearchedDays {
  from?: string;
  to?: string;
}

/** The dates that a search handed on in the address, if they can still be requested. */
export function requestableDates({ from, to }: SearchedDays, today: Day): DayRange | undefined {
  const dates = isDay(from) && isDay(to) ? { startDate: from, endDate: to } : undefined;
  return dates && !rentalDateProblems(dates, today) ? dates : undefined;
}
