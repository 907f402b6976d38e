import {
  CreateServicePlanRequest,
  intervalProblems,
  MAINTENANCE_TYPE_LABELS,
  METER_DECIMALS,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import {
  useRequestForm,
  YardDecimalField,
  YardForm,
  YardSelectField,
  YardSubmit,
  YardTextField,
  YardToggleField,
  YardWholeField,
} from '@/components/form';
import { optionsOf } from '@/components/machines/options';
import { toast, YardGrid, YardScreen, YardText } from '@/components/ui';
import { goBack } from '@/lib/navigation';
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
        <YardTextField name="name" label="Name" placeholder="Such as Oil and filters" />
        <YardSelectField name="type" label="Type" options={optionsOf(MAINTENANCE_TYPE_LABELS)} />
        <YardGrid>
          <YardWholeField name="everyMonths" label="Months between" />
          <YardDecimalField name="everyHours" label="Hours between" decimals={METER_DECIMALS} />
        </YardGrid>
        <YardText variant="caption">Give one or both. Whichever comes first counts.</YardText>
        <YardToggleField
          name="required"
          label="Required"
          hint="While it is overdue, checking the machine out needs a reason."
        />
        <PlanMachinesField />
        {children}
      </YardScreen>
    </YardForm>
  );
}
