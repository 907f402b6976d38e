import { describeMachineValue, MACHINE_FIELD_LABELS, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardCard, YardSection, YardValueRow } from '@/components/ui';

const FIELDS = ['name', 'category', 'make', 'model', 'year', 'serial', 'deposit'] as const;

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
      </YardCard>
    </YardSection>
  );
}
