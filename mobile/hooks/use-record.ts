import type { Page } from '@rigyard/core';
import { useQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { hidesRecord } from '@/lib/server/failure';
import { accountKey, queryClient } from '@/store/query-client';
import type { AppQueryKey } from '@/store/query-keys';
import { userIdOf, useSessionStore } from '@/store/session';
import { differInFilters, useLoadState, useScreenQuery, type LoadState } from './use-screen-query';

export interface Loaded<Data> extends LoadState {
  data: Data | undefined;
}

interface RecordOptions<Data> {
  enabled?: boolean;
  /** Stands in until the record itself has been fetched: usually its row in a list. */
  seed?: () => Data | undefined;
  pollMs?: (data: Data | undefined) => number | false;
  /** Shows the last answer while the filters, an object at the end of the key, change. */
  keepPrevious?: boolean;
}

/** One answer of the server, shown from the cache at once and fetched again behind it. */
export function useRecord<Data>(
  key: AppQueryKey,
  fetch: () => Promise<Data>,
  { enabled, seed, pollMs, keepPrevious }: RecordOptions<Data> = {},
): Loaded<Data> {
  const { isEnabled, options } = useScreenQuery(key, enabled);
  const query = useQuery<Data>({
    ...options,
    queryFn: () => fetch(),
    refetchInterval: pollMs && (({ state }) => options.meta.isShown && pollMs(state.data)),
    placeholderData: (previous, before) =>
      keepPrevious && differInFilters(options.queryKey, before?.queryKey) ? previous : undefined,
  });
  let data = hidesRecord(query.error) ? undefined : query.data;
  if (data === undefined && isEnabled && !hidesRecord(query.error)) data = seed?.();
  return { data, ...useLoadState(query, data !== undefined, isEnabled) };
}

/** Finds a row in the cached lists whose keys start with a prefix, newest list first. */
export function useListRow<Row extends { id: string }>(): (
  keyPrefix: QueryKey,
  id: string,
) => Row | undefined {
  const userId = useSessionStore(userIdOf);
  return (keyPrefix, id) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: accountKey(userId, keyPrefix) })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .flatMap(({ state }) => (state.data as Partial<InfiniteData<Page<Row>>>)?.pages ?? [])
      .flatMap((page) => page.items)
      .find((row) => row.id === id);
}
