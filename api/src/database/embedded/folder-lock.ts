import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../common/operator-error';

export class FolderInUse extends OperatorError {}

/**
 * Two engines on one folder would lose each other's writes. The system frees this lock however the
 * process ends. Returns the function that frees it sooner.
 */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'lock'), 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(
    `Another Rigyard process is already using ${dataDir}. Stop it, or set DATA_DIR.`,
  );
}
