import { constants, createWriteStream, existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { OperatorError } from '../common/operator-error';
import type { Connection } from '../database/connection';
import { appliedMigrations } from '../database/migrate';
import { withClient } from '../database/open';
import {
  FORMAT,
  inScratchFolder,
  MANIFEST,
  PHOTOS,
  tableFile,
  TABLES,
  type Manifest,
} from './archive';
import { TablesRepository } from './tables.repository';

async function copyPhotos(dataDir: string, folder: string): Promise<void> {
  const source = join(dataDir, PHOTOS);
  await mkdir(source, { recursive: true });
  for (const name of await readdir(source)) {
    await cp(join(source, name), join(folder, PHOTOS, name), {
      recursive: true,
      force: false,
      mode: constants.COPYFILE_FICLONE,
    }).catch((error: NodeJS.ErrnoException) => {
      // Somebody has just removed that photo.
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

async function dumpTable(tables: TablesRepository, table: string, folder: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const rows of tables.read(table)) {
      count += rows.length;
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
    }
  }
  await pipeline(lines, createWriteStream(tableFile(folder, table)));
  return count;
}

/** Writes the database, as of one moment, and its photos to `file`. */
export async function backUp(connection: Connection, dataDir: string, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  await inScratchFolder(dirname(file), async (folder) => {
    await Promise.all([TABLES, PHOTOS].map((name) => mkdir(join(folder, name))));
    // Photos come and go meanwhile, so they are copied on both sides of that moment.
    await copyPhotos(dataDir, folder);
    await withClient(connection, (client) => {
      const tables = new TablesRepository(client);
      return tables.transaction(async () => {
        const migrations = await appliedMigrations(client);
        await copyPhotos(dataDir, folder);
        const rowCounts: Manifest['rowCounts'] = {};
        for (const table of await tables.names())
          rowCounts[table] = await dumpTable(tables, table, folder);
        const manifest: Manifest = {
          format: FORMAT,
          migrations,
          rowCounts,
          sequences: await tables.sequences(),
        };
        await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
      });
    });
    const unfinished = join(folder, 'backup');
    await pipeline(
      create({ cwd: folder, gzip: { level: 1 }, portable: true }, [MANIFEST, TABLES, PHOTOS]),
      // It holds the signing key and everyone's records.
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
  });
}
