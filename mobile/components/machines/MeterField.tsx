import { formatDay, formatHours, METER_DECIMALS, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardDecimalField } from '@/components/form';

interface Props {
  name?: string;
  machine?: Pick<Machine, 'hourMeter' | 'meterReadOn'>;
  isRequired?: boolean;
}

export function MeterField({ name = 'hourMeter', machine, isRequired }: Props): ReactElement {
  const last =
    machine?.meterReadOn &&
    `Last read: ${formatHours(machine.hourMeter)} on ${formatDay(machine.meterReadOn)}.`;
  const hint = [!isRequired && 'Optional.', last].filter(Boolean).join(' ');
  return (
    <YardDecimalField
      name={name}
      label="Hour meter"
      decimals={METER_DECIMALS}
      unit="h"
      hint={hint}
    />
  );
}
