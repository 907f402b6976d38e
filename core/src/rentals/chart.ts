import { addDays, type Day, type DayRange } from '../common/days';
import type { TakenDays } from './today';

/** Days that one thing takes, or a single free day. */
export interface ChartRun extends DayRange {
  taken?: TakenDays;
}

const MOST_PRESSING: TakenDays['kind'][] = [
  'overdue',
  'out',
  'workshop',
  'booked',
  'block',
  'returned',
];

/** A machine can go out again on the day it came back. */
const takes = ({ kind, startDate, endDate }: TakenDays, day: Day): boolean =>
  startDate <= day && (kind === 'returned' ? day < endDate : day <= endDate);

/** A machine's row of the chart, from left to right. Where two overlap, the more pressing shows. */
export function chartRuns(spans: readonly TakenDays[], shown: DayRange): ChartRun[] {
  const ranked = MOST_PRESSING.flatMap((kind) => spans.filter((span) => span.kind === kind));
  const runs: ChartRun[] = [];
  for (let day = shown.startDate; day <= shown.endDate; day = addDays(day, 1)) {
    const taken = ranked.find((span) => takes(span, day));
    const last = runs.at(-1);
    if (taken && last?.taken === taken) last.endDate = day;
    else runs.push({ startDate: day, endDate: day, taken });
  }
  return runs;
}
