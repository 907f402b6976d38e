import type { AgeingKey } from '../billing/reports';
import type { Day } from '../common/days';
import { PageQuery } from '../common/paging';
import { IsDay } from '../models';
import type { Money } from '../numbers/money';

/** At the end of a day, or now. */
export class AsOfQuery {
  @IsDay({ optional: true })
  on?: Day;
}

export class BalancesQuery extends PageQuery {
  @IsDay({ optional: true })
  on?: Day;
}

/** A customer who owed something on the day, or for whom something was held. */
export interface CustomerBalance {
  id: string;
  name: string;
  currency: string;
  balance: Money;
  byAge: Record<AgeingKey, Money>;
  /** Credit and deposits, which are not taken off the balance. */
  held: Money;
}

/** Less the period's voids and credits. Opening balances are no sales, and are left out. */
export interface TaxSummary {
  currency: string;
  /** Highest first. `sales` is before tax. */
  rates: { taxRatePct: number; sales: Money; tax: Money }[];
}

export class OpenItemsQuery {
  @IsDay()
  through!: Day;
}

export interface OpenItems {
  count: number;
  /** The oldest few. `id` is an invoice's, or for hires a contract's. */
  first: { id: string; number: string; customerName: string }[];
}

/** What belongs to the days through a closing day, and could no longer count on them after it. */
export interface StillOpen {
  drafts: OpenItems;
  unbilledHires: OpenItems;
  pendingCards: OpenItems;
}
