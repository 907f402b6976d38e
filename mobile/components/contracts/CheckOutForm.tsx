import {
  CheckOutContractRequest,
  formatDay,
  laterOf,
  rentalDays,
  type Day,
  type Rental,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardDateField, YardForm } from '@/components/form';
import { placesOfChosen, sendHandovers } from '@/components/handovers/send-handovers';
import { MeterSubmit } from '@/components/machines/MeterQuestion';
import { HandoverFields } from '@/components/rentals/HandoverFields';
import { YardNotice } from '@/components/ui';
import { useContractStep } from '@/hooks/contracts';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { allOf, ChosenRentalsField, noneChosen, type StepProps } from './ChosenRentalsField';
import { HirePrice } from './HirePrice';

function DatesWarning({ rental, on }: { rental: Rental; on: Day }): ReactElement | null {
  const { startDate, endDate, origin } = rental;
  if (on < startDate) {
    const effect = origin === 'counter' ? 'books and charges' : 'books';
    return (
      <YardNotice
        tone="amber"
        message={`The rental starts on ${formatDay(startDate)}. Checking out now ${effect} the days until then too.`}
      />
    );
  }
  if (on <= endDate) return null;
  return (
    <YardNotice
      tone="amber"
      message={`The agreed dates ended on ${formatDay(endDate)}, so it will be overdue at once. If it went out earlier, choose that day. Otherwise extend it first.`}
    />
  );
}

export function CheckOutForm({ contract, rentals, onDone }: StepProps): ReactElement {
  const { today, currency, origin } = contract;
  const checkOut = useContractStep(contract, 'check-out');
  const meter = useMeterQuestion();
  const form = useRequestForm<CheckOutContractRequest>({
    model: CheckOutContractRequest,
    values: allOf(rentals),
    check: noneChosen,
    onSubmit: (request): Promise<void> =>
      sendHandovers(form.getValues(), placesOfChosen(request.rentals, rentals, 'out'), () =>
        meter.sendEach(request, checkOut.run),
      ).then(onDone),
  });
  const on = useFieldValue(form, 'on') ?? today;
  return (
    <YardForm form={form}>
      <ChosenRentalsField rentals={rentals}>
        {(rental, at) => (
          <>
            <DatesWarning rental={rental} on={on} />
            {origin === 'counter' && (
              <HirePrice
                rates={rental}
                days={rentalDays({ startDate: on, endDate: laterOf(on, rental.endDate) })}
                currency={currency}
              />
            )}
            <HandoverFields
              direction="out"
              at={at}
              rentalId={rental.id}
              machineId={rental.machineId}
            />
          </>
        )}
      </ChosenRentalsField>
      <YardDateField name="on" label="Went out" placeholder="Today" max={today} clearable />
      <MeterSubmit label="Confirm check-out" meter={meter} />
    </YardForm>
  );
}
