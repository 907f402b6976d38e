import { formatMoney, type ListingDetail } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { MapCard } from '@/components/places/MapCard';
import { RatingsSection } from '@/components/ratings/RatingsSection';
import {
  YardCalendar,
  YardCard,
  YardColumns,
  YardDivider,
  YardFigure,
  YardLater,
  YardRow,
  YardSection,
  YardStars,
  YardText,
  YardValueRow,
} from '@/components/ui';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { router } from '@/lib/navigation';

export function ListingOverview({ listing }: { listing: ListingDetail }): ReactElement {
  const { business, currency, bookedDates } = listing;
  const isDesktop = useIsDesktop();
  const calendar = (
    <YardSection title="Booked dates">
      <YardCard className="p-3">
        <YardCalendar blocked={bookedDates} min={listing.today} />
        {bookedDates.length === 0 && (
          <YardText variant="caption" className="text-center">
            Nothing is booked yet. Every day is free.
          </YardText>
        )}
      </YardCard>
    </YardSection>
  );
  const ratings = <RatingsSection machineId={listing.id} />;
  return (
    <YardColumns
      main={
        <>
          <PhotoGallery photos={listing.photos} category={listing.category} name={listing.name} />
          {isDesktop && (
            <YardLater>
              {calendar}
              {ratings}
            </YardLater>
          )}
        </>
      }
      side={
        <>
          <YardCard>
            <YardFigure label="Daily rate" value={formatMoney(listing.dailyRate, currency)} />
            <YardDivider />
            <YardValueRow
              label="Deposit"
              value={listing.deposit > 0 ? formatMoney(listing.deposit, currency) : 'None'}
            />
            <YardValueRow label="Tax" value={`${listing.taxRatePct}%`} />
            <YardValueRow
              label="Machine rating"
              value={<YardStars average={listing.ratingAvg} count={listing.ratingCount} />}
            />
          </YardCard>
          <YardRow
            icon="business-outline"
            title={business.name}
            subtitle="Owner"
            right={<YardStars average={business.ratingAvg} count={business.ratingCount} />}
            onPress={() => router.push(`/businesses/${business.id}`)}
          />
          <YardLater>
            {!isDesktop && calendar}
            <MapCard pin={listing.pin} locationText={listing.locationText} />
            {!isDesktop && ratings}
          </YardLater>
        </>
      }
    />
  );
}
