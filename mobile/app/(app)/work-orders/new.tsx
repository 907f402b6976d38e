import { CreateWorkOrderRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { withPermission } from '@/components/navigation/withPermission';
import { YardScreen } from '@/components/ui';
import { MachineField } from '@/components/work-orders/MachineField';
import { JobFields, WorkLinesField } from '@/components/work-orders/WorkOrderFields';
import { useBusiness } from '@/hooks/use-session';
import { useCreateWorkOrder } from '@/hooks/work-orders';
import { router, useParams } from '@/lib/navigation';

function NewWorkOrderScreen(): ReactElement {
  const { machineId, description } = useParams<'/work-orders/new'>();
  const { business } = useBusiness();
  const create = useCreateWorkOrder(business);
  const form = useRequestForm({
    model: CreateWorkOrderRequest,
    values: { machineId, description, lines: [] },
    onSubmit: (request) =>
      create.run(request).then(({ id }) => router.replace(`/work-orders/${id}`)),
  });
  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title="New work order"
        eyebrow={business?.name}
        back="/work-orders"
        footer={<YardSubmit label="Save" />}
      >
        <MachineField />
        <JobFields />
        {business && <WorkLinesField currency={business.currency} />}
      </YardScreen>
    </YardForm>
  );
}

export default withPermission('workOrders.manage', NewWorkOrderScreen);
