import type { Page } from '@rigyard/core';
import { hashKey, useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hidesRecord, type ApiFailure } from '@/lib/server/failure';
import type { AppQueryKey } from '@/store/query-keys';
import { differInFilters, useLoadState, useScreenQuery, type LoadState } from './use-screen-query';

export interface PagedList<Item, First = Page<Item>> extends LoadState {
  items: Item[];
  /** Changes when it becomes another list: other filters, another business. */
  identity?: string;
  /** The first page, for what it carries beside its rows: totals, a summary. */
  first: First | undefined;
  /** The rows still answer the filters that were set before. */
  isOutdated?: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

type Cursor = string | undefined;

/** Filters go in one object at the end of the key. The rows then stay while the filters change. */
export function usePagedList<Answer extends Page<unknown>>(
  key: AppQueryKey,
  fetchPage: (cursor: Cursor) => Promise<Answer>,
  { enabled }: { enabled?: boolean } = {},
): PagedList<Answer['items'][number], Answer> {
  const { isEnabled, options } = useScreenQuery(key, enabled);
  const query = useInfiniteQuery<Answer, ApiFailure, InfiniteData<Answer>, QueryKey, Cursor>({
    ...options,
    // Storage turns the first page's missing cursor into null.
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: (previous, before) =>
      differInFilters(options.queryKey, before?.queryKey) ? previous : undefined,
  });
  const pages = hidesRecord(query.error) ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const { hasNextPage, isFetchingNextPage, isPlaceholderData, fetchNextPage } = query;
  return {
    ...useLoadState(query, pages !== undefined, isEnabled),
    items,
    identity: hashKey(options.queryKey),
    first: pages?.[0],
    isOutdated: isPlaceholderData,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (!hasNextPage || isFetchingNextPage || isPlaceholderData) return;
      // The first call waits out a refetch under way, which a plain call would cancel.
      const refetched = query.isFetching ? fetchNextPage({ cancelRefetch: false }) : undefined;
      void Promise.resolve(refetched).then(() => fetchNextPage({ cancelRefetch: false }));
    },
  };
}
