import type {
  BusinessRatingQuery,
  EditRatingRequest,
  MachineRatingQuery,
  Page,
  RatedMachine,
  RatedMachineQuery,
  RateRequest,
  Rating,
  RatingOffer,
  RatingPage,
  RatingTrend,
  RenterFacts,
  ReplyRequest,
  ReportRatingRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export type RatingSubject = { machineId: string } | { businessId: string };

export type RatingFilters = MachineRatingQuery & BusinessRatingQuery;

export function fetchRatings(subject: RatingSubject, query: RatingFilters): Promise<RatingPage> {
  const path =
    'machineId' in subject ? `/machines/${subject.machineId}` : `/businesses/${subject.businessId}`;
  return api.get(`${path}/ratings`, query);
}

export const fetchRating = (id: string): Promise<Rating> => api.get(`/ratings/${id}`);

export const fetchRatingTrend = (businessId: string): Promise<RatingTrend> =>
  api.get(`/businesses/${businessId}/rating-trend`);

export const fetchRatedMachines = (
  businessId: string,
  query: RatedMachineQuery,
): Promise<Page<RatedMachine>> => api.get(`/businesses/${businessId}/rated-machines`, query);

export const rateRental = (rentalId: string, request: RateRequest): WriteRequest<Rating> =>
  write.post(`/rentals/${rentalId}/rating`, request);

export const editRating = (id: string, request: EditRatingRequest): WriteRequest<Rating> =>
  write.patch(`/ratings/${id}`, request);

export const withdrawRating = (id: string): WriteRequest => write.delete(`/ratings/${id}`);

export const replyToRating = (id: string, request: ReplyRequest): WriteRequest<Rating> =>
  write.put(`/ratings/${id}/reply`, request);

export const reportRating = (id: string, request: ReportRatingRequest): WriteRequest =>
  write.post(`/ratings/${id}/report`, request);

export const fetchRenterFacts = (rentalId: string): Promise<RenterFacts> =>
  api.get(`/rentals/${rentalId}/renter`);

const throughLink = (token: string): string => `/shared/${encodeURIComponent(token)}/rating`;

export const fetchRatingOffer = (token: string): Promise<RatingOffer> =>
  api.get(throughLink(token));

export const rateThroughLink = (token: string, request: RateRequest): WriteRequest<Rating> =>
  write.post(throughLink(token), request);
