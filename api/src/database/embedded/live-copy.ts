import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../common/operator-error';
import type { Connection } from '../connection';
import { connectToEngine, startEngine } from './engine';
import { databaseFolder } from './open-embedded';

const LOG = 'pg_wal';
const TRIES = 3;

async function copyFolder(from: string, to: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  const entries = await readdir(from, { withFileTypes: true });
  // The log goes last, so that it covers every change that the other files caught in part.
  entries.sort((a, b) => Number(a.name === LOG) - Number(b.name === LOG));
  for (const entry of entries) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    const copied = entry.isDirectory()
      ? copyFolder(source, target)
      : copyFile(source, target, constants.COPYFILE_FICLONE);
    await copied.catch((error: NodeJS.ErrnoException) => {
      // The engine's temporary files come and go.
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/**
 * Opens a copy of a database that another process is writing to, and holds that process up for no
 * time at all. A copy made between two checkpoints is like a crash: replaying its log brings it to
 * one moment.
 */
export async function openLiveCopy(dataDir: string, scratch: string): Promise<Connection> {
  const [live, copy] = [databaseFolder(dataDir), databaseFolder(scratch)];
  const lastCheckpoint = (): Promise<Buffer> => readFile(join(live, 'global/pg_control'));
  for (let tries = 0; tries < TRIES; tries++) {
    const before = await lastCheckpoint();
    await copyFolder(live, copy);
    if (before.equals(await lastCheckpoint())) {
      return connectToEngine(await startEngine({ dataDir: copy }));
    }
    await rm(copy, { recursive: true });
  }
  throw new OperatorError('The database changed too fast to be copied. Try again shortly.');
}
