import { countOf, formatAverage } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardIcon } from './YardIcon';
import { YardText } from './YardText';

export function YardStars({ average, count }: { average: number; count: number }): ReactElement {
  if (count === 0) return <YardText variant="caption">No ratings yet</YardText>;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatAverage(average)} out of 5, ${countOf(count, 'rating')}`}
      className="flex-row items-center gap-1"
    >
      <YardIcon name="star" size={14} color="amber" />
      <YardText variant="tag">{formatAverage(average)}</YardText>
      <YardText variant="caption">({count})</YardText>
    </View>
  );
}
