import { notifyManager } from '@tanstack/react-query';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useSyncExternalStore } from 'react';
import { useConnectionStore, useIsOffline } from '@/store/connection';
import { queryClient } from '@/store/query-client';
import { useEachMinute } from './use-each-minute';

dayjs.extend(relativeTime);

const cache = queryClient.getQueryCache();

const onCacheChange = (listener: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(listener));

function oldestOnScreen(): number | null {
  if (!useConnectionStore.getState().isOffline) return null;
  const times = cache
    .getAll()
    .filter(({ observers }) => observers.some(({ options }) => options.meta?.isShown))
    .filter(({ state }) => state.data !== undefined)
    .map(({ state }) => state.dataUpdatedAt);
  return times.length > 0 ? Math.min(...times) : null;
}

export interface Offline {
  isOffline: boolean;
  /** When the oldest data on screen was fetched: "5 minutes ago". */
  age: string | null;
}

export function useOffline(): Offline {
  const isOffline = useIsOffline();
  const fetchedAt = useSyncExternalStore(onCacheChange, oldestOnScreen);
  const age = useEachMinute((now) => (fetchedAt === null ? null : dayjs(fetchedAt).from(now)));
  return { isOffline, age };
}
