import { workOrderAllows } from '@rigyard/core';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardButton, YardScreen } from '@/components/ui';
import { WorkOrderOverview } from '@/components/work-orders/WorkOrderOverview';
import { workOrderStepOf } from '@/components/work-orders/WorkOrderStep';
import { useRoleIn } from '@/hooks/use-session';
import { useWorkOrder } from '@/hooks/work-orders';
import { router, useParams } from '@/lib/navigation';

export default function WorkOrderScreen(): ReactElement {
  const { id } = useParams<'/work-orders/:id'>();
  const query = useWorkOrder(id);
  const order = query.data;
  const role = useRoleIn(order?.businessId);
  if (!order) return <PendingScreen title="Work order" back="/work-orders" query={query} />;
  return (
    <YardScreen
      title={order.title}
      eyebrow={order.number}
      back="/work-orders"
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      actions={
        workOrderAllows('edit', order.state, role) && (
          <YardButton
            small
            variant="outline"
            icon="create-outline"
            label="Edit"
            onPress={() => router.push(`/work-orders/${id}/edit`)}
          />
        )
      }
      footer={workOrderStepOf(order, role)}
    >
      <WorkOrderOverview order={order} role={role} />
    </YardScreen>
  );
}
