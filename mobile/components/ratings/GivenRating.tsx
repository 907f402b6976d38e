import type { Rating } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { YardSubmit } from '@/components/form';
import { YardButton, YardNotice, YardQuery, YardScreen } from '@/components/ui';
import { useRating, useWithdrawRating } from '@/hooks/ratings';
import { useRoleIn, useUser } from '@/hooks/use-session';
import { goBack } from '@/lib/navigation';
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

function Changes({ rating }: { rating: Rating }): ReactElement | null {
  const isAuthor = useUser()?.id === rating.raterUserId;
  const role = useRoleIn(rating.businessId);
  if (!isAuthor || role) return null;
  return (
    <>
      {rating.hiddenFor === null && (
        <SheetButton variant="outline" label="Edit rating">
          {(close) => (
            <RateForm rentalId={rating.rentalId} given={rating} onSaved={close}>
              <RateFields />
              <YardSubmit label="Save rating" />
            </RateForm>
          )}
        </SheetButton>
      )}
      <WithdrawButton rating={rating} />
    </>
  );
}

interface Props {
  ratingId: string;
  /** Left out where nobody came to give one. */
  isJustSent?: boolean;
}

export function GivenRating({ ratingId, isJustSent }: Props): ReactElement {
  return (
    <YardQuery query={useRating(ratingId)}>
      {(rating) => (
        <>
          {isJustSent && (
            <YardNotice tone="green" message="Thank you. Other renters can now read your rating." />
          )}
          {isJustSent === false && <YardNotice message="You have already rated this rental." />}
          <RatingCard rating={rating} />
          <Changes rating={rating} />
        </>
      )}
    </YardQuery>
  );
}

/** For a rater who cannot open the rental. */
export function OwnRatingScreen(props: Props): ReactElement {
  return (
    <YardScreen
      narrow
      back="/marketplace"
      eyebrow={useRating(props.ratingId).data?.businessName}
      title="Rating"
      footer={<YardButton label="Done" onPress={() => goBack('/marketplace')} />}
    >
      <GivenRating {...props} />
    </YardScreen>
  );
}
