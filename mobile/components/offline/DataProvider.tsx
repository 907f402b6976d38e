import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useSession } from '@/hooks/use-session';
import { queryClient } from '@/store/query-client';
import { startSync } from '@/store/sync';

/** Shows its children once the stored session, cache and queue are in memory. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const { status } = useSession();
  useEffect(startSync, []);
  return (
    <QueryClientProvider client={queryClient}>
      {status === 'loading' ? null : children}
    </QueryClientProvider>
  );
}
