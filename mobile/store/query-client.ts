import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { hidesRecord, toFailure, type ApiFailure } from '@/lib/server/failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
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

/** Fetches again what is on screen. The rest is fetched when its screen is next shown. */
export async function refetchVisible(): Promise<void> {
  // An answer already on its way may be older than the change that prompted this.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
