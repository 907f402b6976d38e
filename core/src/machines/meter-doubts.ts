import { formatDay, type Day } from '../common/days';
import type { ErrorBody } from '../common/errors';
import { dailyReadings, formatHours, inSequence, stepBetween, type DatedHours } from './meter';

/** What a person says of a reading that was doubted. */
export interface MeterAnswer {
  confirmMeter?: boolean;
  meterReplaced?: boolean;
}

export interface Neighbours {
  before?: DatedHours;
  after?: DatedHours;
}

/** What a reading must fit between. A corrected one keeps its `place` in the order entered. */
export function neighboursOf(
  reading: DatedHours,
  others: readonly DatedHours[],
  place = others.length,
): Neighbours {
  const all = inSequence([...others.slice(0, place), reading, ...others.slice(place)]);
  const at = all.indexOf(reading);
  const later = all.slice(at + 1);
  const change = later.findIndex(({ meterReplaced }) => meterReplaced);
  const [after] = dailyReadings(change < 0 ? later : later.slice(0, change));
  return { before: all[at - 1], after };
}

/** Unless the person says otherwise, a meter that is confirmed to be back at zero is a new one. */
export const isNewMeter = (
  { hourMeter, confirmMeter = false, meterReplaced }: MeterAnswer & { hourMeter: number },
  { before }: Neighbours,
): boolean =>
  hourMeter < (before?.hourMeter ?? 0) && (meterReplaced ?? (confirmMeter && hourMeter === 0));

const quote = ({ hourMeter, readOn }: DatedHours): string =>
  `${formatHours(hourMeter)} read on ${formatDay(readOn)}`;

const doubt = (message: string, mayBeReplaced = false): ErrorBody => ({
  code: 'meter_doubtful',
  message,
  fields: { hourMeter: message },
  details: { mayBeReplaced },
});

/** Why a reading needs confirming, as the refusal that says so. */
export function meterDoubt(
  reading: DatedHours,
  { before, after }: Neighbours,
): ErrorBody | undefined {
  const hours = formatHours(reading.hourMeter);
  const tooFar = 'than a machine can run in that time.';

  const fromBefore = before && stepBetween(before, reading);
  if (before && fromBefore === 'leaps') {
    return doubt(`${hours} is further above the ${quote(before)} ${tooFar}`);
  }
  if (before && fromBefore && !reading.meterReplaced) {
    return doubt(`${hours} is lower than the ${quote(before)}.`, true);
  }
  const toAfter = after && stepBetween(reading, after);
  if (!after || !toAfter) return undefined;
  return toAfter === 'falls'
    ? doubt(`${hours} is higher than the later ${quote(after)}.`)
    : doubt(`${hours} is further below the ${quote(after)} ${tooFar}`);
}

/** For the day of a reading or a maintenance record. */
export const futureDayProblem = (day: Day, today: Day): string | undefined =>
  day > today ? 'Choose today or an earlier day.' : undefined;
