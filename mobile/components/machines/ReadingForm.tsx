import { MachineChanges, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm } from '@/components/form';
import { toast } from '@/components/ui';
import { readMeter } from '@/hooks/machines';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { describeOutcome } from '@/lib/server/outcome';
import { MeterField } from './MeterField';
import { MeterSubmit } from './MeterQuestion';

interface Props {
  machine: Machine;
  onDone: () => void;
}

/** Today's reading, without a visit to the Machine Form. */
export function ReadingForm({ machine, onDone }: Props): ReactElement {
  const meter = useMeterQuestion();
  const form = useRequestForm({
    model: MachineChanges,
    check: ({ hourMeter }) =>
      hourMeter === undefined ? { hourMeter: 'Enter what the meter shows.' } : undefined,
    async onSubmit({ hourMeter = 0 }) {
      const outcome = await meter.send((answer) => readMeter(machine, hourMeter, answer));
      toast(describeOutcome(outcome, 'Reading saved'));
      onDone();
    },
  });
  return (
    <YardForm form={form}>
      <MeterField isRequired machine={machine} />
      <MeterSubmit meter={meter} label="Save" />
    </YardForm>
  );
}
