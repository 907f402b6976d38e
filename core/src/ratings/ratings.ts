import type { Day, Instant } from '../common/days';
import { PageQuery, type Page } from '../common/paging';
import { IsFlag, IsOneOf, IsText, IsWhole, PartialOf } from '../models';

export const RATING_TEXT_LIMIT = 500;

export const STARS = [1, 2, 3, 4, 5] as const;

export interface Rating {
  id: string;
  rentalId: string;
  raterUserId: string;
  /** First name and initial. */
  raterName: string;
  machineId: string;
  machineName: string;
  businessId: string;
  businessName: string;
  stars: number;
  comment: string;
  rentalDays: number;
  /** Its first day, in the business's time zone. */
  month: Day;
  edited: boolean;
  reply: string | null;
  replyEdited: boolean;
  createdAt: Instant;
}

export interface RatingSummary {
  average: number;
  count: number;
  /** Five counts, from 1 star to 5. */
  byStars: number[];
}

/** The summary is over all the ratings, whatever the filter. */
export interface RatingPage extends Page<Rating> {
  /** The machine's or the business's. */
  name: string;
  summary: RatingSummary;
}

export interface RatingTrend {
  average: number;
  count: number;
  unanswered: number;
  /** The latest twelve months that have ratings, oldest first. */
  months: { month: Day; average: number; count: number }[];
}

export interface RatedMachine {
  id: string;
  name: string;
  ratingAvg: number;
  ratingCount: number;
}

export class RateRequest {
  @IsWhole({ min: 1, max: 5, whenMissing: 'Choose 1 to 5 stars.' })
  stars!: number;

  @IsText({ max: RATING_TEXT_LIMIT, optional: true })
  comment?: string;
}

export class EditRatingRequest extends PartialOf(RateRequest) {}

export class ReplyRequest {
  @IsText({ max: RATING_TEXT_LIMIT, whenMissing: 'Write your reply.' })
  text!: string;
}

export const RATING_SORTS = ['newest', 'highest', 'lowest'] as const;
export type RatingSort = (typeof RATING_SORTS)[number];

export class RatingQuery extends PageQuery {
  @IsOneOf(RATING_SORTS, { optional: true })
  sort?: RatingSort;

  @IsWhole({ min: 1, max: 5, optional: true })
  stars?: number;

  @IsFlag({ optional: true })
  unanswered?: boolean;
}
