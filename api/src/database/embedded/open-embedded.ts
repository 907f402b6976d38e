import { existsSync } from 'node:fs';
import { open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Connection } from '../connection';
import { connectToEngine, startEngine } from './engine';
import { lockFolder } from './folder-lock';
import { SyncedFolder } from './synced-folder';
import { scheduleUpkeep } from './upkeep';

async function syncFiles(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = await open(join(entry.parentPath, entry.name), 'r+');
    await file.sync().finally(() => file.close());
  }
}

/** A half-made folder never opens, so it gets its name only once it is whole and on disk. */
async function createDatabase(folder: string): Promise<void> {
  const unfinished = `${folder}.new`;
  await rm(unfinished, { recursive: true, force: true });
  await (await startEngine({ fs: new SyncedFolder(unfinished) })).close();
  await syncFiles(unfinished);
  await rename(unfinished, folder);
}

export async function openEmbedded(dataDir: string): Promise<Connection> {
  const unlock = lockFolder(dataDir);
  const folder = join(dataDir, 'database');
  if (!existsSync(folder)) await createDatabase(folder);
  const connection = connectToEngine(await startEngine({ fs: new SyncedFolder(folder) }));
  const stopUpkeep = scheduleUpkeep(connection.pool);
  return {
    ...connection,
    async close() {
      await stopUpkeep();
      await connection.close();
      unlock();
    },
  };
}
