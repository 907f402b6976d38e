import type { RatingQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardList, type EmptyProps } from '@/components/ui';
import { useRatings, type RatingSubject } from '@/hooks/ratings';
import { RatingCard } from './RatingCard';
import { RatingsHeader } from './RatingsHeader';

export const NO_RATINGS: EmptyProps = {
  icon: 'star-outline',
  title: 'No ratings yet',
  message: 'A renter can rate once a rental has been returned and paid.',
};

function emptyView({ stars, unanswered }: RatingQuery): EmptyProps {
  const { icon } = NO_RATINGS;
  if (unanswered) {
    return { icon, title: 'Nothing to answer', message: 'Ratings wait here until you reply.' };
  }
  return stars
    ? { icon, title: 'None with these stars', message: 'Choose another bar, or show all.' }
    : NO_RATINGS;
}

export function RatingsList({
  subject,
  unanswered,
}: {
  subject: RatingSubject;
  unanswered?: true;
}): ReactElement {
  const [chosen, setChosen] = useState<RatingQuery>({});
  const query = unanswered ? { unanswered } : chosen;
  const list = useRatings(subject, query);
  return (
    <YardList
      list={list}
      minColumnWidth={420}
      header={
        !unanswered && (
          <RatingsHeader summary={list.first?.summary} query={chosen} onChange={setChosen} />
        )
      }
      renderItem={(rating) => (
        <RatingCard linksRental rating={rating} namesMachine={'businessId' in subject} />
      )}
      empty={emptyView(query)}
    />
  );
}
