import type { ReactElement } from 'react';
import { MaintenanceForm } from '@/components/maintenance/MaintenanceForm';
import { withPermission } from '@/components/navigation/withPermission';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { useMachine } from '@/hooks/machines';
import { useMaintenanceRecord } from '@/hooks/maintenance';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { useParams } from '@/lib/navigation';

function EditRecordScreen(): ReactElement {
  const record = useKeptRecord(useMaintenanceRecord(useParams<'/maintenance/:id'>().id));
  const machine = useKeptRecord(useMachine(record.data?.machineId));
  if (!record.data) return <PendingScreen back="/machines" title="Edit record" query={record} />;
  if (!machine.data) return <PendingScreen back="/machines" title="Edit record" query={machine} />;
  return <MaintenanceForm machine={machine.data} record={record.data} />;
}

export default withPermission('machines.manage', EditRecordScreen);
