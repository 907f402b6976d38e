import { countOf, formatAverage, joined } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardTile } from '@/components/ui';
import { useRatingTrend } from '@/hooks/ratings';
import { router } from '@/lib/navigation';

export function RatingsTile(): ReactElement {
  const { data } = useRatingTrend();
  const unanswered = data ? data.unanswered + data.counterUnanswered : 0;
  const counts =
    joined(
      !!data?.count && countOf(data.count, 'rating'),
      unanswered > 0 && `${unanswered} unanswered`,
    ) || 'No ratings yet';
  return (
    <YardTile
      label="Ratings"
      value={data?.count ? formatAverage(data.average) : '–'}
      caption={data && counts}
      onPress={() => router.push('/ratings')}
    />
  );
}
