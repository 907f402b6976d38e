import { TakeOutOfServiceRequest, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { SheetButton } from '@/components/actions/SheetButton';
import { toast, YardNotice, YardText } from '@/components/ui';
import { useTakeOutOfService, useWorkOrders } from '@/hooks/work-orders';
import { router } from '@/lib/navigation';
import { JobFields } from './WorkOrderFields';

interface Props {
  machine: Pick<Machine, 'id' | 'status'>;
}

function OutOfServiceForm({ machine, onDone }: Props & { onDone: () => void }): ReactElement {
  const takeOut = useTakeOutOfService(machine.id);
  const form = useRequestForm({
    model: TakeOutOfServiceRequest,
    async onSubmit(request) {
      toast(`${(await takeOut.run(request)).number} started`);
      onDone();
    },
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">
        This starts a work order. The machine cannot be checked out until that is completed or
        cancelled.
      </YardText>
      <JobFields />
      <YardSubmit label="Start work order" />
    </YardForm>
  );
}

function OutOfServiceButton({ machine }: Props): ReactElement {
  return (
    <SheetButton variant="outline" icon="warning-outline" label="Take out of service">
      {(close) => <OutOfServiceForm machine={machine} onDone={close} />}
    </SheetButton>
  );
}

/** A rented machine's status does not show that work on it has started. */
function WhileRented({ machine }: Props): ReactElement {
  const [order] = useWorkOrders({ machineId: machine.id, state: 'in_progress', limit: 1 }).items;
  if (!order) return <OutOfServiceButton machine={machine} />;
  return (
    <YardNotice
      tone="amber"
      title="Out of service"
      message={order.title}
      action={{
        label: `Open ${order.number}`,
        onPress: () => router.push(`/work-orders/${order.id}`),
      }}
    />
  );
}

/** Draws nothing where the machine's status says it all. */
export function TakeOutOfService({ machine }: Props): ReactElement | null {
  if (machine.status === 'rented') return <WhileRented machine={machine} />;
  return machine.status === 'available' ? <OutOfServiceButton machine={machine} /> : null;
}
