import { countOf, formatAverage, joined } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardTile } from '@/components/ui';
import { useRatingTrend } from '@/hooks/ratings';
import { router } from '@/lib/navigation';

export function RatingsTile(): ReactElement {
  const { data } = useRatingTrend();
  const counts = data?.count
    ? joined(countOf(data.count, 'rating'), data.unanswered > 0 && `${data.unanswered} unanswered`)
    : 'No ratings yet';
  return (
    <YardTile
      label="Ratings"
      value={data?.count ? formatAverage(data.average) : '–'}
      caption={data && counts}
      onPress={() => router.push('/ratings')}
    />
  );
}
