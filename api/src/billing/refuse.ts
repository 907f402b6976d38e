import type { MoneyRefusal } from '@rigyard/core';
import { ApiError, refusalAt } from '../common/api-error';

/** Throws what one of core's `whyNot…` rules found. */
export function refuseIf(refusal: MoneyRefusal | undefined): void {
  if (!refusal) return;
  const { code, message, field } = refusal;
  throw field ? refusalAt(code, field, message) : new ApiError(code, message);
}
