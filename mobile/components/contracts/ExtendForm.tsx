import {
  addDays,
  earlierOf,
  ExtendContractRequest,
  formatDay,
  hireOf,
  hirePrice,
  laterOf,
  rentalDays,
  sumOf,
  type Day,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardForm,
  YardSubmit,
} from '@/components/form';
import { DueWarning } from '@/components/maintenance/DueWarning';
import { YardMoneyRow } from '@/components/ui';
import { useContractStep } from '@/hooks/contracts';
import { allOf, ChosenRentalsField, noneChosen, type StepProps } from './ChosenRentalsField';
import { HirePrice } from './HirePrice';

export function ExtendForm({ contract, rentals, onDone }: StepProps): ReactElement {
  const extend = useContractStep(contract, 'extend');
  const form = useRequestForm<ExtendContractRequest>({
    model: ExtendContractRequest,
    values: allOf(rentals),
    check: noneChosen,
    onSubmit: (request) => extend.run(request).then(onDone),
  });
  const endsOn = rentals.map(({ endDate }) => endDate).reduce(earlierOf, contract.endDate);
  const chosenEnd = useFieldValue(form, 'endDate');
  const daysTo = (rentalId: string, endDate: Day = endsOn): number => {
    const { first } = hireOf(contract, rentalId);
    return rentalDays({ ...first, endDate: laterOf(endDate, first.endDate) });
  };
  const more = (useFieldValue(form, 'rentals') ?? []).map(({ rentalId }) => {
    const { first } = hireOf(contract, rentalId);
    return hirePrice(first, daysTo(rentalId, chosenEnd)) - hirePrice(first, rentalDays(first));
  });
  return (
    <YardForm form={form}>
      <YardDateField
        name="endDate"
        label="New last day"
        hint={`It now ends on ${formatDay(endsOn)}.`}
        min={addDays(endsOn, 1)}
      />
      <ChosenRentalsField rentals={rentals}>
        {(rental) => (
          <>
            <HirePrice
              rates={rental}
              days={daysTo(rental.id, chosenEnd)}
              currency={contract.currency}
            />
            <DueWarning machineId={rental.machineId ?? undefined} through={chosenEnd} />
          </>
        )}
      </ChosenRentalsField>
      {!!chosenEnd && (
        <YardMoneyRow
          strong
          label="Adds, before tax"
          amount={sumOf(more)}
          currency={contract.currency}
        />
      )}
      <YardSubmit label="Confirm extension" />
    </YardForm>
  );
}
