import {
  DUE_SOON_DAYS,
  DUE_SOON_HOURS,
  EXPIRES_SOON_DAYS,
  machineTitle,
  thumbnailOf,
  topicOf,
  type MaintenanceDue,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { DueRow } from '@/components/maintenance/DueCard';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardCard,
  YardIconButton,
  YardList,
  YardMachinePhoto,
  YardRow,
  YardScreen,
} from '@/components/ui';
import { useDueList } from '@/hooks/machines';
import { router } from '@/lib/navigation';

function DueMachine({ item }: { item: MaintenanceDue }): ReactElement {
  const { machineId, machineName: name, unitNumber, category, photo } = item;
  return (
    <YardCard className="grow gap-1 p-4">
      <YardRow
        plain
        title={machineTitle({ name, unitNumber })}
        left={
          <YardMachinePhoto
            uri={photo && thumbnailOf(photo)}
            category={category}
            className="h-10 w-10 rounded-xl"
          />
        }
        onPress={() => router.push(`/machines/${machineId}/maintenance`)}
      />
      <DueRow machineId={machineId} item={item} />
    </YardCard>
  );
}

function DueScreen(): ReactElement {
  return (
    <YardScreen
      title="Service due"
      eyebrow="Most urgent first"
      back="/machines"
      scroll={false}
      actions={
        <YardIconButton
          icon="repeat-outline"
          label="Service plans"
          onPress={() => router.push('/service-plans')}
        />
      }
    >
      <YardList
        list={useDueList()}
        minColumnWidth={380}
        keyOf={(item) => `${item.machineId} ${topicOf(item)}`}
        renderItem={(item) => <DueMachine item={item} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing is due',
          message: `Service plans and reminders show here ${DUE_SOON_DAYS} days or ${DUE_SOON_HOURS} hours before they are due, and documents ${EXPIRES_SOON_DAYS} days before they expire.`,
        }}
      />
    </YardScreen>
  );
}

export default withPermission('machines.view', DueScreen);
