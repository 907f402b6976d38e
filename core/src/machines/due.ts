import { daysBetween, formatDay, type Day } from '../common/days';
import type { FieldProblems } from '../common/errors';
import { countOf } from '../common/text';
import {
  MAINTENANCE_TYPE_LABELS,
  type MaintenanceFields,
  type MaintenanceType,
} from './maintenance';
import {
  addHours,
  formatHours,
  fromTenths,
  toTenths,
  type LatestReading,
  type Meter,
} from './meter';
import type { MachineStatus } from './status';

export const DUE_SOON_DAYS = 14;
export const DUE_SOON_HOURS = 25;

/**
 * Days and hours on one scale of whole numbers, on which the two "due soon" windows are equally
 * long. Below zero is overdue.
 */
export const DUE_SCALE = {
  perDay: toTenths(DUE_SOON_HOURS),
  perTenth: DUE_SOON_DAYS,
  soon: DUE_SOON_DAYS * toTenths(DUE_SOON_HOURS),
} as const;

export interface ScheduleEntry {
  type: MaintenanceType;
  /** When it was last done. */
  date: Day;
  nextDueDate: Day | null;
  nextDueHours: number | null;
}

export interface DueItem {
  type: MaintenanceType;
  overdue: boolean;
  /** Within 14 days or 25 hours, and not yet overdue. */
  dueSoon: boolean;
  nextDueDate: Day | null;
  nextDueHours: number | null;
  /** Negative once passed. */
  daysLeft: number | null;
  hoursLeft: number | null;
  /** Which of the two comes first. */
  by: 'date' | 'hours';
  /** On `DUE_SCALE`: the lower, the more urgent. */
  slack: number;
}

export interface DueCounts {
  overdue: number;
  dueSoon: number;
}

type ScheduleSource = ScheduleEntry & { workOrderNumber?: string | null };

const setsNext = (entry: ScheduleEntry): boolean =>
  entry.nextDueDate !== null || entry.nextDueHours !== null;

/**
 * The latest record of each type, from records in the order they were entered. A work order's
 * record counts only if it says what comes next. `scheduleOf([...schedule, record])` adds one.
 */
export function scheduleOf(records: readonly ScheduleSource[]): ScheduleEntry[] {
  const latest = new Map<MaintenanceType, ScheduleEntry>();
  for (const record of records) {
    const { type, date, nextDueDate, nextDueHours } = record;
    if (record.workOrderNumber && !setsNext(record)) continue;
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

/** How near one entry is. The entry must set a next date or next hours. */
export function dueItemOf(entry: ScheduleEntry, hourMeter: number, today: Day): DueItem {
  const { type, nextDueDate, nextDueHours } = entry;
  const daysLeft = nextDueDate === null ? null : daysBetween(today, nextDueDate);
  const tenthsLeft = nextDueHours === null ? null : toTenths(nextDueHours) - toTenths(hourMeter);
  const byDate = (daysLeft ?? Infinity) * DUE_SCALE.perDay;
  const byHours = (tenthsLeft ?? Infinity) * DUE_SCALE.perTenth;
  const slack = Math.min(byDate, byHours);
  return {
    type,
    overdue: slack < 0,
    dueSoon: slack >= 0 && slack <= DUE_SCALE.soon,
    nextDueDate,
    nextDueHours,
    daysLeft,
    hoursLeft: tenthsLeft === null ? null : fromTenths(tenthsLeft),
    by: byDate <= byHours ? 'date' : 'hours',
    slack,
  };
}

interface Scheduled {
  schedule: readonly ScheduleEntry[];
  hourMeter: number;
  status: MachineStatus;
}

/** The entries that will fall due. Nothing does on an archived machine. */
export const plannedEntries = ({
  schedule,
  status,
}: Omit<Scheduled, 'hourMeter'>): ScheduleEntry[] =>
  status === 'archived' ? [] : schedule.filter(setsNext);

/** All that is planned, however far off, most urgent first. */
export const upcomingOf = (machine: Scheduled, today: Day): DueItem[] =>
  plannedEntries(machine)
    .map((entry) => dueItemOf(entry, machine.hourMeter, today))
    .sort((a, b) => a.slack - b.slack);

/** What is overdue or due soon, most urgent first. */
export const dueOf = (machine: Scheduled, today: Day): DueItem[] =>
  upcomingOf(machine, today).filter(({ overdue, dueSoon }) => overdue || dueSoon);

/** "Service overdue by 8 days", "Inspection due in 12.5 h". */
export function describeDue({ type, by, daysLeft, hoursLeft, overdue }: DueItem): string {
  const what = MAINTENANCE_TYPE_LABELS[type];
  const left = Math.abs((by === 'date' ? daysLeft : hoursLeft) ?? 0);
  if (left === 0) return `${what} due ${by === 'date' ? 'today' : 'now'}`;
  const span = by === 'date' ? countOf(left, 'day') : formatHours(left);
  return overdue ? `${what} overdue by ${span}` : `${what} due in ${span}`;
}

/** "1 Jun 2027 or 1,500 h". Empty when neither is set. */
export function describeNextDue({
  nextDueDate,
  nextDueHours,
}: Pick<DueItem, 'nextDueDate' | 'nextDueHours'>): string {
  const date = nextDueDate === null ? [] : [formatDay(nextDueDate)];
  const hours = nextDueHours === null ? [] : [formatHours(Math.max(0, nextDueHours))];
  return [...date, ...hours].join(' or ');
}
