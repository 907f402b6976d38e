import { RentalReasonRequest, type Contract, type Rental } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm } from '@/components/form';
import { useRentalStep } from '@/hooks/rentals';
import { SheetButton } from '@/components/actions/SheetButton';
import { billOnCancelling, CallOffFields } from './CallOffFields';

interface Props {
  rental: Rental;
  step: 'decline' | 'cancel';
  /** Given to the office, since cancelling its last rental drafts what is left. */
  contract?: Contract;
}

function CallOffForm({
  rental,
  step,
  contract,
  onDone,
}: Props & { onDone: () => void }): ReactElement {
  const bill = contract && billOnCancelling(contract, [rental.id]);
  const callOff = useRentalStep(rental, step, contract && { billTotal: bill?.total ?? 0 });
  const form = useRequestForm({
    model: RentalReasonRequest,
    onSubmit: (request) => callOff.run(request).then(onDone),
  });
  return (
    <YardForm form={form}>
      <CallOffFields step={step} contract={contract} bill={bill} />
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
