import type { ReactElement } from 'react';
import { MoreFields } from '@/components/form';
import { ConditionFields, type ConditionProps } from '@/components/handovers/ConditionFields';
import { MeterField } from '@/components/machines/MeterField';
import { OverrideField } from '@/components/maintenance/OverrideField';
import { useMachine } from '@/hooks/machines';

const FOLDED = ['fuelPct', 'photos', 'condition', 'signedBy', 'signature'];

interface Props extends ConditionProps {
  machineId: string | null;
}

/** What is noted as one machine leaves or comes back. */
export function HandoverFields({ machineId, ...handover }: Props): ReactElement {
  const { at, direction } = handover;
  const machine = useMachine(machineId ?? undefined).data;
  return (
    <>
      <MeterField name={`${at}hourMeter`} machine={machine} />
      {direction === 'out' && (
        <OverrideField machineId={machine?.id} name={`${at}overrideReason`} />
      )}
      <MoreFields label="Fuel, photos and signature" names={FOLDED.map((name) => at + name)}>
        <ConditionFields {...handover} />
      </MoreFields>
    </>
  );
}
