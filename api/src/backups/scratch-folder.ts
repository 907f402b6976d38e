import { existsSync, readdirSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { isLocked, lockFile } from '../common/file-lock';
import { TABLES } from './archive';

const PREFIX = '.rigyard-';
const LOCK = 'unfinished.lock';

/** The lock goes last, so that what a kill leaves of the folder is still known for what it is. */
function remove(folder: string): void {
  const whole = { recursive: true, force: true, maxRetries: 3 };
  for (const name of readdirSync(folder)) if (name !== LOCK) rmSync(join(folder, name), whole);
  rmSync(folder, whole);
}

/** Removes the unpacked copies of backups and restores that were killed. */
export function removeAbandoned(parent: string): void {
  for (const name of existsSync(parent) ? readdirSync(parent) : []) {
    const folder = join(parent, name);
    const isOurs =
      name.startsWith(PREFIX) && [LOCK, TABLES].some((sign) => existsSync(join(folder, sign)));
    if (isOurs && !isLocked(join(folder, LOCK))) remove(folder);
  }
}

/** The folder goes when the work ends or the process does, and after a kill, at the next run. */
export async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  removeAbandoned(parent);
  const folder = await mkdtemp(join(parent, PREFIX));
  const unlock = lockFile(join(folder, LOCK));
  const cleanUp = (): void => {
    remove(folder);
    unlock?.();
  };
  process.once('exit', cleanUp);
  try {
    return await work(folder);
  } finally {
    process.off('exit', cleanUp);
    cleanUp();
  }
}
