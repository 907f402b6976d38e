import { describeModel, MACHINE_CATEGORY_LABELS, machineTitle } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PendingMachine } from '@/components/machines/PendingMachine';
import { ShownMachineContext } from '@/components/machines/shown-machine';
import { YardButton, YardScreen } from '@/components/ui';
import { useCanChange, useMachine } from '@/hooks/machines';
import { router, useParams, type LayoutProps } from '@/lib/navigation';

export default function MachineLayout({ children }: LayoutProps): ReactElement {
  const { id } = useParams<'/machines/:id'>();
  const query = useMachine(id);
  const machine = query.data;
  const canEdit = useCanChange(machine);

  if (!machine) return <PendingMachine id={id} query={query} />;
  const edit = (): void => router.push(`/machines/${machine.id}/edit`);
  return (
    <ShownMachineContext value={machine}>
      <YardScreen
        title={machineTitle(machine)}
        eyebrow={describeModel(machine) || MACHINE_CATEGORY_LABELS[machine.category]}
        back="/machines"
        scroll={false}
        actions={
          canEdit && (
            <YardButton small variant="outline" icon="create-outline" label="Edit" onPress={edit} />
          )
        }
      >
        {children}
      </YardScreen>
    </ShownMachineContext>
  );
}
