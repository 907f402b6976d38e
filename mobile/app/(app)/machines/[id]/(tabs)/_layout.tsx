import { describeModel, MACHINE_CATEGORY_LABELS } from '@rigyard/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ShownMachineContext } from '@/components/machines/shown-machine';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardButton, YardScreen, YardTabs } from '@/components/ui';
import { useMachine } from '@/hooks/machines';
import { chooseBusiness, useBusiness } from '@/hooks/use-session';

const TABS = [
  { name: 'index', title: 'Info' },
  { name: 'maintenance', title: 'Maintenance' },
  { name: 'rentals', title: 'Rentals' },
  { name: 'ratings', title: 'Ratings' },
];

export default function MachineDetailLayout(): ReactElement {
  const query = useMachine(useLocalSearchParams<{ id: string }>().id);
  const machine = query.data;
  const { business, can } = useBusiness();
  const canEdit = can('machines.manage');

  // A QR label may belong to another of this person's businesses, where their role is another.
  const businessId = machine?.businessId;
  const follow = useEffectEvent((id: string) => id === business?.id || void chooseBusiness(id));
  useEffect(() => {
    if (businessId) follow(businessId);
  }, [businessId]);

  if (!machine) return <PendingScreen back="/machines" title="Machine" query={query} />;
  const edit = (): void => router.push(`/machines/${machine.id}/edit`);
  return (
    <ShownMachineContext value={machine}>
      <YardScreen
        title={machine.name}
        eyebrow={describeModel(machine) || MACHINE_CATEGORY_LABELS[machine.category]}
        back="/machines"
        scroll={false}
        actions={
          canEdit && (
            <YardButton small variant="outline" icon="create-outline" label="Edit" onPress={edit} />
          )
        }
      >
        <YardTabs tabs={TABS} />
      </YardScreen>
    </ShownMachineContext>
  );
}
