import {
  can,
  daysOutside,
  laterOf,
  rangesOverlap,
  rentalTotals,
  thumbnailOf,
  type Day,
  type Rental,
  type RentalSide,
  type Totals,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import type { RentalRow } from './rental.sql';

export const sidesOf = ({ role, isParty }: BusinessActor): RentalSide[] => [
  ...(can(role, 'rentals.manage') ? (['owner'] as const) : []),
  ...(isParty ? (['renter'] as const) : []),
];

/** The viewer is the renter, and nothing else. */
export const isOutsider = ([side]: RentalSide[]): boolean => side === 'renter';

export const wasEverApproved = ({ timeline }: Pick<Rental, 'timeline'>): boolean =>
  timeline.some(({ state }) => state === 'approved');

const extraDaysOf = (row: RentalRow, today: Day): number =>
  row.checkedOutOn ? daysOutside(row, row.checkedOutOn, row.returnedOn ?? today) : 0;

function agreedTotals(row: RentalRow): Totals {
  if (row.pricedWithId) return { subtotal: 0, tax: 0, total: 0 };
  const extraDays = row.extraDaysCharged && row.returnedOn ? extraDaysOf(row, row.returnedOn) : 0;
  return rentalTotals(row.origin === 'counter' ? { ...row, deposit: 0 } : row, extraDays);
}

/** No rental that is still to come lies between the overdue one and this. */
const isAtRisk = ({ machineDueBack, rentalBeforeEnds }: RentalRow, today: Day): boolean =>
  machineDueBack !== null && machineDueBack < today && (rentalBeforeEnds ?? machineDueBack) < today;

function workshopUntil(row: RentalRow, today: Day): Day | null {
  const endDate = row.workshopDue && laterOf(row.workshopDue, today);
  return endDate && rangesOverlap(row, { startDate: today, endDate }) ? endDate : null;
}

const isClashing = ({ datesTaken, machineOutSince, ...dates }: RentalRow, today: Day): boolean =>
  datesTaken ||
  (machineOutSince !== null &&
    rangesOverlap(dates, { startDate: machineOutSince, endDate: today }));

/** `today` is the business's. */
export const toRental = (row: RentalRow, sides: RentalSide[], today: Day): Rental => ({
  id: row.id,
  origin: row.origin,
  contractId: row.contractId,
  contractNumber: row.contractNumber,
  customerId: row.customerId,
  reference: row.reference,
  site: row.site,
  machineId: row.machineId,
  machineName: row.machineName,
  unitNumber: (!isOutsider(sides) && row.unitNumber) || '',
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
  weeklyRate: row.weeklyRate,
  monthlyRate: row.monthlyRate,
  deposit: row.deposit,
  taxRatePct: row.taxRatePct,
  currency: row.currency,
  ...agreedTotals(row),
  note: row.note,
  state: row.state,
  sides,
  archived: isOutsider(sides) ? row.archivedByRenter : row.archivedByOwner,
  clashing: isClashing(row, today),
  lapsed: row.state === 'requested' && row.startDate < today,
  overdue: row.state === 'active' && row.endDate < today,
  atRisk: isAtRisk(row, today),
  workshopUntil: workshopUntil(row, today),
  checkedOutOn: row.checkedOutOn,
  returnedOn: row.returnedOn,
  extraDays: extraDaysOf(row, today),
  extraDaysCharged: row.extraDaysCharged,
  billThrough: row.billThrough,
  pricedWithId: row.pricedWithId,
  swappedForId: row.swappedForId,
  timeline: isOutsider(sides)
    ? row.timeline.map(({ overrideReason: _private, ...step }) => step)
    : row.timeline,
  hireInvoiced: row.hireInvoiced,
  invoiced: row.invoiced,
  owed: row.owed,
  toBill: row.toBill,
  toInvoice: row.toInvoice,
  overBilled: row.overBilled,
  creditOffer: row.creditOffer,
  dueToBillOn: row.dueToBillOn,
  invoiceId: row.invoiceId,
  invoiceState: row.invoiceState,
  ratingId: row.ratingId,
  ratingWithdrawn: row.ratingWithdrawn,
  createdAt: row.createdAt,
});
