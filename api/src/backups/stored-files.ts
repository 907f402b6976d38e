import { constants, existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { countOf } from '@rigyard/core';
import { requireAccess } from '../common/file-permissions';
import { syncFiles } from '../common/sync-files';
import { FILE_FOLDERS } from './archive';

/** A photo or document that a row names: its files, below DATA_DIR. */
export type StoredItem = string[];

/** Nothing is erased while a backup runs, so files are packed from where they lie. */
export async function linkFileFolders(dataDir: string, scratch: string): Promise<void> {
  for (const name of FILE_FOLDERS) {
    const folder = join(dataDir, name);
    if (existsSync(folder)) requireAccess(folder, constants.R_OK | constants.X_OK);
    await symlink(folder, join(scratch, name), 'junction');
  }
}

export function findFiles(
  dataDir: string,
  items: StoredItem[],
): { files: string[]; lack?: string } {
  const present = new Set(items.flat().filter((file) => existsSync(join(dataDir, file))));
  const missing = items.flatMap((item) => item.find((file) => !present.has(file)) ?? []);
  const lack = `${countOf(missing.length, 'photo')} that ${dataDir} should hold, such as ${missing[0]}`;
  return { files: [...present], lack: missing.length > 0 ? lack : undefined };
}

const sizeOf = (file: string): number | undefined =>
  statSync(file, { throwIfNoEntry: false })?.size;

/** Lists what it makes in `made`. A stored file never changes, so one that is there at its size is skipped. */
export async function copyFiles(from: string, to: string, made: string[]): Promise<void> {
  for (const folder of FILE_FOLDERS.filter((name) => existsSync(join(from, name)))) {
    if (await mkdir(join(to, folder), { recursive: true })) made.push(join(to, folder));
    for (const entry of await readdir(join(from, folder), { withFileTypes: true })) {
      const [file, copy] = [join(from, folder, entry.name), join(to, folder, entry.name)];
      if (!entry.isFile() || sizeOf(file) === sizeOf(copy)) continue;
      made.push(copy);
      await copyFile(file, copy, constants.COPYFILE_FICLONE);
    }
    await syncFiles(join(to, folder));
  }
}
