import type { Listing, ListingDetail, ListingQuery } from '@rigyard/core';
import { fetchListing, fetchListings } from '@/api/listings';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';

export const useListings = (query: ListingQuery): PagedList<Listing> =>
  usePagedList(['listings', query], (cursor) => fetchListings({ ...query, cursor }));

export const useListing = (machineId: string | null): Loaded<ListingDetail> =>
  useRecord(['listing', machineId], () => fetchListing(machineId ?? ''), { enabled: !!machineId });
