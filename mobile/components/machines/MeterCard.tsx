import {
  addHours,
  dailyReadings,
  daysBetween,
  formatDay,
  formatHours,
  knownReadings,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { YardCard, YardLineChart, YardSection, YardSheet, YardValueRow } from '@/components/ui';
import { useMachineFigures, useReadings } from '@/hooks/machine-details';
import { useCanChange, type ShownMachine } from '@/hooks/machines';
import { ReadingForm } from './ReadingForm';
import { Readings } from './Readings';

export function MeterCard({ machine }: { machine: ShownMachine }): ReactElement | null {
  const readings = useReadings(machine);
  const carried = useMachineFigures(machine).data?.hoursCarried ?? 0;
  const canRead = useCanChange(machine) && machine.status !== 'archived';
  const [isOpen, setIsOpen] = useState(false);
  const { meterReadOn, hourMeter: latest } = machine;
  if (!meterReadOn && !canRead) return null;

  // The machine's own reading may still be in the queue.
  const days = dailyReadings([...[...readings.items].reverse(), ...knownReadings(machine)]);
  const points = days.map(({ readOn, hourMeter }) => ({
    label: formatDay(readOn),
    value: hourMeter,
    text: formatHours(hourMeter),
    at: daysBetween(meterReadOn ?? readOn, readOn),
  }));
  return (
    <YardSection
      title="Hour meter"
      action={readings.items.length > 0 && { label: 'Readings', onPress: () => setIsOpen(true) }}
    >
      {meterReadOn && (
        <YardCard>
          {points.length > 1 ? (
            <YardLineChart label="Hour meter" points={points} />
          ) : (
            <YardValueRow label={formatDay(meterReadOn)} value={formatHours(latest)} />
          )}
          {carried > 0 && (
            <YardValueRow
              label="With earlier meters"
              value={formatHours(addHours(carried, latest))}
            />
          )}
        </YardCard>
      )}
      {canRead && (
        <SheetButton small variant="outline" icon="speedometer-outline" label="Read the meter">
          {(close) => <ReadingForm machine={machine} onDone={close} />}
        </SheetButton>
      )}
      <YardSheet open={isOpen} title="Meter readings" onClose={() => setIsOpen(false)}>
        <Readings list={readings} />
      </YardSheet>
    </YardSection>
  );
}
