import { editConflict, type DeleteQuery, type Instant } from '@rigyard/core';
import { ApiError } from '../../common/api-error';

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
    `The ${new Intl.ListFormat('en-GB').format(names)} changed elsewhere meanwhile.`,
    {
      details: { ...conflict },
    },
  );
}

export function refuseIfChangedSince(
  { updatedAt }: { updatedAt: Instant },
  { unchangedSince }: DeleteQuery,
  message: string,
): void {
  if (unchangedSince && updatedAt > unchangedSince) {
    throw new ApiError('edit_conflict', message, { details: { updatedAt } });
  }
}
