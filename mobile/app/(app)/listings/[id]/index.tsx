import { describeModel, formatDay, joined, MACHINE_CATEGORY_LABELS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { ListingOverview } from '@/components/listings/ListingOverview';
import { requestableDates } from '@/components/listings/searched-days';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardButton, YardNotice, YardScreen } from '@/components/ui';
import { useListing } from '@/hooks/listings';
import { router, useParams } from '@/lib/navigation';

export default function ListingScreen(): ReactElement {
  const { id, from, to } = useParams<'/listings/:id'>();
  const query = useListing(id);
  const listing = query.data;
  if (!listing) return <PendingScreen title="Listing" back="/marketplace" query={query} />;
  return (
    <YardScreen
      title={listing.name}
      eyebrow={listing.typeName || MACHINE_CATEGORY_LABELS[listing.category]}
      subtitle={joined(describeModel(listing), listing.locationText)}
      back="/marketplace"
      onRefresh={query.refresh}
      footer={
        !listing.isOwn && (
          <YardButton
            label="Request rental"
            onPress={() =>
              router.push({ pathname: `/listings/${id}/request`, params: { from, to } })
            }
          />
        )
      }
    >
      {listing.isOwn && (
        <YardNotice message="This is your business's listing, as renters see it. You cannot rent it yourself." />
      )}
      {!!listing.workshopUntil && (
        <YardNotice
          tone="amber"
          title="In the workshop"
          message={`It is not expected to be free until after ${formatDay(listing.workshopUntil)}.`}
        />
      )}
      <ListingOverview listing={listing} dates={requestableDates({ from, to }, listing.today)} />
    </YardScreen>
  );
}
