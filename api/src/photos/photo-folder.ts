import { randomBytes } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { photoName, PHOTOS_PATH, thumbnailOf } from '@rigyard/core';
import { Settings } from '../common/settings';
import type { ResizedPhoto } from './resize-photo';

/** Photos are served without a token, so the address is the secret. */
export const newPhotoUrl = (): string => `${PHOTOS_PATH}${randomBytes(16).toString('hex')}.jpg`;

export const isPhotoName = (name: string): boolean => /^[0-9a-f]{32}(\.small)?\.jpg$/.test(name);

@Injectable()
export class PhotoFolder {
  readonly path: string;

  constructor(settings: Settings) {
    this.path = join(settings.DATA_DIR, 'photos');
  }

  /** Resolves once both sizes would survive a power cut. */
  async write(url: string, { full, small }: ResizedPhoto): Promise<void> {
    await mkdir(this.path, { recursive: true });
    await writeFile(this.fileOf(url), full, { flush: true });
    await writeFile(this.fileOf(thumbnailOf(url)), small, { flush: true });
    // Windows cannot sync a folder.
    if (process.platform === 'win32') return;
    const folder = await open(this.path);
    await folder.sync().finally(() => folder.close());
  }

  async remove(url: string): Promise<void> {
    for (const size of [url, thumbnailOf(url)]) await rm(this.fileOf(size), { force: true });
  }

  private fileOf(url: string): string {
    return join(this.path, photoName(url));
  }
}
