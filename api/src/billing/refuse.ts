import type { MoneyRefusal } from '@rigyard/core';
import { ApiError } from '../common/api-error';

/** Throws what one of core's `whyNot…` rules found. */
export function refuseIf(refusal: MoneyRefusal | undefined): void {
  if (!refusal) return;
  const { code, message, field } = refusal;
  throw new ApiError(code, message, field ? { fields: { [field]: message } } : {});
}
