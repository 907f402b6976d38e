import { existsSync } from 'node:fs';
import { backUp } from '../backups/backup';
import { restore } from '../backups/restore';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import type { Connection } from '../database/connection';
import { FolderInUse } from '../database/embedded/folder-lock';
import { databaseFolder } from '../database/embedded/open-embedded';
import { appliedMigrations } from '../database/migrate';
import { connect, withClient } from '../database/open';
import { sendTask } from './control-socket';
import { prepareDataDir } from './data-dir';
import type { Outcome, Task } from './tasks';

/** A mistyped setting must not give a clean report or a backup of nothing. */
async function connectToExisting(settings: Settings): Promise<Connection> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (!DATABASE_URL && !existsSync(databaseFolder(DATA_DIR))) {
    throw new OperatorError(
      `There is no Rigyard database in ${DATA_DIR}. Check DATA_DIR, and that this user may read it.`,
    );
  }
  const connection = await connect(settings);
  if (DATABASE_URL && (await withClient(connection, appliedMigrations)).length === 0) {
    await connection.close();
    throw new OperatorError('There is no Rigyard database at DATABASE_URL. Check it.');
  }
  return connection;
}

async function outcomeOf(settings: Settings, task: Task): Promise<Outcome> {
  let connection: Connection;
  try {
    connection = await connectToExisting(settings);
  } catch (error) {
    if (error instanceof FolderInUse) return sendTask(settings.DATA_DIR, task);
    throw error;
  }
  // A backup must not migrate what it saves.
  if (task.name === 'backup') {
    const line = backUp(connection, settings.DATA_DIR, task.argument);
    return { ok: true, lines: [await line.finally(() => connection.close())] };
  }
  const { runAlone } = await import('./tasks.js');
  return runAlone(connection, settings, task);
}

/** A signal would otherwise end the process without removing its scratch folder. */
function exitOnSignal(): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
}

export async function perform(settings: Settings, task: Task): Promise<void> {
  exitOnSignal();
  const { ok, lines } = await outcomeOf(settings, task);
  (ok ? console.log : console.error)(lines.join('\n'));
  process.exitCode = ok ? 0 : 1;
}

export async function restoreFrom(settings: Settings, file: string): Promise<void> {
  exitOnSignal();
  await prepareDataDir(settings);
  await restore(() => connect(settings), settings.DATA_DIR, file);
  console.log(`Restored ${file}`);
}
