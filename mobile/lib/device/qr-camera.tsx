import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

export type CameraProblem = 'denied' | 'insecure' | 'failed';

export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onCode: (text: string) => void;
  onProblem: (problem: CameraProblem) => void;
}

export function QrCamera({ onCode, onProblem }: QrCameraProps): ReactElement | null {
  const [isAllowed, setIsAllowed] = useState(false);
  const report = useEffectEvent(onProblem);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsAllowed(true) : report('denied')),
      () => report('failed'),
    );
  }, []);
  if (!isAllowed) return null;
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onProblem('failed')}
    />
  );
}
