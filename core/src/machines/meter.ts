import { addDays, daysBetween, type Day } from '../common/days';
import { IsDecimal, type FieldOptions } from '../models';
import { fromScaled, groupThousands, METER_DECIMALS, toScaled } from '../numbers/decimals';

export const IsHourMeter = (options: FieldOptions = {}): PropertyDecorator =>
  IsDecimal({ ...options, min: 0, max: 9_999_999.9, decimals: METER_DECIMALS });

export const toTenths = (hours: number): number => toScaled(hours, METER_DECIMALS);
export const fromTenths = (tenths: number): number => fromScaled(tenths, METER_DECIMALS);

export const addHours = (hours: number, more: number): number =>
  fromTenths(toTenths(hours) + toTenths(more));

/** "1,250.5 h". */
export const formatHours = (hours: number): string => `${groupThousands(hours)} h`;

export interface DatedHours {
  readOn: Day;
  hourMeter: number;
  /** The first reading of a new meter. */
  meterReplaced?: boolean;
}

export type ReadingSource = 'machine' | 'maintenance' | 'check_out' | 'return';

export const READING_SOURCE_LABELS: Record<ReadingSource, string> = {
  machine: 'Entered by hand',
  maintenance: 'Maintenance',
  check_out: 'Check-out',
  return: 'Return',
};

export interface MeterReading extends DatedHours {
  id: string;
  machineId: string;
  meterReplaced: boolean;
  source: ReadingSource;
  /** The maintenance record or the rental. */
  sourceId: string | null;
}

/** Oldest day first. The sort is stable, so each day's readings stay in the order entered. */
export const inSequence = <Entry extends DatedHours>(inOrderEntered: readonly Entry[]): Entry[] =>
  [...inOrderEntered].sort((a, b) => Number(a.readOn > b.readOn) - Number(a.readOn < b.readOn));

/** The readings that count: the last entered of each day, oldest day first. */
export const dailyReadings = <Entry extends DatedHours>(
  inOrderEntered: readonly Entry[],
): Entry[] =>
  inSequence([...new Map(inOrderEntered.map((reading) => [reading.readOn, reading])).values()]);

/** Undefined where one meter could have shown both. */
export function stepBetween(earlier: DatedHours, later: DatedHours): 'falls' | 'leaps' | undefined {
  const rise = toTenths(later.hourMeter) - toTenths(earlier.hourMeter);
  if (rise < 0) return 'falls';
  const mostPossible = toTenths(24 * (daysBetween(earlier.readOn, later.readOn) + 1));
  return rise > mostPossible ? 'leaps' : undefined;
}

/** A new meter started at zero, unless it shows more than the machine can have run since. */
function hoursLeftBehind(old: DatedHours | undefined, reading: DatedHours): number {
  if (!old || !reading.meterReplaced || reading.hourMeter >= old.hourMeter) return 0;
  const isSecondHand = stepBetween({ ...old, hourMeter: 0 }, reading) === 'leaps';
  return isSecondHand ? addHours(old.hourMeter, -reading.hourMeter) : old.hourMeter;
}

export interface LatestReading {
  /** What the meter shows, which is 0 until it is first read. */
  hourMeter: number;
  meterReadOn: Day | null;
}

export interface Meter extends LatestReading {
  /** From the first day's reading to the latest, across replaced meters. */
  hoursRun: number;
  /** Run on earlier meters, and so not shown on this one. */
  hoursCarried: number;
  /** The first reading, and each day's last, on the scale of today's meter. */
  firstHours: number;
  days: DatedHours[];
  /** A record's next due hours as today's meter will show them. Below zero if passed before it. */
  onPresentMeter: (hours: number, record: { id?: string; date: Day }) => number;
}

/** All that follows from a machine's readings. */
export function meterOf(
  inOrderEntered: readonly (DatedHours & { sourceId?: string | null })[],
): Meter {
  let hoursCarried = 0;
  const readings = inSequence(inOrderEntered).map((reading, index, all) => {
    hoursCarried = addHours(hoursCarried, hoursLeftBehind(all[index - 1], reading));
    return { ...reading, carried: hoursCarried, total: addHours(hoursCarried, reading.hourMeter) };
  });
  const daily = dailyReadings(readings);
  const [first] = daily;
  const latest = readings.at(-1);

  function carriedAt(hours: number, { id, date }: { id?: string; date: Day }): number {
    const own = id && readings.find(({ sourceId }) => sourceId === id);
    if (own) return own.carried;
    // On the day of a change, hours that the old meter had passed can only mean the new one.
    const changes = readings.filter(
      ({ readOn, meterReplaced }, index) =>
        meterReplaced &&
        (readOn === date ? hours < (readings[index - 1]?.hourMeter ?? 0) : readOn < date),
    );
    return changes.at(-1)?.carried ?? 0;
  }

  return {
    hourMeter: latest?.hourMeter ?? 0,
    meterReadOn: latest?.readOn ?? null,
    hoursRun: first && latest ? Math.max(0, addHours(latest.total, -first.total)) : 0,
    hoursCarried,
    firstHours: addHours(readings[0]?.total ?? 0, -hoursCarried),
    days: daily.map(({ readOn, total }) => ({ readOn, hourMeter: addHours(total, -hoursCarried) })),
    onPresentMeter: (hours, record) =>
      addHours(addHours(hours, carriedAt(hours, record)), -hoursCarried),
  };
}

const RECENT_USE_DAYS = { least: 7, most: 90 };

/** The average over the 90 days up to the latest reading. Null without a week's use to go by. */
export function hoursPerDayOf({ days }: Meter): number | null {
  const latest = days.at(-1);
  if (!latest) return null;
  const recentFrom = addDays(latest.readOn, -RECENT_USE_DAYS.most);
  const recentTo = addDays(latest.readOn, -RECENT_USE_DAYS.least);
  const earlier = days.filter(({ readOn }) => readOn <= recentTo);
  const start = earlier.find(({ readOn }) => readOn >= recentFrom) ?? earlier.at(-1);
  if (!start) return null;
  const perDay = (latest.hourMeter - start.hourMeter) / daysBetween(start.readOn, latest.readOn);
  return perDay >= 0.01 ? Math.round(perDay * 100) / 100 : null;
}

/** The one reading that a machine's row carries, as a list. */
export const knownReadings = ({ hourMeter, meterReadOn }: LatestReading): DatedHours[] =>
  meterReadOn ? [{ readOn: meterReadOn, hourMeter }] : [];
