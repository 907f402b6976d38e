import { countOf, formatAverage, STARS, type RatingQuery, type RatingSummary } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  YardBar,
  YardCard,
  YardFilterChips,
  YardLink,
  YardPressable,
  YardSwitch,
  YardText,
} from '@/components/ui';
import { StarRow } from './Stars';

const SORTS = [
  { value: 'newest', label: 'Newest' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
] as const;

interface Props {
  summary: RatingSummary | undefined;
  query: RatingQuery;
  onChange: (query: RatingQuery) => void;
}

/** The average, a bar for each star that filters the list, and the list's order. */
export function RatingsHeader({ summary, query, onChange }: Props): ReactElement | null {
  if (!summary?.count) return null;
  const { average, count, byStars } = summary;
  return (
    <>
      <YardCard className="flex-row items-center gap-4 p-4">
        <View className="items-center gap-1 px-1">
          <YardText variant="figure" testID="average">
            {formatAverage(average)}
          </YardText>
          <StarRow stars={average} />
          <YardText variant="caption">{countOf(count, 'rating')}</YardText>
        </View>
        <View className="flex-1">
          {[...STARS].reverse().map((stars) => {
            const given = byStars[stars - 1] ?? 0;
            const selected = query.stars === stars;
            return (
              <YardPressable
                key={stars}
                label={`${countOf(stars, 'star')}: ${countOf(given, 'rating')}`}
                selected={selected}
                onPress={() => onChange({ ...query, stars: selected ? undefined : stars })}
                className={`min-h-[44px] flex-row items-center gap-2 rounded-xl px-2 ${selected ? 'bg-raised' : ''}`}
              >
                <YardText variant="tag" tabular>
                  {stars}
                </YardText>
                <YardBar share={given / count} color="amber" />
                <YardText
                  variant="caption"
                  tabular
                  className="text-right"
                  style={{ minWidth: 9 * String(count).length }}
                >
                  {given}
                </YardText>
              </YardPressable>
            );
          })}
        </View>
      </YardCard>
      {query.stars ? (
        <View className="flex-row items-center justify-between">
          <YardText color="muted">{`Only ${countOf(query.stars, 'star')}`}</YardText>
          <YardLink label="Show all" onPress={() => onChange({ ...query, stars: undefined })} />
        </View>
      ) : (
        <YardFilterChips
          label="Order"
          options={SORTS}
          value={query.sort ?? 'newest'}
          onChange={(sort) => onChange({ ...query, sort })}
        />
      )}
      <YardSwitch
        label="Only ratings with words"
        value={!!query.withWords}
        onChange={(withWords) => onChange({ ...query, withWords: withWords || undefined })}
      />
    </>
  );
}
