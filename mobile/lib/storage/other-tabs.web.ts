/** Calls back when another tab changes a stored key that starts with the prefix. */
export function onStoredElsewhere(keyPrefix: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === null || key.startsWith(keyPrefix)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

/** Tabs take turns. A page served over plain HTTP has no locks, so the work must bear repeating. */
export async function inOneTab(name: string, work: () => Promise<void>): Promise<void> {
  await (window.isSecureContext ? navigator.locks.request(name, work) : work());
}
