import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;
/** A moment, in ISO 8601 and UTC. */
export type Instant = string;

/** Both ends count. */
export interface DayRange {
  startDate: Day;
  endDate: Day;
}

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;

const DAY = 'YYYY-MM-DD';

export const isDay = (value: unknown): value is Day =>
  typeof value === 'string' &&
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(value) &&
  dayjs.utc(value).format(DAY) === value;

export const addDays = (day: Day, days: number): Day => dayjs.utc(day).add(days, 'day').format(DAY);

export const addMonths = (day: Day, months: number): Day =>
  dayjs.utc(day).add(months, 'month').format(DAY);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

export const monthStart = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const monthEnd = (day: Day): Day => dayjs.utc(day).endOf('month').format(DAY);

export const rangesOverlap = (a: DayRange, b: DayRange): boolean =>
  a.startDate <= b.endDate && b.startDate <= a.endDate;

export const formatDay = (day: Day, pattern = 'D MMM YYYY'): string =>
  dayjs.utc(day).format(pattern);

export function formatDayRange({ startDate, endDate }: DayRange): string {
  if (startDate === endDate) return formatDay(endDate);
  const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDay(startDate, sameYear ? 'D MMM' : undefined)} – ${formatDay(endDate)}`;
}

// A phone takes its zones from its system, and an older one throws on a name newer than itself.
const FORMER_NAMES = new Map([
  ['america/nuuk', 'America/Godthab'],
  ['europe/kyiv', 'Europe/Kiev'],
  ['pacific/kanton', 'Pacific/Enderbury'],
]);

// Making a formatter costs far more than using one.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const clock =
    clocks.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: FORMER_NAMES.get(key) ?? timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(key, clock);
  return clock;
}

function wallClock(timeZone: string, at: Date | Instant): { day: Day; time: string } {
  const [month, day, year, hour, minute] = clockOf(timeZone).format(new Date(at)).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function isTimeZone(name: string): boolean {
  try {
    clockOf(name);
    return true;
  } catch {
    return false;
  }
}

/** The day that a wall calendar in this time zone shows at that moment. */
export const dayIn = (timeZone: string, at: Date | Instant): Day => wallClock(timeZone, at).day;

export const hourIn = (timeZone: string, at: Date | Instant): number =>
  Number(wallClock(timeZone, at).time.slice(0, 2));

/** "31 Mar 2027, 23:30", on the wall clock of that time zone. */
export function formatInstant(at: Date | Instant, timeZone: string): string {
  const { day, time } = wallClock(timeZone, at);
  return `${formatDay(day)}, ${time}`;
}
