import { describeDue, describeEstimate, dueThrough, type Day, type DueItem } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useMachine } from '@/hooks/machines';
import { useToday } from '@/hooks/use-session';

interface Props {
  machineId: string | undefined;
  /** The last day of the hire. */
  through: Day | undefined;
}

const lineOf = (item: DueItem): string =>
  `${describeDue(item)}${item.likelyDate ? ` (${describeEstimate(item.likelyDate)})` : ''}.`;

/** For staff who book a machine. It warns, and stops nothing. */
export function DueWarning({ machineId, through }: Props): ReactElement | null {
  const machine = useMachine(machineId).data;
  const today = useToday();
  const due = machine && through ? dueThrough(machine, through, today) : [];
  if (due.length === 0) return null;
  return (
    <YardNotice tone="amber" title="Due before it is back" message={due.map(lineOf).join('\n')} />
  );
}
