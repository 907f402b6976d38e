import {
  averageOf,
  thumbnailOf,
  type Day,
  type DayRange,
  type Listing,
  type ListingDetail,
} from '@rigyard/core';
import type { ListingDetailRow, ListingRow } from './listings.repository';

export const toListing = (row: ListingRow): Listing => ({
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
  deposit: row.deposit,
  currency: row.currency,
  taxRatePct: row.taxRatePct,
  ratingAvg: averageOf(row.starSum, row.ratingCount),
  ratingCount: row.ratingCount,
});

export function toListingDetail(
  row: ListingDetailRow,
  bookedDates: DayRange[],
  today: Day,
): ListingDetail {
  const { latitude, longitude } = row;
  return {
    ...toListing(row),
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
