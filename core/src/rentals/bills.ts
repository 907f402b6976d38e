import type { InvoiceLine, InvoiceState } from '../billing';
import {
  earlierOf,
  formatDay,
  formatDayRange,
  laterOf,
  type Day,
  type DayRange,
} from '../common/days';
import type { FieldProblems } from '../common/errors';
import { countOf } from '../common/text';
import {
  formatMoney,
  lineAmount,
  sumOf,
  totalsOf,
  type Money,
  type PricedLine,
  type Totals,
} from '../numbers';
import {
  chargedPeriods,
  cutTo,
  daysIn,
  firstChargedDay,
  hiresOf,
  isBack,
  type Hire,
  type HiredMachine,
} from './hires';
import { cheapestMix, describeMix, hirePrice, type Rates } from './pricing';
import type { RentalOrigin } from './rentals';
import { isRentalBooked } from './states';

/** Delivery, fuel or damage. */
export interface Charge extends PricedLine {
  id: string;
  description: string;
}

/** What a bill worked out for one hire, whatever was done to its lines afterwards. */
export interface BilledHire {
  /** The hire's first rental. */
  rentalId: string;
  /** Days that no other bill had. They cost nothing if an earlier block covers them. */
  days: number;
  amount: Money;
}

/** What an invoice claims of its contract, until it is void. */
export interface Claim {
  through: Day;
  hire: BilledHire[];
  chargeIds: string[];
  withDeposit: boolean;
}

export interface Bill extends Claim {
  invoiceId: string;
  state: InvoiceState;
}

/** What billing needs of a contract. */
export interface Billable {
  origin: RentalOrigin;
  currency: string;
  taxRatePct: number;
  /** Deposit receipts that were not reversed. */
  depositReceived: Money;
  rentals: HiredMachine[];
  charges: Charge[];
  /** Oldest first, void ones too. */
  bills: Bill[];
}

export interface WorkedOutBill extends Claim, Totals {
  lines: InvoiceLine[];
}

export const liveBills = <Each extends Bill>({ bills }: { bills: Each[] }): Each[] =>
  bills.filter(({ state }) => state !== 'void');

export const isContractFinished = ({ rentals }: Pick<Billable, 'rentals'>): boolean =>
  !rentals.some(({ state }) => state === 'requested' || isRentalBooked(state));

export function billedFor(contract: Billable, { first }: Hire): Omit<BilledHire, 'rentalId'> {
  const parts = liveBills(contract).flatMap(({ hire }) =>
    hire.filter(({ rentalId }) => rentalId === first.id),
  );
  return {
    days: sumOf(parts.map(({ days }) => days)),
    amount: sumOf(parts.map(({ amount }) => amount)),
  };
}

export const billedChargeIds = (contract: Pick<Billable, 'bills'>): Set<string> =>
  new Set(liveBills(contract).flatMap(({ chargeIds }) => chargeIds));

export function unbilledCharges(contract: Billable): Charge[] {
  const billed = billedChargeIds(contract);
  return contract.charges.filter(({ id }) => !billed.has(id));
}

const latestOf = (days: Day[]): Day | undefined => [...days].sort().at(-1);

/** The days that the next bill may run through. `earliest` is that of the other bills. */
export function billingDays(contract: Billable, today: Day): { earliest?: Day; latest: Day } {
  const endDate = latestOf(contract.rentals.map((rental) => rental.endDate)) ?? today;
  const stopsAtEnd = contract.origin === 'marketplace' && !hiresOf(contract).every(isBack);
  const earliest = latestOf(liveBills(contract).map(({ through }) => through));
  const latest = stopsAtEnd ? endDate : laterOf(today, endDate);
  return { earliest, latest: laterOf(latest, earliest ?? latest) };
}

export function billingDayProblems(
  contract: Billable,
  through: Day,
  today: Day,
): FieldProblems | undefined {
  const { earliest, latest } = billingDays(contract, today);
  if (earliest && through < earliest) {
    return { through: `This contract is already billed through ${formatDay(earliest)}.` };
  }
  return through > latest ? { through: `Choose a day up to ${formatDay(latest)}.` } : undefined;
}

/** The day that bills all that is due: the returned rentals whole, and the others up to today. */
export function dueBillingDay(contract: Billable, today: Day): Day {
  const { earliest, latest } = billingDays(contract, today);
  const lastDays = hiresOf(contract)
    .filter(isBack)
    .flatMap((hire) => chargedPeriods(hire).map(({ endDate }) => endDate));
  const now = earlierOf(today, latest);
  if (!isContractFinished(contract)) lastDays.push(now);
  return latestOf(earliest ? [...lastDays, earliest] : lastDays) ?? now;
}

