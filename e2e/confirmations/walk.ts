import type { Page } from '@playwright/test';
import type { RemoteStandIn } from '../../api/test/support/stand-in-process';
import type { Account, Owner } from '../support';

type Label = string | RegExp;

export interface Walk {
  /** The owner, unless given. */
  as?: Account;
  at: string;
  /** The buttons that lead to the form. */
  opens?: Label[];
  /** Text for each field's label, or any other steps. */
  fill?: Record<string, string> | ((page: Page) => Promise<unknown>);
  confirm: Label;
  /** Someone else's change, and what the form must then say. Needed unless `shown` is null. */
  changed?: { by: () => Promise<unknown>; says: Label; confirm?: Label };
  /** What is said once the outcome is known, if the write ends the sign-in. */
  farewell?: Label;
}

/**
 * Keyed by the hook that declares the write, with anything after a space for a second walk of it.
 * A write with `what: null` gives the reason instead.
 */
export type Walks = Record<
  string,
  ((owner: Owner, server: RemoteStandIn) => Promise<Walk>) | string
>;
