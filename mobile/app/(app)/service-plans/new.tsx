import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { BLANK_PLAN } from '@/components/service-plans/PlanFields';
import { PlanForm } from '@/components/service-plans/PlanForm';
import { useCreatePlan } from '@/hooks/service-plans';
import { useBusiness } from '@/hooks/use-session';

function NewPlanScreen(): ReactElement {
  const create = useCreatePlan(useBusiness().business?.id ?? '');
  return <PlanForm title="New plan" values={BLANK_PLAN} onSave={create.run} />;
}

export default withPermission('machines.manage', NewPlanScreen);
