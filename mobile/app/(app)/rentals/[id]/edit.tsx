import { dayIn } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { RequestForm } from '@/components/rentals/RequestForm';
import { useListing } from '@/hooks/listings';
import { useRental, useUpdateRental } from '@/hooks/rentals';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { goBack, useParams } from '@/lib/navigation';

export default function EditRequestScreen(): ReactElement {
  const { id } = useParams<'/rentals/:id/edit'>();
  const query = useKeptRecord(useRental(id));
  const rental = query.data;
  // A machine taken off the marketplace has no listing, and its requests can still be changed.
  const { data: listing, refresh } = useListing(rental?.machineId ?? null);
  const update = useUpdateRental(id, rental);
  const back = `/rentals/${id}` as const;
  if (!rental) return <PendingScreen title="Edit request" back={back} query={query} />;
  const { machineId, startDate, endDate, note } = rental;
  return (
    <RequestForm
      title="Edit request"
      machineName={rental.machineName}
      back={back}
      submitLabel="Save"
      rates={rental}
      today={listing?.today ?? dayIn(rental.timeZone, new Date())}
      lookAgain={refresh}
      booked={listing?.bookedDates ?? []}
      values={{ machineId, startDate, endDate, note }}
      onSubmit={(request) => update.run(request).then(() => goBack(back))}
    />
  );
}
