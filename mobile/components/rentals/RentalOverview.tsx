import { countOf, formatDayRange, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { RentalRatingCard } from '@/components/ratings/RentalRatingCard';
import { RenterFactsCard } from '@/components/ratings/TrackRecord';
import {
  YardCard,
  YardColumns,
  YardDivider,
  YardLater,
  YardMachinePhoto,
  YardNotice,
  YardRow,
  YardSection,
  YardText,
  YardTimeline,
} from '@/components/ui';
import { router } from '@/lib/navigation';
import { PriceCard } from './PriceCard';
import { noticeOf, timelineOf } from './rental-words';
import { RentalChips } from './RentalChips';
import { RentalOptions } from './RentalOptions';

export function RentalOverview({ rental }: { rental: Rental }): ReactElement {
  const { machineId, sides } = rental;
  const isOwner = sides.includes('owner');
  const isAgreed = rental.timeline.some(({ state }) => state === 'approved');
  const notice = noticeOf(rental);
  return (
    <YardColumns
      main={
        <>
          <RentalChips rental={rental} />
          {notice && <YardNotice {...notice} />}
          <RentalRatingCard rental={rental} />
          <RenterFactsCard rental={rental} />
          <YardCard className="gap-2 p-4">
            <YardRow
              plain
              left={
                <YardMachinePhoto
                  uri={rental.thumbnail}
                  category={rental.machineCategory}
                  className="h-16 w-16 rounded-2xl"
                />
              }
              title={formatDayRange(rental)}
              subtitle={countOf(rental.days, 'day')}
              onPress={
                machineId && (isOwner || rental.machineListed)
                  ? () => router.push(`/${isOwner ? 'machines' : 'listings'}/${machineId}`)
                  : undefined
              }
            />
            <YardDivider />
            {isOwner ? (
              <YardRow plain icon="person-outline" title={rental.renterName} subtitle="Renter" />
            ) : (
              <YardRow
                plain
                icon="business-outline"
                title={rental.businessName}
                subtitle="Owner"
                onPress={() => router.push(`/businesses/${rental.ownerBusinessId}`)}
              />
            )}
            {!!rental.note && (
              <>
                <YardDivider />
                <YardText variant="label" className="pt-1">
                  Note
                </YardText>
                <YardText>{rental.note}</YardText>
              </>
            )}
          </YardCard>
          <YardSection title={isAgreed ? 'Agreed price' : 'Price'}>
            <PriceCard
              terms={rental}
              currency={rental.currency}
              extraDays={rental.extraDaysCharged ? rental.extraDays : 0}
            />
          </YardSection>
        </>
      }
      side={
        <YardLater>
          <YardSection title="Timeline">
            <YardCard>
              <YardTimeline steps={timelineOf(rental)} />
            </YardCard>
          </YardSection>
          <RentalOptions rental={rental} />
        </YardLater>
      }
    />
  );
}
