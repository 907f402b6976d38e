import {
  addHours,
  addMonths,
  formatHours,
  MAINTENANCE_FIELD_LABELS as LABELS,
  MAINTENANCE_TYPE_LABELS,
  METER_DECIMALS,
  type Machine,
  type MaintenanceFields,
} from '@rigyard/core';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import {
  useFieldValue,
  YardDateField,
  YardDecimalField,
  type RequestForm,
} from '@/components/form';
import { YardFilterChips, YardSection, YardText } from '@/components/ui';

const USUAL_MONTHS = [3, 6, 12];
const USUAL_HOURS = [250, 500, 1000];
const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

interface Props {
  form: RequestForm<MaintenanceFields>;
  machine: Machine;
}

/** Chips for the usual intervals. The one chosen follows what it counts from, until typed over. */
function useIntervals(
  form: Props['form'],
  name: 'nextDueDate' | 'nextDueHours',
  options: { label: string; value: string | number }[],
): Omit<ComponentProps<typeof YardFilterChips<string | number>>, 'label'> {
  const value = useFieldValue(form, name);
  const [chosen, setChosen] = useState<(typeof options)[number]>();
  const moved = options.find(({ label }) => label === chosen?.label);
  const { setValue } = form;
  useEffect(() => {
    if (!chosen || !moved || moved.value === chosen.value) return;
    if (value === chosen.value) setValue(name, moved.value, AS_IF_TYPED);
    setChosen(value === chosen.value ? moved : undefined);
  }, [chosen, moved, name, setValue, value]);
  return {
    options,
    value,
    onChange(next) {
      setChosen(options.find((option) => option.value === next));
      setValue(name, next, AS_IF_TYPED);
    },
  };
}

export function NextDueFields({ form, machine }: Props): ReactElement {
  const date = useFieldValue(form, 'date');
  const kind = MAINTENANCE_TYPE_LABELS[useFieldValue(form, 'type') ?? 'service'].toLowerCase();
  const meter = useFieldValue(form, 'hourMeter') ?? machine.hourMeter;
  const months = useIntervals(
    form,
    'nextDueDate',
    USUAL_MONTHS.flatMap((count) =>
      date ? { label: `In ${count} months`, value: addMonths(date, count) } : [],
    ),
  );
  const hours = useIntervals(
    form,
    'nextDueHours',
    USUAL_HOURS.map((more) => ({ label: `In ${more} h`, value: addHours(meter, more) })),
  );
  const passed =
    Number(hours.value) < machine.hourMeter
      ? ` It is already at ${formatHours(machine.hourMeter)}.`
      : '';
  return (
    <YardSection title={`Next ${kind}`}>
      <YardText variant="caption">
        Optional: one reminder, by whichever comes first. Work that repeats can have a service plan.
      </YardText>
      <YardDateField name="nextDueDate" label={LABELS.nextDueDate} min={date} clearable />
      <YardFilterChips label="Usual intervals in months" {...months} />
      <YardDecimalField
        name="nextDueHours"
        label={LABELS.nextDueHours}
        decimals={METER_DECIMALS}
        unit="h"
        hint={`What the meter will show by then.${passed}`}
      />
      <YardFilterChips label="Usual intervals in hours" {...hours} />
    </YardSection>
  );
}
