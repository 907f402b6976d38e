import {
  closingBill,
  RentalReasonRequest,
  withRental,
  type Contract,
  type Rental,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { BillPreview } from '@/components/contracts/BillPreview';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { YardText } from '@/components/ui';
import { useRentalStep } from '@/hooks/rentals';
import { SheetButton } from '@/components/actions/SheetButton';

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
  const bill =
    contract &&
    closingBill(withRental(contract, rental.id, { state: 'cancelled' }), contract.today);
  const callOff = useRentalStep(rental, step, contract && { billTotal: bill?.total ?? 0 });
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
      {bill && <BillPreview contract={contract} bill={bill} />}
      {!!bill?.chargeIds.length && (
        <YardText variant="caption">To waive a charge, take it off the contract first.</YardText>
      )}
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
