import { RateRequest, RATING_TEXT_LIMIT, type Rating } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { useSaveRating } from '@/hooks/ratings';
import { StarsField } from './Stars';

interface Props {
  rentalId: string;
  /** The rating to change. */
  given?: Rating;
  onSaved?: () => void;
}

export function RateForm({ rentalId, given, onSaved }: Props): ReactElement {
  const save = useSaveRating(rentalId, given);
  const form = useRequestForm({
    model: RateRequest,
    values: { stars: given?.stars ?? null, comment: given?.comment ?? '' },
    onSubmit: (request) => save.run(request).then(onSaved),
  });
  return (
    <YardForm form={form} guard>
      <StarsField name="stars" />
      <YardTextField
        multiline
        name="comment"
        label="Comment"
        placeholder="How were the machine and the yard?"
        hint="Optional. It is public, under your first name and initial."
        limit={RATING_TEXT_LIMIT}
      />
      <YardSubmit label={given ? 'Save rating' : 'Send rating'} />
    </YardForm>
  );
}
