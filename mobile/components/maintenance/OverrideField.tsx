import { describeDue, lapsedOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { YardTextField } from '@/components/form';
import { YardNotice } from '@/components/ui';
import { useMachine } from '@/hooks/machines';
import { useToday } from '@/hooks/use-session';

interface Props {
  machineId: string | undefined;
  /** The path of `overrideReason` in the form. */
  name?: string;
}

/** Asks why a machine goes out, if something that it requires has lapsed. */
export function OverrideField({ machineId, name = 'overrideReason' }: Props): ReactElement | null {
  const machine = useMachine(machineId).data;
  const today = useToday();
  // The reading that is being entered beside it may itself take a plan past its hours.
  const typed: unknown = useWatch({ name: name.replace('overrideReason', 'hourMeter') });
  if (!machine) return null;
  const hourMeter = Math.max(machine.hourMeter, typeof typed === 'number' ? typed : 0);
  const lapsed = lapsedOf({ ...machine, hourMeter }, today);
  if (lapsed.length === 0) return null;
  return (
    <>
      <YardNotice
        tone="red"
        title="This machine needs attention"
        message={lapsed.map((item) => `${describeDue(item)}.`).join('\n')}
      />
      <YardTextField
        name={name}
        label="Reason to send it out anyway"
        hint="Kept in the machine's history, with your name."
      />
    </>
  );
}
