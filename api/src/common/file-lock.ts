import { closeSync, openSync } from 'node:fs';
import { tryLock } from 'fs-native-extensions';

/**
 * Gives the function that frees the lock, or nothing if somebody else holds it. The system frees it
 * however the process ends.
 */
export function lockFile(path: string): (() => void) | undefined {
  const file = openSync(path, 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  return undefined;
}

export function isLocked(path: string): boolean {
  const unlock = lockFile(path);
  unlock?.();
  return !unlock;
}
