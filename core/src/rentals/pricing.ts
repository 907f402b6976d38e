import { daysBetween, earlierOf, laterOf, type Day, type DayRange } from '../common/days';
import { countOf } from '../common/text';
import { formatMoney, sumOf, totalsOf, type Money, type PricedLine, type Totals } from '../numbers';

/** A rate that is null or 0 is not offered. */
export interface Rates {
  dailyRate: Money;
  weeklyRate: Money | null;
  /** For 28 days. */
  monthlyRate: Money | null;
}

/** What a rental copies from its machine, and its bills later use. */
export interface RentalTerms extends DayRange, Rates {
  deposit: Money;
  taxRatePct: number;
}

export const BLOCK_DAYS: Record<keyof Rates, number> = {
  monthlyRate: 28,
  weeklyRate: 7,
  dailyRate: 1,
};

const LONGEST_FIRST = ['monthlyRate', 'weeklyRate', 'dailyRate'] as const;

/** Some blocks of one length. */
export interface MixPart extends PricedLine {
  rate: keyof Rates;
}

export const rentalDays = ({ startDate, endDate }: DayRange): number =>
  daysBetween(startDate, endDate) + 1;

/** How many of the days that the machine was out fall before or after the agreed ones. */
export function daysOutside(agreed: DayRange, checkedOutOn: Day, returnedOn: Day): number {
  const inside = rentalDays({
    startDate: laterOf(checkedOutOn, agreed.startDate),
    endDate: earlierOf(returnedOn, agreed.endDate),
  });
  const out = rentalDays({ startDate: checkedOutOn, endDate: returnedOn });
  return Math.max(0, out - Math.max(0, inside));
}

const costOf = (mix: MixPart[]): Money => sumOf(mix.map(({ qty, unitPrice }) => qty * unitPrice));

const coverOf = (mix: MixPart[]): number =>
  sumOf(mix.map(({ qty, rate }) => qty * BLOCK_DAYS[rate]));

/**
 * Each block is a whole number of the next, so the best mix has as many of it as fit, one more than
 * that, or none.
 */
function mixesOf(rates: Rates, [rate, ...shorter]: (keyof Rates)[], days: number): MixPart[][] {
  if (days <= 0) return [[]];
  if (!rate) return [];
  const fit = days / BLOCK_DAYS[rate];
  return [...new Set([Math.floor(fit), Math.ceil(fit), 0])].flatMap((qty) =>
    mixesOf(rates, shorter, days - qty * BLOCK_DAYS[rate]).map((rest) =>
      qty > 0 ? [{ rate, qty, unitPrice: rates[rate] ?? 0 }, ...rest] : rest,
    ),
  );
}

/** The cheapest blocks that cover the days, longest first. Of equals, the closest fit. */
export function cheapestMix(rates: Rates, days: number): MixPart[] {
  const mixes = mixesOf(
    rates,
    LONGEST_FIRST.filter((rate) => rates[rate]),
    days,
  );
  return mixes.sort((a, b) => costOf(a) - costOf(b) || coverOf(a) - coverOf(b))[0] ?? [];
}

export const hirePrice = (rates: Rates, days: number): Money => costOf(cheapestMix(rates, days));

/** "1 four-week period", "2 weeks", "3 days". */
export const describeBlocks = ({ rate, qty }: MixPart): string =>
  rate === 'monthlyRate'
    ? countOf(qty, 'four-week period')
    : countOf(qty, rate === 'weeklyRate' ? 'week' : 'day');

/** "1 week at $300.00 + 2 days at $100.00". */
export const describeMix = (mix: readonly MixPart[], currency: string): string =>
  mix
    .map((part) => `${describeBlocks(part)} at ${formatMoney(part.unitPrice, currency)}`)
    .join(' + ');

const RATE_PERIODS: Record<keyof Rates, string> = {
  dailyRate: 'a day',
  weeklyRate: 'a week',
  monthlyRate: 'for 4 weeks',
};

/** "$100.00 a day, $300.00 a week". */
export const describeRates = (rates: Rates, currency: string): string =>
  LONGEST_FIRST.flatMap((rate) =>
    rates[rate] ? `${formatMoney(rates[rate], currency)} ${RATE_PERIODS[rate]}` : [],
  )
    .reverse()
    .join(', ') || 'No rate';

export function rentalTotals(terms: RentalTerms, extraDays = 0): Totals {
  const unitPrice = hirePrice(terms, rentalDays(terms) + extraDays) + terms.deposit;
  return totalsOf([{ qty: 1, unitPrice }], terms.taxRatePct);
}
