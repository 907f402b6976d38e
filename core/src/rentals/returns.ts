import { laterOf, type Day, type DayRange } from '../common/days';
import { firstChargedDay, type Hire, type HiredMachine } from './hires';
import { daysOutside } from './pricing';
import type { ReturnRequest } from './steps';

type Returned = Pick<HiredMachine, 'state' | 'extraDaysCharged' | 'billThrough'> & {
  returnedOn: Day;
};

/** What a return sets on its rental. */
export function returnChanges(
  { origin, first }: Hire,
  request: ReturnRequest,
  today: Day,
): Returned {
  const { on = today, billThrough = null, chargeExtraDays = false } = request;
  const extraDays = daysOutside(first, first.checkedOutOn ?? on, on);
  const extraDaysCharged = chargeExtraDays && origin === 'marketplace' && extraDays > 0;
  return { state: 'returned', returnedOn: on, billThrough, extraDaysCharged };
}

/** The days that a return may name as the last to charge. */
export const billThroughDays = (hire: Hire, changes: Returned): DayRange => ({
  startDate: firstChargedDay({ ...hire, last: { ...hire.last, ...changes } }),
  endDate: laterOf(hire.last.endDate, changes.returnedOn),
});
