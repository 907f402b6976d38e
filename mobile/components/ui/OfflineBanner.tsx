import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOffline } from '@/hooks/use-offline';
import { useRefusedCount, useUnsentCount } from '@/hooks/use-unsent-count';
import { router } from '@/lib/navigation';
import { changesWaiting, needsDecision } from '@/lib/server/outcome';
import { YardLink } from './YardButton';
import { washOf } from './YardChip';
import { YardIcon } from './YardIcon';
import { YardText } from './YardText';

/** Shows while there is no connection, and after that for as long as a change needs a decision. */
export function OfflineBanner(): ReactElement | null {
  const { isOffline, age } = useOffline();
  const unsent = useUnsentCount();
  const refused = useRefusedCount();
  if (!isOffline && refused === 0) return null;
  const tone = isOffline ? 'amber' : 'red';
  return (
    <View
      role="status"
      className="min-h-[36px] flex-row flex-wrap items-center gap-x-2 px-6 py-2"
      style={{ backgroundColor: washOf(tone) }}
    >
      <YardIcon
        name={isOffline ? 'cloud-offline-outline' : 'alert-circle'}
        size={16}
        color={tone}
      />
      {isOffline && (
        <>
          <YardText variant="tag" color="amber">
            Offline
          </YardText>
          <YardText variant="caption" className="grow">
            {age && `Updated ${age}`}
          </YardText>
        </>
      )}
      {unsent > 0 && (
        <YardLink
          label={refused > 0 ? needsDecision(refused) : changesWaiting(unsent)}
          onPress={() => router.navigate('/waiting')}
          className="-my-2"
        />
      )}
    </View>
  );
}
