import type { Listing, ListingDetail, ListingQuery, Page } from '@rigyard/core';
import { api } from './client';

export const fetchListings = (query: ListingQuery): Promise<Page<Listing>> =>
  api.get('/listings', query);

export const fetchListing = (machineId: string): Promise<ListingDetail> =>
  api.get(`/listings/${machineId}`);
