import { DUE_SOON_DAYS, DUE_SOON_HOURS, thumbnailOf, type MaintenanceDue } from '@rigyard/core';
import type { ReactElement } from 'react';
import { DueRow } from '@/components/maintenance/DueCard';
import { withPermission } from '@/components/navigation/withPermission';
import { YardCard, YardList, YardMachinePhoto, YardRow, YardScreen } from '@/components/ui';
import { useDueList } from '@/hooks/machines';
import { router } from '@/lib/navigation';

function DueMachine({ item }: { item: MaintenanceDue }): ReactElement {
  const { machineId, machineName, category, photo } = item;
  return (
    <YardCard className="grow">
      <YardRow
        plain
        title={machineName}
        left={
          <YardMachinePhoto
            uri={photo && thumbnailOf(photo)}
            category={category}
            className="h-14 w-14 rounded-2xl"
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
    <YardScreen title="Service due" eyebrow="Most urgent first" back="/machines" scroll={false}>
      <YardList
        list={useDueList()}
        minColumnWidth={380}
        keyOf={({ machineId, type }) => `${machineId} ${type}`}
        renderItem={(item) => <DueMachine item={item} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing is due',
          message: `Give a maintenance record a next date or hours, and the machine shows here ${DUE_SOON_DAYS} days or ${DUE_SOON_HOURS} hours before.`,
        }}
      />
    </YardScreen>
  );
}

export default withPermission('machines.view', DueScreen);
