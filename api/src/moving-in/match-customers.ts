import { createHash, randomUUID } from 'node:crypto';
import {
  fold,
  formatDay,
  formatMoney,
  nameIdentityOf,
  type CustomerDetails,
  type Day,
  type ImportedCustomer,
  type Money,
  type RowNote,
} from '@rigyard/core';
import type { SheetCustomer } from './read-customers';

const MARKS = ['email', 'phone', 'taxNumber', 'address'] as const;
/** Each row is compared with all of its name. */
const MOST_NAMESAKES = 100;

type Marks = Pick<CustomerDetails, (typeof MARKS)[number]>;

export interface KnownCustomer extends Marks {
  id: string;
  name: string;
  /** Its own, and those that lead to it. */
  keys: string[];
  userId: string | null;
  /** What was brought forward before, below zero for credit. Null if nothing was. */
  opening: Money | null;
}

/** `key` finds the customer when the same row comes again, even after a rename or a merge. */
export type Arrival = ImportedCustomer & { key: string };

interface BusinessToday {
  currency: string;
  today: Day;
  closedThrough: Day | null;
}

interface Candidate extends KnownCustomer {
  /** The row of this file that stands for it. */
  claim?: SheetCustomer;
}

const foldedMarks = ({ email, phone, taxNumber, address }: Marks): Marks => ({
  email: fold(email),
  phone: fold(phone),
  taxNumber: fold(taxNumber),
  address: fold(address),
});

/** For two of one name. The most telling detail that both have decides, and an account needs one that agrees. */
function areOne(known: KnownCustomer, marks: Marks): boolean {
  const compared = MARKS.filter((mark) => known[mark] && marks[mark]);
  const decides = compared.findLast((mark) => mark === 'address' || mark === 'taxNumber');
  if (decides) return known[decides] === marks[decides];
  return compared.length > 0 ? compared.some((mark) => known[mark] === marks[mark]) : !known.userId;
}

/** Sorts a file's rows into new customers, known ones who gain a balance, and those to leave out. */
export class CustomerMatcher {
  readonly arrivals: Arrival[] = [];
  readonly skipped: RowNote[] = [];
  readonly problems: RowNote[] = [];
  readonly warnings: RowNote[] = [];
  private readonly byKey = new Map<string, Candidate>();
  private readonly byName = new Map<string, Candidate[]>();

  constructor(private readonly business: BusinessToday) {}

  know(customer: KnownCustomer): Candidate {
    const candidate = { ...customer, ...foldedMarks(customer) };
    for (const key of customer.keys) this.byKey.set(key, candidate);
    this.namesakesOf(customer.name).push(candidate);
    return candidate;
  }

  match(entry: SheetCustomer): void {
    const { row, details } = entry;
    const marks = foldedMarks(details);
    const content = JSON.stringify([
      nameIdentityOf(details.name),
      ...MARKS.map((mark) => marks[mark]),
    ]);
    const key = `row:${createHash('sha256').update(content).digest('base64url').slice(0, 22)}`;
    const namesakes = this.namesakesOf(details.name);
    const keyed = this.byKey.get(key);
    if (!keyed && namesakes.length >= MOST_NAMESAKES) {
      return void this.problems.push({
        row,
        message: `More than ${MOST_NAMESAKES} customers would have this name.`,
      });
    }
    const [known, other] = keyed ? [keyed] : this.meantAmong(namesakes, entry, marks);
    if (other && entry.opening !== 0) {
      const message = `Several customers are called ${details.name}. Give the address of the one that this is.`;
      return void this.problems.push({ row, message });
    }
    if (known) return this.meet(known, entry, key);
    if (namesakes.length > 0) {
      const message = `Another customer is called ${details.name}. This one is added too; merge them if they are the same.`;
      this.warnings.push({ row, message });
    }
    const added = this.know({
      ...details,
      id: randomUUID(),
      keys: [key],
      userId: null,
      opening: null,
    });
    this.arrive(added, entry, key, true);
  }

  /** The same name with the same opening balance is a row whose details were corrected since. */
  private meantAmong(
    namesakes: Candidate[],
    { opening }: SheetCustomer,
    marks: Marks,
  ): Candidate[] {
    const agreeing = namesakes.filter((each) => areOne(each, marks));
    return agreeing.length > 0
      ? agreeing
      : namesakes.filter((each) => !each.claim && each.opening === opening);
  }

  private meet(known: Candidate, entry: SheetCustomer, key: string): void {
    const { row, opening } = entry;
    const { claim, name } = known;
    known.claim ??= entry;
    if (opening !== 0 && known.opening === null) {
      if (!claim) return this.arrive(known, entry, key, false);
      const message = `Row ${claim.row} is the same customer. Give each one row, with the whole balance.`;
      return void this.problems.push({ row, message });
    }
    if (opening !== 0 && known.opening !== null && opening !== known.opening) {
      const amount = formatMoney(known.opening, this.business.currency);
      this.warnings.push({
        row,
        message: `${name} has an opening balance of ${amount}, which stays.`,
      });
    }
    this.skipped.push({
      row,
      message: claim ? `The same customer as row ${claim.row}.` : `Already a customer as ${name}.`,
    });
  }

  private arrive(customer: Candidate, entry: SheetCustomer, key: string, isNew: boolean): void {
    const { row, details, opening, on: balanceOn = this.business.today } = entry;
    const { closedThrough } = this.business;
    if (opening !== 0 && closedThrough && balanceOn <= closedThrough) {
      this.problems.push({
        row,
        message: `Balance date: The books are closed through ${formatDay(closedThrough)}.`,
      });
    }
    customer.claim = entry;
    const amounts = { balance: Math.max(opening, 0), credit: Math.max(-opening, 0) };
    this.arrivals.push({ ...details, ...amounts, id: customer.id, key, isNew, balanceOn });
  }

  private namesakesOf(name: string): Candidate[] {
    const identity = nameIdentityOf(name);
    const namesakes = this.byName.get(identity) ?? [];
    this.byName.set(identity, namesakes);
    return namesakes;
  }
}
