import {
  averageOf,
  dayIn,
  laterOf,
  thumbnailOf,
  type Day,
  type DayRange,
  type Listing,
  type ListingDetail,
} from '@rigyard/core';
import type { ListingDetailRow, ListingRow } from './listings.repository';

export interface Viewer {
  now: Date;
  ownTaxRates: Map<string, number | null>;
}

export const toListing = (row: ListingRow, { now, ownTaxRates }: Viewer): Listing => ({
  id: row.id,
  businessId: row.businessId,
  businessName: row.businessName,
  name: row.name,
  category: row.category,
  make: row.make,
  model: row.model,
  year: row.year,
  photos: row.photos,
  thumbnail: row.photos[0] ? thumbnailOf(row.photos[0]) : null,
  locationText: row.locationText,
  dailyRate: row.dailyRate,
  weeklyRate: row.weeklyRate,
  monthlyRate: row.monthlyRate,
  deposit: row.deposit,
  currency: row.currency,
  taxRatePct: ownTaxRates.get(row.businessId) ?? row.taxRatePct,
  inWorkshop: row.workshopDue !== null,
  workshopUntil: row.workshopDue && laterOf(row.workshopDue, dayIn(row.timeZone, now)),
  ratingAvg: averageOf(row.starSum, row.ratingCount),
  ratingCount: row.ratingCount,
});

export function toListingDetail(
  row: ListingDetailRow,
  bookedDates: DayRange[],
  today: Day,
  viewer: Viewer,
): ListingDetail {
  const { latitude, longitude } = row;
  return {
    ...toListing(row, viewer),
    business: {
      id: row.businessId,
      name: row.businessName,
      ratingAvg: averageOf(row.businessStarSum, row.businessRatingCount),
      ratingCount: row.businessRatingCount,
    },
    pin: latitude === null || longitude === null ? null : { latitude, longitude },
    bookedDates,
    today,
    isOwn: row.isOwn,
  };
}
