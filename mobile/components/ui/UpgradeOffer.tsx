import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasUpgrade } from '@/lib/device/app-files';
import { YardLink } from './YardButton';
import { washOf } from './YardChip';
import { YardText } from './YardText';

/** On the Home Screen a web app has no reload button, and may stay open for weeks. */
export function UpgradeOffer(): ReactElement | null {
  if (!useHasUpgrade()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center gap-x-2 px-6"
      style={{ backgroundColor: washOf('blue') }}
    >
      <YardText variant="tag" color="blue" className="flex-1">
        A new version is ready
      </YardText>
      <YardLink label="Reload" onPress={() => location.reload()} />
    </View>
  );
}
