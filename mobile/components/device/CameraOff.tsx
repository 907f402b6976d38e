import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { YardNotice } from '@/components/ui';

interface Props {
  /** Follows "Rigyard uses the camera only to". */
  purpose: string;
  /** Follows "Allow it in Settings, or". */
  otherwise: string;
}

export function CameraOff({ purpose, otherwise }: Props): ReactElement {
  const isWeb = Platform.OS === 'web';
  const place = isWeb ? 'the browser’s settings for this site' : 'Settings';
  return (
    <YardNotice
      tone="amber"
      title="Camera access is off"
      message={`Rigyard uses the camera only to ${purpose}. Allow it in ${place}, or ${otherwise}.`}
      action={isWeb ? undefined : { label: 'Open Settings', onPress: () => void openSettings() }}
    />
  );
}
