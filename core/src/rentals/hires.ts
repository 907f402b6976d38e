import { addDays, earlierOf, laterOf, type Day, type DayRange } from '../common/days';
import { sumOf } from '../numbers';
import { rentalDays, type Rates } from './pricing';
import type { Rental, RentalOrigin } from './rentals';
import { isRentalInvoiced } from './states';

/** What billing needs of a rental. */
export type HiredMachine = Rates &
  DayRange &
  Pick<
    Rental,
    | 'id'
    | 'machineName'
    | 'state'
    | 'deposit'
    | 'checkedOutOn'
    | 'returnedOn'
    | 'extraDaysCharged'
    | 'billThrough'
    | 'pricedWithId'
  >;

/** A rental with those that it was swapped for, which are priced as one. */
export interface Hire {
  origin: RentalOrigin;
  /** It has the rates, the deposit and the agreed dates. */
  first: HiredMachine;
  /** Its state and its return are the hire's. */
  last: HiredMachine;
  rentals: HiredMachine[];
}

export function hiresOf(contract: { origin: RentalOrigin; rentals: HiredMachine[] }): Hire[] {
  const { origin, rentals } = contract;
  return rentals
    .filter(({ pricedWithId }) => !pricedWithId)
    .map((first) => {
      const later = rentals.filter(({ pricedWithId }) => pricedWithId === first.id);
      return { origin, first, last: later.at(-1) ?? first, rentals: [first, ...later] };
    });
}

export const isBack = ({ last }: Hire): boolean => isRentalInvoiced(last.state);

/** Its price is final. */
export const isOver = (hire: Hire): boolean => isBack(hire) || hire.last.state === 'cancelled';

export function firstChargedDay({ origin, first, last }: Hire): Day {
  const out = first.checkedOutOn ?? first.startDate;
  if (origin === 'counter') return out;
  return last.extraDaysCharged ? earlierOf(out, first.startDate) : first.startDate;
}

function periodsOf(hire: Hire, today: Day): DayRange[] {
  const { origin, first, last } = hire;
  const startDate = firstChargedDay(hire);
  if (last.billThrough) return [{ startDate, endDate: last.billThrough }];
  if (origin === 'counter') {
    return [{ startDate, endDate: last.returnedOn ?? laterOf(today, last.endDate) }];
  }
  const [out, back] = [first.checkedOutOn, last.returnedOn];
  if (!last.extraDaysCharged || !out || !back) return [first];
  return [
    { startDate: out, endDate: earlierOf(back, addDays(first.startDate, -1)) },
    first,
    { startDate: laterOf(out, addDays(first.endDate, 1)), endDate: back },
  ];
}

/** The parts of the periods that lie within the bounds. */
export const cutTo = (periods: DayRange[], bounds: Partial<DayRange>): DayRange[] =>
  periods
    .map(({ startDate, endDate }) => ({
      startDate: laterOf(startDate, bounds.startDate ?? startDate),
      endDate: earlierOf(endDate, bounds.endDate ?? endDate),
    }))
    .filter(({ startDate, endDate }) => startDate <= endDate);

export const daysIn = (periods: DayRange[]): number => sumOf(periods.map(rentalDays));

/** The days that it is charged for, in order. A running counter hire reaches today or its end date. */
export const chargedPeriods = (hire: Hire, today: Day = hire.last.endDate): DayRange[] =>
  isBack(hire) || hire.last.state === 'approved' || hire.last.state === 'active'
    ? cutTo(periodsOf(hire, today), {})
    : [];

/** How many of the days are each machine's. A swap day is the new machine's. */
export const daysByMachine = ({ rentals }: Hire, periods: DayRange[]): number[] =>
  rentals.map(({ checkedOutOn }, index) => {
    const swappedOn = rentals[index + 1]?.checkedOutOn;
    return daysIn(
      cutTo(periods, {
        startDate: index > 0 && checkedOutOn ? checkedOutOn : undefined,
        endDate: swappedOn ? addDays(swappedOn, -1) : undefined,
      }),
    );
  });
