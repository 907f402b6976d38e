import type { ImagePickerAsset } from 'expo-image-picker';
import type { JpegJob } from './jpeg-worker';
import type { JpegOptions } from './to-jpeg';

interface Converter {
  worker: Worker;
  broken: Promise<null>;
}

function start(): Converter {
  const worker = new Worker(new URL('./jpeg-worker', window.location.href));
  const broken = new Promise<null>((resolve) => {
    worker.onerror = () => {
      running = undefined;
      resolve(null);
    };
  });
  return { worker, broken };
}

// Started with the app, since there may be no signal by the time of the first photo.
let running: Converter | undefined = start();

/** On the page's own thread, expo-image-manipulator takes seconds, and Safari's canvas most of one. */
export async function toJpeg({ file }: ImagePickerAsset, options: JpegOptions): Promise<string> {
  const { worker, broken } = (running ??= start());
  const { port1: ours, port2: theirs } = new MessageChannel();
  const answer = new Promise<Blob | null>((done) => (ours.onmessage = ({ data }) => done(data)));
  worker.postMessage({ file: file!, ...options } satisfies JpegJob, [theirs]);
  const jpeg = await Promise.race([answer, broken]);
  ours.close();
  if (!jpeg) throw new Error('The browser could not convert the photo.');
  return URL.createObjectURL(jpeg);
}
