import type { ReactElement } from 'react';
import { YardSubmit } from '@/components/form';
import { MeterField } from '@/components/machines/MeterField';
import { MeterQuestion } from '@/components/machines/MeterQuestion';
import { OverrideField } from '@/components/maintenance/OverrideField';
import { useMachine } from '@/hooks/machines';
import type { MeterCheck } from '@/hooks/use-meter-question';

interface Props {
  /** What the paths of its fields start with, such as `rentals.0.`. */
  at: string;
  machineId: string | null;
  direction: 'out' | 'back';
}

/** What is noted as one machine leaves or comes back. */
export function HandoverFields({ at, machineId, direction }: Props): ReactElement {
  const machine = useMachine(machineId ?? undefined).data;
  return (
    <>
      <MeterField name={`${at}hourMeter`} machine={machine} />
      {direction === 'out' && (
        <OverrideField machineId={machine?.id} name={`${at}overrideReason`} />
      )}
    </>
  );
}

export function HandoverSubmit({
  label,
  meter,
}: {
  label: string;
  meter: MeterCheck;
}): ReactElement {
  return meter.question ? (
    <MeterQuestion question={meter.question} />
  ) : (
    <YardSubmit label={label} />
  );
}
