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
  /** Of a hire booked at the yard's counter. These are listed and averaged apart. */
  counter: boolean;
  /** Null for a counter rating. */
  machineId: string | null;
  /** A counter rating names a machine of its hire that is on the marketplace now, or none. */
  machineName: string;
  businessId: string;
  businessName: string;
  stars: number;
  comment: string;
  rentalDays: number;
  /** The first day of the month in which the hire began. */
  hiredIn: Day;
  /** Its first day, in the business's time zone. */
  month: Day;
  edited: boolean;
  reply: string | null;
  replyEdited: boolean;
  /** The operator has hidden the reply, so `reply` is null. */
  replyHidden: boolean;
  /** The operator's reason for hiding it. Only its author gets a hidden rating. */
  hiddenFor: string | null;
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
  /** Counter ratings, which are in none of the other figures. */
  counterUnanswered: number;
  /** The latest twelve months that have ratings, oldest first. */
  months: { month: Day; average: number; count: number }[];
}

export interface RatedMachine {
  id: string;
  name: string;
  unitNumber: string;
  ratingAvg: number;
  ratingCount: number;
}

/** What the holder of an invoice's link can do about a rating. */
export interface RatingOffer {
  businessName: string;
  /** The rating that they gave. */
  ratingId: string | null;
  /** Null if they can rate now. */
  whyNot: string | null;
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

export const RATING_PARTS = ['rating', 'reply'] as const;
export type RatingPart = (typeof RATING_PARTS)[number];

export class ReportRatingRequest {
  @IsText({ max: RATING_TEXT_LIMIT, whenMissing: 'Say what is wrong with it.' })
  reason!: string;

  /** Left out, it means the rating. */
  @IsOneOf(RATING_PARTS, { optional: true })
  part?: RatingPart;
}

export const hiddenWords = (part: RatingPart, reason: string): string =>
  `Whoever runs this server has hidden your ${part}, so others cannot read it and it cannot be changed. The reason given: “${reason}”.`;

export const RATING_SORTS = ['newest', 'highest', 'lowest'] as const;
export type RatingSort = (typeof RATING_SORTS)[number];

export class RatingQuery extends PageQuery {
  @IsOneOf(RATING_SORTS, { optional: true })
  sort?: RatingSort;

  @IsWhole({ min: 1, max: 5, optional: true })
  stars?: number;

  @IsFlag({ optional: true })
  unanswered?: boolean;

  /** Only those with a comment. */
  @IsFlag({ optional: true })
  withWords?: boolean;
}

export class MachineRatingQuery extends RatingQuery {
  /** With those of the yard's other machines of this make and model. */
  @IsFlag({ optional: true })
  sameModel?: boolean;
}

export class BusinessRatingQuery extends RatingQuery {
  /** The counter ratings, in place of the marketplace's. */
  @IsFlag({ optional: true })
  counter?: boolean;
}

export class RatedMachineQuery extends PageQuery {
  /** `best` is the marketplace's order. `worst` goes up by the plain average. */
  @IsOneOf(['best', 'worst'], { optional: true })
  sort?: 'best' | 'worst';
}
