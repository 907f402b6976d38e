import type { ReactElement } from 'react';
import { requestableDates } from '@/components/listings/searched-days';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { RequestForm } from '@/components/rentals/RequestForm';
import { useListing } from '@/hooks/listings';
import { useRentals, useRequestRental } from '@/hooks/rentals';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { router, useParams } from '@/lib/navigation';

export default function RequestRentalScreen(): ReactElement {
  const { id, ...searched } = useParams<'/listings/:id/request'>();
  const query = useKeptRecord(useListing(id));
  const listing = query.data;
  const waiting = useRentals('renter', { machineId: id, state: 'requested' }).items;
  const requestRental = useRequestRental(listing);
  if (!listing) return <PendingScreen title="Request rental" back="/marketplace" query={query} />;
  return (
    <RequestForm
      title="Request rental"
      machineName={listing.name}
      back={`/listings/${id}`}
      submitLabel="Send request"
      rates={listing}
      today={listing.today}
      booked={listing.bookedDates}
      lookAgain={query.refresh}
      waiting={waiting}
      values={{ machineId: id, ...requestableDates(searched, listing.today) }}
      onSubmit={async (request) => {
        const rental = await requestRental.run(request);
        router.replace(`/rentals/${rental.id}`);
      }}
    />
  );
}
