import type { InvoiceLine } from '../billing';
import { daysBetween, formatDayRange, type Day, type DayRange } from '../common/days';
import { countOf } from '../common/text';
import { totalsOf, type Money, type Totals } from '../numbers';

/** What a request copies from the listing, and the invoice later uses. */
export interface RentalTerms extends DayRange {
  dailyRate: Money;
  deposit: Money;
  taxRatePct: number;
}

export const rentalDays = ({ startDate, endDate }: DayRange): number =>
  daysBetween(startDate, endDate) + 1;

/** How many of the days that the machine was out fall before or after the agreed ones. */
export function daysOutside(agreed: DayRange, checkedOutOn: Day, returnedOn: Day): number {
  const inside = rentalDays({
    startDate: checkedOutOn > agreed.startDate ? checkedOutOn : agreed.startDate,
    endDate: returnedOn < agreed.endDate ? returnedOn : agreed.endDate,
  });
  const out = rentalDays({ startDate: checkedOutOn, endDate: returnedOn });
  return Math.max(0, out - Math.max(0, inside));
}

export function rentalLines(terms: RentalTerms, machineName: string, extraDays = 0): InvoiceLine[] {
  const { dailyRate, deposit } = terms;
  const lines: InvoiceLine[] = [
    {
      kind: 'hire',
      description: `${machineName}, ${formatDayRange(terms)}`,
      qty: rentalDays(terms),
      unitPrice: dailyRate,
    },
    {
      kind: 'hire',
      description: `${countOf(extraDays, 'extra day')} outside the agreed dates`,
      qty: extraDays,
      unitPrice: dailyRate,
    },
    { kind: 'deposit', description: 'Deposit', qty: 1, unitPrice: deposit },
  ];
  return lines.filter(({ qty, unitPrice }) => qty > 0 && unitPrice > 0);
}

export const rentalTotals = (terms: RentalTerms, extraDays = 0): Totals =>
  totalsOf(rentalLines(terms, '', extraDays), terms.taxRatePct);
