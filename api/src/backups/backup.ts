import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { countOf, photoName } from '@rigyard/core';
import type { ClientBase } from 'pg';
import { create } from 'tar';
import { OperatorError } from '../common/operator-error';
import type { Connection } from '../database/connection';
import { appliedMigrations } from '../database/migrate';
import { withClient } from '../database/open';
import {
  copyPhotos,
  FORMAT,
  inScratchFolder,
  MANIFEST,
  PHOTOS,
  tableFile,
  TABLES,
  type Manifest,
} from './archive';
import { TablesRepository } from './tables.repository';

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

/** Gives the addresses of the photos that the rows name. */
async function dump(client: ClientBase, dataDir: string, folder: string): Promise<string[]> {
  const tables = new TablesRepository(client);
  return tables.transaction(async () => {
    const migrations = await appliedMigrations(client);
    // That first query fixed the moment. Photos may have come since they were copied.
    await copyPhotos(dataDir, folder);
    const rowCounts: Manifest['rowCounts'] = {};
    for (const table of await tables.names()) {
      rowCounts[table] = await dumpTable(tables, table, folder);
    }
    const sequences = await tables.sequences();
    const manifest: Manifest = { format: FORMAT, migrations, rowCounts, sequences };
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
    return tables.photoUrls();
  });
}

/** Writes the database, as of one moment, and its photos to `file`. Gives a line that says so. */
export async function backUp(
  connection: Connection,
  dataDir: string,
  file: string,
): Promise<string> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  return inScratchFolder(dirname(file), async (folder) => {
    await mkdir(join(folder, TABLES));
    // Most are copied beforehand, since on the embedded database requests wait for the dump.
    await copyPhotos(dataDir, folder);
    const photos = await withClient(connection, (client) => dump(client, dataDir, folder));
    const missing = photos.filter((url) => !existsSync(join(folder, PHOTOS, photoName(url))));
    const unfinished = join(folder, 'backup');
    await pipeline(
      create({ cwd: folder, portable: true }, [MANIFEST, TABLES, PHOTOS]),
      // tar's own gzip would run on the thread that answers requests.
      createGzip({ level: 1, chunkSize: 2 ** 20 }),
      // It holds the signing key and everyone's records.
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
    if (missing.length > 0) {
      throw new OperatorError(
        `Wrote ${file} without ${countOf(missing.length, 'photo')} that ${join(dataDir, PHOTOS)} should hold. Check DATA_DIR.`,
      );
    }
    return `Wrote ${file}`;
  });
}
