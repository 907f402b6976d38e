import { MACHINE_FIELD_LABELS, serialKey } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { YardTextField } from '@/components/form';
import { YardNotice } from '@/components/ui';
import { useMachineHints } from '@/hooks/machine-details';
import { useKnownFleet } from '@/hooks/machines';
import { useTypedText } from '@/hooks/use-typed-text';

const MOST_NAMED = 5;

function Twins({ serial, machineId }: { serial: string; machineId?: string }): ReactElement | null {
  const onServer = useMachineHints({ serial, exceptId: machineId })?.sameSerial ?? [];
  const onDevice = useKnownFleet().machines.filter(
    (other) => other.id !== machineId && serialKey(other.serial) === serial,
  );
  const twins = new Set([...onServer, ...onDevice].map(({ name }) => name));
  if (twins.size === 0) return null;
  const names = [...twins].slice(0, MOST_NAMED).join(', ');
  return (
    <YardNotice
      tone="amber"
      message={`This serial number is already on ${names}. You can still save.`}
    />
  );
}

/** Warns of a serial number that the fleet already has, and refuses nothing. */
export function SerialField({ machineId }: { machineId?: string }): ReactElement {
  const typed = serialKey(useWatch({ name: 'serial' }) ?? '');
  const settled = useTypedText(typed);
  return (
    <>
      <YardTextField name="serial" label={MACHINE_FIELD_LABELS.serial} kind="code" />
      {typed !== '' && typed === settled && <Twins serial={typed} machineId={machineId} />}
    </>
  );
}
