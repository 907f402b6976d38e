import type {
  RatedMachine,
  RateRequest,
  Rating,
  RatingPage,
  RatingQuery,
  RatingTrend,
  Rental,
  ReplyRequest,
} from '@rigyard/core';
import {
  editRating,
  fetchRatedMachines,
  fetchRating,
  fetchRatings,
  fetchRatingTrend,
  rateRental,
  replyToRating,
  withdrawRating,
  type RatingSubject,
} from '@/api/ratings';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

export type { RatingSubject };

export const useRatings = (
  subject: RatingSubject,
  query: RatingQuery,
): PagedList<Rating, RatingPage> =>
  usePagedList(['ratings', subject, query], (cursor) =>
    fetchRatings(subject, { ...query, cursor }),
  );

/** Loads nothing while the rental has no rating to show. */
export const useRatingOf = ({ ratingId, ratingWithdrawn }: Rental): Loaded<Rating> =>
  useRecord(['rating', ratingId], () => fetchRating(ratingId ?? ''), {
    enabled: !!ratingId && !ratingWithdrawn,
  });

/** Of the current business. */
export function useRatingTrend(): Loaded<RatingTrend> {
  const businessId = useBusiness().business?.id ?? '';
  return useRecord(['rating-trend', businessId], () => fetchRatingTrend(businessId));
}

export const useRatedMachines = (businessId: string): PagedList<RatedMachine> =>
  usePagedList(['rated-machines', businessId], (cursor) =>
    fetchRatedMachines(businessId, { cursor }),
  );

const touchedByRating = (rentalId: string): Touched[] => [
  ['rental', rentalId],
  'rentals',
  'rating',
  ...VIEWS_OF.ratings,
];

/** Gives the rental its rating, or changes the one that is passed. */
export const useSaveRating = (rentalId: string, given?: Rating): Write<RateRequest, Rating> =>
  useWrite({
    what: 'Saving your rating',
    request: (request) => (given ? editRating(given.id, request) : rateRental(rentalId, request)),
    shown: given ?? null,
    touches: touchedByRating(rentalId),
  });

export const useWithdrawRating = (rating: Rating): Write =>
  useWrite({
    what: 'Withdrawing your rating',
    request: () => withdrawRating(rating.id),
    shown: pick(rating, 'stars', 'comment'),
    touches: touchedByRating(rating.rentalId),
  });

export const useReply = (rating: Rating): Write<ReplyRequest, Rating> =>
  useWrite({
    what: `Replying to ${rating.raterName}`,
    request: (request) => replyToRating(rating.id, request),
    shown: pick(rating, 'stars', 'comment', 'reply'),
    touches: [['rating', rating.id], ...VIEWS_OF.ratings],
  });
