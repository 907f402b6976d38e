import { CreateServicePlanRequest, intervalProblems } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { toast, YardScreen } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { PlanFields } from './PlanFields';
import { PlanMachinesField } from './PlanMachinesField';

interface Props {
  title: string;
  values: CreateServicePlanRequest;
  onSave: (request: CreateServicePlanRequest) => Promise<unknown>;
  actions?: ReactNode;
  children?: ReactNode;
}

export function PlanForm({ values, onSave, children, ...screen }: Props): ReactElement {
  const form = useRequestForm({
    model: CreateServicePlanRequest,
    values,
    check: intervalProblems,
    async onSubmit(request: CreateServicePlanRequest) {
      await onSave(request);
      goBack('/service-plans');
      toast('Plan saved');
    },
  });
  return (
    <YardForm form={form} guard>
      <YardScreen
        {...screen}
        narrow
        eyebrow="Service plans"
        back="/service-plans"
        footer={<YardSubmit label="Save" />}
      >
        <PlanFields />
        <PlanMachinesField />
        {children}
      </YardScreen>
    </YardForm>
  );
}
