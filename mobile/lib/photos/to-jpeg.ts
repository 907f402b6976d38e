import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

export interface JpegOptions {
  /** The longest side allowed. A smaller photo is not enlarged. */
  size: number;
  quality: number;
}

/** The picker gives the sides as the photo stands upright, which is how it is resized too. */
export async function toJpeg(
  { uri, width, height }: ImagePickerAsset,
  { size, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > size) {
      context.resize(width > height ? { width: size } : { height: size });
    }
    const image = await context.renderAsync();
    const saved = image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return (await saved.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}
