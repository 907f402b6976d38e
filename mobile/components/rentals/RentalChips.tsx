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

interface Mark {
  tone: Tone;
  label: string;
}

/** The most pressing first. A completed rental stays so after a reversal or a void. */
function warningsOf(rental: Rental): Mark[] {
  const isCompleted = rental.state === 'completed';
  const marks: [boolean, Tone, string][] = [
    [rental.overdue, 'red', 'Overdue'],
    [rental.atRisk, 'red', 'At risk'],
    [rental.lapsed, 'red', 'Lapsed'],
    [rental.clashing, 'red', 'Clashing'],
    [isCompleted && rental.owed > 0, 'red', 'Unpaid'],
    [isCompleted && rental.toInvoice, 'amber', 'To invoice'],
    [rental.creditOffer > 0, 'amber', 'Over-billed'],
  ];
  return marks.flatMap(([holds, tone, label]) => (holds ? { tone, label } : []));
}

const stateOf = ({ state, swappedForId }: Rental): Mark =>
  swappedForId
    ? { tone: 'grey', label: 'Swapped' }
    : { tone: TONES[state], label: RENTAL_STATE_LABELS[state] };

/** For a row, which has room for one. */
export function RentalStatusChip({ rental }: { rental: Rental }): ReactElement {
  return <YardChip {...(warningsOf(rental)[0] ?? stateOf(rental))} />;
}

export function RentalChips({ rental }: { rental: Rental }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      {[stateOf(rental), ...warningsOf(rental)].map((mark) => (
        <YardChip key={mark.label} {...mark} />
      ))}
      {rental.archived && <YardChip tone="grey" label="Archived" />}
    </View>
  );
}
