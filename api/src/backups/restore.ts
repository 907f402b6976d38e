import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { ClientBase } from 'pg';
import { extract } from 'tar';
import { OperatorError } from '../common/operator-error';
import { syncFiles } from '../common/sync-files';
import type { Connection } from '../database/connection';
import { appliedMigrations, migrate, refuseUnknownMigrations } from '../database/migrate';
import { withClient } from '../database/open';
import {
  copyPhotos,
  FORMAT,
  inScratchFolder,
  MANIFEST,
  PHOTOS,
  tableFile,
  type Manifest,
} from './archive';
import { BATCH_ROWS, TablesRepository } from './tables.repository';

async function unpack(file: string, folder: string): Promise<Manifest> {
  let manifest: Manifest;
  try {
    // Unpacking in the background would go on writing after it has failed.
    extract({ file, cwd: folder, strict: true, preserveOwner: false, sync: true });
    manifest = JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')) as Manifest;
  } catch (error) {
    throw new OperatorError(
      `${file} cannot be read as a Rigyard backup (${(error as Error).message}).`,
    );
  }
  if (manifest.format !== FORMAT)
    throw new OperatorError('This backup is from a later Rigyard. Upgrade to open it.');
  refuseUnknownMigrations(manifest.migrations);
  return manifest;
}

/** Rows load into the tables of their own release, and later migrations then run as on an upgrade. */
async function prepareTables(
  client: ClientBase,
  { migrations, rowCounts }: Manifest,
): Promise<void> {
  const tables = new TablesRepository(client);
  const names = await tables.names();
  if (names.length === 0) return migrate(client, migrations.length);
  // As a restore that was cut short leaves it, or a server that nobody has signed up to.
  const isUnused =
    (await appliedMigrations(client)).length === migrations.length &&
    names.every((name) => name in rowCounts) &&
    !(await tables.hasAccounts());
  if (!isUnused) {
    throw new OperatorError(
      'The database is not empty. Restore into a new DATA_DIR or a new database.',
    );
  }
}

async function loadTable(tables: TablesRepository, table: string, folder: string): Promise<number> {
  let count = 0;
  const rows: string[] = [];
  for await (const line of createInterface(createReadStream(tableFile(folder, table)))) {
    count += 1;
    if (rows.push(JSON.parse(line) as string) === BATCH_ROWS)
      await tables.insert(table, rows.splice(0));
  }
  await tables.insert(table, rows);
  return count;
}

async function load(
  client: ClientBase,
  manifest: Manifest,
  folder: string,
  dataDir: string,
): Promise<void> {
  const tables = new TablesRepository(client);
  await prepareTables(client, manifest);
  await tables.transaction(async () => {
    await tables.refill(async () => {
      for (const [table, count] of Object.entries(manifest.rowCounts)) {
        if ((await loadTable(tables, table, folder)) !== count) {
          throw new OperatorError(`The backup is damaged: rows of ${table} are missing.`);
        }
      }
    });
    await tables.setSequences(manifest.sequences);
    await copyPhotos(folder, dataDir);
    await syncFiles(join(dataDir, PHOTOS));
  });
  await migrate(client);
}

/**
 * Loads a backup into an empty database: all of its rows, or none. `connect` may make that
 * database, so it is called only once the backup has been read.
 */
export function restore(
  connect: () => Promise<Connection>,
  dataDir: string,
  file: string,
): Promise<void> {
  return inScratchFolder(dataDir, async (folder) => {
    const manifest = await unpack(file, folder);
    const connection = await connect();
    await withClient(connection, (client) => load(client, manifest, folder, dataDir)).finally(() =>
      connection.close(),
    );
  });
}
