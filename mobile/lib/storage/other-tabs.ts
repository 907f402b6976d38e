// A phone runs one copy of the app, so nothing else writes to its storage.

export function onStoredElsewhere(_keyPrefix: string, _listener: () => void): () => void {
  return () => {};
}

export const inOneTab = (_name: string, work: () => Promise<void>): Promise<void> => work();
