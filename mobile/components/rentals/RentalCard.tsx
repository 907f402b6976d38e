import { formatDayRange, formatMoney, type Rental } from '@rigyard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardMachinePhoto, YardText } from '@/components/ui';
import { RentalChips } from './RentalChips';

export function RentalCard({ rental }: { rental: Rental }): ReactElement {
  return (
    <YardCard className="grow p-4" onPress={() => router.push(`/rentals/${rental.id}`)}>
      <View className="grow flex-row gap-4">
        <YardMachinePhoto
          uri={rental.thumbnail}
          category={rental.machineCategory}
          className="h-16 w-16 rounded-2xl"
        />
        <View className="flex-1 gap-0.5">
          <YardText variant="strong" numberOfLines={2}>
            {rental.machineName}
          </YardText>
          <YardText variant="caption" numberOfLines={1}>
            {rental.sides.includes('owner') ? rental.renterName : rental.businessName}
          </YardText>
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
