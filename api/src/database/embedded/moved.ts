import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../common/operator-error';
import { databaseFolder } from './open-embedded';

const PAGE_BYTES = 8192;

const noteIn = (dataDir: string): string => join(dataDir, 'moved-to');

/**
 * The key is in a table of one page, or still in the log. The files are searched with no engine,
 * since a database may be left behind because it no longer opens.
 */
async function holdsKey(folder: string, signingKey: string): Promise<boolean> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = join(entry.parentPath, entry.name);
    const mayHold = entry.parentPath.endsWith('pg_wal') || (await stat(file)).size === PAGE_BYTES;
    if (mayHold && (await readFile(file)).includes(signingKey)) return true;
  }
  return false;
}

/** Retires the folder's embedded database if its signing key shows it to be the same books. */
export async function noteMove(dataDir: string, signingKey: string, to: string): Promise<void> {
  const folder = databaseFolder(dataDir);
  const hasMoved =
    existsSync(noteIn(dataDir)) || (existsSync(folder) && (await holdsKey(folder, signingKey)));
  if (hasMoved) await writeFile(noteIn(dataDir), to, { flush: true });
}

/** Old books would be backed up as if they were today's, or issue an invoice number again. */
export async function refuseIfMoved(dataDir: string): Promise<void> {
  if (!existsSync(noteIn(dataDir))) return;
  throw new OperatorError(
    `The data in ${dataDir} was moved to ${await readFile(noteIn(dataDir), 'utf8')}. Set DATABASE_URL to it.`,
  );
}
