import type { ReactElement } from 'react';
import { YardChip } from '@/components/ui';
import type { Unsent } from '@/hooks/machines';

const LABELS: Record<Unsent, string> = {
  pending: 'Pending',
  deleting: 'Pending delete',
  refused: 'Not saved',
};

/** Marks a row whose latest state the server does not have. */
export function UnsentChip({ unsent }: { unsent: Unsent | null }): ReactElement | null {
  return (
    unsent && <YardChip tone={unsent === 'refused' ? 'red' : 'amber'} label={LABELS[unsent]} />
  );
}
