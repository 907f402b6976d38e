import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, YardNotice } from '@/components/ui';
import { QrCamera, type CameraProblem } from '@/lib/device/qr-camera';
import { CameraOff } from './CameraOff';

const OTHERWISE = 'type the unit number or scan the label with your phone’s own camera app';

const PROBLEMS = {
  insecure: `A browser shares its camera only over HTTPS. For now, ${OTHERWISE}.`,
  failed: `The camera could not be started. Try again, or ${OTHERWISE}.`,
};

interface Props {
  /** Called once for a code, however long it stays in view. */
  onScan: (text: string) => void;
}

function Scanning({ onScan }: Props): ReactElement {
  const [problem, setProblem] = useState<CameraProblem>();
  const last = useRef<string>(null);

  function see(text: string): void {
    if (text === last.current) return;
    last.current = text;
    onScan(text);
  }

  if (problem) {
    return (
      <View className="gap-3">
        {problem === 'denied' ? (
          <CameraOff purpose="read the label on a machine" otherwise={OTHERWISE} />
        ) : (
          <YardNotice tone="amber" message={PROBLEMS[problem]} />
        )}
        {problem !== 'insecure' && (
          <YardButton variant="outline" label="Try again" onPress={() => setProblem(undefined)} />
        )}
      </View>
    );
  }
  return (
    <View
      role="img"
      aria-label="Camera view"
      className="aspect-square overflow-hidden rounded-card border border-line bg-card"
    >
      <QrCamera onCode={see} onProblem={setProblem} />
    </View>
  );
}

/** The camera is on only while its screen is in front. */
export const QrScanner = (props: Props): ReactElement | null =>
  useIsFocused() ? <Scanning {...props} /> : null;
