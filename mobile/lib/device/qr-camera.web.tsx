import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { QrCameraProps } from './qr-camera';

/** On the web expo-camera fetches its decoder from another site, which the app never does. */
async function watch(video: HTMLVideoElement, onCode: (text: string) => void): Promise<() => void> {
  const { frameLoop, QRCanvas, rearCamera } = await import('qr/dom.js');
  const camera = await rearCamera(video);
  const canvas = new QRCanvas();
  const stopReading = frameLoop(async () => {
    const text = await camera.readFrame(canvas, true);
    if (typeof text === 'string') onCode(text);
  });
  return () => {
    stopReading();
    camera.stop();
  };
}

export function QrCamera({ onCode, onProblem }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const see = useEffectEvent(onCode);
  const report = useEffectEvent(onProblem);
  useEffect(() => {
    if (!window.isSecureContext) return report('insecure');
    const watching = watch(video.current!, (text) => see(text)).catch(({ name }: Error) =>
      report(name === 'NotAllowedError' ? 'denied' : 'failed'),
    );
    return () => void watching.then((stop) => stop?.());
  }, []);
  return <video ref={video} style={{ width: '100%', height: '100%', objectFit: 'cover' }} />;
}
