import { can, CreateWorkOrderRequest, diffEdit, type WorkOrder } from '@rigyard/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { withPermission } from '@/components/navigation/withPermission';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { YardScreen } from '@/components/ui';
import { JobFields, WorkLinesField } from '@/components/work-orders/WorkOrderFields';
import { useRoleOn, useUpdateWorkOrder, useWorkOrder } from '@/hooks/work-orders';
import { goBack } from '@/lib/navigation';

function EditForm({ order, onlyLines }: { order: WorkOrder; onlyLines: boolean }): ReactElement {
  const { id, machineId, title, description, assigneeUserId, dueDate, lines } = order;
  const [seen] = useState({ machineId, title, description, assigneeUserId, dueDate, lines });
  const update = useUpdateWorkOrder(id);
  const back = `/work-orders/${id}` as const;
  const form = useRequestForm({
    model: CreateWorkOrderRequest,
    values: seen,
    // Only what was changed is sent, so that a new due date does not undo a mechanic's lines.
    async onSubmit({ lines: editedLines, ...job }) {
      const linesChanged = JSON.stringify(editedLines) !== JSON.stringify(seen.lines);
      await update.run({
        ...diffEdit(seen, job).changes,
        lines: linesChanged ? editedLines : undefined,
      });
      goBack(back);
    },
  });
  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title={onlyLines ? 'Edit lines' : 'Edit work order'}
        eyebrow={`${order.number} · ${order.machine.name}`}
        back={back}
        footer={<YardSubmit label="Save" />}
      >
        {!onlyLines && <JobFields />}
        <WorkLinesField currency={order.currency} />
      </YardScreen>
    </YardForm>
  );
}

function EditWorkOrderScreen(): ReactElement {
  const { id, only } = useLocalSearchParams<{ id: string; only?: string }>();
  const query = useWorkOrder(id);
  const role = useRoleOn(query.data);
  if (!query.data)
    return <PendingScreen title="Edit work order" back="/work-orders" query={query} />;
  return (
    <EditForm order={query.data} onlyLines={only === 'lines' || !can(role, 'workOrders.manage')} />
  );
}

export default withPermission('workOrders.workAssigned', EditWorkOrderScreen);
