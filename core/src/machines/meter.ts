import { daysBetween, formatDay, type Day } from '../common/days';
import { IsDecimal, type FieldOptions } from '../models';
import { fromScaled, groupThousands, METER_DECIMALS, toScaled } from '../numbers/decimals';

export const IsHourMeter = (options: FieldOptions = {}): PropertyDecorator =>
  IsDecimal({ ...options, min: 0, max: 9_999_999.9, decimals: METER_DECIMALS });

export const toTenths = (hours: number): number => toScaled(hours, METER_DECIMALS);
export const fromTenths = (tenths: number): number => fromScaled(tenths, METER_DECIMALS);

/** "1,250.5 h". */
export const formatHours = (hours: number): string => `${groupThousands(hours)} h`;

export interface DatedHours {
  readOn: Day;
  hourMeter: number;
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
  source: ReadingSource;
  /** The maintenance record or the rental. */
  sourceId: string | null;
}

/** The readings that count: the last entered of each day, oldest day first. */
export function dailyReadings<Entry extends DatedHours>(inOrderEntered: readonly Entry[]): Entry[] {
  const byDay = new Map(inOrderEntered.map((reading) => [reading.readOn, reading]));
  return [...byDay.values()].sort((a, b) => (a.readOn < b.readOn ? -1 : 1));
}

interface Meter {
  hourMeter: number;
  meterReadOn: Day | null;
}

/** The one reading that a machine's row carries, as a list for `meterDoubt`. */
export const knownReadings = ({ hourMeter, meterReadOn }: Meter): DatedHours[] =>
  meterReadOn ? [{ readOn: meterReadOn, hourMeter }] : [];

/** The meter after one more reading. A backdated one leaves it alone. */
export const meterAfter = ({ hourMeter, meterReadOn }: Meter, reading: DatedHours): Meter =>
  meterReadOn && meterReadOn > reading.readOn
    ? { hourMeter, meterReadOn }
    : { hourMeter: reading.hourMeter, meterReadOn: reading.readOn };

function stepBetween(earlier: DatedHours, later: DatedHours): 'falls' | 'leaps' | undefined {
  const rise = toTenths(later.hourMeter) - toTenths(earlier.hourMeter);
  if (rise < 0) return 'falls';
  const mostPossible = toTenths(24 * (daysBetween(earlier.readOn, later.readOn) + 1));
  return rise > mostPossible ? 'leaps' : undefined;
}

const quote = ({ hourMeter, readOn }: DatedHours): string =>
  `${formatHours(hourMeter)} read on ${formatDay(readOn)}`;

/** Why a reading needs confirming, given the machine's others in the order they were entered. */
export function meterDoubt(reading: DatedHours, others: readonly DatedHours[]): string | undefined {
  const days = dailyReadings(others);
  const before = days.filter(({ readOn }) => readOn <= reading.readOn).pop();
  const after = days.find(({ readOn }) => readOn > reading.readOn);
  const hours = formatHours(reading.hourMeter);
  const tooFar = 'than a machine can run in that time.';

  const fromBefore = before && stepBetween(before, reading);
  if (before && fromBefore) {
    return fromBefore === 'falls'
      ? `${hours} is lower than the ${quote(before)}.`
      : `${hours} is further above the ${quote(before)} ${tooFar}`;
  }
  const toAfter = after && stepBetween(reading, after);
  if (after && toAfter) {
    return toAfter === 'falls'
      ? `${hours} is higher than the later ${quote(after)}.`
      : `${hours} is further below the ${quote(after)} ${tooFar}`;
  }
  return undefined;
}

/** For the day of a reading or a maintenance record. */
export const futureDayProblem = (day: Day, today: Day): string | undefined =>
  day > today ? 'Choose today or an earlier day.' : undefined;
