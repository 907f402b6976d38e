import { formatDayRange } from '@rigyard/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GivenRating } from '@/components/ratings/GivenRating';
import { RateForm } from '@/components/ratings/RateForm';
import { whyNotRate } from '@/components/ratings/why-not-rate';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardMachinePhoto, YardNotice, YardRow, YardScreen } from '@/components/ui';
import { useRoleIn } from '@/hooks/ratings';
import { useRental } from '@/hooks/rentals';

export default function RateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRental(id);
  const rental = query.data;
  const role = useRoleIn(rental?.ownerBusinessId ?? '');
  const back = `/rentals/${id}`;
  if (!rental) return <PendingScreen title="Rate" back={back} query={query} />;

  const reason = whyNotRate(rental, role);
  return (
    <YardScreen
      narrow
      back={back}
      eyebrow={rental.businessName}
      title={rental.ratingId ? 'Your rating' : 'Rate'}
    >
      <YardRow
        left={
          <YardMachinePhoto
            uri={rental.thumbnail}
            category={rental.machineCategory}
            className="h-14 w-14 rounded-2xl"
          />
        }
        title={rental.machineName}
        subtitle={formatDayRange(rental)}
      />
      {reason ? (
        <YardNotice message={reason} />
      ) : rental.ratingId ? (
        <GivenRating rental={rental} />
      ) : (
        <RateForm rentalId={id} />
      )}
    </YardScreen>
  );
}
