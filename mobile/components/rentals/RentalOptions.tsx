import { sideThatMay, type Rental } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardButton, YardConfirmSheet } from '@/components/ui';
import { useDeleteRental, useRentalStep } from '@/hooks/rentals';
import { goBack } from '@/lib/navigation';
import { CallOffButton } from './CallOffButton';
import { WriteButton } from '@/components/actions/WriteButton';

/** What can be done to a rental besides moving it on. */
export function RentalOptions({ rental }: { rental: Rental }): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const archive = useRentalStep(rental, rental.archived ? 'restore' : 'archive');
  const remove = useDeleteRental(rental);
  return (
    <>
      {sideThatMay('cancel', rental) && <CallOffButton rental={rental} step="cancel" />}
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
        message="It is removed for both sides. This cannot be undone."
        confirmLabel="Delete rental"
        onConfirm={() => remove.run().then(() => goBack('/rentals/outgoing'))}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
