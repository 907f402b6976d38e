import type { RatingQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardButton, YardCard, YardQuery, YardSection, YardText } from '@/components/ui';
import { useRatings } from '@/hooks/ratings';
import { RatingCard } from './RatingCard';
import { RatingsHeader } from './RatingsHeader';
import { NO_RATINGS } from './RatingsList';

/** A machine's ratings inside a screen that already scrolls, a few at a time. */
export function RatingsSection({ machineId }: { machineId: string }): ReactElement {
  const [query, setQuery] = useState<RatingQuery>({ limit: 10 });
  const list = useRatings({ machineId }, query);
  return (
    <YardSection title="Ratings">
      <YardQuery query={{ ...list, data: list.first }}>
        {({ summary }) => (
          <>
            <RatingsHeader summary={summary} query={query} onChange={setQuery} />
            {list.items.map((rating) => (
              <RatingCard key={rating.id} rating={rating} />
            ))}
            {list.items.length === 0 && (
              <YardCard>
                <YardText color="muted">
                  {query.stars ? 'None with these stars.' : `None so far. ${NO_RATINGS.message}`}
                </YardText>
              </YardCard>
            )}
            {list.hasMore && (
              <YardButton
                variant="outline"
                label="More ratings"
                busy={list.isLoadingMore}
                onPress={list.loadMore}
              />
            )}
          </>
        )}
      </YardQuery>
    </YardSection>
  );
}
