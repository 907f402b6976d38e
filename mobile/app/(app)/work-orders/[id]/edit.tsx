import { can } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { EditWorkOrderForm } from '@/components/work-orders/EditWorkOrderForm';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { useRoleIn } from '@/hooks/use-session';
import { useWorkOrder } from '@/hooks/work-orders';
import { useParams } from '@/lib/navigation';

function EditWorkOrderScreen(): ReactElement {
  const { id, only } = useParams<'/work-orders/:id/edit'>();
  const query = useKeptRecord(useWorkOrder(id));
  const order = query.data;
  const canManage = can(useRoleIn(order?.businessId), 'workOrders.manage');
  if (!order) return <PendingScreen title="Edit work order" back="/work-orders" query={query} />;
  return <EditWorkOrderForm order={order} onlyLines={only === 'lines' || !canManage} />;
}

export default withPermission('workOrders.workAssigned', EditWorkOrderScreen);
