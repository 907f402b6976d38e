import {
  closingBill,
  withRental,
  type Billable,
  type Contract,
  type WorkedOutBill,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { BillPreview } from '@/components/contracts/BillPreview';
import { YardSubmit, YardTextField } from '@/components/form';
import { YardText } from '@/components/ui';

/** What cancelling these rentals would draft, if they are the contract's last. */
export const billOnCancelling = (
  contract: Contract,
  rentalIds: string[],
): WorkedOutBill | undefined =>
  closingBill(
    rentalIds.reduce<Billable>(
      (left, id) => withRental(left, id, { state: 'cancelled' }),
      contract,
    ),
    contract.today,
  );

interface Props {
  contract?: Contract;
  bill?: WorkedOutBill;
  step: 'decline' | 'cancel';
}

export function CallOffFields({ contract, bill, step }: Props): ReactElement {
  return (
    <>
      <YardTextField
        name="reason"
        label="Reason"
        hint="Optional. The other side will see it."
        multiline
      />
      {contract && bill && <BillPreview contract={contract} bill={bill} />}
      {!!bill?.chargeIds.length && (
        <YardText variant="caption">To waive a charge, take it off the contract first.</YardText>
      )}
      <YardSubmit
        variant="danger"
        label={step === 'decline' ? 'Decline request' : 'Confirm cancellation'}
      />
    </>
  );
}
