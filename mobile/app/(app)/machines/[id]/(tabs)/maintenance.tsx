import { upcomingOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { ServiceHistoryButton } from '@/components/fleet-files/FileButtons';
import { useShownMachine } from '@/components/machines/shown-machine';
import { CostCard } from '@/components/maintenance/CostCard';
import { DueCard } from '@/components/maintenance/DueCard';
import { RecordCard } from '@/components/maintenance/RecordCard';
import { UnsentNotice } from '@/components/offline/UnsentNotice';
import { JoinPlan } from '@/components/service-plans/JoinPlan';
import { YardButton, YardColumns, YardList, YardNotice, type EmptyProps } from '@/components/ui';
import { useCanChange } from '@/hooks/machines';
import { useMaintenanceList } from '@/hooks/maintenance';
import { useToday } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

const NO_RECORDS: EmptyProps = {
  icon: 'build-outline',
  title: 'No maintenance yet',
  message: 'Services, repairs and inspections show here, with what they cost and what is due next.',
};

const NOT_ON_DEVICE = {
  icon: 'cloud-offline-outline',
  title: 'Not on this device yet',
  message: 'Earlier records show once you are connected.',
} as const;

export default function MaintenanceTab(): ReactElement {
  const machine = useShownMachine();
  const records = useMaintenanceList(machine.id);
  const canEdit = useCanChange(machine);
  const today = useToday();
  const hasHistory = records.items.length > 0 || records.isLoading || records.lacksEarlier;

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
      {canEdit && !machine.isLocal && (
        <SheetButton small variant="outline" icon="repeat-outline" label="Join a service plan">
          {(close) => <JoinPlan machineIds={[machine.id]} onDone={close} />}
        </SheetButton>
      )}
    </>
  );
  const figures = (
    <>
      <CostCard machine={machine} />
      {records.items.length > 0 &&
        (records.lacksEarlier ? (
          <YardNotice message={NOT_ON_DEVICE.message} />
        ) : (
          <ServiceHistoryButton machineId={machine.id} />
        ))}
    </>
  );
  return (
    <YardList
      list={records}
      header={<YardColumns main={needs} side={hasHistory && figures} />}
      renderItem={(record) => <RecordCard record={record} machine={machine} canEdit={canEdit} />}
      empty={records.lacksEarlier ? NOT_ON_DEVICE : NO_RECORDS}
    />
  );
}
