import {
  formatDay,
  formatDayRange,
  formatMoney,
  joined,
  type Rental,
  type RentalSort,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardMachinePhoto, YardTableRow, type Column, type Table } from '@/components/ui';
import { isYardSide, rentalTitle } from './rental-words';
import { RentalStatusChip } from './RentalChips';

const MACHINE: Column<Rental, RentalSort> = {
  title: 'Machine',
  place: 'title',
  share: 2.2,
  text: rentalTitle,
  under: ({ contractNumber }) => contractNumber,
};

const WHO: Column<Rental, RentalSort> = {
  title: 'With',
  place: 'detail',
  share: 1.6,
  text: (rental) => (isYardSide(rental) ? rental.renterName : rental.businessName),
  under: ({ reference, site }) => joined(reference, site),
};

const DATES: Column<Rental, RentalSort> = {
  title: 'Dates',
  sort: 'start',
  place: 'detail',
  share: 1.7,
  text: formatDayRange,
  inRow: (rental) =>
    rental.returnedOn ? `Back on ${formatDay(rental.returnedOn)}` : formatDayRange(rental),
};

/** Beside a name, a phone has room for only the day that matters. */
function keyDay({ state, startDate, endDate, returnedOn }: Rental): string {
  if (state === 'active') return `to ${formatDay(endDate, 'D MMM')}`;
  const isAhead = state === 'requested' || state === 'approved';
  return isAhead ? `from ${formatDay(startDate, 'D MMM')}` : formatDay(returnedOn ?? startDate);
}

const tableWith = (...leading: Column<Rental, RentalSort>[]): Table<Rental, RentalSort> => ({
  label: 'Rentals',
  hrefOf: ({ id }) => `/rentals/${id}`,
  thumbnail: ({ thumbnail, machineCategory }, className) => (
    <YardMachinePhoto uri={thumbnail} category={machineCategory} className={className} />
  ),
  columns: [
    ...leading,

    {
      title: 'Status',
      sort: 'state',
      place: 'status',
      chips: (rental) => <RentalStatusChip rental={rental} />,
    },
    {
      title: 'Agreed',
      place: 'figure',
      share: 1.2,
      text: ({ pricedWithId, total, currency }) =>
        pricedWithId ? 'Swap' : formatMoney(total, currency),
      under: ({ owed, currency }) => owed > 0 && `${formatMoney(owed, currency)} owed`,
    },
  ],
});

/** A list of one machine's or one customer's rentals leaves out what its rows share. */
export const RENTAL_TABLES = {
  all: tableWith(MACHINE, WHO, { ...DATES, inRow: keyDay }),
  machine: tableWith({ ...WHO, place: 'title' }, DATES),
  customer: tableWith(MACHINE, DATES),
};

export function RentalRow({
  rental,
  among = 'all',
}: {
  rental: Rental;
  among?: keyof typeof RENTAL_TABLES;
}): ReactElement {
  return <YardTableRow table={RENTAL_TABLES[among]} item={rental} />;
}
