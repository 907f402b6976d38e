import type { InvoiceLineKind } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useField } from '@/components/form';
import { YardSelect, type Option } from '@/components/ui';

type Choice = InvoiceLineKind | 'discount';

const CHOICES: Option<Choice>[] = [
  { value: 'charge', label: 'Charge' },
  { value: 'hire', label: 'Rental' },
  { value: 'labour', label: 'Labour' },
  { value: 'part', label: 'Part' },
  { value: 'deposit', label: 'Deposit', detail: 'Goes back later through Settle deposit' },
  { value: 'discount', label: 'Discount', detail: 'Comes off the subtotal, before tax' },
];

/** A discount is a line priced below zero. It is a choice here, since a phone's keypad has no minus. */
export function LineKindField({ path }: { path: string }): ReactElement {
  const { value, onChange, ref, error } = useField(`${path}.kind`);
  const { setValue } = useFormContext();
  const [price, takesOff] = useWatch({ name: [`${path}.unitPrice`, `${path}.takesOff`] });

  function choose(choice: Choice): void {
    const isDiscount = choice === 'discount';
    onChange(isDiscount ? 'charge' : choice);
    setValue(`${path}.takesOff`, isDiscount);
    if (typeof price === 'number' && price !== 0)
      setValue(`${path}.unitPrice`, Math.abs(price) * (isDiscount ? -1 : 1));
  }

  return (
    <YardSelect
      ref={ref}
      label="Type"
      error={error}
      options={CHOICES}
      value={takesOff || price < 0 ? 'discount' : value}
      onChange={choose}
    />
  );
}
