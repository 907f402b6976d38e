import {
  CreateWorkOrderRequest,
  diffEdit,
  formatDay,
  joined,
  machineTitle,
  sameWorkLines,
  type WorkOrder,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ConflictSheet } from '@/components/actions/ConflictSheet';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { YardRow, YardScreen } from '@/components/ui';
import { useUpdateWorkOrder } from '@/hooks/work-orders';
import { goBack } from '@/lib/navigation';
import { WorkLinesCard } from './WorkLinesCard';
import { JobFields, NEW_WORK_LINE, WorkLinesField } from './WorkOrderFields';

interface Props {
  order: WorkOrder;
  onlyLines: boolean;
}

export function EditWorkOrderForm({ order, onlyLines }: Props): ReactElement {
  const { id, machineId, title, description, assigneeUserId, assigneeName, dueDate, lines } = order;
  const [seen] = useState({ machineId, title, description, assigneeUserId, dueDate, lines });
  const startsLines = onlyLines && seen.lines.length === 0;
  const update = useUpdateWorkOrder(order);
  const back = `/work-orders/${id}` as const;
  const form = useRequestForm({
    model: CreateWorkOrderRequest,
    values: startsLines ? { ...seen, lines: [NEW_WORK_LINE] } : seen,
    // Only what was changed is sent, so that a new due date does not undo a mechanic's lines.
    async onSubmit({ lines: edited = [], ...job }) {
      await update.run({
        ...diffEdit(seen, job).changes,
        ...(!sameWorkLines(edited, seen.lines) && { lines: edited }),
      });
      goBack(back);
    },
  });

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title={startsLines ? 'Add lines' : onlyLines ? 'Edit lines' : 'Edit work order'}
        eyebrow={`${order.number} · ${machineTitle(order.machine)}`}
        back={back}
        footer={<YardSubmit label="Save" />}
      >
        {!onlyLines && <JobFields />}
        <WorkLinesField currency={order.currency} />
      </YardScreen>
      <ConflictSheet title="The work order has changed" write={update}>
        <YardRow
          plain
          title={order.title}
          subtitle={joined(assigneeName, dueDate && `Due ${formatDay(dueDate)}`, description)}
        />
        <WorkLinesCard order={order} />
      </ConflictSheet>
    </YardForm>
  );
}
