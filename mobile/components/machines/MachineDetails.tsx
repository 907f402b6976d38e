import { describeMachineValue, MACHINE_FIELD_LABELS, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardSection, YardText, YardValueRow } from '@/components/ui';

const FIELDS = [
  'name',
  'unitNumber',
  'category',
  'typeName',
  'make',
  'model',
  'year',
  'serial',
  'weeklyRate',
  'monthlyRate',
  'deposit',
  'purchasedOn',
  'purchasePrice',
] as const;
const TEXTS = ['description', 'notes'] as const;

export function MachineDetails({ machine }: { machine: Machine }): ReactElement {
  return (
    <YardSection title="Details">
      <YardCard>
        {FIELDS.filter((field) => machine[field]).map((field) => (
          <YardValueRow
            key={field}
            label={MACHINE_FIELD_LABELS[field]}
            value={describeMachineValue(field, machine[field], machine.currency)}
          />
        ))}
        {TEXTS.filter((field) => machine[field]).map((field) => (
          <View key={field} className="gap-1 border-t border-line pt-3">
            <YardText variant="label">{MACHINE_FIELD_LABELS[field]}</YardText>
            <YardText>{machine[field]}</YardText>
          </View>
        ))}
      </YardCard>
    </YardSection>
  );
}
