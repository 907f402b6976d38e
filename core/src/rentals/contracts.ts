import type { InvoiceSummary } from '../billing';
import { earlierOf, laterOf, type Day, type DayRange, type Instant } from '../common/days';
import type { FieldProblems } from '../common/errors';
import { LIMITS } from '../common/limits';
import { PageQuery } from '../common/paging';
import {
  IsDay,
  IsFlag,
  IsId,
  IsListOf,
  IsMoney,
  IsNested,
  IsOneOf,
  IsText,
  PartialOf,
} from '../models';
import { totalsOf, type Money, type PricedLine, type Totals } from '../numbers';
import type { Billable, Charge } from './bills';
import { DatesRequest, hireDateProblems } from './bookings';
import { ChargeRequest } from './charge-request';
import { hirePrice, rentalDays, type Rates } from './pricing';
import type { Rental } from './rentals';
import { isRentalBooked, type RentalSide } from './states';
import { CheckOutRequest } from './steps';

/** A machine takes up to three lines of a bill, so these keep a bill within an invoice's lines. */
export const CONTRACT_LIMITS = { machines: 50, unbilledCharges: 50, charges: 500 } as const;

export interface ContractCharge extends Charge {
  billed: boolean;
}

/** Its dates span its rentals', and its totals are theirs with the charges. */
export interface Contract extends Billable, DayRange, Totals {
  id: string;
  number: string;
  businessId: string;
  businessName: string;
  timeZone: string;
  /** The business's day, which previews take. */
  today: Day;
  customerId: string;
  customerName: string;
  /** The customer's order number. */
  reference: string;
  site: string;
  /** The customer sees it. */
  note: string;
  /** In the order given, then those that were swapped in. */
  rentals: Rental[];
  charges: ContractCharge[];
  /** Oldest first, void ones too. The customer gets those that were sent. */
  invoices: InvoiceSummary[];
  /** No rental is requested, approved or active. */
  finished: boolean;
  /** The deposit that was agreed. */
  deposit: Money;
  /** The deposit that the business holds now. */
  held: Money;
  /** It is finished with a deposit still held, and nobody has dismissed that. */
  depositToReturn: boolean;
  /** The totals of its sent bills, less credits. */
  invoiced: Money;
  owed: Money;
  /** The viewer's. */
  sides: RentalSide[];
  createdAt: Instant;
}

/** What is left out is the machine's own. */
export class HireMachineRequest {
  @IsId({ whenMissing: 'Choose a machine.' })
  machineId!: string;

  @IsMoney({ optional: true })
  dailyRate?: Money;

  @IsMoney({ optional: true, nullable: true })
  weeklyRate?: Money | null;

  @IsMoney({ optional: true, nullable: true })
  monthlyRate?: Money | null;

  @IsMoney({ optional: true })
  deposit?: Money;

  /** With the contract's `checkOut`. */
  @IsNested(CheckOutRequest, { optional: true })
  handover?: CheckOutRequest;
}

export class CreateContractRequest extends DatesRequest {
  @IsId({ whenMissing: 'Choose a customer.' })
  customerId!: string;

  /** In a PATCH, those that are not booked on it yet are added. None is taken off. */
  @IsListOf(HireMachineRequest, { max: CONTRACT_LIMITS.machines, noun: 'machine' })
  machines!: HireMachineRequest[];

  /** In a PATCH, these replace the charges that are not billed yet. */
  @IsListOf(ChargeRequest, { max: CONTRACT_LIMITS.charges, noun: 'charge', optional: true })
  charges?: ChargeRequest[];

  @IsText({ max: 120, optional: true })
  reference?: string;

  @IsText({ max: 500, optional: true })
  site?: string;

  @IsText({ max: 1000, optional: true })
  note?: string;

  /** Checks every machine out too: on the start date, or today if that is still to come. */
  @IsFlag({ optional: true })
  checkOut?: boolean;
}

export class UpdateContractRequest extends PartialOf(CreateContractRequest, ['checkOut']) {}

export class BillContractRequest {
  @IsDay({ whenMissing: 'Choose the last day to bill.' })
  through!: Day;
}

class ChosenContract {
  @IsId()
  contractId!: string;
}

export class BillContractsRequest {
  @IsListOf(ChosenContract, { max: LIMITS.pageRows, noun: 'contract' })
  contracts!: ChosenContract[];
}

export interface DraftedBill extends Pick<
  InvoiceSummary,
  'id' | 'number' | 'customerName' | 'total'
> {
  contractId: string;
}

export interface DraftedBills {
  /** One for each contract that had something due. */
  invoices: DraftedBill[];
}

export const CONTRACT_VIEWS = ['running', 'dueToBill', 'depositHeld'] as const;
export type ContractView = (typeof CONTRACT_VIEWS)[number];

export class ContractQuery extends PageQuery {
  /** Part of the customer, a machine, the number, the order number or the site. */
  @IsText({ max: 200, optional: true })
  q?: string;

  @IsOneOf(CONTRACT_VIEWS, { optional: true })
  view?: ContractView;

  @IsId({ optional: true })
  customerId?: string;
}

type Card = Rates & { deposit: Money };

/** A daily rate changed to 0 is a free loan, so the machine's longer rates do not follow it. */
export function counterRates(machine: Card, given: Omit<HireMachineRequest, 'machineId'>): Card {
  const isLoan = given.dailyRate === 0 && machine.dailyRate > 0;
  const {
    dailyRate = machine.dailyRate,
    weeklyRate = isLoan ? null : machine.weeklyRate,
    monthlyRate = isLoan ? null : machine.monthlyRate,
    deposit = machine.deposit,
  } = given;
  return { dailyRate, weeklyRate, monthlyRate, deposit };
}

/** The price of a new hire. Its deposit is held, and so is no part of it. */
export const counterQuote = (
  dates: DayRange,
  machines: Rates[],
  charges: PricedLine[],
  taxRatePct: number,
): Totals =>
  totalsOf(
    [
      ...machines.map((rates) => ({ qty: 1, unitPrice: hirePrice(rates, rentalDays(dates)) })),
      ...charges,
    ],
    taxRatePct,
  );

/** The days of a machine that is added: the rest of the hire. Only a running counter hire has any. */
export function daysToJoin(contract: Billable, today: Day): DayRange | undefined {
  const booked = contract.rentals.filter(({ state }) => isRentalBooked(state));
  if (contract.origin !== 'counter' || booked.length === 0) return undefined;
  const first = booked.map(({ startDate }) => startDate).reduce(earlierOf);
  const hasBegun = contract.rentals.some(({ checkedOutOn }) => checkedOutOn);
  const startDate = hasBegun ? laterOf(first, today) : first;
  return { startDate, endDate: booked.map(({ endDate }) => endDate).reduce(laterOf, startDate) };
}

export function chosenMachineProblems(
  request: Pick<CreateContractRequest, 'machines' | 'checkOut'>,
): FieldProblems | undefined {
  const ids = request.machines.map(({ machineId }) => machineId);
  if (ids.length === 0) return { machines: 'Choose a machine.' };
  const twin = ids.findIndex((id, index) => ids.indexOf(id) < index);
  if (twin >= 0) return { [`machines.${twin}.machineId`]: 'This machine is on the hire twice.' };
  const early = request.checkOut ? -1 : request.machines.findIndex(({ handover }) => handover);
  if (early < 0) return undefined;
  return { [`machines.${early}.handover`]: 'A handover goes with a check-out.' };
}

export const newContractProblems = (request: CreateContractRequest): FieldProblems | undefined =>
  chosenMachineProblems(request) ?? hireDateProblems(request);
