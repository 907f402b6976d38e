import { useSyncExternalStore } from 'react';

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** A text that depends on the time. The screen is drawn again only when the text changes. */
export const useEachMinute = <Text extends string | null>(read: (now: Date) => Text): Text =>
  useSyncExternalStore(everyMinute, () => read(new Date()));
