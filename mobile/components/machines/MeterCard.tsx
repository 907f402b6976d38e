import { dailyReadings, daysBetween, formatDay, formatHours } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardCard, YardLineChart, YardSection, YardSheet, YardValueRow } from '@/components/ui';
import { useReadings } from '@/hooks/machine-details';
import type { ShownMachine } from '@/hooks/machines';
import { Readings } from './Readings';

export function MeterCard({ machine }: { machine: ShownMachine }): ReactElement | null {
  const readings = useReadings(machine);
  const [isOpen, setIsOpen] = useState(false);
  const { meterReadOn } = machine;
  if (!meterReadOn) return null;

  const points = dailyReadings([...readings.items].reverse()).map(({ readOn, hourMeter }) => ({
    label: formatDay(readOn),
    value: hourMeter,
    text: formatHours(hourMeter),
    at: daysBetween(meterReadOn, readOn),
  }));
  return (
    <YardSection
      title="Hour meter"
      action={readings.items.length > 0 && { label: 'Readings', onPress: () => setIsOpen(true) }}
    >
      <YardCard>
        {points.length > 1 ? (
          <YardLineChart label="Hour meter" points={points} />
        ) : (
          <YardValueRow label={formatDay(meterReadOn)} value={formatHours(machine.hourMeter)} />
        )}
      </YardCard>
      <YardSheet open={isOpen} title="Meter readings" onClose={() => setIsOpen(false)}>
        <Readings list={readings} />
      </YardSheet>
    </YardSection>
  );
}
