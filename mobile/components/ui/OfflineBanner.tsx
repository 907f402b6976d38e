import { countOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOffline } from '@/hooks/use-offline';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { router } from '@/lib/navigation';
import { YardLink } from './YardButton';
import { washOf } from './YardChip';
import { YardIcon } from './YardIcon';
import { YardText } from './YardText';

export function OfflineBanner(): ReactElement | null {
  const { isOffline, age } = useOffline();
  const unsent = useUnsentCount();
  if (!isOffline) return null;
  return (
    <View
      role="status"
      className="min-h-[36px] flex-row items-center gap-x-2 px-6 py-2"
      style={{ backgroundColor: washOf('amber') }}
    >
      <YardIcon name="cloud-offline-outline" size={16} color="amber" />
      <YardText variant="tag" color="amber">
        Offline
      </YardText>
      <YardText variant="caption" className="flex-1">
        {age && `Updated ${age}`}
      </YardText>
      {unsent > 0 && (
        <YardLink
          label={`${countOf(unsent, 'change')} waiting`}
          onPress={() => router.navigate('/waiting')}
          className="-my-2 shrink"
        />
      )}
    </View>
  );
}
