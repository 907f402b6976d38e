import { describeModel, formatMoney, MACHINE_CATEGORY_LABELS, type Listing } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardMachinePhoto, YardStars, YardText } from '@/components/ui';
import { router } from '@/lib/navigation';

export function ListingCard({ listing }: { listing: Listing }): ReactElement {
  const { id, name, category, thumbnail, businessName, locationText } = listing;
  return (
    <YardCard flush className="grow" onPress={() => router.push(`/listings/${id}`)}>
      <YardMachinePhoto
        uri={thumbnail}
        category={category}
        className={thumbnail ? 'aspect-[16/10] w-full' : 'aspect-[16/7] w-full lg:aspect-[16/10]'}
      />
      <View className="grow gap-1 p-5 pt-4">
        <YardText variant="label" numberOfLines={1}>
          {[MACHINE_CATEGORY_LABELS[category], describeModel(listing)].filter(Boolean).join(' · ')}
        </YardText>
        <YardText variant="heading" numberOfLines={2}>
          {name}
        </YardText>
        <YardText variant="caption" numberOfLines={1}>
          {[businessName, locationText].filter(Boolean).join(' · ')}
        </YardText>
        <View className="mt-auto flex-row flex-wrap items-center justify-between gap-x-3 pt-2">
          <YardStars average={listing.ratingAvg} count={listing.ratingCount} />
          <YardText variant="heading" tabular>
            {formatMoney(listing.dailyRate, listing.currency)}
            <YardText variant="caption"> a day</YardText>
          </YardText>
        </View>
      </View>
    </YardCard>
  );
}
