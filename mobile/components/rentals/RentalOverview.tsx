import {
  countOf,
  formatDay,
  formatDayRange,
  joined,
  sideThatMay,
  type Contract,
  type Rental,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { HandoverSection } from '@/components/handovers/HandoverSection';
import { DueWarning } from '@/components/maintenance/DueWarning';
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
import { type Loaded } from '@/hooks/use-record';
import { router } from '@/lib/navigation';
import { BilledCard } from './BilledCard';
import { CreditOffer } from './CreditOffer';
import { PriceCard } from './PriceCard';
import { isYardSide, noticeOf, timelineOf, wasApproved } from './rental-words';
import { RentalChips } from './RentalChips';
import { RentalOptions } from './RentalOptions';

export function RentalOverview({
  rental,
  contract,
}: {
  rental: Rental;
  contract: Loaded<Contract>;
}): ReactElement {
  const { machineId, checkedOutOn, returnedOn, swappedForId, pricedWithId } = rental;
  const isOwner = isYardSide(rental);
  const isCounter = rental.origin === 'counter';
  const isAgreed = wasApproved(rental);
  const notice = noticeOf(rental);
  return (
    <YardColumns
      main={
        <>
          <RentalChips rental={rental} />
          {notice && <YardNotice {...notice} />}
          {rental.creditOffer > 0 && <CreditOffer rental={rental} />}
          {swappedForId && (
            <YardNotice
              message="Another machine took its place."
              action={{
                label: 'Open that rental',
                onPress: () => router.push(`/rentals/${swappedForId}`),
              }}
            />
          )}
          {sideThatMay('approve', rental) && (
            <DueWarning machineId={machineId ?? undefined} through={rental.endDate} />
          )}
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
              subtitle={joined(
                countOf(rental.days, 'day'),
                checkedOutOn && `Out ${formatDay(checkedOutOn, 'D MMM')}`,
                returnedOn && `Back ${formatDay(returnedOn, 'D MMM')}`,
              )}
              onPress={
                machineId && (isOwner || rental.machineListed)
                  ? () => router.push(`/${isOwner ? 'machines' : 'listings'}/${machineId}`)
                  : undefined
              }
            />
            <YardDivider />
            {isOwner ? (
              <YardRow
                plain
                icon="person-outline"
                title={rental.renterName}
                subtitle={isCounter ? 'Customer' : 'Renter'}
                onPress={
                  isAgreed ? () => router.push(`/customers/${rental.customerId}`) : undefined
                }
              />
            ) : (
              <YardRow
                plain
                icon="business-outline"
                title={rental.businessName}
                subtitle="Owner"
                onPress={() => router.push(`/businesses/${rental.ownerBusinessId}`)}
              />
            )}
            {(isCounter || (isOwner && isAgreed)) && (
              <YardRow
                plain
                icon="document-text-outline"
                title={`Contract ${rental.contractNumber}`}
                subtitle={joined(rental.reference, rental.site)}
                onPress={() => router.push(`/contracts/${rental.contractId}`)}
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
            {pricedWithId ? (
              <YardRow
                title="Priced with the machine that it replaced"
                onPress={() => router.push(`/rentals/${pricedWithId}`)}
              />
            ) : (
              <PriceCard
                terms={isCounter ? { ...rental, deposit: 0 } : rental}
                currency={rental.currency}
                extraDays={rental.extraDaysCharged ? rental.extraDays : 0}
              />
            )}
          </YardSection>
          <BilledCard rental={rental} />
          {isAgreed && (
            <YardLater>
              <HandoverSection rental={rental} />
            </YardLater>
          )}
        </>
      }
      side={
        <YardLater>
          <YardSection title="Timeline">
            <YardCard>
              <YardTimeline steps={timelineOf(rental)} />
            </YardCard>
          </YardSection>
          <RentalOptions rental={rental} contract={contract} />
        </YardLater>
      }
    />
  );
}
