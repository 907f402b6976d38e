import { formatDayRange, formatMoney, type DayRange, type ListingDetail } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { MapCard } from '@/components/places/MapCard';
import { RatingsSection } from '@/components/ratings/RatingsSection';
import { PriceCard } from '@/components/rentals/PriceCard';
import {
  YardCalendar,
  YardCard,
  YardColumns,
  YardDivider,
  YardFigure,
  YardLater,
  YardMoneyRow,
  YardRow,
  YardSection,
  YardStars,
  YardText,
  YardValueRow,
} from '@/components/ui';
import { useYardProfile } from '@/hooks/listings';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { router } from '@/lib/navigation';
import { OwnerDetails, OwnerLogo } from './OwnerDetails';

interface Props {
  listing: ListingDetail;
  /** Those that were searched for. */
  dates?: DayRange;
}

export function ListingOverview({ listing, dates }: Props): ReactElement {
  const { business, currency, weeklyRate, monthlyRate, workshopUntil, today } = listing;
  const yard = useYardProfile(business.id).data;
  const workshopDays = workshopUntil ? [{ startDate: today, endDate: workshopUntil }] : [];
  const bookedDates = [...workshopDays, ...listing.bookedDates];
  const isDesktop = useIsDesktop();
  const calendar = (
    <YardSection title="Booked dates">
      <YardCard className="p-3">
        <YardCalendar blocked={bookedDates} min={today} />
        {bookedDates.length === 0 && (
          <YardText variant="caption" className="text-center">
            Nothing is booked yet. Every day is free.
          </YardText>
        )}
      </YardCard>
    </YardSection>
  );
  const ratings = <RatingsSection listing={listing} />;
  return (
    <YardColumns
      main={
        <>
          <PhotoGallery photos={listing.photos} category={listing.category} name={listing.name} />
          {!!listing.description && <YardText selectable>{listing.description}</YardText>}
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
            {!!weeklyRate && (
              <YardMoneyRow label="Weekly rate" amount={weeklyRate} currency={currency} />
            )}
            {!!monthlyRate && (
              <YardMoneyRow label="4-week rate" amount={monthlyRate} currency={currency} />
            )}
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
          {dates && (
            <YardSection title={formatDayRange(dates)}>
              <PriceCard terms={{ ...listing, ...dates }} currency={currency} />
            </YardSection>
          )}
          <YardRow
            icon={yard?.logoUrl ? undefined : 'business-outline'}
            left={yard?.logoUrl && <OwnerLogo url={yard.logoUrl} />}
            title={business.name}
            subtitle="Owner"
            right={<YardStars average={business.ratingAvg} count={business.ratingCount} />}
            onPress={() => router.push(`/businesses/${business.id}`)}
          />
          <YardLater>
            {!isDesktop && calendar}
            <MapCard pin={listing.pin} locationText={listing.locationText} />
            {!isDesktop && ratings}
            {yard && <OwnerDetails yard={yard} />}
          </YardLater>
        </>
      }
    />
  );
}
