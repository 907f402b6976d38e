import { accessSync, constants, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from './operator-error';

export const isRoot = (): boolean => process.getuid?.() === 0;

/** The server could not open the files that root left in its folder. */
export function refuseRootIn(folder: string): void {
  const { uid } = statSync(folder);
  if (!isRoot() || uid === 0) return;
  throw new OperatorError(
    `${folder} belongs to user ${uid}, who could not use the files that root would leave there. Run this as that user: sudo -u '#${uid}' …`,
  );
}

export function requireAccess(path: string, mode = constants.R_OK | constants.W_OK): void {
  try {
    accessSync(path, mode);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `This user has no permission to use ${path} (${code}). Run Rigyard as the owner of DATA_DIR, who must own all that is in it (chown -R).`,
    );
  }
}

export function requireAccessBelow(folder: string): void {
  requireAccess(folder);
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    (entry.isDirectory() ? requireAccessBelow : requireAccess)(join(folder, entry.name));
  }
}
