import { MACHINE_FIELD_LABELS, serialKey } from '@rigyard/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { YardTextField } from '@/components/form';
import { YardNotice } from '@/components/ui';
import { useMachineHints } from '@/hooks/machine-details';

const TYPING_PAUSE_MS = 250;

function Twins({ serial, machineId }: { serial: string; machineId?: string }): ReactElement | null {
  const twins = useMachineHints({ serial, exceptId: machineId })?.sameSerial ?? [];
  if (twins.length === 0) return null;
  const names = twins.map(({ name }) => name).join(', ');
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
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <>
      <YardTextField name="serial" label={MACHINE_FIELD_LABELS.serial} kind="code" />
      {typed !== '' && typed === settled && <Twins serial={typed} machineId={machineId} />}
    </>
  );
}
