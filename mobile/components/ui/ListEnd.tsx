import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '@/constants/theme';
import type { PagedList } from '@/hooks/use-paged-list';
import { useIsOffline } from '@/store/connection';
import { YardButton, YardLink, type ButtonProps } from './YardButton';
import { YardText } from './YardText';

type Props = Pick<PagedList<unknown>, 'hasMore' | 'isLoadingMore' | 'loadMore'>;

/** A list whose next page has not come must not pass for a whole one. */
export function ListEnd({ hasMore, isLoadingMore, loadMore }: Props): ReactElement | null {
  const isOffline = useIsOffline();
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

/** For a list in a sheet or a card, which does not page as it scrolls. */
export function YardMoreButton({
  list,
  label = 'Show more',
  small,
}: { list: Props } & Partial<Pick<ButtonProps, 'label' | 'small'>>): ReactElement | null {
  if (!list.hasMore) return null;
  return (
    <YardButton
      small={small}
      variant="outline"
      label={label}
      busy={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
