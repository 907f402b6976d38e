import type { JpegOptions } from './to-jpeg';

export interface JpegJob extends JpegOptions {
  file: Blob;
}

async function convert({ file, size, quality }: JpegJob): Promise<Blob> {
  const photo = await createImageBitmap(file);
  const scale = Math.min(1, size / Math.max(photo.width, photo.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const [width, height] = [scaled(photo.width), scaled(photo.height)];
  const canvas = new OffscreenCanvas(width, height);
  const brush = canvas.getContext('2d')!;
  // JPEG has no transparency, and would show it as black.
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'medium';
  brush.drawImage(photo, 0, 0, width, height);
  photo.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

addEventListener('message', async ({ data, ports: [reply] }: MessageEvent<JpegJob>) =>
  reply?.postMessage(await convert(data).catch(() => null)),
);
