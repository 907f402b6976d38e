import { countOf, describeInterval, diffEdit, joined, type ServicePlan } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { ConflictSheet } from '@/components/actions/ConflictSheet';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { PlanForm } from '@/components/service-plans/PlanForm';
import { YardIconButton, YardRow } from '@/components/ui';
import { useDeletePlan, usePlan, useUpdatePlan } from '@/hooks/service-plans';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { goBack, useParams } from '@/lib/navigation';

function EditPlan({ plan }: { plan: ServicePlan }): ReactElement {
  const [seen] = useState(plan);
  const [isDeleting, setIsDeleting] = useState(false);
  const update = useUpdatePlan(plan);
  const machines = countOf(plan.machineIds.length, 'machine');
  return (
    <PlanForm
      title="Edit plan"
      values={seen}
      onSave={(request) => update.run(diffEdit(seen, request).changes)}
      actions={
        <YardIconButton icon="trash-outline" label="Delete" onPress={() => setIsDeleting(true)} />
      }
    >
      <ConflictSheet title="This plan has changed" write={update}>
        <YardRow title={plan.name} subtitle={joined(describeInterval(plan), machines)} />
      </ConflictSheet>
      <WriteSheet
        danger
        open={isDeleting}
        title="Delete this plan?"
        message={`${plan.name} stops falling due on ${machines}. The records of past work stay.`}
        confirmLabel="Delete plan"
        write={useDeletePlan(plan)}
        onDone={() => goBack('/service-plans')}
        onClose={() => setIsDeleting(false)}
      />
    </PlanForm>
  );
}

function EditPlanScreen(): ReactElement {
  const plan = useKeptRecord(usePlan(useParams<'/service-plans/:id'>().id));
  if (!plan.data) return <PendingScreen back="/service-plans" title="Edit plan" query={plan} />;
  return <EditPlan plan={plan.data} />;
}

export default withPermission('machines.manage', EditPlanScreen);
