import { countOf, LIMITS, MAX_PHOTOS, PHOTO_SIZE } from '@rigyard/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhotos {
  /** JPEG files on the device, no larger than the server keeps them. */
  uris: string[];
  /** Why the others were left out. */
  problems: string[];
  isDenied: boolean;
}

const JPEG_QUALITY = 0.85;
const USABLE = 'Choose a JPEG, PNG or WebP photo.';

interface Picker {
  ask: () => Promise<{ granted: boolean }>;
  open: (room: number) => Promise<ImagePickerResult>;
  failure: string;
}

const PICKERS: Record<PhotoSource, Picker> = {
  camera: {
    ask: () => requestCameraPermissionsAsync(),
    open: () => launchCameraAsync({ mediaTypes: 'images' }),
    failure: 'The camera gave no photo. Try again, or choose one from the library.',
  },
  library: {
    ask: () => requestMediaLibraryPermissionsAsync(),
    open: (room) =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: room,
      }),
    failure: `What you chose could not be opened as a photo. ${USABLE}`,
  },
};

/** The picker gives the sides as the photo stands upright, which is how it is resized too. */
async function toJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > PHOTO_SIZE) {
      context.resize(width > height ? { width: PHOTO_SIZE } : { height: PHOTO_SIZE });
    }
    const image = await context.renderAsync();
    const saved = image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await saved.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

/** Takes or chooses at most `room` photos. One that fails does not cost the others. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<PickedPhotos> {
  const { ask, open, failure } = PICKERS[source];
  const picked: PickedPhotos = { uris: [], problems: [], isDenied: false };
  let assets: ImagePickerAsset[];
  try {
    if (!(await ask()).granted) return { ...picked, isDenied: true };
    assets = (await open(room)).assets ?? [];
  } catch {
    return { ...picked, problems: [failure] };
  }

  // One at a time: a few full-size photos in memory together can end the app on a small phone.
  for (const [index, asset] of assets.entries()) {
    const name = asset.fileName ?? 'That photo';
    if (picked.uris.length === room) {
      const rest = countOf(assets.length - index, 'photo');
      picked.problems.push(`${rest} left out: a machine can have at most ${MAX_PHOTOS}.`);
      break;
    }
    if (asset.width * asset.height > LIMITS.photoPixels) {
      picked.problems.push(`${name} is larger than ${LIMITS.photoPixels / 1e6} megapixels.`);
      continue;
    }
    try {
      picked.uris.push(await toJpeg(asset));
    } catch {
      picked.problems.push(
        `${name} could not be read. It is damaged, or in a format such as HEIC that cannot be opened here. ${USABLE}`,
      );
    }
  }
  return picked;
}
