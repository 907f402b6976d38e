import {
  countOf,
  describeModel,
  formatAverage,
  formatMoney,
  hirePrice,
  joined,
  MACHINE_CATEGORY_LABELS,
  rentalDays,
  rentalTotals,
  type DayRange,
  type Listing,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardChip, YardMachinePhoto, YardStars, YardText } from '@/components/ui';
import { formatDistance } from '@/lib/distances';
import { router } from '@/lib/navigation';

interface Props {
  listing: Listing;
  /** Those that were searched for. */
  dates?: DayRange;
}

function Price({ listing, dates }: Props): ReactElement {
  const { currency, deposit, taxRatePct } = listing;
  const days = dates ? rentalDays(dates) : 1;
  const extras = [deposit > 0 && 'deposit', taxRatePct > 0 && 'tax'].filter(Boolean).join(' and ');
  const daily = formatMoney(listing.dailyRate, currency);
  return (
    <View className="mt-auto pt-2">
      <YardText variant="heading" tabular>
        {dates ? formatMoney(hirePrice(listing, days), currency) : daily}
        <YardText variant="caption">{dates ? ` for ${countOf(days, 'day')}` : ' a day'}</YardText>
      </YardText>
      {dates && (
        <YardText variant="caption" tabular>
          {joined(
            `${daily} a day`,
            extras &&
              `${formatMoney(rentalTotals({ ...listing, ...dates }).total, currency)} with ${extras}`,
          )}
        </YardText>
      )}
    </View>
  );
}

export function ListingCard({ listing, dates }: Props): ReactElement {
  const { id, name, category, thumbnail, available, distanceKm, businessRatingCount } = listing;
  const params = { from: dates?.startDate, to: dates?.endDate };
  return (
    <YardCard
      flush
      className="grow"
      onPress={() => router.push({ pathname: `/listings/${id}`, params })}
    >
      <YardMachinePhoto
        uri={thumbnail}
        category={category}
        className={thumbnail ? 'aspect-[16/10] w-full' : 'aspect-[16/7] w-full lg:aspect-[16/10]'}
      />
      <View className="grow gap-1 p-5 pt-4">
        <YardText variant="label" numberOfLines={1}>
          {joined(listing.typeName || MACHINE_CATEGORY_LABELS[category], describeModel(listing))}
        </YardText>
        <YardText variant="heading" numberOfLines={2}>
          {name}
        </YardText>
        <YardText variant="caption" numberOfLines={1}>
          {joined(
            distanceKm !== null && formatDistance(distanceKm),
            listing.businessName,
            listing.locationText,
          )}
        </YardText>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1">
          {(listing.ratingCount > 0 || businessRatingCount === 0) && (
            <YardStars average={listing.ratingAvg} count={listing.ratingCount} />
          )}
          {businessRatingCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={`Yard average ${formatAverage(listing.businessRatingAvg)}, from ${countOf(businessRatingCount, 'rating')}`}
            >
              <View aria-hidden className="flex-row items-center gap-1.5">
                <YardText variant="caption">Yard</YardText>
                <YardStars average={listing.businessRatingAvg} count={businessRatingCount} />
              </View>
            </View>
          )}
          {available > 1 && <YardChip tone="green" label={`${available} available`} />}
          {available === 1 && listing.inWorkshop && !dates && (
            <YardChip tone="amber" label="In the workshop" />
          )}
        </View>
        <Price listing={listing} dates={dates} />
      </View>
    </YardCard>
  );
}
