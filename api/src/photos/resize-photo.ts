import type { ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import { LIMITS, PHOTO_SIZE, THUMBNAIL_SIZE } from '@rigyard/core';
import { ApiError, invalid } from '../common/api-error';
import { runChild } from '../common/child';

export interface ResizedPhoto {
  full: Buffer;
  small: Buffer;
}

const CHILD = join(__dirname, 'resize-child.js');

/** Judges an upload by its content, and gives upright JPEGs without metadata. */
export async function resizePhoto(path: string): Promise<ResizedPhoto> {
  const result = await runChild([CHILD, path, LIMITS.photoPixels, PHOTO_SIZE, THUMBNAIL_SIZE]).then(
    (output) => deserialize(output) as ResizedPhoto | 'too large' | 'unreadable',
    // The file crashed its decoder, or kept it busy for too long.
    (error: ExecFileException) => (error.signal ? ('unreadable' as const) : Promise.reject(error)),
  );
  if (result === 'too large') {
    throw new ApiError(
      'too_large',
      `The limit for a photo is ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  if (result === 'unreadable') {
    throw invalid({
      file: 'This is not a photo that can be read. Use a JPEG, PNG or WebP; save a HEIC photo as JPEG first.',
    });
  }
  return result;
}
