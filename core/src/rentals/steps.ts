import { CreditRequest } from '../billing';
import type { Day } from '../common/days';
import { LIMITS } from '../common/limits';
import { HANDOVER_LIMITS, IsSignature } from '../handovers';
import { IsDay, IsFlag, IsId, IsListOf, IsNested, IsText, IsWhole, PartialOf } from '../models';
import { ChargeRequest } from './charge-request';
import { MeterRequest } from './meter-request';
import { RentalReasonRequest } from './rentals';

/** What is noted as a machine leaves or comes back. */
export class HandoverRequest extends MeterRequest {
  @IsWhole({ min: 0, max: 100, optional: true })
  fuelPct?: number;

  @IsText({ max: HANDOVER_LIMITS.noteCharacters, optional: true })
  condition?: string;

  @IsText({ max: 200, optional: true })
  signedBy?: string;

  @IsSignature()
  signature?: string;

  /** `sealOfTerms` of what the signer read. The signature is refused if the terms now differ. */
  @IsText({ max: 100, optional: true })
  termsSeal?: string;
}

class DatedHandoverRequest extends HandoverRequest {
  /** The day on which it happened. Today, unless given. */
  @IsDay({ optional: true })
  on?: Day;

  @IsText({ max: 500, optional: true })
  reason?: string;
}

export class CheckOutRequest extends DatedHandoverRequest {
  /** Why a machine that needs attention goes out all the same. */
  @IsText({ max: 500, optional: true })
  overrideReason?: string;
}

export class ReturnRequest extends DatedHandoverRequest {
  /** Only a marketplace rental has extra days. */
  @IsFlag({ optional: true })
  chargeExtraDays?: boolean;

  /** The last day to charge. */
  @IsDay({ optional: true })
  billThrough?: Day;
}

export class ExtendRequest {
  @IsDay({ whenMissing: 'Choose the new last day.' })
  endDate!: Day;
}

/** Its own handover fields are the new machine's. */
export class SwapRequest extends CheckOutRequest {
  @IsId({ whenMissing: 'Choose the machine that goes out.' })
  machineId!: string;

  /** Of the machine that comes back. */
  @IsNested(HandoverRequest, { optional: true })
  returned?: HandoverRequest;
}

class ChosenRental {
  @IsId()
  rentalId!: string;
}

class RentalGoingOut extends CheckOutRequest {
  @IsId()
  rentalId!: string;
}

class RentalComingBack extends HandoverRequest {
  @IsId()
  rentalId!: string;
}

const RENTALS = { max: LIMITS.pageRows, noun: 'rental' };

export class CheckOutContractRequest {
  @IsDay({ optional: true })
  on?: Day;

  @IsListOf(RentalGoingOut, RENTALS)
  rentals!: RentalGoingOut[];
}

export class ReturnContractRequest {
  @IsDay({ optional: true })
  on?: Day;

  @IsDay({ optional: true })
  billThrough?: Day;

  @IsFlag({ optional: true })
  chargeExtraDays?: boolean;

  @IsListOf(RentalComingBack, RENTALS)
  rentals!: RentalComingBack[];

  /** For fuel or damage. They join the contract's charges before its last bill is drafted. */
  @IsListOf(ChargeRequest, { max: LIMITS.lines, noun: 'charge', optional: true })
  charges?: ChargeRequest[];
}

export class ExtendContractRequest extends ExtendRequest {
  @IsListOf(ChosenRental, RENTALS)
  rentals!: ChosenRental[];
}

export class CancelContractRequest extends RentalReasonRequest {
  @IsListOf(ChosenRental, RENTALS)
  rentals!: ChosenRental[];
}

export class TakeCreditOfferRequest extends PartialOf(CreditRequest, ['amount']) {}
