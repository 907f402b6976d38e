import type { Day, DayRange } from '../common/days';
import { PageQuery } from '../common/paging';
import { MACHINE_CATEGORIES, type MachineCategory, type Pin } from '../machines';
import { IsCurrency, IsId, IsMoney, IsOneOf } from '../models';
import type { Money } from '../numbers';
import type { Rates } from './pricing';

export const LISTING_SORTS = ['newest', 'rating'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

/** The public side of a machine: never its serial number, its costs or who booked it. */
export interface Listing extends Rates {
  /** The machine's id. */
  id: string;
  businessId: string;
  businessName: string;
  name: string;
  category: MachineCategory;
  make: string;
  model: string;
  year: number | null;
  photos: string[];
  thumbnail: string | null;
  locationText: string;
  deposit: Money;
  currency: string;
  /** The viewer's own rate at this business, if they have one. */
  taxRatePct: number;
  inWorkshop: boolean;
  /** The last day that the workshop is expected to have it. */
  workshopUntil: Day | null;
  ratingAvg: number;
  ratingCount: number;
}

export interface ListingDetail extends Listing {
  business: { id: string; name: string; ratingAvg: number; ratingCount: number };
  pin: Pin | null;
  bookedDates: DayRange[];
  /** In the business's time zone: the first day that can be requested. */
  today: Day;
  /** The viewer belongs to the business, and so cannot rent from it. */
  isOwn: boolean;
}

export class ListingQuery extends PageQuery {
  @IsOneOf(MACHINE_CATEGORIES, { optional: true })
  category?: MachineCategory;

  @IsMoney({ optional: true })
  maxDailyRate?: Money;

  @IsCurrency({ optional: true })
  currency?: string;

  @IsId({ optional: true })
  businessId?: string;

  @IsOneOf(LISTING_SORTS, { optional: true })
  sort?: ListingSort;
}
