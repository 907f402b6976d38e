import {
  countOf,
  dayIn,
  formatDay,
  formatMoney,
  rentalTotals,
  ReturnRequest,
  type Rental,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardForm,
  YardSubmit,
  YardToggleField,
} from '@/components/form';
import { MeterField } from '@/components/machines/MeterField';
import { MeterQuestion } from '@/components/machines/MeterQuestion';
import { YardMoneyRow, YardNotice } from '@/components/ui';
import { useMachine } from '@/hooks/machines';
import { useRentalStep } from '@/hooks/rentals';
import { useMeterQuestion } from '@/hooks/use-meter-question';

interface Props {
  rental: Rental;
  step: 'check-out' | 'return';
  onDone: () => void;
}

/** The machine leaves or comes back: its meter, and at the return any extra days. */
export function HandOverForm({ rental, step, onDone }: Props): ReactElement {
  const { currency, extraDays } = rental;
  const machine = useMachine(rental.machineId ?? undefined).data;
  const handOver = useRentalStep(rental, step);
  const meter = useMeterQuestion();
  const form = useRequestForm({
    model: ReturnRequest,
    async onSubmit(request) {
      await meter.send((answer) => handOver.run({ ...request, ...answer }));
      onDone();
    },
  });
  const chargedDays = useFieldValue(form, 'chargeExtraDays') ? extraDays : 0;
  const isReturn = step === 'return';
  const isEarly = !isReturn && dayIn(rental.timeZone, new Date()) < rental.startDate;

  return (
    <YardForm form={form}>
      {isEarly && (
        <YardNotice
          tone="amber"
          message={`The rental starts on ${formatDay(rental.startDate)}. Checking out now books the days until then too.`}
        />
      )}
      <MeterField machine={machine} />
      <MeterQuestion question={meter.question} />
      {isReturn && extraDays > 0 && (
        <YardToggleField
          name="chargeExtraDays"
          label={`Charge ${countOf(extraDays, 'extra day')}`}
          hint={`Outside the agreed dates, at ${formatMoney(rental.dailyRate, currency)} a day.`}
        />
      )}
      {isReturn && (
        <YardMoneyRow
          strong
          label="Draft invoice"
          amount={rentalTotals(rental, chargedDays).total}
          currency={currency}
        />
      )}
      {!meter.question && <YardSubmit label={isReturn ? 'Confirm return' : 'Confirm check-out'} />}
    </YardForm>
  );
}
