import { CreateWorkOrderRequest, diffEdit, sameWorkLines, type WorkOrder } from '@rigyard/core';
import { useRef, useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { YardConfirmSheet, YardScreen } from '@/components/ui';
import { useUpdateWorkOrder } from '@/hooks/work-orders';
import { goBack } from '@/lib/navigation';
import { WorkLinesCard } from './WorkLinesCard';
import { JobFields, NEW_WORK_LINE, WorkLinesField } from './WorkOrderFields';

interface Props {
  order: WorkOrder;
  onlyLines: boolean;
}

export function EditWorkOrderForm({ order, onlyLines }: Props): ReactElement {
  const { id, machineId, title, description, assigneeUserId, dueDate, lines } = order;
  const [seen] = useState({ machineId, title, description, assigneeUserId, dueDate, lines });
  const startsLines = onlyLines && seen.lines.length === 0;
  const expectedLines = useRef(lines);
  const update = useUpdateWorkOrder(id);
  const back = `/work-orders/${id}` as const;
  const form = useRequestForm({
    model: CreateWorkOrderRequest,
    values: startsLines ? { ...seen, lines: [NEW_WORK_LINE] } : seen,
    // Only what was changed is sent, so that a new due date does not undo a mechanic's lines.
    async onSubmit({ lines: edited = [], ...job }) {
      await update.run({
        ...diffEdit(seen, job).changes,
        ...(!sameWorkLines(edited, seen.lines) && {
          lines: edited,
          expectedLines: expectedLines.current,
        }),
      });
      goBack(back);
    },
  });

  function replaceTheirs(): void {
    expectedLines.current = lines;
    void form.submit();
  }

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title={startsLines ? 'Add lines' : onlyLines ? 'Edit lines' : 'Edit work order'}
        eyebrow={`${order.number} · ${order.machine.name}`}
        back={back}
        footer={<YardSubmit label="Save" />}
      >
        {!onlyLines && <JobFields />}
        <WorkLinesField currency={order.currency} />
      </YardScreen>
      <YardConfirmSheet
        danger
        open={update.failure?.code === 'edit_conflict'}
        title="The lines have changed"
        message="Someone else saved these while you were editing. Yours would take their place."
        confirmLabel="Replace with mine"
        cancelLabel="Keep editing"
        onConfirm={replaceTheirs}
        onClose={update.reset}
      >
        <WorkLinesCard order={order} />
      </YardConfirmSheet>
    </YardForm>
  );
}
