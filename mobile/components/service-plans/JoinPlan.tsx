import { countOf, describeInterval } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteButton } from '@/components/actions/WriteButton';
import { toast, YardButton, YardCheckRow, YardError, YardLoading, YardText } from '@/components/ui';
import { useJoinPlan, usePlans } from '@/hooks/service-plans';
import { router } from '@/lib/navigation';

interface Props {
  machineIds: string[];
  onDone: () => void;
}

export const COUNTS_FROM =
  'A plan counts from today and the meter as it is now. To count from an earlier service, tick the plan on that record.';

export function JoinPlan({ machineIds, onDone }: Props): ReactElement {
  const plans = usePlans();
  const join = useJoinPlan(machineIds);
  const [planId, setPlanId] = useState<string>();
  const joinable = plans.items.filter((plan) =>
    machineIds.some((id) => !plan.machineIds.includes(id)),
  );

  function startPlan(): void {
    onDone();
    router.push(`/service-plans/new?machineIds=${machineIds.join(',')}`);
  }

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
      <YardButton small variant="outline" icon="add" label="New plan" onPress={startPlan} />
      {joinable.length > 0 && (
        <WriteButton
          label="Join plan"
          disabled={!planId}
          write={join}
          input={planId}
          onDone={(plan) => {
            toast(`${plan.name} now has ${countOf(plan.machineIds.length, 'machine')}`);
            onDone();
          }}
        />
      )}
    </>
  );
}
