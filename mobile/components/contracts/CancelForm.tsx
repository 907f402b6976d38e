import { CancelContractRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardForm } from '@/components/form';
import { billOnCancelling, CallOffFields } from '@/components/rentals/CallOffFields';
import { rentalTitle } from '@/components/rentals/rental-words';
import { YardText } from '@/components/ui';
import { useContractStep } from '@/hooks/contracts';
import { allOf, ChosenRentalsField, noneChosen, type StepProps } from './ChosenRentalsField';

export function CancelForm({ contract, rentals, onDone }: StepProps): ReactElement {
  const form = useRequestForm<CancelContractRequest>({
    model: CancelContractRequest,
    values: allOf(rentals),
    check: noneChosen,
    onSubmit: (request): Promise<void> => cancel.run(request).then(onDone),
  });
  const chosen = (useFieldValue(form, 'rentals') ?? []).map(({ rentalId }) => rentalId);
  const bill = billOnCancelling(contract, chosen);
  const cancel = useContractStep(contract, 'cancel', { billTotal: bill?.total ?? 0 });
  return (
    <YardForm form={form}>
      <ChosenRentalsField rentals={rentals}>
        {(rental) =>
          rentals.length === 1 && <YardText variant="strong">{rentalTitle(rental)}</YardText>
        }
      </ChosenRentalsField>
      <CallOffFields step="cancel" contract={contract} bill={bill} />
    </YardForm>
  );
}
