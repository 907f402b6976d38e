import { useState, type ReactElement } from 'react';
import { toast, YardButton, YardError } from '@/components/ui';
import { undoDeletion } from '@/hooks/waiting';
import type { QueueItem } from '@/store/queue/items';

export function UndoDelete({ item }: { item: QueueItem }): ReactElement {
  const [{ busy, error }, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  function undo(): void {
    setAttempt({ busy: true });
    undoDeletion(item).then(
      (isUndone) => toast(isUndone ? 'Delete undone' : 'Too late: it has been deleted'),
      (thrown: unknown) => setAttempt({ error: thrown }),
    );
  }

  return (
    <>
      <YardButton
        small
        variant="outline"
        icon="arrow-undo-outline"
        label="Undo delete"
        busy={busy}
        onPress={undo}
      />
      <YardError error={error} />
    </>
  );
}
