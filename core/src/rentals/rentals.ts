import type { InvoiceState } from '../billing';
import type { Day, Instant } from '../common/days';
import { NEWEST_FIRST, SortedQuery, sortNames, type Sorts } from '../common/sorting';
import type { MachineCategory } from '../machines';
import { IsId, IsMoney, IsNested, IsOneOf, IsText, PartialOf } from '../models';
import type { Money, Totals } from '../numbers';
import { DatesRequest } from './bookings';
import type { RentalTerms } from './pricing';
import type { HireFigures } from './hire-figures';
import { RENTAL_STATES, type RentalSide, type RentalState } from './states';

export interface RentalStep {
  state: RentalState;
  at: Instant;
  /** Null where the step followed from something else, such as a payment. */
  by: RentalSide | null;
  reason?: string;
  hourMeter?: number;
  /** Why it went out although it needed attention. The renter is not given it. */
  overrideReason?: string;
}

export type RentalOrigin = 'marketplace' | 'counter';

/**
 * Its totals are the agreed price, with any extra days that were charged. They leave out a counter
 * deposit, which is only held, and are 0 for a machine that was swapped in.
 */
export interface Rental extends RentalTerms, Totals, HireFigures {
  id: string;
  origin: RentalOrigin;
  contractId: string;
  contractNumber: string;
  customerId: string;
  /** The customer's order number. */
  reference: string;
  site: string;
  /** Null once the machine has been deleted. */
  machineId: string | null;
  machineName: string;
  /** Blank for the renter. */
  unitNumber: string;
  machineCategory: MachineCategory;
  /** The machine is on the marketplace now, and so has a listing to open. */
  machineListed: boolean;
  thumbnail: string | null;
  ownerBusinessId: string;
  businessName: string;
  timeZone: string;
  /** Null for a customer with no account. */
  renterUserId: string | null;
  renterName: string;
  days: number;
  currency: string;
  note: string;
  state: RentalState;
  /** The viewer's. */
  sides: RentalSide[];
  /** Hidden from the viewer's own list. */
  archived: boolean;
  /** A request whose dates have since been booked. */
  clashing: boolean;
  /** A request whose start has passed. */
  lapsed: boolean;
  /** Active, and past its end. */
  overdue: boolean;
  /** Approved, and next for a machine that is overdue on another rental. */
  atRisk: boolean;
  /** Of a requested or approved rental whose days the workshop takes: the last day that it does. */
  workshopUntil: Day | null;
  checkedOutOn: Day | null;
  returnedOn: Day | null;
  /** Days out before or after the agreed dates; through today while the rental is active. */
  extraDays: number;
  extraDaysCharged: boolean;
  /** The last day to charge, if the return named one. */
  billThrough: Day | null;
  /** Of a machine that was swapped in: the first rental, which has the price and the deposit. */
  pricedWithId: string | null;
  /** The rental that took over in a swap. */
  swappedForId: string | null;
  timeline: RentalStep[];
  /** The hire that its machine has earned on sent invoices, before tax. */
  hireInvoiced: Money;
  /** The totals of its sent bills, less credits. A bill may be for other rentals too. */
  invoiced: Money;
  /** The balances of those bills. */
  owed: Money;
  /** Its newest bill. The renter can open it once it is no longer a draft. */
  invoiceId: string | null;
  invoiceState: InvoiceState | null;
  ratingId: string | null;
  ratingWithdrawn: boolean;
  createdAt: Instant;
}

export class CreateRentalRequest extends DatesRequest {
  @IsId()
  machineId!: string;

  @IsText({ max: 1000, optional: true })
  note?: string;

  /** The total that the renter was shown. The request is refused if the price has changed. */
  @IsMoney({ optional: true })
  expectedTotal?: Money;
}

export class UpdateRentalRequest extends PartialOf(CreateRentalRequest, ['expectedTotal']) {}

export class RentalReasonRequest {
  @IsText({ max: 500, optional: true })
  reason?: string;
}

export class ApproveRentalRequest extends RentalReasonRequest {
  /** The dates that the owner was shown. Approval is refused if the renter has changed them. */
  @IsNested(DatesRequest, { optional: true })
  expectedDates?: DatesRequest;
}

/** Today's lists. `goingOut` includes those that should have gone, and `dueBack` ends today. */
export const TODAY_VIEWS = ['goingOut', 'dueBack', 'overdue', 'dueToBill', 'overBilled'] as const;
export type TodayView = (typeof TODAY_VIEWS)[number];

/**
 * `running`: requested, approved or active. `unsent`: back, with something to bill or a draft to
 * send. `unrated`: completed and never rated. Every view includes archived rentals.
 */
export const RENTAL_VIEWS = ['running', 'unsent', 'unrated', 'archived', ...TODAY_VIEWS] as const;
export type RentalView = (typeof RENTAL_VIEWS)[number];

export type RentalSort = 'newest' | 'start' | 'end' | 'state';

export const RENTAL_SORTS: Sorts<RentalSort> = {
  newest: NEWEST_FIRST,
  start: { direction: 'asc', label: 'Starting first', reversed: 'Starting last' },
  end: { direction: 'asc', label: 'Ending first', reversed: 'Ending last' },
  state: { direction: 'asc', label: 'By status' },
};

export class RentalQuery extends SortedQuery {
  @IsOneOf(sortNames(RENTAL_SORTS), { optional: true })
  sort?: RentalSort;

  @IsOneOf(RENTAL_STATES, { optional: true })
  state?: RentalState;

  @IsOneOf(RENTAL_VIEWS, { optional: true })
  view?: RentalView;

  @IsId({ optional: true })
  machineId?: string;

  @IsId({ optional: true })
  customerId?: string;

  /** Part of the customer, machine, contract number, order number or site. */
  @IsText({ max: 200, optional: true })
  q?: string;
}
