import { formatDay, monthStart, type Day } from '../common/days';
import { formatMoney, type Money } from '../numbers/money';
import type { Invoice } from './invoices';

/** What an action adds to the figures of the day that it counts on. */
export type DayChanges = Partial<Record<'invoiced' | 'tax' | 'collected' | 'held', Money>>;

/** "This changes December 2026: collected falls by $800.00." Undefined within this month. */
export function describeEarlierMonth(
  day: Day,
  today: Day,
  changes: DayChanges,
  currency: string,
): string | undefined {
  const moves = Object.entries(changes)
    .filter(([, amount]) => amount !== 0)
    .map(
      ([figure, amount]) =>
        `${figure} ${amount > 0 ? 'rises' : 'falls'} by ${formatMoney(Math.abs(amount), currency)}`,
    );
  return day < monthStart(today) && moves.length > 0
    ? `This changes ${formatDay(day, 'MMMM YYYY')}: ${moves.join(' and ')}.`
    : undefined;
}

// These are allowed, but are more often a slip, so the app asks.

export function doubtPaymentDay(
  day: Day,
  invoices: readonly Pick<Invoice, 'number' | 'issuedOn'>[],
): string | undefined {
  const later = invoices.find(({ issuedOn }) => issuedOn && day < issuedOn);
  return later?.issuedOn
    ? `${later.number} is dated ${formatDay(later.issuedOn)}. Did the money really come before it, on ${formatDay(day)}?`
    : undefined;
}

export const doubtDueDate = (dueDate: Day, issuedOn: Day): string | undefined =>
  dueDate < issuedOn
    ? `It is due on ${formatDay(dueDate)}, before its own date, so it will be overdue at once. Is that right?`
    : undefined;
