import { addDays, addMonths, daysBetween, monthStart } from '@rigyard/core';
import type { Demo, Topic } from '../demo';

const DAYS_INTO_MONTH = 14;

/** Halfway through each month, the owner closes the one before. */
export const books: Topic = function planClosing(demo: Demo): void {
  const nextMonth = addMonths(monthStart(demo.today), 1);
  demo.after(daysBetween(demo.today, nextMonth) + DAYS_INTO_MONTH, async () => {
    await demo.staff.owner.post(`${demo.yard}/close-books`, { through: addDays(nextMonth, -1) });
    planClosing(demo);
  });
};
