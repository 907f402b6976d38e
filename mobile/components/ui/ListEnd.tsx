import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '@/constants/theme';
import type { PagedList } from '@/hooks/use-paged-list';
import { useConnectionStore } from '@/store/connection';
import { YardLink } from './YardButton';
import { YardText } from './YardText';

type Props = Pick<PagedList<unknown>, 'hasMore' | 'isLoadingMore' | 'loadMore'>;

/** A list whose next page has not come must not pass for a whole one. */
export function ListEnd({ hasMore, isLoadingMore, loadMore }: Props): ReactElement | null {
  const isOffline = useConnectionStore((connection) => connection.isOffline);
  if (!hasMore) return null;
  if (isOffline) {
    return (
      <YardText variant="caption" className="py-3 text-center">
        There is more. Connect to see the rest.
      </YardText>
    );
  }
  if (isLoadingMore) return <ActivityIndicator aria-label="Loading more" color={COLORS.muted} />;
  return <YardLink label="Show more" className="self-center" onPress={loadMore} />;
}
