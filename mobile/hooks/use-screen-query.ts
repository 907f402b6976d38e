import { NavigationContext } from '@react-navigation/native';
import { hashKey, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useReducer, useState } from 'react';
import { afterPaint } from '@/lib/device/after-paint';
import { OFFLINE, toFailure, type ApiFailure } from '@/lib/server/failure';
import { refreshMe, refreshMeNowAndThen } from '@/store/account';
import { useConnectionStore } from '@/store/connection';
import { accountKey, queryClient } from '@/store/query-client';
import { userIdOf, useSessionStore } from '@/store/session';

interface ScreenQuery {
  isEnabled: boolean;
  options: { queryKey: QueryKey; enabled: () => boolean; meta: QueryMeta };
}

/**
 * A covered screen stays mounted. It asks for nothing, and fetches again once it is shown and
 * painted. Whether it is shown is not state, since each tap would then render two screens again.
 */
export function useScreenQuery(key: QueryKey, isWanted = true): ScreenQuery {
  const navigation = useContext(NavigationContext);
  const userId = useSessionStore(userIdOf);
  const queryKey = accountKey(userId, key);
  const hash = hashKey(queryKey);
  const isEnabled = isWanted && userId !== null;
  const [, rejoinCache] = useReducer((count: number) => count + 1, 0);
  const [meta] = useState(() => ({
    // The drawer and the banner are in no navigator. With nothing to show, no paint is waited for.
    isShown: !navigation || (navigation.isFocused() && !queryClient.getQueryData(queryKey)),
  }));

  useEffect(() => {
    if (meta.isShown) refreshMeNowAndThen();
    if (!navigation) return;
    let isCurrent = true;
    const catchUp = (): void => {
      if (!isCurrent || meta.isShown === navigation.isFocused()) return;
      meta.isShown = navigation.isFocused();
      const cache = queryClient.getQueryCache();
      const query = cache.get(hash);
      const own = query?.observers.find(({ options }) => options.meta === meta);
      // Its polling starts or stops, and the offline banner looks again at what is on screen.
      own?.setOptions(own.options);
      if (query) cache.notify({ type: 'observerResultsUpdated', query });
      if (!meta.isShown) return;
      refreshMeNowAndThen();
      // A screen is not told when its entry is removed.
      if (!own) rejoinCache();
      else if (isEnabled)
        void queryClient.refetchQueries(
          { predicate: (each) => each === query },
          { cancelRefetch: false },
        );
    };
    const follow = (): void => afterPaint(catchUp);
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    follow();
    return () => {
      isCurrent = false;
      stops.forEach((stop) => stop());
    };
  }, [navigation, meta, hash, isEnabled]);

  return { isEnabled, options: { queryKey, meta, enabled: () => isEnabled && meta.isShown } };
}

/** Whether two keys differ only in their filters, which are an object at the end. */
export const differInFilters = (key: QueryKey, other: QueryKey | undefined): boolean =>
  typeof key.at(-1) === 'object' &&
  hashKey(key.slice(0, -1)) === hashKey(other?.slice(0, -1) ?? []);

export interface LoadState {
  /** Set only when there is nothing to show. */
  failure: ApiFailure | null;
  isLoading: boolean;
  /** A refresh that the person asked for is under way. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** For a hook that has something to show although its own request has no answer. */
export const SHOWN = { failure: null, isLoading: false } as const;

interface Fetching {
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useLoadState(
  { error, refetch }: Fetching,
  hasData: boolean,
  isEnabled = true,
): LoadState {
  const isWaiting = isEnabled && !hasData;
  const isCutOff = useConnectionStore(({ isOffline }) => isOffline && isWaiting);
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    if (!isEnabled) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }, [isEnabled, refetch]);

  let failure = isCutOff ? OFFLINE : null;
  if (error && !hasData) failure = toFailure(error);
  const isDenied = failure?.code === 'not_permitted';
  useEffect(() => {
    // The person's role may have changed, and with it the drawer.
    if (isDenied) void refreshMe();
  }, [isDenied]);

  return { failure, isLoading: isWaiting && !failure, isRefreshing, refresh };
}
