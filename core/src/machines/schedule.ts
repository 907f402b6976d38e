import { formatDay, type Day } from '../common/days';
import type { FieldProblems } from '../common/errors';
import type { MaintenanceFields, MaintenanceRecord, MaintenanceType } from './maintenance';
import { addHours, formatHours, type LatestReading, type Meter } from './meter';

export interface ScheduleEntry {
  type: MaintenanceType;
  /** When it was last done. */
  date: Day;
  nextDueDate: Day | null;
  nextDueHours: number | null;
}

type ScheduleSource = ScheduleEntry &
  Partial<Pick<MaintenanceRecord, 'workOrderNumber' | 'planIds' | 'settlesReminder'>>;

export const setsNext = (work: Pick<MaintenanceFields, 'nextDueDate' | 'nextDueHours'>): boolean =>
  work.nextDueDate != null || work.nextDueHours != null;

/** Unless it is told, work from an order or for a plan leaves the reminder of its type alone. */
export const settlesEarlier = ({
  settlesReminder,
  workOrderNumber,
  planIds,
}: Partial<ScheduleSource>): boolean => settlesReminder ?? (!workOrderNumber && !planIds?.length);

/**
 * The latest record of each type that says what comes next or settles what went before, from records
 * in the order they were entered. `scheduleOf([...schedule, record])` adds one.
 */
export function scheduleOf(records: readonly ScheduleSource[]): ScheduleEntry[] {
  const latest = new Map<MaintenanceType, ScheduleEntry>();
  for (const record of records) {
    const { type, date, nextDueDate, nextDueHours } = record;
    if (!setsNext(record) && !settlesEarlier(record)) continue;
    if (date >= (latest.get(type)?.date ?? date)) {
      latest.set(type, { type, date, nextDueDate, nextDueHours });
    }
  }
  return [...latest.values()];
}

/** The same records, with their next due hours as today's meter will show them. */
export const scheduleOn = <Entry extends ScheduleEntry & { id?: string }>(
  meter: Meter,
  records: readonly Entry[],
): Entry[] =>
  records.map((record) =>
    record.nextDueHours === null || meter.hoursCarried === 0
      ? record
      : { ...record, nextDueHours: meter.onPresentMeter(record.nextDueHours, record) },
  );

/** What would be overdue before the work was even done. */
export function nextDueProblems(
  { date, nextDueDate, nextDueHours, ...work }: Omit<MaintenanceFields, 'type' | 'description'>,
  latest?: LatestReading,
): FieldProblems {
  const known = latest?.meterReadOn && latest.meterReadOn <= date ? latest.hourMeter : null;
  const hourMeter = work.hourMeter ?? known;
  const problems: FieldProblems = {};
  if (nextDueDate && nextDueDate < date) {
    problems.nextDueDate = `Choose a day after the work was done, on ${formatDay(date)}.`;
  }
  if (hourMeter != null && nextDueHours != null && nextDueHours <= hourMeter) {
    problems.nextDueHours =
      `The meter is already at ${formatHours(hourMeter)}. For ${formatHours(nextDueHours)} ` +
      `from then, enter ${addHours(hourMeter, nextDueHours)}.`;
  }
  return problems;
}
