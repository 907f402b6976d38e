import { create } from 'zustand';

const LOOK_EVERY_MS = 60_000;

/** True once the server has another build of the app than the one that is running. */
export const useHasUpgrade = create<boolean>(() => false);

/** Each script's name holds a hash of its content. */
const scriptsOf = (page: Document): string[] =>
  [...page.querySelectorAll('script[src^="/_expo/"]')].map((script) => script.getAttribute('src')!);

async function lookForUpgrade(): Promise<void> {
  if (document.hidden) return;
  const html = await (await fetch('/', { cache: 'no-cache' })).text();
  const served = scriptsOf(new DOMParser().parseFromString(html, 'text/html'));
  const running = scriptsOf(document);
  if (served.some((script) => !running.includes(script))) useHasUpgrade.setState(true);
}

const look = (): void => void lookForUpgrade().catch(() => {});

export function keepAppFiles(): void {
  if (__DEV__) return;
  setInterval(look, LOOK_EVERY_MS);
  for (const event of ['visibilitychange', 'online']) addEventListener(event, look);
  // Browsers allow a service worker only over HTTPS or on localhost. If it fails, the app still
  // runs, and tries again at its next start.
  if ('serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(() => {});
}

/** A browser that is short of room may otherwise erase changes that have not been sent. */
export function askForLastingStorage(): void {
  if ('storage' in navigator) navigator.storage.persist().catch(() => {});
}
