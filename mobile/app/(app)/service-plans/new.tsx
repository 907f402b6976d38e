import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { PlanForm } from '@/components/service-plans/PlanForm';
import { useCreatePlan } from '@/hooks/service-plans';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

function NewPlanScreen(): ReactElement {
  const { machineId } = useParams<'/service-plans/new'>();
  const create = useCreatePlan(useBusiness().business?.id ?? '');
  const machineIds = machineId ? [machineId] : [];
  return (
    <PlanForm
      title="New plan"
      values={{
        name: '',
        type: 'service',
        everyMonths: null,
        everyHours: null,
        required: false,
        machineIds,
      }}
      onSave={create.run}
    />
  );
}

export default withPermission('machines.manage', NewPlanScreen);
