import { useState, type ReactElement } from 'react';
import { toast, YardButton, YardConfirmSheet, YardGrid, YardSection } from '@/components/ui';
import { deleteMachine, type ShownMachine } from '@/hooks/machines';
import { openSection, router } from '@/lib/navigation';
import { toFailure } from '@/lib/server/failure';
import { ArchiveSheet } from './ArchiveSheet';

export function MachineActions({ machine }: { machine: ShownMachine }): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const [archiving, setArchiving] = useState<{ refusal?: string }>();
  const isArchived = machine.status === 'archived';

  async function remove(): Promise<void> {
    try {
      await deleteMachine(machine);
      openSection('/machines');
      toast('Machine deleted');
    } catch (error) {
      const { code, message } = toFailure(error);
      if (code !== 'in_use' || isArchived) throw error;
      setArchiving({ refusal: message });
    }
  }

  return (
    <YardSection title="Manage">
      <YardGrid>
        <YardButton
          small
          variant="outline"
          icon="copy-outline"
          label="Duplicate"
          onPress={() => router.push(`/machines/new?like=${machine.id}`)}
        />
        {!isArchived && !machine.isLocal && (
          <YardButton
            small
            variant="outline"
            icon="archive-outline"
            label="Archive"
            onPress={() => setArchiving({})}
          />
        )}
        <YardButton
          small
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => (machine.status === 'rented' ? setArchiving({}) : setIsDeleting(true))}
        />
      </YardGrid>
      <YardConfirmSheet
        danger
        open={isDeleting}
        title="Delete this machine?"
        message={`${machine.name} is deleted for good, with its photos, maintenance records and work orders.`}
        confirmLabel="Delete machine"
        onConfirm={remove}
        onClose={() => setIsDeleting(false)}
      />
      {archiving && (
        <ArchiveSheet machine={machine} {...archiving} onClose={() => setArchiving(undefined)} />
      )}
    </YardSection>
  );
}
