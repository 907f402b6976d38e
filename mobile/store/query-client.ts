import { QueryCache, QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { hidesRecord, toFailure, type ApiFailure } from '@/lib/server/failure';
import type { Touched } from './query-keys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
    queryMeta: { isShown: boolean };
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (hidesRecord(toFailure(error))) query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  defaultOptions: {
    // Only a request can tell whether the server is in reach, so none is held back. Entries leave
    // by the stored cache's bounds, not by a timer.
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
  },
});

/** Every key starts with its account, so that a late answer cannot reach the next person. */
export const accountKey = (userId: string | null, key: QueryKey): QueryKey => [userId, ...key];

async function refetch(filters?: QueryFilters): Promise<void> {
  // An answer already on its way may be older than the change that prompted this.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Fetches again what is on screen. The rest is fetched when its screen is next shown. */
export const refetchVisible = (): Promise<void> => refetch();

/** The same for only the queries that a write has touched. */
export const refetchTouched = (touches: readonly Touched[]): Promise<void> =>
  refetch({
    predicate: ({ queryKey: [, name, id] }) =>
      touches.some((touched) =>
        typeof touched === 'string'
          ? touched === name
          : // An id that came from a link may be in capitals.
            touched[0] === name && touched[1] === String(id).toLowerCase(),
      ),
  });
