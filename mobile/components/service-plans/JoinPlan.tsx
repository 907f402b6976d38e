import {
  countOf,
  CreateServicePlanRequest,
  describeInterval,
  intervalProblems,
  type ServicePlan,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { toast, YardButton, YardCheckRow, YardError, YardLoading, YardText } from '@/components/ui';
import { useCreatePlan, useJoinPlan, usePlans } from '@/hooks/service-plans';
import { useBusiness } from '@/hooks/use-session';
import { BLANK_PLAN, PlanFields } from './PlanFields';

interface Props {
  machineIds: string[];
  onDone: () => void;
}

export const COUNTS_FROM =
  'A plan counts from today and the meter as it is now. To count from an earlier service, tick the plan on that record.';

function NewPlan({
  machineIds,
  onSaved,
}: Pick<Props, 'machineIds'> & { onSaved: (plan: ServicePlan) => void }): ReactElement {
  const create = useCreatePlan(useBusiness().business?.id ?? '');
  const form = useRequestForm({
    model: CreateServicePlanRequest,
    values: BLANK_PLAN,
    check: intervalProblems,
    onSubmit: (request: CreateServicePlanRequest) =>
      create.run({ ...request, machineIds }).then(onSaved),
  });
  return (
    <YardForm form={form}>
      <PlanFields />
      <YardSubmit label={`Save for ${countOf(machineIds.length, 'machine')}`} />
    </YardForm>
  );
}

export function JoinPlan({ machineIds, onDone }: Props): ReactElement {
  const plans = usePlans();
  const join = useJoinPlan(machineIds);
  const [planId, setPlanId] = useState<string>();
  const [isNew, setIsNew] = useState(false);
  const joinable = plans.items.filter((plan) =>
    machineIds.some((id) => !plan.machineIds.includes(id)),
  );

  function finish(plan: ServicePlan): void {
    toast(`${plan.name} now has ${countOf(plan.machineIds.length, 'machine')}`);
    onDone();
  }

  if (isNew) return <NewPlan machineIds={machineIds} onSaved={finish} />;
  return (
    <>
      <YardText color="muted">{COUNTS_FROM}</YardText>
      <YardError error={plans.failure} />
      {plans.isLoading && <YardLoading />}
      {joinable.map((plan) => (
        <YardCheckRow
          key={plan.id}
          label={plan.name}
          detail={describeInterval(plan)}
          checked={plan.id === planId}
          onPress={() => setPlanId(plan.id)}
        />
      ))}
      <YardButton
        small
        variant="outline"
        icon="add"
        label="New plan"
        onPress={() => setIsNew(true)}
      />
      {joinable.length > 0 && (
        <WriteButton
          label="Join plan"
          disabled={!planId}
          write={join}
          input={planId}
          onDone={finish}
        />
      )}
    </>
  );
}
