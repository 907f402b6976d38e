import type { ReactElement } from 'react';
import { YardDateField, YardTextField, YardToggleField } from '@/components/form';

const USUAL_NAMES = ['Inspection certificate', 'Insurance', 'Manual', 'Registration'];

export function DocumentFields(): ReactElement {
  return (
    <>
      <YardTextField name="name" label="Name" suggestions={USUAL_NAMES} />
      <YardDateField
        name="expiresOn"
        label="Valid through"
        placeholder="Does not expire"
        clearable
      />
      <YardToggleField
        name="required"
        label="Required"
        hint="Once it has expired, checking the machine out needs a reason."
      />
    </>
  );
}
