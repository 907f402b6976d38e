import {
  CompleteWorkOrderRequest,
  formatMoney,
  machineTitle,
  MAINTENANCE_FIELD_LABELS as LABELS,
  MAINTENANCE_TYPE_LABELS,
  METER_DECIMALS,
  nextDueProblems,
  topicOf,
  type WorkOrder,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useRequestForm,
  YardDateField,
  YardDecimalField,
  YardForm,
  YardSelectField,
} from '@/components/form';
import { MeterField } from '@/components/machines/MeterField';
import { MeterSubmit } from '@/components/machines/MeterQuestion';
import { SettlesField, ticksFor, unaskedProblems } from '@/components/maintenance/SettlesField';
import { optionsOf, YardText } from '@/components/ui';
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
    values: {
      type: 'repair',
      ...ticksFor(order.planned.find((item) => topicOf(item) === order.topic)),
    },
    check: (work) => ({
      ...nextDueProblems({ ...work, date: today }, order.machine),
      ...unaskedProblems(work, order.planned),
    }),
    async onSubmit(request) {
      await meter.send((answer) => complete.run({ ...request, ...answer }));
      onDone();
    },
  });
  return (
    <YardForm form={form}>
      <YardText color="muted">{`This adds a maintenance record of ${formatMoney(order.subtotal, order.currency)} to ${machineTitle(order.machine)}.`}</YardText>
      <SettlesField planned={order.planned} />
      <YardSelectField name="type" label="Type" options={TYPES} />
      <MeterField machine={order.machine} />
      <YardDateField name="nextDueDate" label={LABELS.nextDueDate} min={today} clearable />
      <YardDecimalField
        name="nextDueHours"
        label={LABELS.nextDueHours}
        unit="h"
        decimals={METER_DECIMALS}
        hint="Optional. A ticked service plan sets its own next date and hours."
      />
      <MeterSubmit meter={meter} label="Complete work order" />
    </YardForm>
  );
}
