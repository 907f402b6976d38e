import {
  MAINTENANCE_TYPE_LABELS,
  METER_DECIMALS,
  type CreateServicePlanRequest,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  YardDecimalField,
  YardSelectField,
  YardTextField,
  YardToggleField,
  YardWholeField,
} from '@/components/form';
import { optionsOf, YardGrid, YardText } from '@/components/ui';

export const BLANK_PLAN: CreateServicePlanRequest = {
  name: '',
  type: 'service',
  everyMonths: null,
  everyHours: null,
  required: false,
  machineIds: [],
};

/** All of a plan but its machines. */
export function PlanFields(): ReactElement {
  return (
    <>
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
    </>
  );
}
