import type { AvailabilityQuery, MachineAvailability, Page, Today } from '@rigyard/core';
import { api } from './client';

export const fetchToday = (businessId: string): Promise<Today> =>
  api.get(`/businesses/${businessId}/today`);

export const fetchAvailability = (
  businessId: string,
  query: AvailabilityQuery,
): Promise<Page<MachineAvailability>> => api.get(`/businesses/${businessId}/availability`, query);
