import { NavigationContext } from '@react-navigation/native';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useState } from 'react';
import { afterPaint } from '@/lib/device/after-paint';
import { OFFLINE, toFailure, type ApiFailure } from '@/lib/server/failure';
import { refreshMe, refreshMeNowAndThen } from '@/store/account';
import { useConnectionStore } from '@/store/connection';
import { accountKey, queryClient } from '@/store/query-client';
import { userIdOf, useSessionStore } from '@/store/session';

/**
 * True outside a navigator too, where the drawer and the banner are. It changes only once the new
 * screen is painted, since rendering both screens again before that would double a tap's time.
 */
function useIsShown(queryKey: QueryKey): boolean {
  const navigation = useContext(NavigationContext);
  const [isShown, setIsShown] = useState(
    // With nothing to show yet, the request must not wait for the paint.
    () => !navigation || (navigation.isFocused() && !queryClient.getQueryData(queryKey)),
  );
  useEffect(() => {
    if (!navigation) return;
    const follow = (): void => afterPaint(() => setIsShown(navigation.isFocused()));
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return isShown;
}

interface ScreenQuery {
  queryKey: QueryKey;
  enabled: boolean;
  subscribed: boolean;
}

/** A covered screen stays mounted. It stops listening, and fetches again when it is shown. */
export function useScreenQuery(key: QueryKey, enabled = true): ScreenQuery {
  const userId = useSessionStore(userIdOf);
  const queryKey = accountKey(userId, key);
  const subscribed = useIsShown(queryKey);
  useEffect(() => {
    if (subscribed) refreshMeNowAndThen();
  }, [subscribed]);
  return { queryKey, enabled: enabled && userId !== null, subscribed };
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
  isEnabled: boolean;
  refetch: () => Promise<unknown>;
}

export function useLoadState({ error, isEnabled, refetch }: Fetching, hasData: boolean): LoadState {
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
