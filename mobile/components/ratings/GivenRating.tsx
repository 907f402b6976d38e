import type { Rating, Rental } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { YardButton, YardConfirmSheet, YardNotice, YardQuery } from '@/components/ui';
import { useRatingOf, useWithdrawRating } from '@/hooks/ratings';
import { goBack } from '@/lib/navigation';
import { RateForm } from './RateForm';
import { RatingCard } from './RatingCard';

function WithdrawButton({ rating }: { rating: Rating }): ReactElement {
  const [open, setOpen] = useState(false);
  const withdraw = useWithdrawRating(rating.id);
  return (
    <>
      <YardButton variant="danger" label="Withdraw rating" onPress={() => setOpen(true)} />
      <YardConfirmSheet
        danger
        open={open}
        title="Withdraw your rating?"
        message="It leaves the averages, and this rental cannot be rated again."
        confirmLabel="Withdraw"
        onConfirm={() => withdraw.run()}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function GivenRating({ rental }: { rental: Rental }): ReactElement {
  return (
    <YardQuery query={useRatingOf(rental)}>
      {(rating) => (
        <>
          <YardNotice
            tone="green"
            title="Thank you"
            message="You have already rated this rental. You can edit or withdraw your rating."
          />
          <RatingCard rating={rating} />
          <YardButton label="Done" onPress={() => goBack(`/rentals/${rental.id}`)} />
          <SheetButton variant="outline" label="Edit rating">
            {(close) => <RateForm rentalId={rental.id} given={rating} onSaved={close} />}
          </SheetButton>
          <WithdrawButton rating={rating} />
        </>
      )}
    </YardQuery>
  );
}
