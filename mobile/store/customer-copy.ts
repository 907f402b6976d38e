import { LIMITS, type Customer, type Page } from '@rigyard/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { listCustomers } from '@/api/customers';
import { accountKey, queryClient } from './query-client';
import { currentUserId } from './session';

const MOST_CUSTOMERS = 1000;
const FRESH_MS = 5 * 60_000;

const keyOf = (businessId: string): QueryKey =>
  accountKey(currentUserId(), ['customers', businessId, { isCopy: true }]);

/** Reads the customers in the background, so that they can be looked up with no signal. */
export const refreshCustomerCopy = (businessId: string): Promise<void> =>
  queryClient.prefetchInfiniteQuery({
    queryKey: keyOf(businessId),
    queryFn: ({ pageParam }) =>
      listCustomers(businessId, { limit: LIMITS.pageRows, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page: Page<Customer>) => page.nextCursor,
    pages: MOST_CUSTOMERS / LIMITS.pageRows,
    staleTime: FRESH_MS,
  });

export const customerCopy = (businessId: string): Customer[] | undefined =>
  queryClient
    .getQueryData<InfiniteData<Page<Customer>>>(keyOf(businessId))
    ?.pages.flatMap(({ items }) => items);
