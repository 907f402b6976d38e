import { formatPin, type Pin } from '@rigyard/core';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { toast, YardButton, YardCard, YardText } from '@/components/ui';
import { openInMaps } from '@/lib/device/open-maps';
import { PinMap } from './PinMap';

interface Props {
  pin: Pin | null;
  locationText: string;
}

export function MapCard({ pin, locationText }: Props): ReactElement | null {
  const hasMapsApp = Platform.OS !== 'web';
  if (!pin && !(locationText && hasMapsApp)) return null;
  const open = (): void =>
    void openInMaps(pin, locationText).catch(() => toast('This phone has no maps app'));
  return (
    <YardCard flush>
      {pin && <PinMap pin={pin} />}
      <View className="gap-3 px-5 py-4">
        <View className="gap-0.5">
          <YardText variant="strong">{locationText || 'Location'}</YardText>
          {pin && <YardText variant="caption">{formatPin(pin)}</YardText>}
        </View>
        {hasMapsApp && (
          <YardButton
            small
            variant="outline"
            icon="map-outline"
            label="Open in Maps"
            onPress={open}
          />
        )}
      </View>
    </YardCard>
  );
}
