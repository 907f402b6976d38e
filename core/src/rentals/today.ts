import type { Day, DayRange } from '../common/days';
import { PageQuery } from '../common/paging';
import { MACHINE_CATEGORIES, type Machine, type MachineCategory } from '../machines';
import { IsDay, IsOneOf, IsText } from '../models';
import type { TodayView } from './rentals';

/** Counts of rentals, but for `dueToBill` and `depositsHeld`, which count contracts. */
export interface Today extends Record<TodayView, number> {
  today: Day;
  requests: number;
  depositsHeld: number;
}

export const LONGEST_CHART_DAYS = 92;

export class AvailabilityQuery extends PageQuery {
  /** Today, unless given. */
  @IsDay({ optional: true })
  from?: Day;

  /** Four weeks are shown, unless it is given. */
  @IsDay({ optional: true })
  to?: Day;

  @IsText({ max: 200, optional: true })
  q?: string;

  @IsOneOf(MACHINE_CATEGORIES, { optional: true })
  category?: MachineCategory;
}

/** Days on which a machine is not free. They may reach beyond the days asked for, and overlap. */
export interface TakenDays extends DayRange {
  kind: 'booked' | 'out' | 'overdue' | 'returned' | 'block' | 'workshop';
  /** The customer, the block's reason or the order's number. Only the office gets a customer. */
  label: string;
  /** Null for those who do not manage rentals. */
  rentalId: string | null;
}

/** A row of the availability chart. */
export interface MachineAvailability extends Pick<
  Machine,
  'id' | 'name' | 'unitNumber' | 'category' | 'status'
> {
  taken: TakenDays[];
}
