import type { Day, DayRange } from '../common/days';
import type { FieldProblems } from '../common/errors';
import { PageQuery } from '../common/paging';
import { MACHINE_CATEGORIES, type MachineCategory, type Pin } from '../machines';
import {
  Field,
  IsCurrency,
  IsDay,
  IsFlag,
  IsId,
  IsMoney,
  IsOneOf,
  IsText,
  IsWhole,
} from '../models';
import type { Money } from '../numbers';
import { rentalDateProblems } from './bookings';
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
  typeName: string;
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
  businessRatingAvg: number;
  businessRatingCount: number;
  /** From the search's `near`. Null without one, or without a pin. */
  distanceKm: number | null;
  /** How many matching machines it stands for: 1, unless the search is `grouped`. */
  available: number;
}

export interface ListingDetail extends Listing {
  business: { id: string; name: string; ratingAvg: number; ratingCount: number };
  description: string;
  pin: Pin | null;
  bookedDates: DayRange[];
  /** In the business's time zone: the first day that can be requested. */
  today: Day;
  /** The viewer belongs to the business, and so cannot rent from it. */
  isOwn: boolean;
}

export interface MarketCurrencies {
  /** The one with most listings comes first. */
  currencies: string[];
}

/** "53.8,-1.55". */
export function readNear(near: unknown): Pin | undefined {
  const parts = typeof near === 'string' && /^ *([+-]?[\d.]+) *, *([+-]?[\d.]+) *$/.exec(near);
  if (!parts) return undefined;
  const [latitude, longitude] = [Number(parts[1]), Number(parts[2])];
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : undefined;
}

export class ListingQuery extends PageQuery {
  /** Every word must be among the listing's public ones. */
  @IsText({ max: 200, optional: true })
  q?: string;

  /** Only machines that are free from this day through `to`, or on this day alone. */
  @IsDay({ optional: true })
  from?: Day;

  @IsDay({ optional: true })
  to?: Day;

  /** Nearest first, unless `sort` is given. */
  @Field({
    optional: true,
    schema: { type: 'string', example: '53.8,-1.55' },
    problem: (value) =>
      readNear(value) ? undefined : 'Give a latitude and a longitude, such as 53.8,-1.55.',
  })
  near?: string;

  @IsWhole({ min: 1, max: 20_000, optional: true })
  withinKm?: number;

  /** A yard's machines of one make, model, price and place come as one listing. */
  @IsFlag({ optional: true })
  grouped?: boolean;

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

export const searchedDates = ({ from, to }: ListingQuery): DayRange | undefined =>
  from ? { startDate: from, endDate: to ?? from } : undefined;

export function listingQueryProblems(query: ListingQuery): FieldProblems | undefined {
  if (query.withinKm && !query.near) return { near: 'Give the place that the distance is from.' };
  if (query.to && !query.from) return { from: 'Give the first day too.' };
  const dates = searchedDates(query);
  const to = dates && rentalDateProblems(dates, dates.startDate)?.endDate;
  return to ? { to } : undefined;
}
