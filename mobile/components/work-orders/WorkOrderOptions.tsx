import { workOrderAllows, type Role, type WorkOrder, type WorkOrderAction } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { YardButton } from '@/components/ui';
import { useDeleteWorkOrder, useWorkOrderStep } from '@/hooks/work-orders';
import { goBack } from '@/lib/navigation';

/** What can be done to an order besides moving it on. */
export function WorkOrderOptions({
  order,
  role,
}: {
  order: WorkOrder;
  role: Role | undefined;
}): ReactElement {
  const { number, state, archived } = order;
  const [asking, setAsking] = useState<'cancel' | 'delete'>();
  const close = (): void => setAsking(undefined);
  const cancel = useWorkOrderStep(order, 'cancel');
  const archive = useWorkOrderStep(order, archived ? 'restore' : 'archive');
  const remove = useDeleteWorkOrder(order);
  const allows = (action: WorkOrderAction): boolean => workOrderAllows(action, state, role);
  return (
    <>
      {allows('cancel') && (
        <YardButton
          small
          variant="outline"
          label="Cancel work order"
          onPress={() => setAsking('cancel')}
        />
      )}
      {allows('archive') && (
        <WriteButton
          small
          variant="outline"
          icon="archive-outline"
          label={archived ? 'Restore' : 'Archive'}
          write={archive}
        />
      )}
      {allows('delete') && !order.invoiced && (
        <YardButton small variant="danger" label="Delete" onPress={() => setAsking('delete')} />
      )}
      <WriteSheet
        danger
        open={asking === 'cancel'}
        title={`Cancel ${number}?`}
        message="It cannot be started again, and adds no maintenance record."
        confirmLabel="Confirm cancellation"
        write={cancel}
        onClose={close}
      />
      <WriteSheet
        danger
        open={asking === 'delete'}
        title={`Delete ${number}?`}
        message={`This cannot be undone.${state === 'completed' ? ' Its maintenance record stays with the machine.' : ''}`}
        confirmLabel="Delete work order"
        write={remove}
        onDone={() => goBack('/work-orders')}
        onClose={close}
      />
    </>
  );
}
