import { createReadStream } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { countOf } from '@rigyard/core';
import type { ClientBase } from 'pg';
import { extract } from 'tar';
import { OperatorError } from '../common/operator-error';
import { NO_PROGRESS, type Progress } from '../common/progress';
import type { Connection } from '../database/connection';
import { appliedMigrations, migrate, refuseUnknownMigrations } from '../database/migrate';
import { withClient } from '../database/open';
import { FORMAT, MANIFEST, tableFile, type Manifest } from './archive';
import { inScratchFolder } from './scratch-folder';
import { copyFiles } from './stored-files';
import { BATCH_ROWS, TablesRepository } from './tables.repository';

/** Where a backup is restored to. */
export interface Target {
  /** It may make the database, so it is called only once the backup has been read. */
  connect: () => Promise<Connection>;
  databaseName: string;
  dataDir: string;
}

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
  databaseName: string,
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
      `Nothing was restored: ${databaseName} is not empty. Restore into a new DATA_DIR or a new database.`,
    );
  }
}

async function loadRows(
  tables: TablesRepository,
  { rowCounts }: Manifest,
  folder: string,
  progress: Progress,
): Promise<void> {
  for (const [table, expected] of Object.entries(rowCounts)) {
    let count = 0;
    const rows: string[] = [];
    for await (const line of createInterface(createReadStream(tableFile(folder, table)))) {
      count += 1;
      if (rows.push(JSON.parse(line) as string) < BATCH_ROWS) continue;
      await tables.insert(table, rows.splice(0));
      progress.update(`Loading ${table}: ${countOf(expected - count, 'row')} to go`);
    }
    await tables.insert(table, rows);
    if (count !== expected) {
      throw new OperatorError(`The backup is damaged: rows of ${table} are missing.`);
    }
  }
  progress.update('Building indexes');
}

/** Files go first, so that no kill leaves rows without them. */
async function load(
  tables: TablesRepository,
  manifest: Manifest,
  [folder, dataDir]: [from: string, to: string],
  progress: Progress,
): Promise<void> {
  const copies: string[] = [];
  const undo = async (error: unknown): Promise<never> => {
    for (const copy of copies) await rm(copy, { force: true, recursive: true });
    throw error;
  };
  progress.update('Copying photos and documents');
  await copyFiles(folder, dataDir, copies).catch(undo);
  await tables.transaction(async () => {
    await tables.refill(() => loadRows(tables, manifest, folder, progress)).catch(undo);
    await tables.setSequences(manifest.sequences);
  });
}

/** Loads a backup into an empty database: all of its rows, or none. Gives its signing key. */
export function restore(
  { connect, databaseName, dataDir }: Target,
  file: string,
  progress = NO_PROGRESS,
): Promise<string | undefined> {
  return inScratchFolder(dataDir, async (folder) => {
    progress.update('Unpacking the backup');
    const manifest = await unpack(file, folder);
    const connection = await connect();
    return withClient(connection, async (client) => {
      const tables = new TablesRepository(client);
      await prepareTables(client, manifest, databaseName);
      await load(tables, manifest, [folder, dataDir], progress);
      await migrate(client, undefined, progress);
      return tables.signingKey();
    }).finally(() => connection.close());
  });
}
