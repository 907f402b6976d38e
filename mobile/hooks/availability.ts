import type { AvailabilityQuery, MachineAvailability, Today } from '@rigyard/core';
import { fetchAvailability, fetchToday } from '@/api/availability';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';

export const useTodayCounts = (businessId: string): Loaded<Today> =>
  useRecord(['today', businessId], () => fetchToday(businessId));

/** The days are no filter, since rows kept from other days would show taken ones as free. */
export function useAvailability({
  from,
  to,
  ...filters
}: AvailabilityQuery): PagedList<MachineAvailability> {
  const businessId = useBusiness().business?.id ?? '';
  return usePagedList(['availability', businessId, `${from}/${to}`, filters], (cursor) =>
    fetchAvailability(businessId, { ...filters, from, to, cursor }),
  );
}
