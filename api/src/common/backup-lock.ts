import { constants, existsSync, readFileSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLockSync } from 'fs-native-extensions';
import { isLocked } from './file-lock';
import { isRoot } from './file-permissions';

/** Locked while a backup runs, in whichever process. It holds the time of the last good one. */
const fileIn = (dataDir: string): string => join(dataDir, 'last-backup');

/** Meanwhile no stored file may be erased, and the embedded database takes no checkpoint. */
export const isBackupRunning = (dataDir: string): boolean => isLocked(fileIn(dataDir));

export function lastBackupAt(dataDir: string): Date | undefined {
  const instant = existsSync(fileIn(dataDir)) && readFileSync(fileIn(dataDir), 'utf8');
  return instant ? new Date(instant) : undefined;
}

export async function withBackupLock(dataDir: string, work: () => Promise<void>): Promise<void> {
  // PostgreSQL can be backed up from a computer that has no DATA_DIR.
  if (!existsSync(dataDir)) return work();
  const isNew = !existsSync(fileIn(dataDir));
  const { O_RDWR, O_CREAT, O_NOFOLLOW } = constants;
  const file = await open(fileIn(dataDir), O_RDWR | O_CREAT | O_NOFOLLOW);
  try {
    const { uid, gid } = statSync(dataDir);
    if (isNew && isRoot()) await file.chown(uid, gid);
    waitForLockSync(file.fd, { shared: true });
    await work();
    await file.write(new Date().toISOString(), 0);
  } finally {
    await file.close();
  }
}
