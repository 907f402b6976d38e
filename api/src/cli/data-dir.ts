import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_FOLDERS } from '../backups/archive';
import { removeAbandoned } from '../backups/scratch-folder';
import { refuseRootIn, requireAccess } from '../common/file-permissions';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';

const CONTENTS = ['database', 'uploads', ...FILE_FOLDERS, 'lock', 'control', 'last-backup'];

const contentsOf = (dataDir: string): string[] =>
  CONTENTS.map((name) => join(dataDir, name)).filter((path) => existsSync(path));

/** With a PostgreSQL server, a bad folder would otherwise show only at the first photo. */
export async function prepareDataDir({ DATA_DIR }: Settings): Promise<void> {
  try {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await access(DATA_DIR, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot write to the folder ${DATA_DIR} (${code}). Check DATA_DIR.`);
  }
  // The contents tell who runs Rigyard. In a container, root may be given somebody else's folder.
  const contents = contentsOf(DATA_DIR);
  if (contents[0]) refuseRootIn(contents[0]);
  for (const path of contents) requireAccess(path);
  removeAbandoned(DATA_DIR);
}

/** An empty folder was made for whoever owns it. */
export async function prepareForRestore(settings: Settings): Promise<void> {
  await prepareDataDir(settings);
  refuseRootIn(contentsOf(settings.DATA_DIR)[0] ?? settings.DATA_DIR);
}
