import { MACHINE_STATUS_LABELS, type MachineStatus } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardChip } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const MACHINE_STATUS_TONES: Record<MachineStatus, Tone> = {
  available: 'green',
  rented: 'blue',
  maintenance: 'amber',
  archived: 'grey',
};

export function MachineStatusChip({ status }: { status: MachineStatus }): ReactElement {
  return <YardChip tone={MACHINE_STATUS_TONES[status]} label={MACHINE_STATUS_LABELS[status]} />;
}
