import { existsSync } from 'node:fs';
import { backUp } from '../backups/backup';
import { restore } from '../backups/restore';
import { requireAccess } from '../common/file-permissions';
import { OperatorError } from '../common/operator-error';
import { withProgress } from '../common/progress';
import type { Settings } from '../common/settings';
import type { Connection } from '../database/connection';
import { FolderInUse, lockFolder } from '../database/embedded/folder-lock';
import { openLiveCopy } from '../database/embedded/live-copy';
import { noteMove, refuseIfMoved } from '../database/embedded/moved';
import { databaseFolder } from '../database/embedded/open-embedded';
import { appliedMigrations } from '../database/migrate';
import { connect, nameOfDatabase, withClient } from '../database/open';
import { FOR_LONG_WORK } from '../database/timeouts';
import type { Task } from './catalogue';
import { sendTask } from './control-socket';
import { prepareForRestore } from './data-dir';

/** A mistyped setting must not give a clean report or a backup of nothing. */
async function connectToExisting(settings: Settings): Promise<Connection> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (!DATABASE_URL && !existsSync(databaseFolder(DATA_DIR))) {
    if (existsSync(DATA_DIR)) requireAccess(DATA_DIR);
    await refuseIfMoved(DATA_DIR);
    throw new OperatorError(
      `There is no Rigyard database in ${DATA_DIR}. Check DATA_DIR, and that this user may read it.`,
    );
  }
  const connection = await connect(settings, FOR_LONG_WORK);
  if (DATABASE_URL && (await withClient(connection, appliedMigrations)).length === 0) {
    await connection.close();
    throw new OperatorError(
      `There is no Rigyard database at DATABASE_URL (${nameOfDatabase(settings)}). Check it.`,
    );
  }
  return connection;
}

/** Gives nothing if a running server has the embedded database. */
async function reachDatabase(settings: Settings): Promise<Connection | undefined> {
  const connection = await connectToExisting(settings).catch((error: unknown) => {
    if (error instanceof FolderInUse) return undefined;
    throw error;
  });
  // Standard output holds only the result, for scripts to read.
  console.error(`Using ${nameOfDatabase(settings)}.`);
  return connection;
}

/** A signal would otherwise end the process without removing its scratch folder. */
function exitOnSignal(): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
}

export async function perform(settings: Settings, task: Task): Promise<void> {
  const connection = await reachDatabase(settings);
  const { ok, lines } = connection
    ? await (await import('./tasks.js')).runAlone(connection, settings, task)
    : await sendTask(settings.DATA_DIR, task);
  // Names are users' text, which must not steer the terminal.
  const text = lines.map((line) => line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ')).join('\n');
  (ok ? console.log : console.error)(text);
  process.exitCode = ok ? 0 : 1;
}

/** It does not migrate what it saves. */
export async function backUpTo(settings: Settings, file: string): Promise<void> {
  exitOnSignal();
  await withProgress((progress) => {
    const open = async (scratch: string): Promise<Connection> => {
      const connection = await reachDatabase(settings);
      progress.update('Copying the database');
      return connection ?? openLiveCopy(settings.DATA_DIR, scratch);
    };
    return backUp(open, settings.DATA_DIR, file, progress);
  });
  console.log(`Wrote ${file}`);
}

export async function restoreFrom(settings: Settings, file: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR: dataDir } = settings;
  const databaseName = nameOfDatabase(settings);
  exitOnSignal();
  await prepareForRestore(settings);
  // A server that went on with the embedded database would write books that the move leaves behind.
  if (DATABASE_URL && existsSync(databaseFolder(dataDir))) lockFolder(dataDir);
  const target = { connect: () => connect(settings), databaseName, dataDir };
  const signingKey = await withProgress((progress) => restore(target, file, progress));
  if (DATABASE_URL && signingKey) await noteMove(dataDir, signingKey, databaseName);
  console.log(`Restored ${file} into ${databaseName}`);
}
