import type { Rating, Rental } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { YardSubmit } from '@/components/form';
import { YardButton, YardNotice, YardQuery } from '@/components/ui';
import { useRatingOf, useWithdrawRating } from '@/hooks/ratings';
import { RateFields, RateForm } from './RateForm';
import { RatingCard } from './RatingCard';

function WithdrawButton({ rating }: { rating: Rating }): ReactElement {
  const [open, setOpen] = useState(false);
  const withdraw = useWithdrawRating(rating);
  return (
    <>
      <YardButton variant="danger" label="Withdraw rating" onPress={() => setOpen(true)} />
      <WriteSheet
        danger
        open={open}
        title="Withdraw your rating?"
        message="It leaves the averages, and this rental cannot be rated again."
        confirmLabel="Withdraw"
        write={withdraw}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

interface Props {
  rental: Rental;
  isJustSent: boolean;
}

export function GivenRating({ rental, isJustSent }: Props): ReactElement {
  return (
    <YardQuery query={useRatingOf(rental)}>
      {(rating) => (
        <>
          {isJustSent ? (
            <YardNotice tone="green" message="Thank you. Other renters can now read your rating." />
          ) : (
            <YardNotice message="You have already rated this rental." />
          )}
          <RatingCard rating={rating} />
          <SheetButton variant="outline" label="Edit rating">
            {(close) => (
              <RateForm rentalId={rental.id} given={rating} onSaved={close}>
                <RateFields />
                <YardSubmit label="Save rating" />
              </RateForm>
            )}
          </SheetButton>
          <WithdrawButton rating={rating} />
        </>
      )}
    </YardQuery>
  );
}
