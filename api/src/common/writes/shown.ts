import { AsyncLocalStorage } from 'node:async_hooks';
import { markOf, parseShownHeader, SHOWN_HEADER, type ShownMark } from '@rigyard/core';
import type { Request } from 'express';
import { ApiError, invalid } from '../api-error';

const current = new AsyncLocalStorage<{ unchecked: ShownMark[] }>();

/**
 * Refuses the write if its sender saw the record otherwise than it now is. Call it under the
 * record's lock, before changing anything. `load` gives the record as the API answers it, or figures
 * that were just worked out, and runs only for a request that says what was shown. With several
 * calls, each field is compared by the first that has it.
 */
export async function requireAsShown<Now extends object>(
  load: () => Now | Promise<Now>,
  describe: (now: Now) => string,
): Promise<void> {
  const shown = current.getStore();
  if (!shown?.unchecked.length) return;
  const now = await load();
  const values = new Map(Object.entries(now).filter(([, value]) => value !== undefined));
  const changed = shown.unchecked.filter(
    ([field, mark]) => values.has(field) && markOf(values.get(field)) !== mark,
  );
  shown.unchecked = shown.unchecked.filter(([field]) => !values.has(field));
  if (changed.length === 0) return;
  const theirs = Object.fromEntries(changed.map(([field]) => [field, values.get(field)]));
  throw new ApiError('edit_conflict', `${describe(now)} Check it, then confirm again.`, {
    details: { theirs },
  });
}

/** For a new record, whose amounts were typed in the currency that the business had then. */
export const requireCurrencyAsShown = (currency: string): Promise<void> =>
  requireAsShown(
    () => ({ currency }),
    () => `The currency has changed to ${currency}.`,
  );

/** Runs a write, which fails unless every field that its sender saw has been compared. */
export async function heldToShown<Answer>(
  request: Request,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const header = request.get(SHOWN_HEADER);
  if (!header) return work();
  const unchecked = parseShownHeader(header);
  if (!unchecked) throw invalid({ ifShown: 'Write it as field=value, field=value.' });
  const shown = { unchecked };
  const answer = await current.run(shown, work);
  const [stray] = shown.unchecked;
  if (stray) throw invalid({ ifShown: `This request cannot be held to "${stray[0]}".` });
  return answer;
}
