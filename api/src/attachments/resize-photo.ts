import { join } from 'node:path';
import { deserialize } from 'node:v8';
import { LIMITS, PHOTO_SIZE, THUMBNAIL_SIZE } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { runChild } from '../common/child';

export interface ResizedPhoto {
  full: Buffer;
  small: Buffer;
}

const JOB = {
  mostPixels: LIMITS.photoPixels,
  /** Enough for a progressive JPEG of 24 megapixels. */
  mostHeld: 75_000_000,
  fullSize: PHOTO_SIZE,
  smallSize: THUMBNAIL_SIZE,
};

/** Upright JPEGs without metadata, or nothing if the file's content is no readable photo. */
export async function resizePhoto(path: string): Promise<ResizedPhoto | undefined> {
  const output = await runChild(join(__dirname, 'resize-child.js'), { ...JOB, path });
  if (output === 'too large') {
    throw new ApiError(
      'too_large',
      `The limit for a photo is ${LIMITS.photoPixels / 1e6} megapixels, and less for kinds that take ` +
        'more memory, such as progressive or 16-bit ones. Save it smaller, or as a plain JPEG.',
    );
  }
  return output === 'unreadable' ? undefined : (deserialize(output) as ResizedPhoto);
}
