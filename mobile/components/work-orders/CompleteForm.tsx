import {
  CompleteWorkOrderRequest,
  formatMoney,
  MAINTENANCE_FIELD_LABELS as LABELS,
  MAINTENANCE_TYPE_LABELS,
  METER_DECIMALS,
  nextDueProblems,
  type WorkOrder,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useRequestForm,
  YardDateField,
  YardDecimalField,
  YardForm,
  YardSelectField,
  YardSubmit,
} from '@/components/form';
import { MeterField } from '@/components/machines/MeterField';
import { MeterQuestion } from '@/components/machines/MeterQuestion';
import { optionsOf } from '@/components/machines/options';
import { YardText } from '@/components/ui';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { useToday } from '@/hooks/use-session';
import { useCompleteWorkOrder } from '@/hooks/work-orders';

const TYPES = optionsOf(MAINTENANCE_TYPE_LABELS);

export function CompleteForm({
  order,
  onDone,
}: {
  order: WorkOrder;
  onDone: () => void;
}): ReactElement {
  const today = useToday();
  const complete = useCompleteWorkOrder(order);
  const meter = useMeterQuestion();
  const form = useRequestForm({
    model: CompleteWorkOrderRequest,
    values: { type: 'repair' },
    check: (work) => nextDueProblems({ ...work, date: today }, order.machine),
    async onSubmit(request) {
      await meter.send((answer) => complete.run({ ...request, ...answer }));
      onDone();
    },
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">{`This adds a maintenance record of ${formatMoney(order.subtotal, order.currency)} to ${order.machine.name}.`}</YardText>
      <YardSelectField name="type" label="Type" options={TYPES} />
      <MeterField machine={order.machine} />
      <YardDateField name="nextDueDate" label={LABELS.nextDueDate} min={today} clearable />
      <YardDecimalField
        name="nextDueHours"
        label={LABELS.nextDueHours}
        unit="h"
        decimals={METER_DECIMALS}
        hint="With no next date or hours, what is due stays as it is."
      />
      <MeterQuestion question={meter.question} />
      {!meter.question && <YardSubmit label="Complete work order" />}
    </YardForm>
  );
}
