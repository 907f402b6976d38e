import { LIMITS, PHOTO_SIZE, THUMBNAIL_SIZE } from '@rigyard/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, invalid } from '../common/api-error';

export interface ResizedPhoto {
  full: Buffer;
  small: Buffer;
}

// No upload is seen twice, and a drawing is no photo but can cost any amount of memory to parse.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoadSvg'] });

// sharp shares Node's four worker threads with file reads and password checks.
const inTurn = pLimit(2);

const unreadable = (): never => {
  throw invalid({
    file: 'This is not a photo that can be read. Use a JPEG, PNG or WebP; save a HEIC photo as JPEG first.',
  });
};

// Unless asked to keep it, sharp writes no metadata.
const toJpeg = (image: Buffer, longSide: number): Promise<Buffer> =>
  sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

/** Judges an upload by its content, and gives upright JPEGs without metadata. */
export async function resizePhoto(upload: Buffer): Promise<ResizedPhoto> {
  if (upload.length === 0) unreadable();
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(
      'too_large',
      `The limit for a photo is ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  return inTurn(async () => {
    const full = await toJpeg(upload, PHOTO_SIZE).catch(unreadable);
    return { full, small: await toJpeg(full, THUMBNAIL_SIZE) };
  });
}
