import { formatDay, formatHours, METER_DECIMALS, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardDecimalField } from '@/components/form';

export function MeterField({ machine }: { machine?: Machine }): ReactElement {
  const hint = machine?.meterReadOn
    ? `Last read: ${formatHours(machine.hourMeter)} on ${formatDay(machine.meterReadOn)}.`
    : undefined;
  return (
    <YardDecimalField
      name="hourMeter"
      label="Hour meter"
      decimals={METER_DECIMALS}
      unit="h"
      hint={hint}
    />
  );
}
