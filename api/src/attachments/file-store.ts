import { createHash, randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import { isBackupRunning } from '../common/backup-lock';
import { Settings } from '../common/settings';
import {
  EXTENSIONS,
  filesOf,
  FOLDERS,
  type Measures,
  type MediaType,
  type Paths,
} from './attachment';
import type { Content } from './content';

export function newPaths(mediaType: MediaType, isPublic: boolean): Paths {
  const stem = `${isPublic ? FOLDERS.public : FOLDERS.private}/${randomBytes(16).toString('hex')}`;
  return {
    path: `${stem}.${EXTENSIONS[mediaType]}`,
    thumbnailPath: mediaType === 'image/jpeg' ? `${stem}.small.jpg` : null,
  };
}

/** Gives nothing for a file that DATA_DIR has lost. */
export function ifMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** The attachments' files, below DATA_DIR. */
@Injectable()
export class FileStore {
  constructor(private readonly settings: Settings) {}

  locate(path: string): string {
    return join(this.settings.DATA_DIR, path);
  }

  /** Resolves once the files would survive a power cut. */
  async write({ path, thumbnailPath }: Paths, content: Content): Promise<void> {
    const file = this.locate(path);
    const isPhoto = content.mediaType === 'image/jpeg';
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(file, isPhoto ? content.full : createReadStream(content.uploadPath), {
      flush: true,
    });
    if (isPhoto && thumbnailPath) {
      await writeFile(this.locate(thumbnailPath), content.small, { flush: true });
    }
    // Windows cannot sync a folder.
    if (process.platform === 'win32') return;
    const folder = await open(dirname(file));
    await folder.sync().finally(() => folder.close());
  }

  async measure(paths: Paths): Promise<Measures> {
    const hash = createHash('sha256');
    await pipeline(createReadStream(this.locate(paths.path)), hash);
    let bytes = 0;
    for (const path of filesOf(paths)) bytes += (await stat(this.locate(path))).size;
    return { bytes, sha256: hash.digest('hex') };
  }

  /** False while a backup runs, whose rows may still name the files. */
  async erase(paths: Paths): Promise<boolean> {
    if (isBackupRunning(this.settings.DATA_DIR)) return false;
    for (const path of filesOf(paths)) await rm(this.locate(path), { force: true });
    return true;
  }
}
