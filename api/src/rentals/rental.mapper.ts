import {
  can,
  daysOutside,
  rangesOverlap,
  rentalTotals,
  thumbnailOf,
  type Day,
  type Rental,
  type RentalSide,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import type { RentalRow } from './rentals.repository';

export const sidesOf = ({ role, isParty }: BusinessActor): RentalSide[] => [
  ...(can(role, 'rentals.manage') ? (['owner'] as const) : []),
  ...(isParty ? (['renter'] as const) : []),
];

export const extraDaysOf = (row: RentalRow, today: Day): number =>
  row.checkedOutOn ? daysOutside(row, row.checkedOutOn, row.returnedOn ?? today) : 0;

export const chargedDaysOf = (row: RentalRow): number =>
  row.extraDaysCharged && row.returnedOn ? extraDaysOf(row, row.returnedOn) : 0;

const isClashing = ({ datesTaken, machineOutSince, ...dates }: RentalRow, today: Day): boolean =>
  datesTaken ||
  (machineOutSince !== null &&
    rangesOverlap(dates, { startDate: machineOutSince, endDate: today }));

/** `today` is the business's. */
export const toRental = (row: RentalRow, sides: RentalSide[], today: Day): Rental => ({
  id: row.id,
  machineId: row.machineId,
  machineName: row.machineName,
  machineCategory: row.machineCategory,
  machineListed: row.machineListed,
  thumbnail: row.photo && thumbnailOf(row.photo),
  ownerBusinessId: row.ownerBusinessId,
  businessName: row.businessName,
  timeZone: row.timeZone,
  renterUserId: row.renterUserId,
  renterName: row.renterName,
  startDate: row.startDate,
  endDate: row.endDate,
  days: row.days,
  dailyRate: row.dailyRate,
  deposit: row.deposit,
  taxRatePct: row.taxRatePct,
  currency: row.currency,
  ...rentalTotals(row, chargedDaysOf(row)),
  note: row.note,
  state: row.state,
  sides,
  archived: sides.includes('owner') ? row.archivedByOwner : row.archivedByRenter,
  clashing: isClashing(row, today),
  lapsed: row.state === 'requested' && row.startDate < today,
  overdue: row.state === 'active' && row.endDate < today,
  checkedOutOn: row.checkedOutOn,
  returnedOn: row.returnedOn,
  extraDays: extraDaysOf(row, today),
  extraDaysCharged: row.extraDaysCharged,
  timeline: row.timeline,
  invoiceId: row.invoiceId,
  invoiceState: row.invoiceState,
  ratingId: row.ratingId,
  ratingWithdrawn: row.ratingWithdrawn,
  createdAt: row.createdAt,
});
