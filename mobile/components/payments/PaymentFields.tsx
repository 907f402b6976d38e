import { PAYMENT_METHOD_LABELS, RECORDED_METHODS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useField, YardDateField, YardTextField, YardToggleField } from '@/components/form';
import { YardFilterChips } from '@/components/ui';
import { useToday } from '@/hooks/use-session';

const METHODS = RECORDED_METHODS.map((value) => ({ value, label: PAYMENT_METHOD_LABELS[value] }));

export function MethodField(): ReactElement {
  const { value, onChange } = useField('method');
  return (
    <YardFilterChips wraps label="Method" options={METHODS} value={value} onChange={onChange} />
  );
}

export function ReferenceField(): ReactElement {
  return <YardTextField name="reference" label="Reference" placeholder="Optional" />;
}

/** Left empty, the day is the server's today, which holds even if this device's clock is wrong. */
export function ReceivedOnField(): ReactElement {
  return (
    <YardDateField name="receivedOn" label="Received on" placeholder="Today" max={useToday()} />
  );
}

export function ToCreditField(): ReactElement {
  return (
    <YardToggleField
      name="toCredit"
      label="Leave the refund on account"
      hint="No money moves. It becomes credit for their next invoice."
    />
  );
}
