import type { InvoiceState } from '../billing';
import type { Day, Instant } from '../common/days';
import { PageQuery } from '../common/paging';
import type { MachineCategory } from '../machines';
import { IsFlag, IsId, IsMoney, IsNested, IsOneOf, IsText, PartialOf } from '../models';
import type { Money, Totals } from '../numbers';
import { DatesRequest } from './bookings';
import { MeterRequest } from './meter-request';
import type { RentalTerms } from './pricing';
import { RENTAL_STATES, type RentalSide, type RentalState } from './states';

export interface RentalStep {
  state: RentalState;
  at: Instant;
  /** Null where the step followed from something else, such as a payment. */
  by: RentalSide | null;
  reason?: string;
  hourMeter?: number;
}

/** Its totals are the agreed price, with any extra days that were charged. */
export interface Rental extends RentalTerms, Totals {
  id: string;
  /** Null once the machine has been deleted. */
  machineId: string | null;
  machineName: string;
  machineCategory: MachineCategory;
  /** The machine is on the marketplace now, and so has a listing to open. */
  machineListed: boolean;
  thumbnail: string | null;
  ownerBusinessId: string;
  businessName: string;
  timeZone: string;
  renterUserId: string;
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
  checkedOutOn: Day | null;
  returnedOn: Day | null;
  /** Days out before or after the agreed dates; through today while the rental is active. */
  extraDays: number;
  extraDaysCharged: boolean;
  timeline: RentalStep[];
  /** The invoice that is not void. The renter can open it once it is no longer a draft. */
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

export class CheckOutRequest extends MeterRequest {
  @IsText({ max: 500, optional: true })
  reason?: string;
}

export class ReturnRequest extends CheckOutRequest {
  @IsFlag({ optional: true })
  chargeExtraDays?: boolean;
}

/**
 * `running`: requested, approved or active. `unsent`: returned, with no invoice sent.
 * `unrated`: completed and never rated. These three include archived rentals.
 */
export const RENTAL_VIEWS = ['running', 'unsent', 'unrated', 'archived'] as const;
export type RentalView = (typeof RENTAL_VIEWS)[number];

export class RentalQuery extends PageQuery {
  @IsOneOf(RENTAL_STATES, { optional: true })
  state?: RentalState;

  @IsOneOf(RENTAL_VIEWS, { optional: true })
  view?: RentalView;

  @IsId({ optional: true })
  machineId?: string;
}
