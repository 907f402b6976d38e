import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { PlanForm } from '@/components/service-plans/PlanForm';
import { useCreatePlan } from '@/hooks/service-plans';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

function NewPlanScreen(): ReactElement {
  const { machineIds } = useParams<'/service-plans/new'>();
  const create = useCreatePlan(useBusiness().business?.id ?? '');
  return (
    <PlanForm
      title="New plan"
      values={{
        name: '',
        type: 'service',
        everyMonths: null,
        everyHours: null,
        required: false,
        machineIds: machineIds ? machineIds.split(',').sort() : [],
      }}
      onSave={create.run}
    />
  );
}

export default withPermission('machines.manage', NewPlanScreen);
