import { RENTAL_STATE_LABELS, type Rental, type RentalState } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardChip } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const TONES: Record<RentalState, Tone> = {
  requested: 'amber',
  approved: 'green',
  declined: 'grey',
  active: 'blue',
  returned: 'amber',
  completed: 'green',
  cancelled: 'grey',
};

export function RentalChips({ rental }: { rental: Rental }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <YardChip tone={TONES[rental.state]} label={RENTAL_STATE_LABELS[rental.state]} />
      {rental.overdue && <YardChip tone="red" label="Overdue" />}
      {rental.lapsed && <YardChip tone="red" label="Lapsed" />}
      {rental.clashing && <YardChip tone="red" label="Clashing" />}
      {rental.archived && <YardChip tone="grey" label="Archived" />}
    </View>
  );
}
