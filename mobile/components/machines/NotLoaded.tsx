import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { YardLink, YardText } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { LoadState } from '@/hooks/use-screen-query';

/** Stands in for one card's content, where a whole screen's loading or failed view would be too much. */
export function NotLoaded({ state }: { state: LoadState }): ReactElement {
  const { failure, isLoading, refresh } = state;
  if (isLoading) return <ActivityIndicator aria-label="Loading" color={COLORS.muted} />;
  if (!failure || failure.code === 'offline') {
    return <YardText color="muted">This shows once you are connected.</YardText>;
  }
  return (
    <>
      <YardText color="muted">{failure.message}</YardText>
      <YardLink label="Try again" onPress={refresh} />
    </>
  );
}
