import type {
  Listing,
  ListingDetail,
  ListingQuery,
  MarketCurrencies,
  YardProfile,
} from '@rigyard/core';
import {
  fetchListing,
  fetchListings,
  fetchMarketCurrencies,
  fetchYardProfile,
} from '@/api/listings';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';

/** Machines that are alike come as one card. */
export const useMarketplace = (query: ListingQuery): PagedList<Listing> =>
  usePagedList(['listings', query], (cursor) => fetchListings({ ...query, grouped: true, cursor }));

/** Each of its machines has a card. */
export const useListingsOf = (businessId: string): PagedList<Listing> =>
  usePagedList(['listings', { businessId }], (cursor) => fetchListings({ businessId, cursor }));

export const useMarketCurrencies = (): Loaded<MarketCurrencies> =>
  useRecord(['market-currencies'], fetchMarketCurrencies);

export const useYardProfile = (businessId: string): Loaded<YardProfile> =>
  useRecord(['yard-profile', businessId], () => fetchYardProfile(businessId));

export const useListing = (machineId: string | null): Loaded<ListingDetail> =>
  useRecord(['listing', machineId], () => fetchListing(machineId ?? ''), { enabled: !!machineId });
