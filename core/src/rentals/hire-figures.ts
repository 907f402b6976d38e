import {
  creditsOnSales,
  salesByKind,
  type Invoice,
  type InvoiceLine,
  type Movement,
} from '../billing';
import { addDays, laterOf, type Day } from '../common/days';
import { lineAmount, apportion, sumOf, type Money } from '../numbers';
import {
  billedFor,
  isContractFinished,
  liveBills,
  unbilledCharges,
  type Bill,
  type Billable,
  type BilledHire,
} from './bills';
import {
  chargedPeriods,
  cutTo,
  daysByMachine,
  daysIn,
  firstChargedDay,
  hiresOf,
  isBack,
  isOver,
  type Hire,
} from './hires';
import { BLOCK_DAYS, hirePrice } from './pricing';

/** A bill with what became of its invoice. */
export interface InvoicedBill extends Bill {
  /** `credited` is what was given back of it as over-billed. */
  hire: (BilledHire & { credited: Money })[];
  issuedOn: Day | null;
  lines: InvoiceLine[];
  /** Its credits and its deposit's settlement, oldest first. */
  credits: Movement[];
}

export interface BilledContract extends Billable {
  bills: InvoicedBill[];
  /** The rentals whose credit offer was taken or dismissed. */
  closedOffers: string[];
}

/** How a hire's billing stands. It is kept on the hire's last rental. Amounts are before tax. */
export interface HireFigures {
  /** Of a hire that is back: its price less what its bills worked out. */
  toBill: Money;
  /** What its bills worked out beyond its final price. */
  overBilled: Money;
  /** The part of that which is on offer as a credit. */
  creditOffer: Money;
  /** It is back, with something left to bill or a draft to send. */
  toInvoice: boolean;
  /** Of a hire that is out: the day on which 28 of its days will be unbilled. */
  dueToBillOn: Day | null;
}

export const NOTHING_OUTSTANDING: HireFigures = {
  toBill: 0,
  overBilled: 0,
  creditOffer: 0,
  toInvoice: false,
  dueToBillOn: null,
};

export interface Earning {
  invoiceId: string;
  rentalId: string;
  /** The invoice's. */
  date: Day;
  amount: Money;
}

export interface OfferedCredit {
  invoiceId: string;
  amount: Money;
}

/** The credit notes that taking an offer would make. Amounts are before tax. */
export interface OfferedCredits {
  credits: { invoice: Invoice; amount: Money }[];
}

type SentBill = InvoicedBill & { issuedOn: Day };

const sentBills = (billedContract: BilledContract): SentBill[] =>
  liveBills(billedContract).filter((bill): bill is SentBill => bill.issuedOn !== null);

/** A hire's share of an invoice's hire lines, after its discounts and that much credit. */
function shareOf({ first }: Hire, bill: InvoicedBill, credited: Money): Money {
  const shares = apportion(
    salesByKind(bill.lines, credited).hire,
    bill.hire.map(({ amount }) => amount),
  );
  return shares[bill.hire.findIndex(({ rentalId }) => rentalId === first.id)] ?? 0;
}

/** Swapped machines share their hire by days. The earlier machine takes the earlier invoices. */
function earningsOfHire(hire: Hire, sent: SentBill[]): Earning[] {
  const own = sent.filter((bill) => bill.hire.some(({ rentalId }) => rentalId === hire.first.id));
  const unshared = own.map((bill) => shareOf(hire, bill, sumOf(creditsOnSales(bill.credits))));
  const through = own.reduce((day, bill) => laterOf(day, bill.through), firstChargedDay(hire));
  const days = daysByMachine(
    hire,
    cutTo(chargedPeriods(hire, through), isOver(hire) ? {} : { endDate: through }),
  );
  const due = apportion(sumOf(unshared), sumOf(days) > 0 ? days : [1]);
  return hire.rentals.flatMap(({ id: rentalId }, place) => {
    let left = due[place] ?? 0;
    return own.flatMap(({ invoiceId, issuedOn: date }, index) => {
      const available = unshared[index] ?? 0;
      const amount = Math.min(left, available);
      unshared[index] = available - amount;
      left -= amount;
      return amount > 0 ? [{ invoiceId, rentalId, date, amount }] : [];
    });
  });
}

