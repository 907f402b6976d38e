import { UpdateProfileRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';

interface Props {
  displayName?: string;
  submitLabel: string;
  onSubmit: (request: UpdateProfileRequest) => Promise<unknown>;
}

export function NameField(): ReactElement {
  return (
    <YardTextField
      name="displayName"
      kind="name"
      autoComplete="name"
      label="Your name"
      hint="Shown to those you rent from or work with."
    />
  );
}

export function NameForm({ displayName, submitLabel, onSubmit }: Props): ReactElement {
  const form = useRequestForm({ model: UpdateProfileRequest, values: { displayName }, onSubmit });
  return (
    <YardForm form={form}>
      <NameField />
      <YardSubmit label={submitLabel} />
    </YardForm>
  );
}
