import { MAINTENANCE_TYPES } from '@rigyard/core';
import type { ReactElement } from 'react';
import { MaintenanceForm } from '@/components/maintenance/MaintenanceForm';
import { withPermission } from '@/components/navigation/withPermission';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { useMachine } from '@/hooks/machines';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { Redirect, useParams } from '@/lib/navigation';

function NewRecordScreen(): ReactElement {
  const { machineId, type, planId } = useParams<'/maintenance/new'>();
  const machine = useKeptRecord(useMachine(machineId));
  if (!machineId) return <Redirect href="/machines" />;
  if (!machine.data) return <PendingScreen back="/machines" title="New record" query={machine} />;
  return (
    <MaintenanceForm
      machine={machine.data}
      topic={planId ?? type}
      type={MAINTENANCE_TYPES.find((known) => known === type)}
    />
  );
}

export default withPermission('machines.manage', NewRecordScreen);
