import type { Listing, RatingQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  YardCard,
  YardFilterChips,
  YardMoreButton,
  YardQuery,
  YardSection,
  YardText,
} from '@/components/ui';
import { useRatings } from '@/hooks/ratings';
import { RatingCard } from './RatingCard';
import { RatingsHeader } from './RatingsHeader';
import { NO_RATINGS } from './RatingsList';

const FEW = { limit: 10 };

/** A listing's ratings, a few at a time: the machine's own, or the yard's for its make and model. */
export function RatingsSection({ listing }: { listing: Listing }): ReactElement {
  const subject = { machineId: listing.id };
  const [query, setQuery] = useState<RatingQuery>(FEW);
  const [wantsModel, setWantsModel] = useState(true);
  const modelCount = useRatings(subject, { ...FEW, sameModel: true }).first?.summary.count ?? 0;
  const hasOthers = modelCount > listing.ratingCount;
  const list = useRatings(subject, { ...query, sameModel: wantsModel });
  return (
    <YardSection title="Ratings">
      {hasOthers && (
        <YardFilterChips
          label="Ratings of"
          options={[
            { value: true, label: `Same model here (${modelCount})` },
            { value: false, label: `This machine (${listing.ratingCount})` },
          ]}
          value={wantsModel}
          onChange={(next) => {
            setWantsModel(next);
            setQuery(FEW);
          }}
        />
      )}
      <YardQuery query={{ ...list, data: list.first }}>
        {({ summary }) => (
          <>
            <RatingsHeader summary={summary} query={query} onChange={setQuery} />
            {list.items.map((rating) => (
              <RatingCard key={rating.id} rating={rating} namesMachine={hasOthers && wantsModel} />
            ))}
            {list.items.length === 0 && (
              <YardCard>
                <YardText color="muted">
                  {query.withWords
                    ? 'None with words.'
                    : query.stars
                      ? 'None with these stars.'
                      : `None so far. ${NO_RATINGS.message}`}
                </YardText>
              </YardCard>
            )}
            <YardMoreButton label="More ratings" list={list} />
          </>
        )}
      </YardQuery>
    </YardSection>
  );
}
