import { RateRequest, RATING_TEXT_LIMIT, type Rating } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { useRequestForm, YardForm, YardTextField } from '@/components/form';
import { useSaveRating } from '@/hooks/ratings';
import { StarsField } from './Stars';

interface Props {
  rentalId: string;
  /** The rating to change. */
  given?: Rating;
  onSaved: () => void;
  /** Holds `RateFields` and a submit button, laid out for a screen or a sheet. */
  children: ReactNode;
}

export function RateForm({ rentalId, given, onSaved, children }: Props): ReactElement {
  const save = useSaveRating(rentalId, given);
  const form = useRequestForm({
    model: RateRequest,
    values: { stars: given?.stars ?? null, comment: given?.comment ?? '' },
    onSubmit: (request) => save.run(request).then(onSaved),
  });
  return (
    <YardForm form={form} guard>
      {children}
    </YardForm>
  );
}

export function RateFields(): ReactElement {
  return (
    <>
      <StarsField name="stars" />
      <YardTextField
        multiline
        name="comment"
        label="Comment"
        placeholder="How were the machine and the yard?"
        hint="Optional. Shown with your first name and initial."
        limit={RATING_TEXT_LIMIT}
      />
    </>
  );
}
