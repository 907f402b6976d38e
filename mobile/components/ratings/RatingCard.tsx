import {
  can,
  countOf,
  formatDay,
  hiddenWords,
  joined,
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
import { useRoleIn, useUser } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { ReportButton } from './ReportButton';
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
  const isAuthor = useUser()?.id === rating.raterUserId;
  const hire = rating.counter ? 'Counter hire' : 'Verified rental';
  return (
    <YardCard className="grow">
      {rating.hiddenFor !== null && (
        <YardNotice tone="amber" message={hiddenWords('rating', rating.hiddenFor)} />
      )}
      <View className="gap-1">
        <Rater rating={rating} />
        <YardText variant="caption">
          {joined(
            namesMachine && rating.machineName,
            formatDay(rating.month, 'MMMM YYYY'),
            rating.edited && 'Edited',
          )}
        </YardText>
      </View>
      {!!rating.comment && <YardText>{rating.comment}</YardText>}
      <View className="flex-row items-center gap-1.5">
        <YardIcon
          name={rating.counter ? 'storefront-outline' : 'shield-checkmark-outline'}
          size={15}
          color="muted"
        />
        <YardText variant="caption" className="flex-1">
          {`${hire}, ${countOf(rating.rentalDays, 'day')} in ${formatDay(rating.hiredIn, 'MMM YYYY')}`}
        </YardText>
        {!isAuthor && <ReportButton key={rating.id} ratingId={rating.id} part="rating" />}
      </View>
      {rating.reply !== null && (
        <View className="gap-1 rounded-control bg-raised p-4">
          <View className="flex-row items-center">
            <YardText variant="tag" color="muted" className="flex-1">
              {`Reply from ${rating.businessName}${rating.replyEdited ? ' · Edited' : ''}`}
            </YardText>
            {!mayReply && <ReportButton key={rating.id} ratingId={rating.id} part="reply" />}
          </View>
          <YardText>{rating.reply}</YardText>
        </View>
      )}
      {mayReply && rating.replyHidden && (
        <YardNotice
          tone="amber"
          message="Whoever runs this server has hidden your reply. Notifications has the reason."
        />
      )}
      {mayReply && (
        <View className="flex-row flex-wrap gap-2">
          {/* A list recycles its rows, and an open sheet must not pass to another rating. */}
          {!rating.replyHidden && (
            <SheetButton
              key={rating.id}
              small
              variant="outline"
              label={rating.reply === null ? 'Reply' : 'Edit reply'}
            >
              {(close) => <ReplyForm rating={rating} onSent={close} />}
            </SheetButton>
          )}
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
