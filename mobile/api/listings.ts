import type {
  Listing,
  ListingDetail,
  ListingQuery,
  MarketCurrencies,
  Page,
  YardProfile,
} from '@rigyard/core';
import { api } from './client';

export const fetchListings = (query: ListingQuery): Promise<Page<Listing>> =>
  api.get('/listings', query);

export const fetchListing = (machineId: string): Promise<ListingDetail> =>
  api.get(`/listings/${machineId}`);

export const fetchMarketCurrencies = (): Promise<MarketCurrencies> =>
  api.get('/listings/currencies');

export const fetchYardProfile = (businessId: string): Promise<YardProfile> =>
  api.get(`/businesses/${businessId}/profile`);
