import { upcomingOf } from '@rigyard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ServiceHistoryButton } from '@/components/fleet-files/FileButtons';
import { useShownMachine } from '@/components/machines/shown-machine';
import { CostCard } from '@/components/maintenance/CostCard';
import { DueCard } from '@/components/maintenance/DueCard';
import { RecordCard } from '@/components/maintenance/RecordCard';
import { UnsentNotice } from '@/components/offline/UnsentNotice';
import { YardButton, YardColumns, YardList } from '@/components/ui';
import { useMaintenanceList } from '@/hooks/maintenance';
import { useBusiness, useToday } from '@/hooks/use-session';

export default function MaintenanceTab(): ReactElement {
  const machine = useShownMachine();
  const records = useMaintenanceList(machine.id);
  const canEdit = useBusiness().can('machines.manage');
  const today = useToday();

  const needs = (
    <>
      <UnsentNotice machineId={machine.id} />
      <DueCard machineId={machine.id} items={upcomingOf(machine, today)} />
      {canEdit && (
        <YardButton
          icon="add"
          label="Add record"
          onPress={() => router.push(`/maintenance/new?machineId=${machine.id}`)}
        />
      )}
    </>
  );
  const figures = (
    <>
      <CostCard machine={machine} />
      {records.items.length > 0 && <ServiceHistoryButton machineId={machine.id} />}
    </>
  );
  return (
    <YardList
      list={records}
      header={<YardColumns main={needs} side={figures} />}
      renderItem={(record) => (
        <RecordCard record={record} currency={machine.currency} canEdit={canEdit} />
      )}
      empty={{
        icon: 'build-outline',
        title: 'No maintenance yet',
        message:
          'Services, repairs and inspections show here, with what they cost and what is due next.',
      }}
    />
  );
}
