import type {
  RatedMachine,
  RatedMachineQuery,
  RateRequest,
  Rating,
  RatingOffer,
  RatingPage,
  RatingTrend,
  Rental,
  RenterFacts,
  ReplyRequest,
  ReportRatingRequest,
} from '@rigyard/core';
import {
  editRating,
  fetchRatedMachines,
  fetchRating,
  fetchRatingOffer,
  fetchRatings,
  fetchRatingTrend,
  fetchRenterFacts,
  rateRental,
  rateThroughLink,
  replyToRating,
  reportRating,
  withdrawRating,
  type RatingFilters,
  type RatingSubject,
} from '@/api/ratings';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

export type { RatingFilters, RatingSubject };

export const useRatings = (
  subject: RatingSubject,
  query: RatingFilters,
): PagedList<Rating, RatingPage> =>
  usePagedList(['ratings', subject, query], (cursor) =>
    fetchRatings(subject, { ...query, cursor }),
  );

export const useRating = (id: string | null): Loaded<Rating> =>
  useRecord(['rating', id], () => fetchRating(id ?? ''), { enabled: !!id });

export function useRenterFacts({ id, state, sides }: Rental): RenterFacts | undefined {
  const enabled = state === 'requested' && sides.includes('owner');
  const { data } = useRecord(['renter-facts', id], () => fetchRenterFacts(id), { enabled });
  return enabled ? data : undefined;
}

/** Of the current business. */
export function useRatingTrend(): Loaded<RatingTrend> {
  const businessId = useBusiness().business?.id ?? '';
  return useRecord(['rating-trend', businessId], () => fetchRatingTrend(businessId));
}

export const useRatedMachines = (
  businessId: string,
  query: RatedMachineQuery,
): PagedList<RatedMachine> =>
  usePagedList(['rated-machines', businessId, query], (cursor) =>
    fetchRatedMachines(businessId, { ...query, cursor }),
  );

// A counter rating is that of every rental on its contract.
const TOUCHED_BY_RATING: Touched[] = [
  'rental',
  'rentals',
  'rating',
  'rating-offer',
  ...VIEWS_OF.ratings,
];

/** Gives the rental its rating, or changes the one that is passed. */
export const useSaveRating = (rentalId: string, given?: Rating): Write<RateRequest, Rating> =>
  useWrite({
    what: 'Saving your rating',
    request: (request) => (given ? editRating(given.id, request) : rateRental(rentalId, request)),
    shown: given ?? null,
    touches: TOUCHED_BY_RATING,
  });

export const useWithdrawRating = (rating: Rating): Write =>
  useWrite({
    what: 'Withdrawing your rating',
    request: () => withdrawRating(rating.id),
    shown: pick(rating, 'stars', 'comment'),
    touches: TOUCHED_BY_RATING,
  });

export const useReply = (rating: Rating): Write<ReplyRequest, Rating> =>
  useWrite({
    what: `Replying to ${rating.raterName}`,
    request: (request) => replyToRating(rating.id, request),
    shown: pick(rating, 'stars', 'comment', 'reply'),
    touches: [['rating', rating.id], ...VIEWS_OF.ratings],
  });

export const useReportRating = (id: string): Write<ReportRatingRequest> =>
  useWrite({
    what: 'Sending your report',
    request: (request) => reportRating(id, request),
    shown: null,
    touches: [],
  });

export const useRatingOffer = (token: string): Loaded<RatingOffer> =>
  useRecord(['rating-offer', token], () => fetchRatingOffer(token));

export const useRateThroughLink = (token: string): Write<RateRequest, Rating> =>
  useWrite({
    what: 'Saving your rating',
    request: (request) => rateThroughLink(token, request),
    shown: null,
    touches: TOUCHED_BY_RATING,
  });
