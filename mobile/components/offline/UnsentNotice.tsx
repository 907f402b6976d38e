import { countOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useWaiting } from '@/hooks/waiting';
import { router } from '@/lib/navigation';
import { UndoDelete } from './UndoDelete';

/** Says on a machine's own screen that it is about to be deleted, or that a change was refused. */
export function UnsentNotice({ machineId }: { machineId: string }): ReactElement | null {
  const items = useWaiting(machineId).map(({ item }) => item);
  const deletion = items.find(({ kind, refusal }) => kind === 'deleteMachine' && !refusal);
  if (deletion) {
    return (
      <>
        <YardNotice
          tone="amber"
          title="Waiting to be deleted"
          message="It goes once the server is in reach. Until then it takes no changes."
        />
        <UndoDelete item={deletion} />
      </>
    );
  }
  const refused = items.flatMap(({ refusal }) => refusal ?? []);
  if (!refused[0]) return null;
  return (
    <YardNotice
      tone="red"
      title={`${countOf(refused.length, 'change')} not saved`}
      message={refused[0].message}
      action={{ label: 'Review', onPress: () => router.push('/waiting') }}
    />
  );
}
