import {
  can,
  countOf,
  formatDay,
  RATING_TEXT_LIMIT,
  ReplyRequest,
  type Rating,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { SheetButton } from '@/components/actions/SheetButton';
import { YardButton, YardCard, YardIcon, YardNotice, YardText } from '@/components/ui';
import { useReply } from '@/hooks/ratings';
import { useRoleIn } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { StarRow } from './Stars';

function Rater({ rating }: { rating: Rating }): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <YardText variant="strong" numberOfLines={1} className="shrink">
        {rating.raterName}
      </YardText>
      <StarRow stars={rating.stars} />
    </View>
  );
}

function ReplyForm({ rating, onSent }: { rating: Rating; onSent: () => void }): ReactElement {
  const reply = useReply(rating);
  const [openedWith] = useState(rating.reply);
  const form = useRequestForm({
    model: ReplyRequest,
    values: { text: rating.reply ?? '' },
    onSubmit: (request) => reply.run(request).then(onSent),
  });
  return (
    <YardForm form={form}>
      <Rater rating={rating} />
      {!!rating.comment && (
        <YardText color="muted" numberOfLines={4}>
          {rating.comment}
        </YardText>
      )}
      {!!rating.reply && rating.reply !== openedWith && !reply.isPending && (
        <YardNotice title="A reply sent meanwhile, which yours replaces" message={rating.reply} />
      )}
      <YardTextField
        multiline
        name="text"
        label="Your reply"
        hint="Everyone who reads this rating sees your reply."
        limit={RATING_TEXT_LIMIT}
      />
      <YardSubmit label="Send reply" />
    </YardForm>
  );
}

interface Props {
  rating: Rating;
  /** For a list that mixes machines. */
  namesMachine?: boolean;
  /** Lets the business open the rental that was rated. */
  linksRental?: boolean;
}

export function RatingCard({ rating, namesMachine, linksRental }: Props): ReactElement {
  const mayReply = can(useRoleIn(rating.businessId), 'ratings.reply');
  return (
    <YardCard className="grow">
      <View className="gap-1">
        <Rater rating={rating} />
        <YardText variant="caption">
          {[
            namesMachine && rating.machineName,
            formatDay(rating.month, 'MMMM YYYY'),
            rating.edited && 'Edited',
          ]
            .filter(Boolean)
            .join(' · ')}
        </YardText>
      </View>
      {!!rating.comment && <YardText>{rating.comment}</YardText>}
      <View className="flex-row items-center gap-1.5">
        <YardIcon name="shield-checkmark-outline" size={15} color="muted" />
        <YardText variant="caption">{`Verified rental, ${countOf(rating.rentalDays, 'day')}`}</YardText>
      </View>
      {rating.reply !== null && (
        <View className="gap-1 rounded-control bg-raised p-4">
          <YardText
            variant="tag"
            color="muted"
          >{`Reply from ${rating.businessName}${rating.replyEdited ? ' · Edited' : ''}`}</YardText>
          <YardText>{rating.reply}</YardText>
        </View>
      )}
      {mayReply && (
        <View className="flex-row flex-wrap gap-2">
          {/* A list recycles its rows, and an open sheet must not pass to another rating. */}
          <SheetButton
            key={rating.id}
            small
            variant="outline"
            label={rating.reply === null ? 'Reply' : 'Edit reply'}
          >
            {(close) => <ReplyForm rating={rating} onSent={close} />}
          </SheetButton>
          {linksRental && (
            <YardButton
              small
              variant="outline"
              label="Open rental"
              onPress={() => router.push(`/rentals/${rating.rentalId}`)}
            />
          )}
        </View>
      )}
    </YardCard>
  );
}
