import { createReadStream } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { ClientBase } from 'pg';
import { extract } from 'tar';
import { OperatorError } from '../common/operator-error';
import { syncFiles } from '../common/sync-files';
import type { Connection } from '../database/connection';
import { appliedMigrations, migrate, refuseUnknownMigrations } from '../database/migrate';
import { withClient } from '../database/open';
import { FORMAT, inScratchFolder, MANIFEST, PHOTOS, tableFile, type Manifest } from './archive';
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
  tables: TablesRepository,
  { migrations }: Manifest,
): Promise<void> {
  if ((await tables.names()).length === 0) return migrate(client, migrations.length);
  const sameTables = (await appliedMigrations(client)).length === migrations.length;
  if (!sameTables || (await tables.hasAccounts())) {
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

/** Loads a backup into an empty database: all of its rows, or none. */
export function restore(connection: Connection, dataDir: string, file: string): Promise<void> {
  return inScratchFolder(dataDir, async (folder) => {
    const manifest = await unpack(file, folder);
    await withClient(connection, async (client) => {
      const tables = new TablesRepository(client);
      await prepareTables(client, tables, manifest);
      await cp(join(folder, PHOTOS), join(dataDir, PHOTOS), { recursive: true });
      await syncFiles(join(dataDir, PHOTOS));
      await tables.transaction(() =>
        tables.refill(async () => {
          for (const [table, count] of Object.entries(manifest.rowCounts)) {
            if ((await loadTable(tables, table, folder)) !== count) {
              throw new OperatorError(`${file} is damaged: rows of ${table} are missing.`);
            }
          }
          await tables.setSequences(manifest.sequences);
        }),
      );
      await migrate(client);
    });
  });
}
