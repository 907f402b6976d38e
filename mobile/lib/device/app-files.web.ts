/** Browsers allow a service worker only over HTTPS or on localhost. */
export function keepAppFiles(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // If it fails, the app still runs, and tries again at its next start.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
}
