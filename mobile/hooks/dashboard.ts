import type { Dashboard } from '@rigyard/core';
import { useState } from 'react';
import { getDashboard } from '@/api/dashboard';
import { refreshEverything } from '@/store/account';
import { useRecord, type Loaded } from './use-record';

export const useDashboard = (businessId: string): Loaded<Dashboard> =>
  useRecord(['dashboard', businessId], () => getDashboard(businessId));

/** Pull to refresh, for a screen whose parts each load themselves. */
export function useRefreshAll(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      return refreshEverything().finally(() => setRefreshing(false));
    },
  };
}
