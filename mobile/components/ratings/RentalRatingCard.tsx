import type { Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardButton, YardCard, YardNotice, YardSection, YardText } from '@/components/ui';
import { useRating } from '@/hooks/ratings';
import { useRoleIn } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { RatingCard } from './RatingCard';
import { useWhyNotRate } from './why-not-rate';

/** Rental Detail's rating: the one given, the offer to give one, or what that waits for. */
export function RentalRatingCard({ rental }: { rental: Rental }): ReactElement | null {
  const { data: rating } = useRating(rental.ratingWithdrawn ? null : rental.ratingId);
  const role = useRoleIn(rental.ownerBusinessId);
  const reason = useWhyNotRate(rental, role);
  const open = (): void => router.push(`/rentals/${rental.id}/rate`);

  if (rental.ratingId && !rental.ratingWithdrawn) {
    // The yard gets no rating that the operator has hidden.
    if (!rating) return null;
    return (
      <YardSection
        title={role ? 'Rating' : 'Your rating'}
        action={!role && { label: 'Change', onPress: open }}
      >
        <RatingCard rating={rating} />
      </YardSection>
    );
  }
  if (role || (rental.state !== 'returned' && rental.state !== 'completed')) return null;
  if (reason) return <YardNotice message={reason} />;
  return (
    <YardCard>
      <YardText variant="heading">How did it go?</YardText>
      <YardText color="muted">Your rating helps the next renter choose.</YardText>
      <YardButton icon="star" label="Rate" onPress={open} />
    </YardCard>
  );
}
