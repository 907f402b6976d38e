import { RentalReasonRequest, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { useRentalStep } from '@/hooks/rentals';
import { SheetButton } from '@/components/actions/SheetButton';

interface Props {
  rental: Rental;
  step: 'decline' | 'cancel';
}

function CallOffForm({ rental, step, onDone }: Props & { onDone: () => void }): ReactElement {
  const callOff = useRentalStep(rental, step);
  const form = useRequestForm({
    model: RentalReasonRequest,
    onSubmit: (request) => callOff.run(request).then(onDone),
  });
  return (
    <YardForm form={form}>
      <YardTextField
        name="reason"
        label="Reason"
        hint="Optional. The other side will see it."
        multiline
      />
      <YardSubmit
        variant="danger"
        label={step === 'decline' ? 'Decline request' : 'Confirm cancellation'}
      />
    </YardForm>
  );
}

export function CallOffButton(props: Props): ReactElement {
  const cancelLabel = props.rental.state === 'requested' ? 'Cancel request' : 'Cancel rental';
  return (
    <SheetButton
      small={props.step === 'cancel'}
      variant="outline"
      label={props.step === 'decline' ? 'Decline' : cancelLabel}
    >
      {(close) => <CallOffForm {...props} onDone={close} />}
    </SheetButton>
  );
}
