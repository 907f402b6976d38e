import { formatHours, METER_DECIMALS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardDecimalField } from '@/components/form';

/** A form's optional `hourMeter`, with the machine's last reading to compare. */
export function MeterField({ lastRead }: { lastRead: number | undefined }): ReactElement {
  const hint = lastRead ? `Optional. Last read at ${formatHours(lastRead)}.` : 'Optional.';
  return (
    <YardDecimalField
      name="hourMeter"
      label="Hour meter"
      unit="h"
      decimals={METER_DECIMALS}
      hint={hint}
    />
  );
}
