import { describeModel, MACHINE_CATEGORY_LABELS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { ListingOverview } from '@/components/listings/ListingOverview';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardButton, YardNotice, YardScreen } from '@/components/ui';
import { useListing } from '@/hooks/listings';
import { router, useParams } from '@/lib/navigation';

export default function ListingScreen(): ReactElement {
  const { id } = useParams<'/listings/:id'>();
  const query = useListing(id);
  const listing = query.data;
  if (!listing) return <PendingScreen title="Listing" back="/marketplace" query={query} />;
  return (
    <YardScreen
      title={listing.name}
      eyebrow={MACHINE_CATEGORY_LABELS[listing.category]}
      subtitle={[describeModel(listing), listing.locationText].filter(Boolean).join(' · ')}
      back="/marketplace"
      onRefresh={query.refresh}
      footer={
        !listing.isOwn && (
          <YardButton
            label="Request rental"
            onPress={() => router.push(`/listings/${id}/request`)}
          />
        )
      }
    >
      {listing.isOwn && (
        <YardNotice message="This is your business's listing, as renters see it. You cannot rent it yourself." />
      )}
      <ListingOverview listing={listing} />
    </YardScreen>
  );
}
