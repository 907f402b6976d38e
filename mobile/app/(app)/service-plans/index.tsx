import { countOf, describeInterval, joined } from '@rigyard/core';
import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { YardIconButton, YardList, YardRow, YardScreen } from '@/components/ui';
import { usePlans } from '@/hooks/service-plans';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

const addPlan = (): void => router.push('/service-plans/new');

function PlansScreen(): ReactElement {
  const { business, can } = useBusiness();
  const plans = usePlans();
  const canManage = can('machines.manage');
  return (
    <YardScreen
      title="Service plans"
      eyebrow={business?.name}
      back="/machines"
      scroll={false}
      actions={
        canManage &&
        plans.items.length > 0 && (
          <YardIconButton primary icon="add" label="New plan" onPress={addPlan} />
        )
      }
    >
      <YardList
        list={plans}
        minColumnWidth={380}
        renderItem={(plan) => (
          <YardRow
            title={plan.name}
            subtitle={joined(
              describeInterval(plan),
              countOf(plan.machineIds.length, 'machine'),
              plan.required && 'Required',
            )}
            onPress={canManage ? () => router.push(`/service-plans/${plan.id}`) : undefined}
          />
        )}
        empty={{
          icon: 'repeat-outline',
          title: 'No service plans yet',
          message:
            'A plan is work that comes round, such as oil every 250 hours. It falls due by itself on each of its machines.',
          action: canManage ? { label: 'Add your first plan', onPress: addPlan } : undefined,
        }}
      />
    </YardScreen>
  );
}

export default withPermission('machines.view', PlansScreen);
