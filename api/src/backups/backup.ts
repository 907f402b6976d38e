import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { countOf } from '@rigyard/core';
import type { ClientBase } from 'pg';
import { create } from 'tar';
import { withBackupLock } from '../common/backup-lock';
import { OperatorError } from '../common/operator-error';
import { NO_PROGRESS, type Progress } from '../common/progress';
import type { Connection } from '../database/connection';
import { appliedMigrations } from '../database/migrate';
import { withClient } from '../database/open';
import { FORMAT, MANIFEST, tableFile, TABLES, type Manifest } from './archive';
import { inScratchFolder } from './scratch-folder';
import { findFiles, linkFileFolders, type StoredItem } from './stored-files';
import { TablesRepository } from './tables.repository';

async function dumpTable(
  tables: TablesRepository,
  table: string,
  folder: string,
  progress: Progress,
): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const rows of tables.read(table)) {
      count += rows.length;
      progress.update(`Reading ${table}: ${countOf(count, 'row')}`);
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
    }
  }
  await pipeline(lines, createWriteStream(tableFile(folder, table)));
  return count;
}

async function dump(client: ClientBase, folder: string, progress: Progress): Promise<StoredItem[]> {
  const tables = new TablesRepository(client);
  await mkdir(join(folder, TABLES));
  return tables.transaction(async () => {
    const migrations = await appliedMigrations(client);
    const rowCounts: Manifest['rowCounts'] = {};
    for (const table of await tables.names()) {
      rowCounts[table] = await dumpTable(tables, table, folder, progress);
    }
    const sequences = await tables.sequences();
    const manifest: Manifest = { format: FORMAT, migrations, rowCounts, sequences };
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
    return tables.storedItems();
  });
}

async function pack(folder: string, files: string[], progress: Progress): Promise<string> {
  const packed = join(folder, 'backup');
  // It holds the signing key and everyone's records.
  const output = createWriteStream(packed, { mode: 0o600, flush: true });
  const report = (): void =>
    progress.update(`Packing: ${Math.round(output.bytesWritten / 1e6)} MB written`);
  await pipeline(
    // With several jobs, tar can wait for ever on files that are hard links of each other.
    create({ cwd: folder, portable: true, follow: true, jobs: 1 }, [MANIFEST, TABLES, ...files]),
    createGzip({ level: 1, chunkSize: 2 ** 20 }),
    output.on('drain', report),
  );
  return packed;
}

/**
 * Writes the database, as of one moment, and the files that its rows name to `file`. `connect` is
 * given a folder in which it may copy the database.
 */
export async function backUp(
  connect: (scratch: string) => Promise<Connection>,
  dataDir: string,
  file: string,
  progress = NO_PROGRESS,
): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const write = async (folder: string): Promise<void> => {
    const connection = await connect(folder);
    const items = await withClient(connection, (client) => dump(client, folder, progress)).finally(
      () => connection.close(),
    );
    await linkFileFolders(dataDir, folder);
    const { files, lack } = findFiles(dataDir, items);
    await rename(await pack(folder, files, progress), file);
    if (lack) throw new OperatorError(`Wrote ${file} without ${lack}. Check DATA_DIR.`);
  };
  await withBackupLock(dataDir, () => inScratchFolder(dirname(file), write));
}
