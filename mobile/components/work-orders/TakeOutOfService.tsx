import { TakeOutOfServiceRequest, type Machine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { SheetButton } from '@/components/actions/SheetButton';
import { toast, YardText } from '@/components/ui';
import { useTakeOutOfService } from '@/hooks/work-orders';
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

/** Draws nothing for a machine that is out of service already. */
export function TakeOutOfService({ machine }: Props): ReactElement | null {
  if (machine.status === 'maintenance' || machine.status === 'archived') return null;
  return (
    <SheetButton variant="outline" icon="warning-outline" label="Take out of service">
      {(close) => <OutOfServiceForm machine={machine} onDone={close} />}
    </SheetButton>
  );
}