const RATE_NAMES: Record<keyof Rates, string> = {
  monthlyRate: '4-week rate',
  weeklyRate: 'weekly rate',
  dailyRate: 'daily rate',
};

function hireLines(
  hire: Hire,
  periods: DayRange[],
  billed: Money,
  currency: string,
): InvoiceLine[] {
  const { first, last } = hire;
  const name = [...new Set([first.machineName, last.machineName])].join(', then ');
  const endDate = periods.at(-1)?.endDate ?? last.endDate;
  const what = `${name}, ${formatDayRange({ startDate: firstChargedDay(hire), endDate })}`;
  const days = daysIn(periods);
  const mix = cheapestMix(first, days);
  const line = (description: string, qty: number, unitPrice: Money): InvoiceLine => ({
    kind: 'hire',
    description,
    qty,
    unitPrice,
  });

  // One line, since a negative one would be taken for a discount.
  if (billed > 0) {
    const sum = `${describeMix(mix, currency)}, less ${formatMoney(billed, currency)} billed before`;
    return [line(`${what}: ${sum}`, 1, hirePrice(first, days) - billed)];
  }
  if (mix.some(({ rate }) => rate !== 'dailyRate')) {
    return mix.map(({ rate, qty, unitPrice }) =>
      line(`${what}, ${RATE_NAMES[rate]}`, qty, unitPrice),
    );
  }
  const extra = last.extraDaysCharged && endDate >= first.endDate ? days - daysIn([first]) : 0;
  if (extra <= 0) return [line(what, days, first.dailyRate)];
  return [
    line(`${name}, ${formatDayRange(first)}`, days - extra, first.dailyRate),
    line(`${countOf(extra, 'extra day')} outside the agreed dates`, extra, first.dailyRate),
  ];
}

/** A marketplace deposit goes on the draft made at return, or on the one that takes its place. */
const billsDeposit = (contract: Billable, atReturn: boolean): boolean =>
  contract.origin === 'marketplace' &&
  (atReturn || contract.bills.some(({ withDeposit }) => withDeposit)) &&
  !liveBills(contract).some(({ withDeposit }) => withDeposit);

function workOut(
  contract: Billable,
  through: Day,
  today: Day,
  atReturn: boolean,
): WorkedOutBill | undefined {
  const hire: BilledHire[] = [];
  const lines: InvoiceLine[] = [];
  for (const each of hiresOf(contract)) {
    const periods = cutTo(chargedPeriods(each, today), { endDate: through });
    const billed = billedFor(contract, each);
    const days = Math.max(0, daysIn(periods) - billed.days);
    const amount = Math.max(0, hirePrice(each.first, daysIn(periods)) - billed.amount);
    if (days > 0 || amount > 0) hire.push({ rentalId: each.first.id, days, amount });
    if (amount > 0) lines.push(...hireLines(each, periods, billed.amount, contract.currency));
  }
  const charges = unbilledCharges(contract);
  for (const { description, qty, unitPrice } of charges)
    lines.push({ kind: 'charge', description, qty, unitPrice });
  if (sumOf(lines.map(lineAmount)) <= 0) return undefined;

  const withDeposit = billsDeposit(contract, atReturn);
  const deposit =
    sumOf(contract.rentals.map((rental) => rental.deposit)) - contract.depositReceived;
  if (withDeposit && deposit > 0)
    lines.push({ kind: 'deposit', description: 'Deposit', qty: 1, unitPrice: deposit });
  const chargeIds = charges.map(({ id }) => id);
  return { through, hire, chargeIds, withDeposit, lines, ...totalsOf(lines, contract.taxRatePct) };
}

/** The draft that billing through a day makes. Undefined if nothing is left to bill. */
export const billThroughDay = (
  contract: Billable,
  through: Day,
  today: Day,
): WorkedOutBill | undefined => workOut(contract, through, today, false);

/** The draft that follows a return or a cancellation, given the contract as that leaves it. */
export const closingBill = (contract: Billable, today: Day): WorkedOutBill | undefined =>
  isContractFinished(contract)
    ? workOut(contract, dueBillingDay(contract, today), today, hiresOf(contract).every(isBack))
    : undefined;

/** The contract as it would be after a change to one rental, for showing a figure first. */
export const withRental = (
  contract: Billable,
  id: string,
  changes: Partial<HiredMachine>,
): Billable => ({
  ...contract,
  rentals: contract.rentals.map((rental) =>
    rental.id === id ? { ...rental, ...changes } : rental,
  ),
});

export function hireOf(contract: Billable, rentalId: string): Hire {
  const hire = hiresOf(contract).find(({ rentals }) => rentals.some(({ id }) => id === rentalId));
  if (!hire) throw new RangeError('That rental is not on this contract');
  return hire;
}
