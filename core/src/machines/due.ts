import { addDays, daysBetween, formatDay, laterOf, type Day } from '../common/days';
import { countOf } from '../common/text';
import { IsDay, IsText } from '../models';
import type { Machine } from './machine';
import { MAINTENANCE_TYPE_LABELS, type MaintenanceType } from './maintenance';
import { formatHours, fromTenths, toTenths } from './meter';
import { setsNext } from './schedule';

export const DUE_SOON_DAYS = 14;
export const DUE_SOON_HOURS = 25;
export const EXPIRES_SOON_DAYS = 30;

const FURTHEST_ESTIMATE_DAYS = 3650;

/**
 * Days and hours on one scale of whole numbers, on which the two "due soon" windows are equally
 * long. Below zero is overdue.
 */
export const DUE_SCALE = {
  perDay: toTenths(DUE_SOON_HOURS),
  perTenth: DUE_SOON_DAYS,
  soon: DUE_SOON_DAYS * toTenths(DUE_SOON_HOURS),
} as const;

/** A service plan, a document's expiry, or the reminder that a record left. */
export interface Planned {
  /** A document counts as an inspection. */
  type: MaintenanceType;
  planId?: string;
  documentId?: string;
  /** Of the plan or the document. */
  name?: string;
  required?: boolean;
  nextDueDate: Day | null;
  nextDueHours: number | null;
}

export interface DueItem extends Planned {
  overdue: boolean;
  /** Within 14 days or 25 hours, or 30 days for a document, and not yet overdue. */
  dueSoon: boolean;
  /** Negative once passed. */
  daysLeft: number | null;
  hoursLeft: number | null;
  /** An estimate: when the hours left will be used up, if that is before its date. */
  likelyDate?: Day;
  /** Which of the two comes first. */
  by: 'date' | 'hours';
  /** On `DUE_SCALE`: the lower, the more urgent. */
  slack: number;
}

export interface DueCounts {
  overdue: number;
  dueSoon: number;
}

export class DueQuery {
  @IsDay()
  through!: Day;
}

export class DueWorkRequest {
  /** A plan's or document's id, or a reminder's type. */
  @IsText({ max: 36 })
  topic!: string;
}

export type Scheduled = Pick<
  Machine,
  'status' | 'schedule' | 'plans' | 'expiries' | 'hourMeter' | 'meterReadOn' | 'hoursPerDay'
>;

/** Tells one of a machine's items from the others. */
export const topicOf = ({ planId, documentId, type }: Planned): string =>
  planId ?? documentId ?? type;

export const plannedName = ({ name, type }: Planned): string =>
  name ?? MAINTENANCE_TYPE_LABELS[type];

/** All that will fall due. Nothing does on an archived machine. */
export function plannedOf({ status, schedule, plans, expiries }: Scheduled): Planned[] {
  if (status === 'archived') return [];
  return [
    ...schedule.filter(setsNext).map(({ date: _date, ...reminder }) => reminder),
    ...plans.map(({ id, name, type, required, nextDueDate, nextDueHours }) => ({
      planId: id,
      name,
      type,
      required,
      nextDueDate,
      nextDueHours,
    })),
    ...expiries.map(({ id, name, required, expiresOn }) => ({
      documentId: id,
      name,
      type: 'inspection' as const,
      required,
      nextDueDate: expiresOn,
      nextDueHours: null,
    })),
  ];
}

function likelyDateOf(
  hoursLeft: number,
  { hoursPerDay, meterReadOn }: Scheduled,
  today: Day,
): Day | undefined {
  if (!hoursPerDay || !meterReadOn) return undefined;
  const days = Math.ceil(hoursLeft / hoursPerDay);
  if (days > FURTHEST_ESTIMATE_DAYS) return undefined;
  return laterOf(addDays(meterReadOn, days), today);
}

export function dueItemOf(planned: Planned, machine: Scheduled, today: Day): DueItem {
  const { nextDueDate, nextDueHours, documentId } = planned;
  const daysLeft = nextDueDate === null ? null : daysBetween(today, nextDueDate);
  const tenthsLeft =
    nextDueHours === null ? null : toTenths(nextDueHours) - toTenths(machine.hourMeter);
  const hoursLeft = tenthsLeft === null ? null : fromTenths(tenthsLeft);
  const byDate = (daysLeft ?? Infinity) * DUE_SCALE.perDay;
  const byHours = (tenthsLeft ?? Infinity) * DUE_SCALE.perTenth;
  const slack = Math.min(byDate, byHours);
  const soon = documentId ? EXPIRES_SOON_DAYS * DUE_SCALE.perDay : DUE_SCALE.soon;
  const likelyDate = slack >= 0 && hoursLeft !== null && likelyDateOf(hoursLeft, machine, today);
  return {
    ...planned,
    overdue: slack < 0,
    dueSoon: slack >= 0 && slack <= soon,
    daysLeft,
    hoursLeft,
    ...(likelyDate && (!nextDueDate || likelyDate < nextDueDate) && { likelyDate }),
    by: byDate <= byHours ? 'date' : 'hours',
    slack,
  };
}

/** All that is planned, however far off, most urgent first. */
export const upcomingOf = (machine: Scheduled, today: Day): DueItem[] =>
  plannedOf(machine)
    .map((planned) => dueItemOf(planned, machine, today))
    .sort((a, b) => a.slack - b.slack);

/** What is overdue or due soon, most urgent first. */
export const dueOf = (machine: Scheduled, today: Day): DueItem[] =>
  upcomingOf(machine, today).filter(({ overdue, dueSoon }) => overdue || dueSoon);

/** What a booking that ends on that day should warn of. Any hire may use up the last few hours. */
export const dueThrough = (machine: Scheduled, lastDay: Day, today: Day): DueItem[] =>
  upcomingOf(machine, today).filter(({ overdue, likelyDate, nextDueDate, hoursLeft }) => {
    const day = likelyDate ?? nextDueDate;
    return overdue || (day !== null && day <= lastDay) || (hoursLeft ?? Infinity) <= DUE_SOON_HOURS;
  });

/** What stands in the way of check-out. */
export const lapsedOf = (machine: Scheduled, today: Day): DueItem[] =>
  upcomingOf(machine, today).filter(({ overdue, required }) => overdue && required);

/** "Service overdue by 8 days", "Inspection due in 12.5 h", "Insurance expired 1 day ago". */
export function describeDue(item: DueItem): string {
  const { by, daysLeft, hoursLeft, overdue, documentId } = item;
  const what = plannedName(item);
  const due = documentId ? 'expires' : 'due';
  const left = Math.abs((by === 'date' ? daysLeft : hoursLeft) ?? 0);
  if (left === 0) return `${what} ${due} ${by === 'date' ? 'today' : 'now'}`;
  const span = by === 'date' ? countOf(left, 'day') : formatHours(left);
  if (!overdue) return `${what} ${due} in ${span}`;
  return documentId ? `${what} expired ${span} ago` : `${what} overdue by ${span}`;
}

export const describeEstimate = (likelyDate: Day): string =>
  `about ${formatDay(likelyDate)}, estimated from recent use`;

/** "1 Jun 2027 or 1,500 h". Empty when neither is set. */
export function describeNextDue({
  nextDueDate,
  nextDueHours,
}: Pick<DueItem, 'nextDueDate' | 'nextDueHours'>): string {
  const date = nextDueDate === null ? [] : [formatDay(nextDueDate)];
  const hours = nextDueHours === null ? [] : [formatHours(Math.max(0, nextDueHours))];
  return [...date, ...hours].join(' or ');
}
