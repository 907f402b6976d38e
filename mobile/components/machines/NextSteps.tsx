import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WriteButton } from '@/components/actions/WriteButton';
import { YardButton } from '@/components/ui';
import { TakeOutOfService } from '@/components/work-orders/TakeOutOfService';
import { useRestoreMachine } from '@/hooks/machine-details';
import type { ShownMachine } from '@/hooks/machines';
import { router } from '@/lib/navigation';

/** What can change the machine's status from here. */
export function NextSteps({ machine }: { machine: ShownMachine }): ReactElement {
  const restore = useRestoreMachine(machine.id);
  if (machine.status === 'archived') {
    return <WriteButton write={restore} icon="arrow-undo-outline" label="Restore" />;
  }
  return (
    <View className="gap-3">
      <YardButton
        icon="construct-outline"
        label="Create Work Order"
        onPress={() => router.push(`/work-orders/new?machineId=${machine.id}`)}
      />
      <YardButton
        variant="outline"
        icon="calendar-outline"
        label="New hire"
        onPress={() => router.push(`/contracts/new?machineId=${machine.id}`)}
      />
      <TakeOutOfService machine={machine} />
    </View>
  );
}