/** What each machine has earned on each sent invoice. */
export const earningsOf = (billedContract: BilledContract): Earning[] =>
  hiresOf(billedContract).flatMap((hire) => earningsOfHire(hire, sentBills(billedContract)));

/** Above 0 if a hire that is over was billed too much, and below if too little. */
const excessOf = (billedContract: Billable, hire: Hire): Money =>
  isOver(hire)
    ? billedFor(billedContract, hire).amount - hirePrice(hire.first, daysIn(chargedPeriods(hire)))
    : 0;

function takeOut(amounts: Money[], amount: Money): boolean {
  const index = amounts.indexOf(amount);
  return index >= 0 && amounts.splice(index, 1).length > 0;
}

/**
 * The credits on offer, by each hire's last rental, newest invoice first. What was given back for
 * one hire does not lessen another's offer, and an ordinary credit of the very amount settles one.
 */
export function creditOffersOf(billedContract: BilledContract): Map<string, OfferedCredit[]> {
  const bills = sentBills(billedContract)
    .reverse()
    .map((bill) => {
      const ordinary = creditsOnSales(bill.credits);
      const creditable = sumOf(Object.values(salesByKind(bill.lines, sumOf(ordinary))));
      for (const { credited } of bill.hire) takeOut(ordinary, credited);
      return { bill, ordinary, creditable };
    });
  const unsettled = hiresOf(billedContract)
    .map((hire) => ({ hire, excess: excessOf(billedContract, hire) }))
    .filter(({ hire, excess }) => excess > 0 && !billedContract.closedOffers.includes(hire.last.id))
    .filter(
      ({ hire, excess }) =>
        !bills.some(
          ({ bill, ordinary }) => shareOf(hire, bill, 0) > 0 && takeOut(ordinary, excess),
        ),
    );
  return new Map(
    unsettled.map(({ hire, excess }) => {
      let left = excess;
      const credits = bills.flatMap(({ bill, ordinary, creditable }) => {
        const amount = Math.min(left, creditable, shareOf(hire, bill, sumOf(ordinary)));
        if (amount <= 0) return [];
        left -= amount;
        return [{ invoiceId: bill.invoiceId, amount }];
      });
      return [hire.last.id, credits];
    }),
  );
}

/** Those that charge for the hire, and those that hold only charges. */
export const billsFor = <Each extends Bill>(contract: { bills: Each[] }, { first }: Hire): Each[] =>
  liveBills(contract).filter(({ hire }) => {
    const charged = hire.filter(({ amount }) => amount > 0);
    return charged.length === 0 || charged.some(({ rentalId }) => rentalId === first.id);
  });

const hasChargesToBill = (contract: Billable): boolean =>
  sumOf(unbilledCharges(contract).map(lineAmount)) > 0;

export const isSettled = (contract: Billable, hire: Hire): boolean =>
  isBack(hire) &&
  excessOf(contract, hire) >= 0 &&
  !hasChargesToBill(contract) &&
  billsFor(contract, hire).every(({ state }) => state === 'paid');

function dueToBillOn(contract: Billable, hire: Hire): Day | null {
  if (hire.last.state !== 'active' || hirePrice(hire.first, 1) === 0) return null;
  const { days, amount } = billedFor(contract, hire);
  if (hire.origin === 'marketplace' && amount >= hirePrice(hire.first, daysIn([hire.first])))
    return null;
  return addDays(firstChargedDay(hire), days + BLOCK_DAYS.monthlyRate - 1);
}

/** By each hire's last rental. */
export function hireFiguresOf(billedContract: BilledContract): Map<string, HireFigures> {
  const offers = creditOffersOf(billedContract);
  const chargesWait = isContractFinished(billedContract) && hasChargesToBill(billedContract);
  return new Map(
    hiresOf(billedContract).map((hire) => {
      const excess = excessOf(billedContract, hire);
      const hasDraft = billsFor(billedContract, hire).some(({ state }) => state === 'draft');
      const hireFigures: HireFigures = {
        toBill: Math.max(0, -excess),
        overBilled: Math.max(0, excess),
        creditOffer: sumOf((offers.get(hire.last.id) ?? []).map(({ amount }) => amount)),
        toInvoice: isBack(hire) && (excess < 0 || hasDraft || chargesWait),
        dueToBillOn: dueToBillOn(billedContract, hire),
      };
      return [hire.last.id, hireFigures];
    }),
  );
}
