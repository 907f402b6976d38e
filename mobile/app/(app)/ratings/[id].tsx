import type { ReactElement } from 'react';
import { OwnRatingScreen } from '@/components/ratings/GivenRating';
import { useParams } from '@/lib/navigation';

export default function RatingScreen(): ReactElement {
  return <OwnRatingScreen ratingId={useParams<'/ratings/:id'>().id} />;
}
