import { AsyncLocalStorage } from 'node:async_hooks';
import { markOf, parseShownHeader, SHOWN_HEADER, type ShownMark } from '@rigyard/core';
import type { Request } from 'express';
import { ApiError, invalid } from '../api-error';

const current = new AsyncLocalStorage<Shown>();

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

/** What the sender of one write saw. */
export class Shown {
  unchecked: ShownMark[];

  constructor(request: Request) {
    const header = request.get(SHOWN_HEADER);
    const marks = header ? parseShownHeader(header) : [];
    if (!marks) throw invalid({ ifShown: 'Write it as field=value, field=value.' });
    this.unchecked = marks;
  }

  /** Makes it known to `requireAsShown`. Needed again after a queue, which may change the context. */
  during<Result>(work: () => Result): Result {
    return current.run(this, work);
  }

  /** Before a commit, so that a route cannot seem to check a field that it ignores. */
  requireAllCompared(): void {
    const [stray] = this.unchecked;
    if (stray) throw invalid({ ifShown: `This request cannot be held to "${stray[0]}".` });
  }
}
