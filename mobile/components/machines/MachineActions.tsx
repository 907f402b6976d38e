import { machineTitle } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { toast, YardButton, YardConfirmSheet, YardGrid, YardSection } from '@/components/ui';
import { deleteMachine, type ShownMachine } from '@/hooks/machines';
import { openSection, router } from '@/lib/navigation';
import { toFailure } from '@/lib/server/failure';
import { describeOutcome } from '@/lib/server/outcome';
import { ArchiveSheet } from './ArchiveSheet';

export function MachineActions({ machine }: { machine: ShownMachine }): ReactElement {
  // What is deleted is the machine as it was when the question was put.
  const [deleting, setDeleting] = useState<ShownMachine>();
  const [archiving, setArchiving] = useState<{ refusal?: string }>();
  const isArchived = machine.status === 'archived';

  async function remove(): Promise<void> {
    try {
      const outcome = await deleteMachine(deleting ?? machine);
      if (outcome !== 'refused') openSection('/machines');
      toast(describeOutcome(outcome, 'Machine deleted'));
    } catch (error) {
      const { code, message } = toFailure(error);
      if (code !== 'in_use' || isArchived) throw error;
      setArchiving({ refusal: message });
    }
  }

  return (
    <YardSection title="Manage">
      <YardButton
        small
        variant="outline"
        icon="copy-outline"
        label="Add another like this"
        onPress={() => router.push(`/machines/new?like=${machine.id}`)}
      />
      <YardGrid>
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
          onPress={() => (machine.status === 'rented' ? setArchiving({}) : setDeleting(machine))}
        />
      </YardGrid>
      <YardConfirmSheet
        danger
        open={deleting !== undefined}
        title="Delete this machine?"
        message={`${machineTitle(machine)} is deleted for good, with its photos, documents, maintenance records and work orders.`}
        confirmLabel="Delete machine"
        onConfirm={remove}
        onClose={() => setDeleting(undefined)}
      />
      {archiving && (
        <ArchiveSheet machine={machine} {...archiving} onClose={() => setArchiving(undefined)} />
      )}
    </YardSection>
  );
}
