import { formatDayRange, formatMoney, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardMachinePhoto, YardText } from '@/components/ui';
import { router } from '@/lib/navigation';
import { RentalChips } from './RentalChips';

interface Props {
  rental: Rental;
  /** In a list of one machine's rentals, where the renter is what tells them apart. */
  ofMachine?: boolean;
}

export function RentalCard({ rental, ofMachine }: Props): ReactElement {
  const otherSide = rental.sides.includes('owner') ? rental.renterName : rental.businessName;
  return (
    <YardCard className="grow p-4" onPress={() => router.push(`/rentals/${rental.id}`)}>
      <View className="grow flex-row gap-4">
        {!ofMachine && (
          <YardMachinePhoto
            uri={rental.thumbnail}
            category={rental.machineCategory}
            className="h-16 w-16 rounded-2xl"
          />
        )}
        <View className="flex-1 gap-0.5">
          <YardText variant="strong" numberOfLines={2}>
            {ofMachine ? otherSide : rental.machineName}
          </YardText>
          {!ofMachine && (
            <YardText variant="caption" numberOfLines={1}>
              {otherSide}
            </YardText>
          )}
          <YardText variant="caption">{formatDayRange(rental)}</YardText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RentalChips rental={rental} />
        <YardText variant="strong" tabular className="grow text-right">
          {formatMoney(rental.total, rental.currency)}
        </YardText>
      </View>
    </YardCard>
  );
}
