import { dueOf, machineTitle } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PendingMachine } from '@/components/machines/PendingMachine';
import { StatusCard } from '@/components/machines/StatusCard';
import { DueCard } from '@/components/maintenance/DueCard';
import { NextMove } from '@/components/scan/NextMove';
import { YardRow, YardScreen } from '@/components/ui';
import { useCanChange, useMachine } from '@/hooks/machines';
import { useToday } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

export default function NextStepScreen(): ReactElement {
  const { id } = useParams<'/machines/:id/next'>();
  const query = useMachine(id);
  const machine = query.data;
  const canChange = useCanChange(machine);
  const today = useToday();

  if (!machine) return <PendingMachine id={id} query={query} />;
  return (
    <YardScreen narrow title={machineTitle(machine)} eyebrow="Next step" back="/scan">
      <StatusCard machine={machine} />
      {canChange && !machine.isLocal && <NextMove machine={machine} />}
      <DueCard machineId={id} items={dueOf(machine, today)} />
      <YardRow
        icon="cube-outline"
        title="All about this machine"
        subtitle="Meter, documents, maintenance and rentals"
        onPress={() => router.push(`/machines/${id}`)}
      />
    </YardScreen>
  );
}
