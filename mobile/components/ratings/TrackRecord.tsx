import { describeWait, formatDay, type Rental, type TrackRecord } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardCard, YardSection, YardText, YardValueRow } from '@/components/ui';
import { useRenterFacts } from '@/hooks/ratings';

export function TrackRecordCard({ record }: { record: TrackRecord }): ReactElement {
  const { requests, answered, usualMinutesToAnswer, approved, cancelled } = record;
  return (
    <YardSection title="Track record">
      <YardCard>
        <YardValueRow label="Requests answered" value={`${answered} of ${requests}`} />
        {usualMinutesToAnswer !== null && (
          <YardValueRow label="Usually answers" value={describeWait(usualMinutesToAnswer)} />
        )}
        {approved > 0 && (
          <YardValueRow label="Approved, then cancelled" value={`${cancelled} of ${approved}`} />
        )}
        <YardText variant="caption">
          Counted from its latest marketplace requests. The yard cannot edit it.
        </YardText>
      </YardCard>
    </YardSection>
  );
}

/** For the yard, while a request awaits its answer. */
export function RenterFactsCard({ rental }: { rental: Rental }): ReactElement | null {
  const facts = useRenterFacts(rental);
  if (!facts) return null;
  return (
    <YardSection title="About the renter">
      <YardCard>
        <YardValueRow label="Joined" value={formatDay(facts.joinedOn)} />
        <YardValueRow
          label="Email address"
          value={facts.emailVerified ? 'Verified' : 'Not verified'}
        />
        <YardValueRow label="Marketplace rentals" value={`${facts.completedRentals} completed`} />
      </YardCard>
    </YardSection>
  );
}
