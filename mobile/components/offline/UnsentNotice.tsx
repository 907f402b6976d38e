import { countOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardNotice } from '@/components/ui';
import { useWaiting } from '@/hooks/waiting';
import { router } from '@/lib/navigation';

/** Says on a machine's own screen that the server refused a change to it. */
export function UnsentNotice({ machineId }: { machineId: string }): ReactElement | null {
  const refused = useWaiting(machineId).flatMap(({ item }) => item.refusal ?? []);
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
