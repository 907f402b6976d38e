import { editConflict } from '@rigyard/core';
import { ApiError } from '../common/api-error';

/** `labels` name the fields for a person. */
export function refuseIfEditedMeanwhile<Fields extends object>(
  labels: Record<keyof Fields, string>,
  current: Partial<Fields>,
  changes: Partial<Fields>,
  base: Partial<Fields> | undefined,
): void {
  const conflict = editConflict<Fields>(current, changes, base);
  if (!conflict) return;
  const names = Object.keys(conflict.theirs).map((field) =>
    labels[field as keyof Fields].toLowerCase(),
  );
  throw new ApiError(
    'edit_conflict',
    `Someone else has changed the ${new Intl.ListFormat('en-GB').format(names)} meanwhile.`,
    {
      details: { ...conflict },
    },
  );
}
