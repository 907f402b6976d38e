import {
  addMonths,
  fromTenths,
  MAINTENANCE_FIELD_LABELS as LABELS,
  MAINTENANCE_TYPE_LABELS,
  METER_DECIMALS,
  toTenths,
  type Machine,
  type MaintenanceFields,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useFieldValue,
  YardDateField,
  YardDecimalField,
  type RequestForm,
} from '@/components/form';
import { YardFilterChips, YardSection, YardText } from '@/components/ui';

const USUAL_MONTHS = [3, 6, 12];
const USUAL_HOURS = [250, 500, 1000];
const AS_IF_TYPED = { shouldDirty: true };

interface Props {
  form: RequestForm<MaintenanceFields>;
  machine: Machine;
}

export function NextDueFields({ form, machine }: Props): ReactElement {
  const date = useFieldValue(form, 'date');
  const kind = MAINTENANCE_TYPE_LABELS[useFieldValue(form, 'type') ?? 'service'].toLowerCase();
  const hours = useFieldValue(form, 'hourMeter') ?? machine.hourMeter;
  const days = USUAL_MONTHS.flatMap((months) =>
    date ? { label: `In ${months} months`, value: addMonths(date, months) } : [],
  );
  const readings = USUAL_HOURS.map((more) => ({
    label: `In ${more} h`,
    value: fromTenths(toTenths(hours) + toTenths(more)),
  }));
  return (
    <YardSection title={`Next ${kind}`}>
      <YardText variant="caption">
        Optional. Whichever comes first counts, and only the latest {kind} decides what is due.
      </YardText>
      <YardDateField name="nextDueDate" label={LABELS.nextDueDate} min={date} clearable />
      <YardFilterChips
        label="Usual intervals in months"
        options={days}
        value={useFieldValue(form, 'nextDueDate')}
        onChange={(day) => form.setValue('nextDueDate', day, AS_IF_TYPED)}
      />
      <YardDecimalField
        name="nextDueHours"
        label={LABELS.nextDueHours}
        decimals={METER_DECIMALS}
        unit="h"
        hint="What the meter will show by then."
      />
      <YardFilterChips
        label="Usual intervals in hours"
        options={readings}
        value={useFieldValue(form, 'nextDueHours')}
        onChange={(reading) => form.setValue('nextDueHours', reading, AS_IF_TYPED)}
      />
    </YardSection>
  );
}
