import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Health } from '@rigyard/core';
import { AppState } from 'react-native';
import { getHealth } from '@/api/session';
import { keepAppFiles } from '@/lib/device/app-files';
import { OFFLINE } from '@/lib/server/failure';
import { onNetworkChange } from '@/lib/server/network-changes';
import { onStoredElsewhere } from '@/lib/storage/other-tabs';
import { readStored } from '@/lib/storage/stored';
import { catchUp, restoreSession, saveCache } from './account';
import { useConnectionStore } from './connection';
import { refetchVisible } from './query-client';
import { membershipOf, SESSION_KEY, useSessionStore } from './session';

const HEALTH_KEY = 'rigyard/health';
const PROBE_EVERY_MS = 3000;
const QUICK_PROBE_MS = 1000;

/** Any request tells the connection store whether the server is in reach; this is the cheapest. */
async function probe(): Promise<void> {
  try {
    const health = await getHealth();
    useConnectionStore.setState({ health });
    await AsyncStorage.setItem(HEALTH_KEY, JSON.stringify(health));
  } catch {
    // The last known answer stands.
  }
}

/** Throws "Connect to continue", unless a quick look finds that the connection is back. */
export async function requireConnection(): Promise<void> {
  if (!useConnectionStore.getState().isOffline) return;
  await Promise.race([probe(), new Promise((resolve) => setTimeout(resolve, QUICK_PROBE_MS))]);
  if (useConnectionStore.getState().isOffline) throw OFFLINE;
}

async function resume(): Promise<void> {
  await Promise.all([catchUp(), refetchVisible()]);
}

const watchSession = (): (() => void) =>
  useSessionStore.subscribe((now, before) => {
    const hasMoved = membershipOf(now)?.id !== membershipOf(before)?.id;
    if (now.token && (now.token !== before.token || hasMoved)) void catchUp();
  });

function watchConnection(): () => void {
  let probing: ReturnType<typeof setInterval> | undefined;
  const follow = (isOffline: boolean): void => {
    clearInterval(probing);
    if (isOffline) probing = setInterval(probe, PROBE_EVERY_MS);
  };
  follow(useConnectionStore.getState().isOffline);
  const unsubscribe = useConnectionStore.subscribe(({ isOffline }, before) => {
    if (isOffline === before.isOffline) return;
    follow(isOffline);
    if (!isOffline) void resume();
  });
  return () => {
    clearInterval(probing);
    unsubscribe();
  };
}

async function start(): Promise<void> {
  const [health] = await Promise.all([readStored<Health>(HEALTH_KEY), restoreSession()]);
  if (health) useConnectionStore.setState({ health });
  await probe();
  keepAppFiles();
}

/** Restores the session, then keeps the app in step with the server until it is stopped. */
export function startSync(): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    void (state === 'active' ? resume() : saveCache());
  });
  const stops = [
    watchConnection(),
    watchSession(),
    onNetworkChange(() => void probe()),
    onStoredElsewhere(SESSION_KEY, () => void restoreSession()),
    () => foreground.remove(),
  ];
  void start();
  return () => stops.forEach((stop) => stop());
}
