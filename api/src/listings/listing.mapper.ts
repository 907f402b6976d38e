import {
  averageOf,
  dayIn,
  laterOf,
  thumbnailOf,
  type Day,
  type DayRange,
  type Listing,
  type ListingDetail,
  type Pin,
} from '@rigyard/core';
import { pinOf } from '../machines/machine.mapper';
import { kilometresBetween } from './globe';
import type { ListingDetailRow, ListingRow } from './listings.repository';

export interface Viewer {
  now: Date;
  ownTaxRates: Map<string, number | null>;
  near?: Pin;
}

function distanceOf(row: ListingRow, near: Pin | undefined): number | null {
  const pin = pinOf(row);
  return near && pin ? kilometresBetween(near, pin) : null;
}

export const toListing = (row: ListingRow, { now, ownTaxRates, near }: Viewer): Listing => ({
  id: row.id,
  businessId: row.businessId,
  businessName: row.businessName,
  name: row.name,
  category: row.category,
  typeName: row.typeName,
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
  businessRatingAvg: averageOf(row.businessStarSum, row.businessRatingCount),
  businessRatingCount: row.businessRatingCount,
  distanceKm: distanceOf(row, near),
  available: 1,
});

export function toListingDetail(
  row: ListingDetailRow,
  bookedDates: DayRange[],
  today: Day,
  viewer: Viewer,
): ListingDetail {
  return {
    ...toListing(row, viewer),
    business: {
      id: row.businessId,
      name: row.businessName,
      ratingAvg: averageOf(row.businessStarSum, row.businessRatingCount),
      ratingCount: row.businessRatingCount,
    },
    description: row.description,
    pin: pinOf(row),
    bookedDates,
    today,
    isOwn: row.isOwn,
  };
}
