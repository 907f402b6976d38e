import type { ImagePickerAsset } from 'expo-image-picker';
import type { JpegOptions } from './to-jpeg';

/** expo-image-manipulator resamples in JavaScript here, which freezes the page for seconds. */
export async function toJpeg(
  { file }: ImagePickerAsset,
  { size, quality }: JpegOptions,
): Promise<string> {
  const photo = await createImageBitmap(file!);
  const scale = Math.min(1, size / Math.max(photo.width, photo.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const [width, height] = [scaled(photo.width), scaled(photo.height)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const brush = canvas.getContext('2d')!;
  // JPEG has no transparency, and would show it as black.
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'medium';
  brush.drawImage(photo, 0, 0, width, height);
  photo.close();
  const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
  if (!jpeg) throw new Error('The browser could not save the photo.');
  return URL.createObjectURL(jpeg);
}
