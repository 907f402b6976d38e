import { sideThatMay, type Contract, type Rental } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { BillButton } from '@/components/contracts/BillForm';
import { StepButton } from '@/components/contracts/StepButton';
import { YardButton, YardConfirmSheet, YardGrid } from '@/components/ui';
import { useDeleteRental, useRentalStep } from '@/hooks/rentals';
import { type Loaded } from '@/hooks/use-record';
import { goBack } from '@/lib/navigation';
import { CallOffButton } from './CallOffButton';
import { WriteButton } from '@/components/actions/WriteButton';
import { wasApproved } from './rental-words';
import { SwapButton } from './SwapButton';

/** What can be done to a rental besides moving it on. */
export function RentalOptions({
  rental,
  contract,
}: {
  rental: Rental;
  contract: Loaded<Contract>;
}): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const archive = useRentalStep(rental, rental.archived ? 'restore' : 'archive');
  const remove = useDeleteRental(rental);
  return (
    <>
      {sideThatMay('extend', rental) && contract.data && (
        <YardGrid>
          <StepButton small variant="outline" step="extend" rentalId={rental.id} query={contract} />
          {sideThatMay('swap', rental) && (
            <SwapButton rentals={[rental]} today={contract.data.today} />
          )}
          <BillButton small variant="outline" contract={contract.data} />
        </YardGrid>
      )}
      {sideThatMay('cancel', rental) && (
        <CallOffButton rental={rental} step="cancel" contract={contract.data} />
      )}
      {sideThatMay('archive', rental) && (
        <WriteButton
          small
          variant="outline"
          icon="archive-outline"
          label={rental.archived ? 'Restore' : 'Archive'}
          write={archive}
        />
      )}
      {sideThatMay('delete', rental) && (
        <YardButton small variant="danger" label="Delete" onPress={() => setIsDeleting(true)} />
      )}
      <YardConfirmSheet
        danger
        open={isDeleting}
        title="Delete this rental?"
        message={`It is removed ${wasApproved(rental) ? 'from your rentals. The owner keeps its record' : 'for both sides'}. This cannot be undone.`}
        confirmLabel="Delete rental"
        onConfirm={() => remove.run().then(() => goBack('/rentals/outgoing'))}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
