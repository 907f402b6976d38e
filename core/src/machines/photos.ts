import { Field } from '../models';

export const MAX_PHOTOS = 6;
/** Pixels on the long side. */
export const PHOTO_SIZE = 1600;
export const THUMBNAIL_SIZE = 640;

export const PHOTOS_PATH = '/api/v1/photos/';

/** The last part of a photo's address, which names it in DELETE `/machines/:id/photos/:name`. */
export const photoName = (url: string): string => url.slice(url.lastIndexOf('/') + 1);

/** The small copy, for lists. A photo that is still on the device has none, and stands for itself. */
export const thumbnailOf = (url: string): string =>
  url.includes(PHOTOS_PATH) ? url.replace(/\.jpg$/, '.small.jpg') : url;

export class OrderPhotosRequest {
  @Field({
    schema: { type: 'array', items: { type: 'string' }, maxItems: MAX_PHOTOS },
    problem: (value) =>
      Array.isArray(value) &&
      value.length <= MAX_PHOTOS &&
      value.every((url) => typeof url === 'string')
        ? undefined
        : `Send a list of at most ${MAX_PHOTOS} photo addresses.`,
  })
  photos!: string[];
}

/** The wanted order, keeping photos that someone else added meanwhile and not reviving removed ones. */
export function orderPhotos(present: readonly string[], wanted: readonly string[]): string[] {
  const names = wanted.map(photoName);
  const place = (url: string): number => {
    const index = names.indexOf(photoName(url));
    return index < 0 ? names.length : index;
  };
  return [...present].sort((a, b) => place(a) - place(b));
}
