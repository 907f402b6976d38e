import type { InvoiceLine } from '../billing/invoices';
import { heldLabel, MOVEMENT_LABELS } from '../billing/labels';
import {
  ENTRY_KINDS,
  HELD_KINDS,
  HELD_MOVEMENTS,
  MOVEMENTS,
  type EntryKind,
  type HeldKind,
  type Movement,
  type MovementAccount,
} from '../billing/movements';
import type { PaymentMethod } from '../billing/payments';
import { creditsOnSales, salesByKind, type SaleKind } from '../billing/sales';
import type { Money } from '../numbers/money';
import { sumOf } from '../numbers/totals';
import type { JournalAccount } from './accounts';

/** In the cash book and the journal, `received` and `receipt_reversed` stand for a whole receipt. */
export type BookKind = EntryKind | HeldKind;

export const BOOK_KINDS: BookKind[] = [...ENTRY_KINDS, ...HELD_KINDS];

const RULES = { ...MOVEMENTS, ...HELD_MOVEMENTS };

/** 1 if the kind debits the account, −1 if it credits it, and else 0. */
export function sideOf(account: MovementAccount, kind: BookKind): number {
  const { accounts } = RULES[kind];
  return Number(accounts?.debit === account) - Number(accounts?.credit === account);
}

const SHARES_OF_RECEIPT: Partial<Record<BookKind, EntryKind>> = {
  received: 'payment',
  receipt_reversed: 'reversal',
};

const RECEIPT_LABELS: Partial<Record<BookKind, string>> = {
  received: 'Receipt',
  receipt_reversed: 'Receipt reversed',
};

const isHeldKind = (kind: BookKind): kind is HeldKind => kind in HELD_MOVEMENTS;

export function bookLabel({
  kind,
  contractId,
}: {
  kind: BookKind;
  contractId: string | null;
}): string {
  if (!isHeldKind(kind)) return MOVEMENT_LABELS[kind];
  return (!contractId && RECEIPT_LABELS[kind]) || heldLabel({ kind, contractId });
}

/** The invoice of a movement that posts to sales. */
interface Sale {
  lines: InvoiceLine[];
  broughtForward: boolean;
  /** For a credit: the invoice's history, which ends with that credit. */
  history: Movement[] | null;
}

export interface BookMovement {
  kind: BookKind;
  /** With tax, and never below zero. */
  amount: Money;
  tax: Money;
  /** The part of a receipt that paid invoices. */
  onInvoices: Money;
  method: PaymentMethod | null;
  sale: Sale | null;
}

export interface Posting {
  account: JournalAccount;
  /** A debit is above zero, and a credit below. */
  amount: Money;
}

type Shares = Partial<Record<JournalAccount, Money>>;

const MONEY_ACCOUNTS: Record<PaymentMethod, JournalAccount> = {
  cash: 'cash',
  bank_transfer: 'bank',
  cheque: 'bank',
  card: 'cardClearing',
  card_terminal: 'cardClearing',
  held: 'held',
};

function soldBy({ lines, history }: Sale): (kind: SaleKind) => Money {
  const credits = creditsOnSales(history ?? []);
  const before = salesByKind(lines, sumOf(credits.slice(0, -1)));
  // A difference, so that credits in any steps take off each account exactly what was put on it.
  const after = history && salesByKind(lines, sumOf(credits));
  return (kind) => before[kind] - (after?.[kind] ?? 0);
}

function sharesOfSale(sale: Sale, amount: Money, tax: Money): Shares {
  if (sale.broughtForward) return { opening: amount };
  const sold = soldBy(sale);
  const named = { salesHire: sold('hire'), salesLabour: sold('labour'), salesParts: sold('part') };
  return { ...named, salesOther: amount - tax - sumOf(Object.values(named)), tax };
}

function sharesOf(
  account: MovementAccount,
  amount: Money,
  { kind, method, sale, tax }: BookMovement,
): Shares {
  if (account === 'bad_debts') return { badDebts: amount };
  if (account !== 'money' && account !== 'sales') return { [account]: amount };
  if (account === 'money' && method) return { [MONEY_ACCOUNTS[method]]: amount };
  if (account === 'sales' && sale) return sharesOfSale(sale, amount, tax);
  throw new Error(`This ${kind} does not say which ${account} account it posts to`);
}

/** A movement's journal entry, debits first. It adds up to zero. */
export function postingsOf(movement: BookMovement): Posting[] {
  const totals = new Map<JournalAccount, Money>();
  function post(kind: BookKind | undefined, amount: Money): void {
    const accounts = kind && RULES[kind].accounts;
    if (!accounts) return;
    for (const side of [accounts.debit, accounts.credit]) {
      const shares = Object.entries(sharesOf(side, amount, movement)) as [JournalAccount, Money][];
      for (const [account, share] of shares) {
        totals.set(account, (totals.get(account) ?? 0) + sideOf(side, kind) * share);
      }
    }
  }
  post(SHARES_OF_RECEIPT[movement.kind], movement.onInvoices);
  post(movement.kind, movement.amount - movement.onInvoices);
  const postings = [...totals].map(([account, amount]) => ({ account, amount }));
  return [
    ...postings.filter(({ amount }) => amount > 0),
    ...postings.filter(({ amount }) => amount < 0),
  ];
}
