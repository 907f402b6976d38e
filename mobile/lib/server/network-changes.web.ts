// In Chromium NetInfo listens to `navigator.connection` alone, and so misses these two events.
export function onNetworkChange(listener: () => void): () => void {
  const stop = new AbortController();
  window.addEventListener('online', listener, { signal: stop.signal });
  window.addEventListener('offline', listener, { signal: stop.signal });
  return () => stop.abort();
}
