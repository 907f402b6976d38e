import type { Health } from '@rigyard/core';
import { create } from 'zustand';

interface ConnectionState {
  /** The last request got no answer, whatever the device says of its network. */
  isOffline: boolean;
  health?: Health;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOffline: false }));

export const useIsOffline = (): boolean => useConnectionStore(({ isOffline }) => isOffline);

export function setReachable(reachable: boolean): void {
  if (useConnectionStore.getState().isOffline === reachable) {
    useConnectionStore.setState({ isOffline: !reachable });
  }
}
