import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { lockFile } from '../../common/file-lock';
import { OperatorError } from '../../common/operator-error';

export class FolderInUse extends OperatorError {}

/** Two engines on one folder would lose each other's writes. Returns the function that frees it. */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const unlock = lockFile(join(dataDir, 'lock'));
  if (unlock) return unlock;
  throw new FolderInUse(
    `Another Rigyard process is already using ${dataDir}. Stop it, or set DATA_DIR.`,
  );
}
