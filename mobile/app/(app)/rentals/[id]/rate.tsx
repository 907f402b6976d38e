import { formatDayRange } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardSubmit } from '@/components/form';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { GivenRating } from '@/components/ratings/GivenRating';
import { RateFields, RateForm } from '@/components/ratings/RateForm';
import { useWhyNotRate } from '@/components/ratings/why-not-rate';
import { YardButton, YardMachinePhoto, YardNotice, YardRow, YardScreen } from '@/components/ui';
import { useRental } from '@/hooks/rentals';
import { useRoleIn } from '@/hooks/use-session';
import { goBack, useParams } from '@/lib/navigation';

export default function RateScreen(): ReactElement {
  const { id } = useParams<'/rentals/:id/rate'>();
  const query = useRental(id);
  const rental = query.data;
  const role = useRoleIn(rental?.ownerBusinessId);
  const reason = useWhyNotRate(rental, role);
  const [isJustSent, setIsJustSent] = useState(false);
  const back = `/rentals/${id}` as const;
  if (!rental) return <PendingScreen title="Rate" back={back} query={query} />;

  const screen = (content: ReactElement, footer: ReactElement): ReactElement => (
    <YardScreen
      narrow
      back={back}
      eyebrow={rental.businessName}
      title={rental.ratingId && !role ? 'Your rating' : 'Rate'}
      footer={footer}
    >
      <YardRow
        plain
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
      {content}
    </YardScreen>
  );

  const done = <YardButton label="Done" onPress={() => goBack(back)} />;
  if (reason) return screen(<YardNotice message={reason} />, done);
  if (rental.ratingId)
    return screen(<GivenRating ratingId={rental.ratingId} isJustSent={isJustSent} />, done);
  return (
    <RateForm rentalId={id} onSaved={() => setIsJustSent(true)}>
      {screen(<RateFields />, <YardSubmit label="Send rating" />)}
    </RateForm>
  );
}
