import { existsSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import { restore } from '../backups/restore';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { FolderInUse } from '../database/embedded/folder-lock';
import { databaseFolder } from '../database/embedded/open-embedded';
import { connect, openDatabase } from '../database/open';
import { sendTask } from './control-socket';
import { runTask, type Outcome, type Task } from './tasks';

async function runHere(settings: Settings, task: Task): Promise<Outcome> {
  const db = await openDatabase(await connect(settings));
  // Nothing is served, so this never counts as a live start, which test payments would refuse.
  const surroundings = { db, settings: { ...settings, TRIAL: true } };
  try {
    const app = await NestFactory.createApplicationContext(AppModule.around(surroundings), {
      abortOnError: false,
      logger: false,
    });
    return await runTask(app, task).finally(() => app.close());
  } finally {
    await db.close();
  }
}

export async function perform(settings: Settings, task: Task): Promise<void> {
  // A mistyped folder must not give a clean report or a backup of nothing.
  if (!settings.DATABASE_URL && !existsSync(databaseFolder(settings.DATA_DIR))) {
    throw new OperatorError(
      `There is no Rigyard database in ${settings.DATA_DIR}. Check DATA_DIR.`,
    );
  }
  const { ok, lines } = await runHere(settings, task).catch((error: unknown) => {
    if (error instanceof FolderInUse) return sendTask(settings.DATA_DIR, task);
    throw error;
  });
  (ok ? console.log : console.error)(lines.join('\n'));
  process.exitCode = ok ? 0 : 1;
}

export async function restoreFrom(settings: Settings, file: string): Promise<void> {
  const connection = await connect(settings);
  await restore(connection, settings.DATA_DIR, file).finally(() => connection.close());
  console.log(`Restored ${file}`);
}
