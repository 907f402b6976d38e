import { formatMoney, type ListingDetail } from '@rigyard/core';
import { router } from 'expo-router';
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
  YardMoneyRow,
  YardRow,
  YardSection,
  YardStars,
  YardText,
  YardValueRow,
} from '@/components/ui';

export function ListingOverview({ listing }: { listing: ListingDetail }): ReactElement {
  const { business, currency, bookedDates } = listing;
  return (
    <>
      <YardColumns
        main={
          <PhotoGallery photos={listing.photos} category={listing.category} name={listing.name} />
        }
        side={
          <>
            <YardCard>
              <YardFigure label="Daily rate" value={formatMoney(listing.dailyRate, currency)} />
              <YardDivider />
              <YardMoneyRow label="Deposit" amount={listing.deposit} currency={currency} />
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
          </>
        }
      />
      <YardColumns
        main={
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
        }
        side={
          <>
            <MapCard pin={listing.pin} locationText={listing.locationText} />
            <RatingsSection machineId={listing.id} />
          </>
        }
      />
    </>
  );
}
