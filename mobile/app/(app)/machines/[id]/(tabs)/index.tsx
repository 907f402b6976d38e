import { dueOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PrintLabelButton } from '@/components/fleet-files/FileButtons';
import { DocumentList } from '@/components/machine-documents/DocumentList';
import { EarningsCard } from '@/components/machines/EarningsCard';
import { MachineActions } from '@/components/machines/MachineActions';
import { MachineDetails } from '@/components/machines/MachineDetails';
import { MachineHistory } from '@/components/machines/MachineHistory';
import { MachinePhotos } from '@/components/machines/MachinePhotos';
import { MeterCard } from '@/components/machines/MeterCard';
import { NextSteps } from '@/components/machines/NextSteps';
import { useShownMachine } from '@/components/machines/shown-machine';
import { StatusCard } from '@/components/machines/StatusCard';
import { DueCard } from '@/components/maintenance/DueCard';
import { UnsentNotice } from '@/components/offline/UnsentNotice';
import { MapCard } from '@/components/places/MapCard';
import { YardColumns, YardLater, YardScroll } from '@/components/ui';
import { useCanChange, useMachine } from '@/hooks/machines';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useBusiness, useToday } from '@/hooks/use-session';

export default function InfoTab(): ReactElement {
  const machine = useShownMachine();
  const { refresh, isRefreshing } = useMachine(machine.id);
  const { can } = useBusiness();
  const today = useToday();
  const isDesktop = useIsDesktop();
  const canManage = useCanChange(machine);

  const standing = (
    <>
      <StatusCard machine={machine} />
      <DueCard machineId={machine.id} items={dueOf(machine, today)} />
      <YardLater>
        {canManage && !machine.isLocal && <NextSteps machine={machine} />}
        {can('money.manage') && !machine.isLocal && <EarningsCard machine={machine} />}
      </YardLater>
    </>
  );
  const actions = canManage && <MachineActions machine={machine} />;
  return (
    <YardScroll onRefresh={refresh} refreshing={isRefreshing}>
      <UnsentNotice machineId={machine.id} />
      <YardColumns
        main={
          <>
            <MachinePhotos machine={machine} />
            {!isDesktop && standing}
            <YardLater>
              <MeterCard machine={machine} />
              <MachineDetails machine={machine} />
              {!machine.isLocal && <DocumentList machineId={machine.id} canChange={canManage} />}
              <MapCard pin={machine.pin} locationText={machine.locationText} />
              {!machine.isLocal && <PrintLabelButton machineId={machine.id} />}
              {!isDesktop && actions}
              {!machine.isLocal && <MachineHistory machine={machine} />}
            </YardLater>
          </>
        }
        side={
          isDesktop && (
            <>
              {standing}
              {actions}
            </>
          )
        }
      />
    </YardScroll>
  );
}
