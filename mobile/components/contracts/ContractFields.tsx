import { addDays, countOf, rentalDays, type DayRange } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { YardDateField, YardLinesField, YardTextField } from '@/components/form';
import { YardFilterChips, YardGrid, YardSection } from '@/components/ui';

const LENGTHS = [
  { value: 1, label: '1 day' },
  ...[1, 2, 4].map((weeks) => ({ value: weeks * 7, label: countOf(weeks, 'week') })),
];

export function HireDatesFields(): ReactElement {
  const { setValue, formState } = useFormContext<DayRange>();
  const [startDate, endDate] = useWatch<DayRange, ['startDate', 'endDate']>({
    name: ['startDate', 'endDate'],
  });
  const asTyped = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  return (
    <>
      <YardGrid minWidth={140}>
        <YardDateField name="startDate" label="First day" />
        <YardDateField name="endDate" label="Last day" min={startDate} />
      </YardGrid>
      <YardFilterChips
        label="Length"
        options={LENGTHS}
        value={endDate ? rentalDays({ startDate, endDate }) : null}
        onChange={(days) => setValue('endDate', addDays(startDate, days - 1), asTyped)}
      />
    </>
  );
}

export function PaperworkFields({ currency }: { currency: string }): ReactElement {
  return (
    <>
      <YardLinesField name="charges" label="Charges" addLabel="Add a charge" currency={currency} />
      <YardSection title="For the paperwork">
        <YardTextField name="reference" label="Order number" kind="code" />
        <YardTextField name="site" label="Site" />
        <YardTextField name="note" label="Note" hint="The customer sees it." multiline />
      </YardSection>
    </>
  );
}
