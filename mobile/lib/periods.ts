import {
  addDays,
  addMonths,
  isDay,
  monthEnd,
  monthStart,
  type Day,
  type PeriodQuery,
} from '@rigyard/core';

export interface Preset extends PeriodQuery {
  label: string;
}

export const monthOf = (day: Day): Required<PeriodQuery> => ({
  from: monthStart(day),
  to: monthEnd(day),
});

/** The chosen dates, or with none the day's month. */
export const orMonthOf = (period: PeriodQuery, day: Day): PeriodQuery =>
  (period.from ?? period.to) ? period : monthOf(day);

/** Its last day, if that is over. */
export const pastEndOf = ({ to }: PeriodQuery, today: Day): Day | undefined =>
  to && to < today ? to : undefined;

const monthsFrom = (first: Day, count: number): PeriodQuery => ({
  from: first,
  to: addDays(addMonths(first, count), -1),
});

export function presetsOn(today: Day): Preset[] {
  const month = monthStart(today);
  const monthsGone = Number(today.slice(5, 7)) - 1;
  const year = addMonths(month, -monthsGone);
  return [
    { label: 'Today', from: today, to: today },
    { label: 'Last 7 days', from: addDays(today, -6), to: today },
    { label: 'This month', ...monthOf(month) },
    { label: 'Last month', ...monthOf(addMonths(month, -1)) },
    { label: 'This quarter', ...monthsFrom(addMonths(month, -(monthsGone % 3)), 3) },
    { label: 'This year', ...monthsFrom(year, 12) },
    { label: 'Last year', ...monthsFrom(addMonths(year, -12), 12) },
  ];
}

/** Reads an address's `from` and `to`, which anyone may have typed. */
export function periodIn(params: { from?: unknown; to?: unknown }): PeriodQuery {
  const [from, to] = [params.from, params.to].map((day) => (isDay(day) ? day : undefined));
  return from && to && from > to ? { from: to, to: from } : { from, to };
}
