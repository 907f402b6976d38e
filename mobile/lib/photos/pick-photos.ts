import { countOf, LIMITS, PHOTO_SIZE } from '@rigyard/core';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { comingBackTo } from '../navigation/interruption';
import { currentAddress } from '../navigation/router';
import { toJpeg } from './to-jpeg';

/** `interrupted`: what was taken or chosen while Android had ended the app. */
export type PhotoSource = 'camera' | 'library' | 'interrupted';

export interface PickedPhotos {
  /** JPEG files on the device, no larger than the server keeps them. */
  uris: string[];
  /** Why the others were left out. */
  problems: string[];
  isDenied: boolean;
}

const JPEG = { size: PHOTO_SIZE, quality: 0.85 };
const USABLE = 'Choose a JPEG, PNG or WebP photo.';
/** Before Android 10 the camera also asks for storage, and this is its refusal. */
const DENIED = 'ERR_USER_REJECTED_PERMISSIONS';

interface Picker {
  open: (room: number) => Promise<ImagePickerResult | null>;
  failure: string;
}

const PICKERS: Record<PhotoSource, Picker> = {
  camera: {
    async open() {
      if (!(await requestCameraPermissionsAsync()).granted) throw { code: DENIED };
      return launchCameraAsync({ mediaTypes: 'images' });
    },
    failure: 'The camera gave no photo. Try again, or choose one from the library.',
  },
  library: {
    // The system's picker hands over only what is chosen, so it needs no permission.
    open: (room) =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: room,
        // iOS then converts a 10-bit HEIC, on which the picker itself fails.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    failure: `What you chose could not be opened as a photo. ${USABLE}`,
  },
  interrupted: {
    async open() {
      const pending = await getPendingResultAsync();
      if (pending && 'code' in pending) throw pending;
      return pending;
    },
    failure: 'The phone closed Rigyard meanwhile, and the photo was lost. Add it again.',
  },
};

/** Takes or chooses at most `room` photos. One that fails does not cost the others. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<PickedPhotos> {
  const { open, failure } = PICKERS[source];
  const picked: PickedPhotos = { uris: [], problems: [], isDenied: false };
  let assets: ImagePickerAsset[];
  try {
    assets = (await comingBackTo(currentAddress(), () => open(room)))?.assets ?? [];
  } catch (error) {
    const isDenied = (error as { code?: string }).code === DENIED;
    return { ...picked, isDenied, problems: isDenied ? [] : [failure] };
  }

  // One at a time: a few full-size photos in memory together can end the app on a small phone.
  for (const [index, asset] of assets.entries()) {
    const name = asset.fileName ?? 'That photo';
    if (picked.uris.length === room) {
      const rest = countOf(assets.length - index, 'photo');
      picked.problems.push(`${rest} left out: there was room for ${room} more.`);
      break;
    }
    if (asset.width * asset.height > LIMITS.photoPixels) {
      picked.problems.push(`${name} is larger than ${LIMITS.photoPixels / 1e6} megapixels.`);
      continue;
    }
    try {
      picked.uris.push(await toJpeg(asset, JPEG));
    } catch {
      picked.problems.push(
        `${name} could not be read. It is damaged, or in a format such as HEIC that cannot be opened here. ${USABLE}`,
      );
    }
  }
  return picked;
}
