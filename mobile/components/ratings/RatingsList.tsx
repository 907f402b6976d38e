import type { RatingQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardFilterChips, YardList, YardNotice, type EmptyProps } from '@/components/ui';
import { useRatings, type RatingFilters, type RatingSubject } from '@/hooks/ratings';
import { RatingCard } from './RatingCard';
import { RatingsHeader } from './RatingsHeader';

export const NO_RATINGS: EmptyProps = {
  icon: 'star-outline',
  title: 'No ratings yet',
  message: 'A renter can rate once a rental has been returned and paid.',
};

function emptyView({ stars, unanswered, withWords }: RatingFilters): EmptyProps {
  const { icon } = NO_RATINGS;
  if (unanswered) {
    return { icon, title: 'Nothing to answer', message: 'Ratings wait here until you reply.' };
  }
  if (withWords)
    return { icon, title: 'None with words', message: 'Turn that filter off to see all.' };
  return stars
    ? { icon, title: 'None with these stars', message: 'Choose another bar, or show all.' }
    : NO_RATINGS;
}

interface Props {
  subject: RatingSubject;
  unanswered?: true;
  /** How many counter ratings a business has. With any, they are offered as a list of their own. */
  counterCount?: number;
  startsAtCounter?: boolean;
}

export function RatingsList({
  subject,
  unanswered,
  counterCount = 0,
  startsAtCounter = false,
}: Props): ReactElement {
  const [chosen, setChosen] = useState<RatingQuery>({});
  const [counter, setCounter] = useState(startsAtCounter);
  const query = { ...(unanswered ? { unanswered } : chosen), counter: counter || undefined };
  const list = useRatings(subject, query);
  return (
    <YardList
      list={list}
      minColumnWidth={420}
      header={
        <>
          {(counter || counterCount > 0) && (
            <YardFilterChips
              label="Ratings from"
              options={[
                { value: false, label: 'Marketplace' },
                { value: true, label: `Counter (${counterCount})` },
              ]}
              value={counter}
              onChange={(next) => {
                setCounter(next);
                setChosen({});
              }}
            />
          )}
          {counter && (
            <YardNotice message="From customers who hired at the yard’s counter. The yard chooses who is asked, so these count in no other average or order." />
          )}
          {!unanswered && (
            <RatingsHeader summary={list.first?.summary} query={chosen} onChange={setChosen} />
          )}
        </>
      }
      renderItem={(rating) => (
        <RatingCard linksRental rating={rating} namesMachine={'businessId' in subject} />
      )}
      empty={emptyView(query)}
    />
  );
}
