import { constants, existsSync, rmSync, statSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * A backup is a gzipped tar of this manifest, `tables/NAME.jsonl` and `photos/`. Each line of a table
 * is a JSON string holding one row as PostgreSQL prints it, which either database reads back exactly.
 */
export interface Manifest {
  format: typeof FORMAT;
  migrations: string[];
  rowCounts: Record<string, number>;
  sequences: Record<string, string>;
}

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const TABLES = 'tables';
export const PHOTOS = 'photos';

export const tableFile = (folder: string, table: string): string =>
  join(folder, TABLES, `${table}.jsonl`);

const sizeOf = (file: string): number | undefined =>
  statSync(file, { throwIfNoEntry: false })?.size;

/** A photo never changes once written, so one whose copy has its size is skipped. */
export async function copyPhotos(from: string, to: string): Promise<void> {
  const [source, target] = [join(from, PHOTOS), join(to, PHOTOS)];
  await mkdir(target, { recursive: true });
  if (!existsSync(source)) return;
  for (const entry of await readdir(source, { withFileTypes: true })) {
    const [photo, copy] = [join(source, entry.name), join(target, entry.name)];
    if (entry.isDirectory() || sizeOf(photo) === sizeOf(copy)) continue;
    await copyFile(photo, copy, constants.COPYFILE_FICLONE).catch(
      (error: NodeJS.ErrnoException) => {
        // Somebody has just removed that photo.
        if (error.code !== 'ENOENT') throw error;
      },
    );
  }
}

/** The folder goes when the work ends, or the process does. */
export async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.rigyard-'));
  const whole = { recursive: true, force: true, maxRetries: 3 };
  const onExit = (): void => rmSync(folder, whole);
  process.once('exit', onExit);
  try {
    return await work(folder);
  } finally {
    await rm(folder, whole);
    process.off('exit', onExit);
  }
}
