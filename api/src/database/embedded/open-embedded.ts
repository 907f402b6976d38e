import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { refuseRootIn, requireAccessBelow } from '../../common/file-permissions';
import { syncFiles } from '../../common/sync-files';
import type { Connection } from '../connection';
import { connectToEngine, startEngine } from './engine';
import { lockFolder } from './folder-lock';
import { SyncedFolder } from './synced-folder';
import { scheduleVacuum } from './vacuum';

const EMPTY_DATABASE = join(__dirname, '../../../data/empty-database.tgz');

export const databaseFolder = (dataDir: string): string => join(dataDir, 'database');

/** A half-made folder never opens, so it gets its name only once it is whole and on disk. */
async function createDatabase(folder: string): Promise<void> {
  const unfinished = `${folder}.new`;
  await rm(unfinished, { recursive: true, force: true });
  await mkdir(unfinished, { mode: 0o700 });
  extract({
    file: EMPTY_DATABASE,
    cwd: unfinished,
    strict: true,
    preserveOwner: false,
    sync: true,
  });
  await syncFiles(unfinished);
  await rename(unfinished, folder);
}

export async function openEmbedded(dataDir: string): Promise<Connection> {
  const unlock = lockFolder(dataDir);
  const folder = databaseFolder(dataDir);
  if (!existsSync(folder)) await createDatabase(folder);
  refuseRootIn(folder);
  // The engine meets a file that it may not open with a trace that names nothing.
  requireAccessBelow(folder);
  const connection = connectToEngine(await startEngine({ fs: new SyncedFolder(folder) }));
  const stopVacuum = scheduleVacuum(connection.pool, dataDir);
  return {
    ...connection,
    async close() {
      await stopVacuum();
      await connection.close();
      unlock();
    },
  };
}
